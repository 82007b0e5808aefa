import {openManageTab, pressButton, signIn} from './appActions';
import {expect, test} from './fixtures';
import {submitSheet} from './formActions';

async function openPromotionTab(page, store, name) {
  await signIn(page, store.login.user.email);
  await openManageTab(page, 'Promotions');
  await page.getByRole('tab', {name}).click();
}

test('a new discount applies to the next order', async ({page, store}) => {
  await openPromotionTab(page, store, 'Discounts');
  await pressButton(page, 'Add discount');

  await submitSheet(page, 'New discount', {
    Name: 'Summer',
    'Percent off': '10',
    'Minimum subtotal': '20',
  });

  await expect(page.getByRole('button', {name: /^Summer/})).toContainText(
    '10% off · orders from $20.00',
  );
  expect((await store.createDraft(await store.createItem())).total).toBe(1800);
});

test('a new coupon takes its amount off an order', async ({page, store}) => {
  await openPromotionTab(page, store, 'Coupons');
  await pressButton(page, 'Add coupon');
  await page.getByRole('radio', {name: 'Fixed amount'}).click();

  await submitSheet(page, 'New coupon', {
    Code: ' save5 ',
    'Amount off': '5',
    'Maximum uses': '1',
  });

  await expect(page.getByRole('button', {name: /^SAVE5/})).toContainText(
    '$5.00 off · 0 of 1 used',
  );
  const order = await store.createDraft(await store.createItem(), {
    couponCode: 'SAVE5',
  });
  expect(order.total).toBe(1500);
});

test("a new affiliate's row shows the commission of an order", async ({
  page,
  store,
}) => {
  await openPromotionTab(page, store, 'Affiliates');
  await pressButton(page, 'Add affiliate');
  await submitSheet(page, 'New affiliate', {
    Name: 'Hotel Miramar',
    Code: 'hotel',
    Commission: '5',
  });

  await store.createConfirmedOrder(await store.createItem(), {
    affiliateCode: 'HOTEL',
    endHours: 168,
  });

  await expect(
    page.getByRole('button', {name: /^Hotel Miramar/}),
  ).toContainText('Commission$5.00');
});
