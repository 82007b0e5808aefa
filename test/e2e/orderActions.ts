import {openDrawerScreen, pressButton, signIn} from './appActions';
import {expect} from './fixtures';

export function getOrderDetails(page) {
  return page.getByRole('region', {name: 'Order details'});
}

/** Returns the visible element labelled such as "Total $20.00". */
export function getAmount(page, label) {
  return page.getByLabel(label, {exact: true}).filter({visible: true});
}

/** Types `code` as a keyboard-style scanner does. */
export async function submitOrderCode(page, code) {
  const searchField = page.getByRole('searchbox', {
    name: 'Order number, name or phone',
  });
  await searchField.fill(code);
  await searchField.press('Enter');
}

export async function signInToScreen(page, store, screenName) {
  await signIn(page, store.login.user.email);
  await openDrawerScreen(page, screenName);
}

export async function openOrder(page, store, order) {
  await signInToScreen(page, store, 'Orders');
  await submitOrderCode(page, `#${order.number}`);
  await expect(getOrderDetails(page)).toContainText(`Order #${order.number}`);
}

export async function pressMenuAction(page, name) {
  await pressButton(page, 'More actions');
  await page.getByRole('dialog').getByRole('button', {name}).click();
}

export async function fillField(page, name, text) {
  await page.getByRole('textbox', {name, exact: true}).fill(text);
}
