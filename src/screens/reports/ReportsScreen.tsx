import type {ReportQuery} from '@dueback/domain/api/reports';
import {getPresetRange} from '@dueback/domain/reports/dateRanges';
import {getBusinessDate} from '@dueback/domain/time/zones';
import {type ReactElement, useState} from 'react';

import {Screen} from '../../components/Screen';
import {Column, Row} from '../../components/Stack';
import {useFormatters} from '../../hooks/useFormatters';
import {useNow} from '../../hooks/useNow';
import {useResponsive} from '../../hooks/useResponsive';
import {useListLocationsQuery} from '../../services/locationsApi';
import {ExportButton} from './components/ExportButton';
import {
  describeSelectedLocation,
  LocationFilter,
  type SelectedLocation,
} from './components/LocationFilter';
import {type Period, PeriodChips} from './components/PeriodChips';
import {ReportHeading} from './components/ReportHeading';
import {ReportMenu} from './components/ReportMenu';
import type {ReportName} from './reportOptions';
import {DepositReport} from './views/DepositReport';
import {EmployeeReport} from './views/EmployeeReport';
import {ItemReport} from './views/ItemReport';
import {PaymentReport} from './views/PaymentReport';
import {SalesReport} from './views/SalesReport';
import {TaxReport} from './views/TaxReport';

const MIN_WIDTH_WITH_SIDEBAR = 1100;

function renderReport(name: ReportName, filter: ReportQuery): ReactElement {
  switch (name) {
    case 'item':
    case 'category':
      return <ItemReport key={name} filter={filter} groupBy={name} />;
    case 'payments':
      return <PaymentReport filter={filter} />;
    case 'tax':
      return <TaxReport filter={filter} />;
    case 'deposits':
      return <DepositReport filter={filter} />;
    case 'employees':
      return <EmployeeReport filter={filter} />;
    default:
      return <SalesReport key={name} filter={filter} groupBy={name} />;
  }
}

export function ReportsScreen(): ReactElement {
  const {width, isPhone} = useResponsive();
  const hasSidebar = width >= MIN_WIDTH_WITH_SIDEBAR;
  const today = getBusinessDate(useNow(), useFormatters().timezone);
  const {data: locations = []} = useListLocationsQuery();
  const hasSeveralLocations = locations.length > 1;
  const [reportName, setReportName] = useState<ReportName>('day');
  const [period, setPeriod] = useState<Period>('last30Days');
  const [location, setLocation] = useState<SelectedLocation>();
  const range =
    typeof period === 'string' ? getPresetRange(period, today) : period;
  const filter = {...range, locationId: location?.id};
  const menu = (
    <ReportMenu
      isSidebar={hasSidebar}
      value={reportName}
      onChange={setReportName}
    />
  );

  return (
    <Screen>
      <Row flex={1} gap="lg" align="stretch">
        {hasSidebar && menu}
        <Column flex={1}>
          {!hasSidebar && !isPhone && menu}
          <ReportHeading
            reportName={reportName}
            onReportChange={setReportName}
            range={range}
            locationName={
              hasSeveralLocations
                ? describeSelectedLocation(location)
                : undefined
            }>
            {hasSeveralLocations && (
              <LocationFilter
                locations={locations}
                value={location}
                onChange={setLocation}
              />
            )}
            <ExportButton
              reportName={reportName}
              filter={filter}
              locationName={location?.name}
            />
          </ReportHeading>
          <PeriodChips
            value={period}
            today={today}
            range={range}
            onChange={setPeriod}
          />
          {renderReport(reportName, filter)}
        </Column>
      </Row>
    </Screen>
  );
}
