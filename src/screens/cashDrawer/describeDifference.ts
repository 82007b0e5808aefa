import {formatMoney} from '@dueback/domain/money/currency';

interface DifferenceDescription {
  label: string;
  tone: 'success' | 'warning' | 'error';
}

export function describeDifference(
  difference: number,
  currency: string,
): DifferenceDescription {
  if (difference === 0) {
    return {label: 'Balanced', tone: 'success'};
  }
  const amountText = formatMoney(Math.abs(difference), currency);
  return difference > 0
    ? {label: `${amountText} over`, tone: 'warning'}
    : {label: `${amountText} short`, tone: 'error'};
}
