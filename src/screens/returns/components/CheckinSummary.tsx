import type {Order} from '@dueback/domain/api/orders';
import {LABEL_BY_ADJUSTMENT_KIND} from '@dueback/domain/orders/labels';
import type {ReactElement} from 'react';

import {AmountRow} from '../../../components/AmountRow';
import {Divider} from '../../../components/Divider';
import {Notice} from '../../../components/Notice';
import {SkeletonList} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import {getErrorMessage} from '../../../services/requestError';
import {DOWNTIME_HINT} from '../returnCounts';
import type {Checkin} from '../useCheckin';
import {FeeRow} from './FeeRow';

interface CheckinSummaryProps {
  order: Order;
  checkin: Checkin;
}

export function CheckinSummary({
  order,
  checkin,
}: CheckinSummaryProps): ReactElement {
  const {formatMoney} = useFormatters();
  const {preview, previewQuery, changeValues} = checkin;
  if (!checkin.hasLines) {
    return (
      <Text color="textSecondary">
        Choose at least one item that came back.
      </Text>
    );
  }
  if (!preview) {
    return previewQuery.error ? (
      <Notice
        tone="error"
        message={getErrorMessage(previewQuery.error)}
        action={{label: 'Try again', onPress: previewQuery.refetch}}
      />
    ) : (
      <SkeletonList rowCount={3} rowHeight={24} />
    );
  }
  return (
    <>
      <Text role="heading" variant="label">
        Fees
      </Text>
      {preview.proposedLateFee > 0 ? (
        <FeeRow
          label={LABEL_BY_ADJUSTMENT_KIND.late_fee}
          amount={preview.lateFee}
          maxAmount={preview.proposedLateFee}
          hint={`The extra time costs ${formatMoney(preview.proposedLateFee)} at the rental’s rates.`}
          onChange={lateFee => changeValues({lateFee})}
        />
      ) : (
        <Notice tone="success" message="No late fee" />
      )}
      {preview.lateFeeTax > 0 && (
        <AmountRow
          label={
            order.terms.pricesIncludeTax
              ? 'Tax included in late fee'
              : 'Tax on late fee'
          }
          amount={preview.lateFeeTax}
        />
      )}
      {checkin.hasDamage && (
        <FeeRow
          label={LABEL_BY_ADJUSTMENT_KIND.damage_fee}
          amount={checkin.damageFee}
          hint={
            preview.proposedDamageFee > 0
              ? `The deposit for what is missing is ${formatMoney(preview.proposedDamageFee)}.`
              : DOWNTIME_HINT
          }
          onChange={damageFee => changeValues({damageFee})}
        />
      )}
      {order.balanceDue > 0 && (
        <AmountRow label="Unpaid from before" amount={order.balanceDue} />
      )}
      {order.depositHeld > 0 && (
        <>
          <Divider />
          <Text role="heading" variant="label">
            Deposit
          </Text>
          <AmountRow label="Deposit held" amount={order.depositHeld} />
          {preview.depositApplied > 0 && (
            <AmountRow
              label="Kept from deposit"
              amount={-preview.depositApplied}
            />
          )}
          {!preview.isFinal && (
            <Text variant="caption">
              It is settled when the last item comes back.
            </Text>
          )}
        </>
      )}
      {preview.balanceDue < 0 && (
        <AmountRow
          label="Also owed to the customer"
          amount={-preview.balanceDue}
          color="warning"
        />
      )}
    </>
  );
}
