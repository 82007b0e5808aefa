import {canGiveDiscount} from '@dueback/domain/access/permissions';
import {type ReactElement, useState} from 'react';

import {Chip} from '../../../components/Chip';
import {Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import type {Cart} from '../../../features/cart';
import {useCurrentUser} from '../../../hooks/sessionHooks';
import {type CartOptionName, SHEET_BY_OPTION} from './CartOptionSheets';

/** The chips that set the coupon, the manual discount, the affiliate and the notes. */
export function CartOptions({cart}: {cart: Cart}): ReactElement {
  const user = useCurrentUser();
  const [openOption, setOpenOption] = useState<CartOptionName | null>(null);
  const OptionSheet = openOption && SHEET_BY_OPTION[openOption];
  // A user who has lost the permission must still be able to remove a discount.
  const hasDiscountChip = canGiveDiscount(user) || cart.manualDiscount !== null;

  function renderChip(option: CartOptionName, label: string): ReactElement {
    return (
      <Chip
        label={label}
        isSelected={cart[option] !== null}
        onPress={() => setOpenOption(option)}
      />
    );
  }

  return (
    <>
      {cart.notes !== null && (
        <Text variant="caption" numberOfLines={2}>
          {cart.notes}
        </Text>
      )}
      <Row gap="sm" isWrapping>
        {renderChip('coupon', cart.coupon?.code ?? 'Coupon')}
        {hasDiscountChip && renderChip('manualDiscount', 'Discount')}
        {renderChip('affiliate', cart.affiliate?.code ?? 'Affiliate')}
        {renderChip('notes', 'Note')}
      </Row>
      {OptionSheet && (
        <OptionSheet cart={cart} onClose={() => setOpenOption(null)} />
      )}
    </>
  );
}
