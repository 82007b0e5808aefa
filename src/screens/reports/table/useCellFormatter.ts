import type {TableColumn} from '@dueback/domain/tableColumns';

import {useFormatters} from '../../../hooks/useFormatters';

const NUMBER_FORMAT = new Intl.NumberFormat('en');

type CellFormatter = (
  type: TableColumn<never>['type'],
  value: string | number | null,
) => string;

export function useCellFormatter(): CellFormatter {
  const {formatMoney, formatBusinessDate} = useFormatters();
  return (type, value) => {
    if (value === null) {
      return '–';
    }
    switch (type) {
      case 'money':
        return formatMoney(Number(value));
      case 'number':
        return NUMBER_FORMAT.format(Number(value));
      case 'percent':
        return `${value}%`;
      case 'date':
        return formatBusinessDate(String(value));
      default:
        return String(value);
    }
  };
}
