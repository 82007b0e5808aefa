import {beforeEach, describe, expect, it} from 'vitest';

import {createStore} from '../../../../test/api/storeFixture';
import {createStaff} from '../../../test/staffFixture';
import {setUpTestServer} from '../../../test/testServer';

const TEN_PERCENT = {type: 'percent', value: 10};

const server = setUpTestServer();
let store;
let staff;

beforeEach(async () => {
  store = await createStore(server.apiUrl);
  staff = await createStaff(server, store);
});

describe('GET /cart/discounts', () => {
  it('lists the discounts that can still apply', async () => {
    const createDiscount = fields =>
      store.api.post('/discounts', {...TEN_PERCENT, ...fields});
    await createDiscount({name: 'Current'});
    await createDiscount({name: 'Scheduled', startsAt: store.getInstant(24)});
    await createDiscount({name: 'Expired', endsAt: store.getInstant(-24)});
    await createDiscount({name: 'Inactive', active: false});

    const {data} = await staff.api.get('/cart/discounts');

    expect(data).toMatchObject([{name: 'Current'}, {name: 'Scheduled'}]);
  });
});

describe('GET /cart/coupon', () => {
  it('returns the terms of a code in any case', async () => {
    const {id} = await store.api.post('/coupons', {
      code: 'SAVE10',
      ...TEN_PERCENT,
    });

    const terms = await staff.api.get('/cart/coupon', {couponCode: ' save10 '});

    expect(terms).toEqual({id, code: 'SAVE10', type: 'percent', value: 10});
  });

  it('rejects a used-up coupon', async () => {
    await store.api.post('/coupons', {
      code: 'SAVE10',
      maxUses: 1,
      ...TEN_PERCENT,
    });
    await store.createConfirmedOrder(await store.createItem(), {
      couponCode: 'SAVE10',
    });

    const {body} = await staff.api.send(
      'GET',
      '/cart/coupon?couponCode=SAVE10',
    );

    expect(body.error.message).toBe('Coupon no longer valid');
  });

  it("rejects another business's coupon", async () => {
    const otherStore = await createStore(server.apiUrl);
    await otherStore.api.post('/coupons', {code: 'SAVE10', ...TEN_PERCENT});

    const {body} = await staff.api.send(
      'GET',
      '/cart/coupon?couponCode=SAVE10',
    );

    expect(body.error.code).toBe('coupon_invalid');
  });
});

describe('GET /cart/affiliate', () => {
  const AFFILIATE = {name: 'Harbor Hotel', code: 'HOTEL', commissionPct: 5};

  it('returns the terms of an active affiliate', async () => {
    const {id} = await store.api.post('/affiliates', AFFILIATE);

    const terms = await staff.api.get('/cart/affiliate', {
      affiliateCode: 'hotel',
    });

    expect(terms).toEqual({id, code: 'HOTEL', commissionPct: 5});
  });

  it('rejects an inactive affiliate', async () => {
    await store.api.post('/affiliates', {...AFFILIATE, active: false});

    const {body} = await staff.api.send(
      'GET',
      '/cart/affiliate?affiliateCode=HOTEL',
    );

    expect(body.error.message).toBe('Affiliate code not recognized');
  });
});
