import {beforeEach, expect, it, vi} from 'vitest';

import {startMailInbox} from '../../../../dev/mailInbox';
import {extractPdfText} from '../../../../test/api/pdfText';
import {
  createEmailAddress,
  createStore,
} from '../../../../test/api/storeFixture';
import {createStaff} from '../../../test/staffFixture';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer();
let store;
let order;
let email;

beforeEach(async () => {
  store = await createStore(server.apiUrl);
  order = await store.createConfirmedOrder(await store.createItem());
  email = createEmailAddress();
});

const waitUntil = condition => vi.waitUntil(condition, {timeout: 60_000});
const listMails = () =>
  server.inbox.messages.filter(mail => mail.recipients.includes(email));
const waitForMail = () => waitUntil(() => listMails()[0]);
const sendReceipt = (address, headers) =>
  store.api.send(
    'POST',
    `/orders/${order.id}/receipt/email`,
    {email: address},
    headers,
  );

async function isMailQueueEmpty() {
  const jobs = await server.context.database
    .selectFrom('jobs')
    .select('id')
    .where('type', '=', 'send_mail')
    .execute();
  return jobs.length === 0;
}

it('serves the PDF of an order', async () => {
  const content = await store.api.get(`/orders/${order.id}/receipt/pdf`);

  expect(await extractPdfText(content)).toContain('Order #1001');
});

it('serves the printer bytes for the requested paper width', async () => {
  const content = await store.api.get(`/orders/${order.id}/receipt/escpos`, {
    paperWidthMm: 58,
  });

  expect(content.toString('latin1')).toContain(
    '1 x City bike             $20.00',
  );
});

it('refuses an unsupported paper width', async () => {
  const response = await store.api.send(
    'GET',
    `/orders/${order.id}/receipt/escpos?paperWidthMm=70`,
  );

  expect(response.status).toBe(422);
});

it('refuses staff of another location', async () => {
  const location = await store.createLocation({name: 'Lakeside'});
  const staff = await createStaff(server, store, {locationIds: [location.id]});

  const response = await staff.api.send(
    'GET',
    `/orders/${order.id}/receipt/pdf`,
  );

  expect(response.status).toBe(403);
});

it('lists the amounts in the body of the mail', async () => {
  await sendReceipt(email);

  expect((await waitForMail()).text).toContain(
    '1 × City bike: $20.00\n\nSubtotal: $20.00\nTotal: $20.00',
  );
});

it('attaches the PDF to the mail', async () => {
  await sendReceipt(email);

  const [attachment] = (await waitForMail()).attachments;
  expect(attachment.fileName).toBe('receipt-1001.pdf');
  expect(await extractPdfText(attachment.content)).toContain('Total $20.00');
});

it('sends one mail for a repeated request', async () => {
  await sendReceipt(email, {'Idempotency-Key': 'repeated-key'});
  await sendReceipt(email, {'Idempotency-Key': 'repeated-key'});

  await waitUntil(isMailQueueEmpty);
  expect(listMails()).toHaveLength(1);
});

it('does not turn a business name into a mail header', async () => {
  await store.api.patch('/business', {name: 'Vélo\r\nBcc: other@example.com'});

  await sendReceipt(email);

  expect(await waitForMail()).toMatchObject({
    recipients: [email],
    subject: 'Your receipt from Vélo Bcc: other@example.com (order #1001)',
  });
});

it('refuses a list of addresses', async () => {
  expect((await sendReceipt(`${email}, other@example.com`)).status).toBe(422);
});

it('delivers the mail after an SMTP outage', async () => {
  const smtpPort = Number(new URL(server.inbox.smtpUrl).port);
  await server.inbox.stop();
  await sendReceipt(email);
  await waitUntil(() =>
    server.logLines.some(line => line.includes('Job failed')),
  );

  server.inbox = await startMailInbox(smtpPort);

  expect((await waitForMail()).subject).toBe(
    'Your receipt from Lakeside Rentals (order #1001)',
  );
});
