import sharp from 'sharp';

import {ApiClient} from '../../../dev/apiClient';
import {
  buildInvitation,
  waitForMailedCode,
} from '../../../test/api/invitationFixture';
import {createStore, PASSWORD} from '../../../test/api/storeFixture';

export const RENTAL_TERMS = 'Return every item on time.';

export async function postAsAdmin(scenario, path, body) {
  return (await scenario.store).api.post(path, body);
}

const createEmailAddress = scenario =>
  `${scenario.createName()}@example.com`.toLowerCase();

const defineNamedResource = (path, fields) => scenario =>
  postAsAdmin(scenario, path, {name: scenario.createName(), ...fields});

/** The resources that all locations of a business share. */
export const BUSINESS_FACTORIES = {
  store: scenario =>
    createStore(
      scenario.server.apiUrl,
      {name: scenario.createName()},
      {
        name: scenario.label,
        admin: {
          email: createEmailAddress(scenario),
          password: PASSWORD,
          displayName: scenario.label,
        },
      },
    ),
  async period(scenario) {
    const {getInstant} = await scenario.store;
    return {
      startAt: getInstant(0),
      endAt: getInstant(24),
      date: getInstant(0).slice(0, 10),
    };
  },
  unusedEmail: async scenario => createEmailAddress(scenario),
  /** An endpoint address that the test itself serves. */
  loopbackUrl: async ({server}) => server.apiUrl,
  category: defineNamedResource('/categories'),
  emptyCategory: defineNamedResource('/categories'),
  item: createItem,
  spareItem: createItem,
  unstockedItem: createItem,
  customer: defineNamedResource('/customers', {phone: '555 0100'}),
  discount: defineNamedResource('/discounts', {
    type: 'percent',
    value: 5,
    minSubtotal: 1_000_000,
  }),
  coupon: scenario =>
    postAsAdmin(scenario, '/coupons', {
      code: scenario.createName(),
      type: 'percent',
      value: 10,
    }),
  affiliate: scenario =>
    postAsAdmin(scenario, '/affiliates', {
      name: scenario.label,
      code: scenario.createName(),
      commissionPct: 5,
    }),
  apiKey: defineNamedResource('/api-keys'),
  storefrontApi: async scenario =>
    new ApiClient(scenario.server.apiUrl, (await scenario.apiKey).key),
  rejectedOrder: async scenario =>
    (await scenario.storefrontApi).send('POST', '/online-orders', {
      externalRef: scenario.createName(),
    }),
  async photoFile() {
    const image = sharp({
      create: {width: 8, height: 8, channels: 3, background: 'teal'},
    });
    return new File([await image.png().toBuffer()], 'bike.png');
  },
  async photoId(scenario) {
    const form = new FormData();
    form.set('file', await scenario.photoFile);
    const {api} = await scenario.store;
    const item = await api.put(
      `/items/${(await scenario.item).id}/photo`,
      form,
    );
    return item.photoUrl.split('/').at(-1);
  },
  async invitation(scenario) {
    const email = createEmailAddress(scenario);
    const invitation = await postAsAdmin(
      scenario,
      '/invitations',
      buildInvitation(await scenario.store, {email}),
    );
    return {
      ...invitation,
      code: await waitForMailedCode(scenario.server, email),
    };
  },
  async passwordReset(scenario) {
    const {email} = (await scenario.store).login.user;
    await scenario.server.anonymousApi.post('/auth/forgot-password', {email});
    return {email, code: await waitForMailedCode(scenario.server, email)};
  },
};

async function createItem(scenario) {
  return postAsAdmin(scenario, '/items', {
    categoryId: (await scenario.category).id,
    name: scenario.createName(),
    sku: scenario.createName(),
    depositAmount: 5000,
    priceTiers: [{unit: 'day', amount: 2000}],
  });
}
