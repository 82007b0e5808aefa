import {buildCheckin, buildPayment} from '../../../test/api/storeFixture';
import {createStaff} from '../staffFixture';
import {postAsAdmin, RENTAL_TERMS} from './businessResources';

async function setRentalTerms(scenario, rentalTerms) {
  await (await scenario.store).api.patch('/business', {rentalTerms});
}

async function buildCart(scenario) {
  const {startAt, endAt} = await scenario.period;
  return {
    locationId: (await scenario.location).id,
    startAt,
    endAt,
    affiliateCode: (await scenario.affiliate).code,
  };
}

const postAction = (action, body) => (scenario, order) =>
  postAsAdmin(scenario, `/orders/${order.id}/${action}`, body);

const postPayment = (method, fields) => (scenario, order) =>
  postAsAdmin(scenario, '/payments', buildPayment(order, {method, ...fields}));

const postPaymentAction = action => (scenario, order) =>
  postAsAdmin(scenario, `/payments/${order.payments.at(-1).id}/${action}`);

const postCheckin = fields => (scenario, order) =>
  postAction('checkin', buildCheckin(order, fields))(scenario, order);

async function handOverUnsignedOrder(scenario, order) {
  await setRentalTerms(scenario, null);
  return postAction('handover')(scenario, order);
}

async function requireSignature(scenario, order) {
  await setRentalTerms(scenario, RENTAL_TERMS);
  return order;
}

const signAgreement = (scenario, order) =>
  postAction('agreement', {
    version: order.version,
    terms: RENTAL_TERMS,
    signerName: scenario.label,
    signature: [
      [
        [0, 0],
        [400, 200],
      ],
    ],
  })(scenario, order);

/** Returns a factory that creates a draft and passes it through `steps`. */
const defineOrder =
  (...steps) =>
  async scenario => {
    let order = await postAsAdmin(scenario, '/orders', {
      ...(await buildCart(scenario)),
      customerId: (await scenario.customer).id,
      lines: [{itemId: (await scenario.item).id, qty: 2}],
    });
    for (const applyStep of steps) {
      order = await applyStep(scenario, order);
    }
    return order;
  };

/** The resources that belong to one location. */
export const LOCATION_FACTORIES = {
  async location(scenario) {
    const store = await scenario.store;
    const location = await store.createLocation({name: scenario.createName()});
    for (const item of [await scenario.item, await scenario.spareItem]) {
      await store.api.put(`/items/${item.id}/stock`, {
        stock: [{locationId: location.id, units: 100}],
      });
    }
    return location;
  },
  staff: async scenario =>
    createStaff(scenario.server, await scenario.store, {
      displayName: scenario.label,
      locationIds: [(await scenario.location).id],
      canDiscount: true,
    }),
  draft: defineOrder(),
  pendingOrder: defineOrder(postPayment('card')),
  paidOrder: defineOrder(postPayment('cash')),
  outOrder: defineOrder(postPayment('cash'), handOverUnsignedOrder),
  unpaidReturn: defineOrder(
    postPayment('cash'),
    handOverUnsignedOrder,
    postCheckin({damageFee: 20_000}),
  ),
  /** Owes rent and no deposit. */
  failedRefundOrder: defineOrder(
    postPayment('card', {amount: 1000}),
    postPaymentAction('complete'),
    postAction('cancel'),
    postPaymentAction('cancel'),
  ),
  signedOrder: defineOrder(
    postPayment('cash'),
    requireSignature,
    signAgreement,
  ),
  unsignedOrder: defineOrder(postPayment('cash'), requireSignature),
  async onlineOrder(scenario) {
    const api = await scenario.storefrontApi;
    return api.post('/online-orders', {
      ...(await buildCart(scenario)),
      externalRef: scenario.createName(),
      lines: [{sku: (await scenario.item).sku, qty: 1}],
    });
  },
  shortOrder: async scenario =>
    (await scenario.storefrontApi).post('/online-orders', {
      ...(await buildCart(scenario)),
      externalRef: scenario.createName(),
      lines: [{sku: (await scenario.unstockedItem).sku, qty: 1}],
      payment: {amount: 2000},
    }),
  columnMapping: async scenario =>
    JSON.stringify({Quantity: `units:${(await scenario.location).id}`}),
  cashCount: async scenario =>
    postAsAdmin(scenario, '/cash-counts', {
      locationId: (await scenario.location).id,
      previousCountId: null,
      countedAmount: 0,
      floatAmount: 0,
      notes: scenario.label,
    }),
  downtime: async scenario =>
    postAsAdmin(scenario, '/downtimes', {
      locationId: (await scenario.location).id,
      itemId: (await scenario.item).id,
      qty: 1,
      note: scenario.label,
    }),
  transfer: async scenario =>
    postAsAdmin(scenario, '/transfers', {
      itemId: (await scenario.item).id,
      sourceLocationId: (await scenario.location).id,
      destinationLocationId: (await scenario.store).location.id,
      qty: 1,
    }),
};
