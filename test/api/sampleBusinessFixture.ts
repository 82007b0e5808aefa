import {HOUR_MS} from '@dueback/domain/time/constants';

import {ApiClient} from '../../dev/apiClient';
import {TEST_LOGINS, TEST_PASSWORD} from '../../dev/seed/logins';
import {buildPayment} from './storeFixture';

/** Costs the day price, also when daylight saving time starts or ends. */
const RENTAL_HOURS = 20;

/** Signs in to the sample business. The functions act at its first location, whose tax rate is 8.25%. */
export async function signInToSampleBusiness(
  apiUrl,
  {email} = TEST_LOGINS.admin,
) {
  const login = await new ApiClient(apiUrl).post('/auth/login', {
    email,
    password: TEST_PASSWORD,
  });
  const api = new ApiClient(apiUrl, login.accessToken);
  const {data: locations} = await api.get('/locations');
  const locationId = locations[0].id;
  const listResources = async (path, query) =>
    (await api.get(path, {locationId, ...query})).data;
  const items = await listResources('/items');
  const signInMs = Date.now();

  const getItemId = sku => items.find(item => item.sku === sku).id;
  const getPeriod = (startHours = 0) => ({
    startAt: new Date(signInMs + startHours * HOUR_MS).toISOString(),
    endAt: new Date(
      signInMs + (startHours + RENTAL_HOURS) * HOUR_MS,
    ).toISOString(),
  });
  const buildOrder = (sku, {qty = 1, startHours, ...fields} = {}) => ({
    locationId,
    ...getPeriod(startHours),
    lines: [{itemId: getItemId(sku), qty}],
    ...fields,
  });
  const createDraft = (sku, options) =>
    api.post('/orders', buildOrder(sku, options));
  const createPaidOrder = async (sku, options) =>
    api.post('/payments', buildPayment(await createDraft(sku, options)));

  async function createOutOrder(sku, options) {
    const {id} = await createPaidOrder(sku, options);
    return api.post(`/orders/${id}/handover`);
  }

  async function getAvailableUnits(sku) {
    const {startAt: from, endAt: to} = getPeriod();
    const [entry] = await listResources('/availability', {
      itemId: getItemId(sku),
      from,
      to,
    });
    return entry.availableUnits;
  }

  return {
    api,
    login,
    locations,
    locationId,
    items,
    listResources,
    getItemId,
    getPeriod,
    buildOrder,
    createDraft,
    createPaidOrder,
    createOutOrder,
    getAvailableUnits,
  };
}
