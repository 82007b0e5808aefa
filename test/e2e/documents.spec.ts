import {readFile} from 'node:fs/promises';

import {extractPdfText} from '../api/pdfText';
import {createEmailAddress} from '../api/storeFixture';
import {openDrawerScreen, pressButton, signIn} from './appActions';
import {expect, test} from './fixtures';

async function completeCashSale(page) {
  await pressButton(page, /^Add City bike,/);
  await pressButton(page, /^Checkout/);
  await page.getByRole('radio', {name: 'Cash'}).click();
  await pressButton(page, 'Take $20.00 in cash');
}

async function sendReceipt(page, email) {
  await pressButton(page, 'E-mail receipt');
  await page.getByRole('textbox', {name: 'E-mail address'}).fill(email);
  await pressButton(page, 'Send');
}

/** The preview downloads what a device would share or print. */
async function captureDownload(page, triggerDownload) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    triggerDownload(),
  ]);
  return readFile(await download.path());
}

async function drawSignature(page) {
  const pad = page.getByRole('img', {name: 'Signature pad'});
  await pad.hover({position: {x: 40, y: 100}});
  await page.mouse.down();
  await pad.hover({position: {x: 120, y: 30}});
  await pad.hover({position: {x: 220, y: 110}});
  await page.mouse.up();
}

test.beforeEach(async ({page, store}) => {
  await store.createItem();
  await signIn(page, store.login.user.email);
});

test('a receipt is e-mailed', async ({page, server}) => {
  const email = createEmailAddress();
  await completeCashSale(page);

  await sendReceipt(page, email);

  await expect
    .poll(() => server.inbox.messages)
    .toContainEqual(
      expect.objectContaining({
        recipients: [email],
        subject: 'Your receipt from Lakeside Rentals (order #1001)',
      }),
    );
});

test('a receipt is shared as a PDF', async ({page}) => {
  await completeCashSale(page);

  const content = await captureDownload(page, () =>
    pressButton(page, 'Share receipt PDF'),
  );

  expect(await extractPdfText(content)).toContain('1 × City bike $20.00');
});

test('a receipt prints on a newly chosen printer', async ({page}) => {
  await completeCashSale(page);
  await pressButton(page, 'Print receipt');
  await page.getByRole('radio', {name: '58 mm'}).click();

  const content = await captureDownload(page, () =>
    pressButton(page, /Preview printer/),
  );

  expect(content.toString('latin1')).toContain(
    '1 x City bike             $20.00',
  );
});

test('terms written in Settings are signed at handover', async ({
  page,
  store,
}) => {
  const listOutOrders = async () =>
    (
      await store.api.get('/orders', {
        locationId: store.location.id,
        statusFilter: 'out',
      })
    ).data;
  await openDrawerScreen(page, 'Settings');
  await pressButton(page, /Rental terms/);
  await page.getByRole('textbox', {name: 'Terms'}).fill('Wear a helmet.');
  await pressButton(page, 'Save');
  await page.getByText('Customers sign them at check-out').waitFor();
  await openDrawerScreen(page, 'Register');
  await completeCashSale(page);

  await pressButton(page, 'Check out');
  await page.getByRole('textbox', {name: 'Full name'}).fill('Maya Chen');
  await drawSignature(page);
  await pressButton(page, 'Sign and check out');

  await expect.poll(listOutOrders).toHaveLength(1);
  const [order] = await listOutOrders();
  const content = await store.api.get(`/orders/${order.id}/agreement/pdf`);
  expect(await extractPdfText(content)).toMatch(/Wear a helmet\..+Maya Chen/);
});

test('a receipt is sent again from the order', async ({page, server}) => {
  const email = createEmailAddress();
  await completeCashSale(page);
  await pressButton(page, 'View order');

  await pressButton(page, 'Receipt');
  await sendReceipt(page, email);

  await expect
    .poll(() => server.inbox.messages)
    .toContainEqual(expect.objectContaining({recipients: [email]}));
});
