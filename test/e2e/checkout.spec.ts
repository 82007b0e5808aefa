import {pressButton} from './appActions';
import {expect, test} from './fixtures';
import {getAmount} from './orderActions';
import {getHeading, getTile, openCheckout} from './registerActions';

test.describe('a walk-in rental is out after four taps', () => {
  test.beforeEach(({store}) => store.createItem());

  test('in cash on a phone', async ({page, store}) => {
    await page.setViewportSize({width: 390, height: 844});
    const draft = await openCheckout(page, store);
    await pressButton(page, 'Exact cash');
    await pressButton(page, 'Check out');

    await expect(getHeading(page, 'Checked out')).toBeVisible();
    expect((await store.getOrder(draft)).status).toBe('out');
  });

  test('on the card reader', async ({page, store, terminal}) => {
    const draft = await openCheckout(page, store);
    await pressButton(page, 'Charge $20.00');
    await pressButton(page, 'Check out');

    await expect(getHeading(page, 'Checked out')).toBeVisible();
    expect(terminal.getNetCapturedAmount(draft.number)).toBe(2000);
  });

  test('on a standalone card machine', async ({page, store}) => {
    const draft = await openCheckout(page, store);
    await pressButton(page, 'Charge $20.00');
    await pressButton(page, 'Approved, check out');

    await expect(getHeading(page, 'Checked out')).toBeVisible();
    expect((await store.getOrder(draft)).status).toBe('out');
  });
});

test.describe('a card payment', () => {
  test.beforeEach(({store}) => store.createItem());

  test("keeps a standalone machine's approval code", async ({page, store}) => {
    const draft = await openCheckout(page, store);

    await pressButton(page, 'Charge $20.00');
    await page.getByLabel('Approval code').fill('A1B2C3');
    await pressButton(page, 'Approved');

    await expect(getHeading(page, 'Payment received')).toBeVisible();
    expect((await store.getOrder(draft)).payments).toMatchObject([
      {status: 'succeeded', providerRef: 'A1B2C3'},
    ]);
  });

  test('leaves the order a draft when declined', async ({
    page,
    store,
    terminal,
  }) => {
    terminal.queueOutcome({result: 'decline'});
    const draft = await openCheckout(page, store);

    await pressButton(page, 'Charge $20.00');

    await expect(page.getByText('210 Not enough balance')).toBeVisible();
    expect(await store.getOrder(draft)).toMatchObject({
      status: 'draft',
      payments: [{status: 'failed'}],
    });
  });

  test('can be retried after a cancellation', async ({
    page,
    store,
    terminal,
  }) => {
    terminal.queueOutcome({delayMs: Infinity});
    const draft = await openCheckout(page, store);
    await pressButton(page, 'Charge $20.00');

    await pressButton(page, 'Cancel payment');
    await pressButton(page, 'Retry $20.00');

    await approveOnReader(page, terminal);
    expect(terminal.getNetCapturedAmount(draft.number)).toBe(2000);
  });

  test('resumes after a reload', async ({page, store, terminal}) => {
    terminal.queueOutcome({delayMs: Infinity});
    await openCheckout(page, store);
    await pressButton(page, 'Charge $20.00');
    await expect(getHeading(page, 'Present card')).toBeVisible();

    await page.reload();
    await expect(getHeading(page, 'Present card')).toBeVisible();
    await approveOnReader(page, terminal);
    await pressButton(page, 'New rental');

    await expect(page.getByText('The cart is empty')).toBeVisible();
    await expect(getTile(page)).toContainText('2 available');
  });

  test('cannot be left while it is pending', async ({page, store}) => {
    await openCheckout(page, store);
    await pressButton(page, 'Charge $20.00');
    await expect(page.getByLabel('Approval code')).toBeVisible();

    await pressButton(page, 'Back');

    await expect(
      page.getByText('Finish or cancel the card payment first.'),
    ).toBeVisible();
    await expect(page.getByLabel('Approval code')).toBeVisible();
  });
});

/** Repeats the approval, because the payment may not have reached the reader yet. */
function approveOnReader(page, terminal) {
  return expect(async () => {
    terminal.finishTransactions();
    expect(await getHeading(page, 'Payment received').isVisible()).toBe(true);
  }).toPass();
}

test('cash records the amount due, not the amount received', async ({
  page,
  store,
}) => {
  await store.createItem({priceTiers: {day: 3700}});
  const draft = await openCheckout(page, store);

  await page.getByRole('radio', {name: 'Cash'}).click();
  await pressButton(page, '5');
  await pressButton(page, '0');
  await pressButton(page, 'Take $37.00 in cash');

  await expect(getAmount(page, 'Change to give $13.00')).toBeVisible();
  expect((await store.getOrder(draft)).payments).toMatchObject([
    {amount: 3700},
  ]);
});

test('a payment splits across methods', async ({page, store, terminal}) => {
  await store.createItem();
  const draft = await openCheckout(page, store);

  await pressButton(page, 'Split payment');
  await page.getByLabel('Amount of this payment').fill('5');
  await expect(getAmount(page, 'Remaining $15.00')).toBeVisible();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Exact cash');
  await pressButton(page, 'Take the next payment');
  await pressButton(page, 'Charge $15.00');

  await expect(getHeading(page, 'Payment received')).toBeVisible();
  await expect(getAmount(page, 'Paid · Cash $5.00')).toBeVisible();
  expect(terminal.getNetCapturedAmount(draft.number)).toBe(1500);
});

test('pay at pickup confirms with nothing paid', async ({page, store}) => {
  await store.createItem();
  const customer = await store.createCustomer();
  const draft = await openCheckout(page, store);

  await pressButton(page, 'Pay at pickup');
  await page.getByText('Maya Chen').click();

  await expect(getAmount(page, 'Due at pickup $20.00')).toBeVisible();
  expect(await store.getOrder(draft)).toMatchObject({
    status: 'confirmed',
    customerId: customer.id,
    payments: [],
  });
});

test('a lowered deposit lowers what is due', async ({page, store}) => {
  await store.createItem({depositAmount: 5000});
  await openCheckout(page, store);

  await pressButton(page, 'Lower deposit');
  await page.getByLabel('New deposit').fill('10');
  await page.getByLabel('Reason').fill('Regular customer');
  await pressButton(page, 'Save');

  await expect(getHeading(page, '$30.00')).toBeVisible();
});

test('a lost race leads back to the flagged line', async ({page, store}) => {
  const item = await store.createItem({units: 1});
  await openCheckout(page, store);
  await store.createConfirmedOrder(item);

  await pressButton(page, 'Exact cash');
  await expect(
    page.getByText('Only 0 of City bike left for these dates.'),
  ).toBeVisible();
  await pressButton(page, 'Back to cart');

  await expect(page.getByText('None available for these dates')).toBeVisible();
});
