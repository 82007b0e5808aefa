import type {CustomerContact} from '@dueback/domain/api/customers';
import {describeLines} from '@dueback/domain/orders/lines';
import type {RentalPeriod} from '@dueback/domain/time/rentalPeriod';

import {useConfirm} from '../../context/ConfirmContext';
import {useCatalogue} from '../../hooks/useCatalogue';
import {useNow} from '../../hooks/useNow';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useCartActions} from './cartHooks';

interface RentalRequest {
  itemId?: string;
  customer?: CustomerContact;
  rentalPeriod?: RentalPeriod;
}

/** Returns a function that opens the Register with a new cart. It asks before replacing a cart that has items. */
export function useStartRental(): (request: RentalRequest) => Promise<void> {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const now = useNow();
  const cartActions = useCartActions();
  const {items} = useCatalogue();

  return async function startRental({itemId, customer, rentalPeriod}) {
    const {lines} = cartActions.getCart();
    const canReplaceCart =
      lines.length === 0 ||
      (await confirm({
        title: 'Replace the open cart?',
        message: `It holds ${describeLines(lines)}.`,
        confirmLabel: 'Replace',
        isDestructive: true,
      }));
    if (!canReplaceCart) {
      return;
    }
    cartActions.clearCart();
    const item = items?.find(({id}) => id === itemId);
    if (item) {
      cartActions.addUnit(item);
    }
    if (customer) {
      cartActions.setCustomer(customer);
    }
    if (rentalPeriod) {
      cartActions.updateCart({
        periodSelection: {
          // A start that has arrived follows the clock until Checkout.
          startAt:
            new Date(rentalPeriod.startAt) > now ? rentalPeriod.startAt : null,
          end: rentalPeriod.endAt,
          isPastStartConfirmed: false,
        },
      });
    }
    navigation.showDrawerScreen('Register');
  };
}
