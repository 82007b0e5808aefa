import type {DateRange} from '@dueback/domain/reports/dateRanges';
import {describeDateRange} from '@dueback/domain/reports/labels';
import type {PropsWithChildren, ReactElement} from 'react';

import {Column, Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {useResponsive} from '../../../hooks/useResponsive';
import {getReportTitle, type ReportName} from '../reportOptions';
import {ReportPicker} from './ReportPicker';

interface ReportHeadingProps extends PropsWithChildren {
  reportName: ReportName;
  range: DateRange;
  /** Shown on a phone, where the location filter is only an icon. */
  locationName?: string;
  onReportChange(reportName: ReportName): void;
}

export function ReportHeading({
  reportName,
  range,
  locationName,
  onReportChange,
  children,
}: ReportHeadingProps): ReactElement {
  const {isPhone} = useResponsive();
  return (
    <Row gap="sm">
      <Column flex={1} gap="none">
        {isPhone ? (
          <ReportPicker value={reportName} onChange={onReportChange} />
        ) : (
          <Text role="heading" variant="title" numberOfLines={1}>
            {getReportTitle(reportName)}
          </Text>
        )}
        <Text variant="caption" numberOfLines={2}>
          {describeDateRange(range)}
        </Text>
        {isPhone && locationName ? (
          <Text variant="caption" numberOfLines={1}>
            {locationName}
          </Text>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}
