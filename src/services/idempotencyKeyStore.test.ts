import {ApiError} from '@dueback/domain/api/errors';
import {DAY_MS} from '@dueback/domain/time/constants';

import {TIMEOUT_ERROR} from '../../test/apiStub';
import {createFakeStorage} from '../../test/fakeDeviceServices';
import {createSignedInStore} from '../../test/testStore';
import {serverReached} from '../features/connectivitySlice';
import {api} from './api';
import {createIdempotencyKeyStore} from './idempotencyKeyStore';

const {createTestPayment} = api.injectEndpoints({
  endpoints: build => ({
    createTestPayment: build.mutation({
      query: body => ({
        url: '/payments',
        method: 'POST',
        body,
        isIdempotent: true,
      }),
    }),
  }),
}).endpoints;

function createStoreWithReply(reply: object) {
  return createSignedInStore({routes: {'POST /payments': reply}});
}

/** Resolves to the request's idempotency key. */
async function sendPayment(
  {store, apiStub}: ReturnType<typeof createSignedInStore>,
  amount = 2000,
) {
  store.dispatch(serverReached({clockOffsetMs: null}));
  const requestCount = apiStub.getRequests('POST /payments').length;
  await store.dispatch(createTestPayment.initiate({amount}));
  return apiStub.getRequests('POST /payments')[requestCount]!.headers[
    'Idempotency-Key'
  ];
}

it.each([
  ['a timeout', TIMEOUT_ERROR],
  ['a server error', new ApiError('internal_error', 'Try again.')],
  ['a rate limit', new ApiError('rate_limited', 'Try again later.')],
])('reuses the key after %s', async (_description, reply) => {
  const context = createStoreWithReply(reply);
  const firstKey = await sendPayment(context);

  expect(await sendPayment(context)).toBe(firstKey);
});

it.each([
  ['a success', {id: 'order-1'}],
  ['a refusal', new ApiError('reader_busy', 'The reader is in use.')],
])('uses a new key after %s', async (_description, reply) => {
  const context = createStoreWithReply(reply);
  const firstKey = await sendPayment(context);

  expect(await sendPayment(context)).not.toBe(firstKey);
});

it('uses a new key for another body', async () => {
  const context = createStoreWithReply(TIMEOUT_ERROR);
  const firstKey = await sendPayment(context, 2000);

  expect(await sendPayment(context, 2500)).not.toBe(firstKey);
});

it('reuses the key after a restart', async () => {
  const context = createStoreWithReply(TIMEOUT_ERROR);
  const firstKey = await sendPayment(context);

  const restartedContext = createSignedInStore({
    deviceServices: context.deviceServices,
  });

  expect(await sendPayment(restartedContext)).toBe(firstKey);
});

it('uses a new key after one day', async () => {
  const context = createStoreWithReply(TIMEOUT_ERROR);
  const firstKey = await sendPayment(context);

  jest.setSystemTime(Date.now() + DAY_MS);

  expect(await sendPayment(context)).not.toBe(firstKey);
});

it('sends nothing when the key cannot be stored', async () => {
  const {store, apiStub, deviceServices} = createStoreWithReply({});
  jest
    .spyOn(deviceServices.storage, 'setItem')
    .mockRejectedValue(new Error('Disk full'));

  await store.dispatch(createTestPayment.initiate({amount: 2000}));

  expect(apiStub.getRequests('POST /payments')).toEqual([]);
});

it('gives concurrent equal requests one key', async () => {
  const keyStore = createIdempotencyKeyStore(createFakeStorage());

  const keys = await Promise.all([
    keyStore.acquireKey('request'),
    keyStore.acquireKey('request'),
  ]);

  expect(new Set(keys).size).toBe(1);
});

it('stores at most 100 keys', async () => {
  const storage = createFakeStorage();
  const keyStore = createIdempotencyKeyStore(storage);

  await Promise.all(
    Array.from({length: 101}, (_value, index) => keyStore.acquireKey(index)),
  );

  expect(JSON.parse(storage.entries.get('idempotencyKeys')!)).toHaveLength(100);
});
