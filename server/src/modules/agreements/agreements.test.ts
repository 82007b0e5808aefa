import {beforeEach, expect, it} from 'vitest';

import {SIGNATURE} from '../../../../domain/test/documentFixtures';
import {extractPdfText} from '../../../../test/api/pdfText';
import {createStore} from '../../../../test/api/storeFixture';
import {createStaff} from '../../../test/staffFixture';
import {setUpTestServer} from '../../../test/testServer';
import {eraseCustomerAgreements} from './agreementRepository';

const TERMS = 'Return every item clean.';
const server = setUpTestServer();
let store;
let order;

beforeEach(async () => {
  store = await createStore(server.apiUrl);
  await store.api.patch('/business', {rentalTerms: TERMS});
  const customer = await store.createCustomer();
  order = await store.createConfirmedOrder(await store.createItem(), {
    customerId: customer.id,
  });
});

const sendSignature = (fields, headers) =>
  store.api.send(
    'POST',
    `/orders/${order.id}/agreement`,
    {
      version: order.version,
      terms: TERMS,
      signerName: 'Maya Chen',
      signature: SIGNATURE,
      ...fields,
    },
    headers,
  );
const sendHandover = () =>
  store.api.send('POST', `/orders/${order.id}/handover`);
const readAgreementText = async () =>
  extractPdfText(await store.api.get(`/orders/${order.id}/agreement/pdf`));
const eraseAgreements = customerId =>
  eraseCustomerAgreements(
    {database: server.context.database, businessId: order.businessId},
    customerId,
  );

async function editOrder(changes) {
  const {version} = await store.getOrder(order);
  return store.api.patch(`/orders/${order.id}`, {version, ...changes});
}

it('refuses a handover without a signature', async () => {
  expect((await sendHandover()).body.error.code).toBe('agreement_required');
});

it('allows the handover once signed', async () => {
  await sendSignature();

  expect((await sendHandover()).body.status).toBe('out');
});

it('records one signing for a repeated request', async () => {
  await sendSignature({}, {'Idempotency-Key': 'repeated-key'});

  const {body} = await sendSignature({}, {'Idempotency-Key': 'repeated-key'});

  expect(
    body.history.filter(({type}) => type === 'agreement_signed'),
  ).toHaveLength(1);
});

it('refuses a signature for terms that have changed', async () => {
  await store.api.patch('/business', {rentalTerms: 'New terms.'});

  expect((await sendSignature()).body.error.code).toBe('stale_version');
});

it('refuses a signature for an order that has changed', async () => {
  await editOrder({endAt: store.getInstant(48)});

  expect((await sendSignature()).body.error.code).toBe('stale_version');
});

it.each([
  ['no stroke', []],
  ['a single tap', [[[10, 10]]]],
  ['a point outside the pad', [...SIGNATURE, [[1001, 0]]]],
  ['too many points', [...SIGNATURE, Array(4000).fill([1, 1])]],
])('refuses a signature with %s', async (_name, signature) => {
  expect((await sendSignature({signature})).status).toBe(422);
});

it('keeps the terms as signed', async () => {
  await sendSignature();

  await store.api.patch('/business', {rentalTerms: 'New terms.'});

  expect(await readAgreementText()).toContain('Return every item clean.');
});

it('keeps the amounts as signed', async () => {
  await sendSignature();

  await editOrder({endAt: store.getInstant(48)});

  expect(await readAgreementText()).toContain('Total $20.00');
});

it('serves the latest agreement after an edit is signed', async () => {
  await sendSignature();
  const {version} = await editOrder({endAt: store.getInstant(48)});

  await sendSignature({version});

  expect(await readAgreementText()).toContain('Total $40.00');
});

it('has no PDF before the order is signed', async () => {
  const response = await store.api.send(
    'GET',
    `/orders/${order.id}/agreement/pdf`,
  );

  expect(response.status).toBe(404);
});

it('refuses the PDF to staff of another location', async () => {
  await sendSignature();
  const location = await store.createLocation({name: 'Lakeside'});
  const staff = await createStaff(server, store, {locationIds: [location.id]});

  const response = await staff.api.send(
    'GET',
    `/orders/${order.id}/agreement/pdf`,
  );

  expect(response.status).toBe(403);
});

it('e-mails the PDF', async () => {
  await sendSignature();

  await store.api.post(`/orders/${order.id}/agreement/email`, {
    email: 'maya@example.com',
  });

  await expect
    .poll(() => server.inbox.messages)
    .toMatchObject([
      {
        recipients: ['maya@example.com'],
        attachments: [{fileName: 'agreement-1001.pdf'}],
      },
    ]);
});

it('erases the signer after the order moved to another customer', async () => {
  await sendSignature();
  const customer = await store.createCustomer({name: 'Omar Haddad'});
  await editOrder({customerId: customer.id});

  await eraseAgreements(order.customerId);

  expect(await readAgreementText()).not.toContain('Maya');
});

it('erases the signer for a customer who was attached after signing', async () => {
  const {version} = await editOrder({customerId: null});
  await sendSignature({version});
  await editOrder({customerId: order.customerId});

  await eraseAgreements(order.customerId);

  expect(await readAgreementText()).not.toContain('Maya');
});

it('keeps the signer when another customer is erased', async () => {
  await sendSignature();
  const customer = await store.createCustomer({name: 'Omar Haddad'});

  await eraseAgreements(customer.id);

  expect(await readAgreementText()).toContain('Maya Chen');
});
