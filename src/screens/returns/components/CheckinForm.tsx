import type {Order} from '@dueback/domain/api/orders';
import type {CheckinPreview} from '@dueback/domain/orders/checkin';
import type {ReactElement} from 'react';

import {AmountRow} from '../../../components/AmountRow';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {Column, Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';
import {useIsOffline} from '../../../hooks/useIsOffline';
import {useResponsive} from '../../../hooks/useResponsive';
import {InstantInput} from '../../orderChanges/components/InstantInput';
import {OrderChangeLayout} from '../../orderChanges/components/OrderChangeLayout';
import {OrderBadges} from '../../orders/components/OrderBadges';
import {listOutstandingLines, NO_RETURNS} from '../returnCounts';
import {useCheckin} from '../useCheckin';
import {CheckinLineCard} from './CheckinLineCard';
import {CheckinSummary} from './CheckinSummary';

function SettlementTotal({preview}: {preview: CheckinPreview}): ReactElement {
  return preview.depositRefund > 0 ? (
    <AmountRow
      label="Deposit back"
      amount={preview.depositRefund}
      variant="total"
      color="success"
    />
  ) : (
    <AmountRow
      label="To collect"
      amount={Math.max(0, preview.balanceDue)}
      variant="total"
    />
  );
}

export function CheckinForm({order}: {order: Order}): ReactElement {
  const {formatDateTime} = useFormatters();
  const {isWide} = useResponsive();
  const isOffline = useIsOffline();
  const checkin = useCheckin(order);
  const {values, changeValues, preview, feeTotal, submit} = checkin;

  return (
    <OrderChangeLayout
      order={order}
      summary={<CheckinSummary order={order} checkin={checkin} />}
      footer={
        <>
          <Notice tone="error" message={checkin.submitErrorMessage} />
          {/* On a narrow screen the summary can be scrolled out of view. */}
          {!isWide && feeTotal > 0 && (
            <AmountRow label="Fees" amount={feeTotal} />
          )}
          {preview && <SettlementTotal preview={preview} />}
          <Button
            label="Confirm check-in"
            isDisabled={!checkin.canSubmit || isOffline}
            isLoading={submit.isRunning}
            onPress={submit.run}
          />
        </>
      }>
      <Notice icon="document-text-outline" message={order.notes} />
      <Card>
        <Row gap="sm" isWrapping>
          <Text variant="strong">Due back {formatDateTime(order.endAt)}</Text>
          <OrderBadges order={order} />
        </Row>
        <Row gap="sm" align="flex-end">
          <Column flex={1}>
            <InstantInput
              label="Returned at"
              value={values.returnedAt ?? null}
              placeholder="Now"
              onChange={returnedAt => changeValues({returnedAt})}
            />
          </Column>
          {values.returnedAt && (
            <Button
              label="Now"
              variant="outline"
              onPress={() => changeValues({returnedAt: undefined})}
            />
          )}
        </Row>
      </Card>
      {listOutstandingLines(order).map(line => (
        <CheckinLineCard
          key={line.id}
          line={line}
          counts={values.countsByLineId[line.id] ?? NO_RETURNS}
          onChange={counts =>
            changeValues({
              countsByLineId: {...values.countsByLineId, [line.id]: counts},
            })
          }
        />
      ))}
    </OrderChangeLayout>
  );
}
