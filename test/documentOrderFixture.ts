import {presentOrder} from '@dueback/domain/orders/presentation';

import {createConfirmedOrder} from '../domain/test/orderFixtures';

export const UNSIGNED_ORDER = presentOrder(
  {...createConfirmedOrder(), number: '1042', version: 2},
  {id: 'customer', name: 'Maya Chen', email: 'maya@example.com', phone: null},
  [],
);

export const SIGNED_ORDER = {
  ...UNSIGNED_ORDER,
  version: 3,
  history: [
    ...UNSIGNED_ORDER.history,
    {
      id: 'signing',
      type: 'agreement_signed',
      createdAt: '2027-06-12T14:00:00.000Z',
    },
  ],
};
