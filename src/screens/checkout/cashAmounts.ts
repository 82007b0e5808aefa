import {MAX_AMOUNT} from '@dueback/domain/limits';
import {getCurrencyDigits} from '@dueback/domain/money/currency';

const QUICK_AMOUNT_COUNT = 3;
/** Banknote sizes, as multiples of a power of ten. */
const NOTE_MULTIPLES = [1, 5, 10, 20, 50, 100];

/** Returns the round amounts above `amount` that a customer is likely to hand over, ascending. */
export function listQuickAmounts(amount: number, currency: string): number[] {
  // Banknotes are multiples of 100 where the currency has no minor unit, and larger for a large amount.
  const exponent = Math.max(
    2,
    getCurrencyDigits(currency),
    String(amount).length - 3,
  );
  const roundAmounts = NOTE_MULTIPLES.map(multiple => {
    const noteAmount = multiple * 10 ** exponent;
    return Math.ceil(amount / noteAmount) * noteAmount;
  });
  return [...new Set(roundAmounts)]
    .filter(roundAmount => roundAmount > amount && roundAmount <= MAX_AMOUNT)
    .sort((left, right) => left - right)
    .slice(0, QUICK_AMOUNT_COUNT);
}

/** Returns `text`, an amount in major units, with `key` appended. A key that would make it invalid changes nothing. */
export function appendAmountKey(
  text: string,
  key: string,
  currency: string,
): string {
  const nextText = `0${text}${key}`.replace(/^0+(?=\d)/, '');
  const digits = getCurrencyDigits(currency);
  const fraction = nextText.split('.')[1] ?? '';
  const isValid =
    fraction.length <= digits && Number(nextText) * 10 ** digits <= MAX_AMOUNT;
  return isValid ? nextText : text;
}
