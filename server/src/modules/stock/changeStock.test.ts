import {expect, it} from 'vitest';

import {createStore} from '../../../../test/api/storeFixture';
import {createStorefront} from '../../../../test/api/storefrontFixture';
import {setUpTestServer} from '../../../test/testServer';
import {runTransaction} from '../../database/transaction';
import {changeStock} from './changeStock';
import {upsertStock} from './stockRepository';

const server = setUpTestServer();

it('refuses to remove the unit that a concurrent cancellation freed for a short order', async () => {
  const store = await createStore(server.apiUrl);
  const item = await store.createItem({units: 1});
  const counterOrder = await store.createConfirmedOrder(item, {startHours: 24});
  await (await createStorefront(store, item)).postOrder();
  const context = {...server.context, businessId: store.login.business.id};
  const locationId = store.location.id;

  const removal = runTransaction(context, transaction =>
    changeStock(
      transaction,
      {itemId: item.id, locationIds: [locationId]},
      async () => {
        await store.api.post(`/orders/${counterOrder.id}/cancel`);
        await upsertStock(transaction, [
          {itemId: item.id, locationId, units: 0},
        ]);
      },
    ),
  );

  await expect(removal).rejects.toMatchObject({code: 'shortage_unconfirmed'});
});
