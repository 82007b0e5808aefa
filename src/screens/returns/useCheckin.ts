import type {Order} from '@dueback/domain/api/orders';
import type {CheckinPreview} from '@dueback/domain/orders/checkin';
import {getOutstandingQty} from '@dueback/domain/orders/lines';
import {calculateGrossAmount} from '@dueback/domain/pricing/totals';
import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';

import {useUnsavedChangesGuard} from '../../components/form/useDiscardConfirmation';
import type {QueryStatus} from '../../components/QueryState';
import {type AsyncAction, useAsyncAction} from '../../hooks/useAsyncAction';
import {useCheckInOrderMutation} from '../../services/orderActionsApi';
import {usePreviewCheckinQuery} from '../../services/ordersApi';
import {getErrorMessage} from '../../services/requestError';
import {OVERDUE_POLLING_OPTIONS} from '../orders/useOrderList';
import {
  buildCheckinLines,
  listOutstandingLines,
  NO_RETURNS,
  type ReturnCounts,
} from './returnCounts';

interface CheckinValues {
  countsByLineId: Record<string, ReturnCounts>;
  /** Undefined for the time of the check-in. */
  returnedAt?: string;
  /** Each fee is undefined while staff accept the proposed one. */
  lateFee?: number;
  damageFee?: number;
}

export interface Checkin {
  values: CheckinValues;
  changeValues(changes: Partial<CheckinValues>): void;
  hasLines: boolean;
  hasDamage: boolean;
  damageFee: number;
  /** Both fees, with the late fee's tax. */
  feeTotal: number;
  /** Keeps the previous values' result while the current one loads. */
  preview: CheckinPreview | undefined;
  previewQuery: QueryStatus;
  /** True once `preview` belongs to the current values. */
  canSubmit: boolean;
  submitErrorMessage: string | undefined;
  submit: AsyncAction<[]>;
}

function getInitialValues(order: Order): CheckinValues {
  const entries = listOutstandingLines(order).map(line => [
    line.id,
    {...NO_RETURNS, ok: getOutstandingQty(line)},
  ]);
  return {countsByLineId: Object.fromEntries(entries)};
}

export function useCheckin(order: Order): Checkin {
  const [checkInOrder] = useCheckInOrderMutation();
  const [editedValues, setEditedValues] = useState<CheckinValues>();
  const [submitErrorMessage, setSubmitErrorMessage] = useState<string>();
  useUnsavedChangesGuard(editedValues !== undefined);
  const values = editedValues ?? getInitialValues(order);
  const lines = buildCheckinLines(values.countsByLineId);
  const hasLines = lines.length > 0;
  const hasDamage = lines.some(line => line.condition !== 'ok');

  // Without a changed late fee or a damage fee, both queries share one request.
  const unitsRequest = {
    orderId: order.id,
    orderVersion: order.version,
    lines,
    returnedAt: values.returnedAt,
  };
  const proposalQuery = usePreviewCheckinQuery(
    hasLines ? unitsRequest : skipToken,
    OVERDUE_POLLING_OPTIONS,
  );
  const proposal = proposalQuery.currentData;
  const damageFee = hasDamage
    ? (values.damageFee ?? proposalQuery.data?.proposedDamageFee ?? 0)
    : 0;
  const request = proposal && {
    ...unitsRequest,
    lateFee:
      values.lateFee && Math.min(values.lateFee, proposal.proposedLateFee),
    damageFee: damageFee || undefined,
  };
  const settlementQuery = usePreviewCheckinQuery(request ?? skipToken);
  const settlement = settlementQuery.currentData;
  const previewQuery = proposalQuery.error ? proposalQuery : settlementQuery;

  const submit = useAsyncAction(
    async () => {
      if (request && settlement) {
        // An omitted `lateFee` would be recalculated, and could exceed the one on screen.
        await checkInOrder({
          ...request,

          lateFee: settlement.lateFee,
        }).unwrap();
      }
    },
    error => setSubmitErrorMessage(getErrorMessage(error)),
  );

  const preview =
    settlement ??
    (hasLines && !previewQuery.error ? settlementQuery.data : undefined);
  const grossLateFee = preview
    ? calculateGrossAmount(preview.lateFee, preview.lateFeeTax, order.terms)
    : 0;

  return {
    values,
    changeValues(changes) {
      setSubmitErrorMessage(undefined);
      setEditedValues({...values, ...changes});
    },
    hasLines,
    hasDamage,
    damageFee,
    feeTotal: grossLateFee + damageFee,
    preview,
    previewQuery,
    canSubmit: settlement !== undefined,
    submitErrorMessage,
    submit,
  };
}
