import type {DateRange} from '@dueback/domain/reports/dateRanges';
import {describeDateRange} from '@dueback/domain/reports/labels';
import type {PropsWithChildren, ReactElement} from 'react';

import {Column, Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {getReportTitle, type ReportName} from '../reportOptions';

interface ReportHeadingProps extends PropsWithChildren {
  reportName: ReportName;
  range: DateRange;
  locationName?: string;
}

export function ReportHeading({
  reportName,
  range,
  locationName,
  children,
}: ReportHeadingProps): ReactElement {
  return (
    <Row gap="sm">
      <Column flex={1} gap="none">
        <Text role="heading" variant="title" numberOfLines={1}>
          {getReportTitle(reportName)}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {describeDateRange(range)}
          {locationName && ` · ${locationName}`}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
