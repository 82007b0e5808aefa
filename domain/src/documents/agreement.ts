import type {SignAgreementInput, Signer} from '../api/documents';
import {ApiError} from '../api/errors';
import type {OrderContext} from '../orders/context';
import {appendHistory} from '../orders/history';
import {assertActionAllowed} from '../orders/status';
import type {HistoryEntry, OrderRecord} from '../orders/types';
import type {
  DocumentRow,
  DocumentSection,
  RentalSummary,
} from './rentalSummary';

export const CONSENT_STATEMENT =
  'I have read the rental terms and agree to them for this order.';

/** What a customer signed. Later changes to the order or the terms never alter it. */
export interface Agreement {
  summary: RentalSummary;
  terms: string;
  /** Null once the customer's personal data is erased. */
  signer: Signer | null;
  signedAt: string;
}

export function findLatestSigning(
  order: Pick<OrderRecord, 'history'>,
): HistoryEntry | undefined {
  return order.history.filter(({type}) => type === 'agreement_signed').at(-1);
}

/** Refuses a signature for an order or for terms that changed after they were shown. */
export function recordSigning(
  order: OrderRecord,
  input: Pick<SignAgreementInput, 'version' | 'terms'>,
  currentTerms: string | null,
  context: OrderContext,
): OrderRecord {
  assertActionAllowed(order, 'handover');
  if (input.version !== order.version) {
    throw new ApiError(
      'stale_version',
      'This order has just changed. Please review it and sign again.',
    );
  }
  if (input.terms !== currentTerms) {
    throw new ApiError(
      'stale_version',
      'The rental terms have just changed. Please read them and sign again.',
    );
  }
  // The entry omits the signer's name, so erasing the agreement's signer removes every copy.
  return appendHistory(order, {type: 'agreement_signed'}, context);
}

export function listAgreementSections({
  lineRows,
  totalsRows,
  deposit,
}: RentalSummary): DocumentSection[] {
  const depositRow: DocumentRow = {
    role: 'entry',
    label: 'Deposit (refundable)',
    amount: deposit,
  };
  return [
    {title: 'Items', rows: lineRows},
    {rows: deposit > 0 ? [...totalsRows, depositRow] : totalsRows},
  ];
}
