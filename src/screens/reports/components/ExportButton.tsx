import type {ReportQuery} from '@dueback/domain/api/reports';
import {type ReactElement, useState} from 'react';

import {Button} from '../../../components/Button';
import type {Option} from '../../../components/options';
import {SelectSheet} from '../../../components/SelectSheet';
import {type CsvExport, useCsvExport} from '../../../hooks/useCsvExport';
import {getReportTitle, type ReportName} from '../reportOptions';

type ExportName = ReportName | 'tenders' | 'ledger' | 'orders';

const JOURNAL_OPTIONS: readonly Option<ExportName>[] = [
  {
    value: 'tenders',
    label: 'Payments and refunds',
    description: 'Each one with its reference, to match to the bank',
    icon: 'card-outline',
  },
  {
    value: 'ledger',
    label: 'Sales ledger',
    description: 'Each sale, fee and credit with its tax',
    icon: 'book-outline',
  },
  {
    value: 'orders',
    label: 'Orders',
    description: 'Each order created in this period, with its customer',
    icon: 'receipt-outline',
  },
];

function createExportRequest(
  name: ExportName,
  filter: ReportQuery,
): Omit<CsvExport, 'nameParts'> {
  switch (name) {
    case 'day':
    case 'channel':
    case 'coupon':
    case 'affiliate':
      return {url: '/reports.csv', params: {...filter, groupBy: name}};
    case 'item':
    case 'category':
      return {url: '/reports/items.csv', params: {...filter, groupBy: name}};
    case 'orders':
      return {url: '/exports/orders.csv', params: filter};
    default:
      return {url: `/reports/${name}.csv`, params: filter};
  }
}

interface ExportButtonProps {
  reportName: ReportName;
  filter: ReportQuery;
  locationName?: string;
}

export function ExportButton({
  reportName,
  filter,
  locationName,
}: ExportButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const csvExport = useCsvExport();
  const options: Option<ExportName>[] = [
    {
      value: reportName,
      label: getReportTitle(reportName),
      description: 'The table of this report',
      icon: 'grid-outline',
    },
    ...JOURNAL_OPTIONS,
  ];

  function exportFile(name: ExportName): void {
    const title = options.find(option => option.value === name)?.label;
    csvExport.run({
      ...createExportRequest(name, filter),
      nameParts: [title, locationName, filter.from, 'to', filter.to],
    });
  }

  return (
    <>
      <Button
        label="Export"
        icon="share-outline"
        variant="tinted"
        size="small"
        isLoading={csvExport.isRunning}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title="Export as CSV"
          options={options}
          onSelect={exportFile}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
