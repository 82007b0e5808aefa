import {pressButton, signIn} from './appActions';

export function getTile(page, name = 'City bike') {
  return page.getByRole('button', {name: `Add ${name},`});
}

export function getHeading(page, name) {
  return page.getByRole('heading', {name, exact: true});
}

export function openRegister(page, store) {
  return signIn(page, store.login.user.email);
}

/** Presses Checkout and returns the draft that it creates. */
export async function startCheckout(page) {
  const responsePromise = page.waitForResponse('**/api/orders');
  await pressButton(page, 'Checkout');
  return (await responsePromise).json();
}

/** Signs in, adds one unit and presses Checkout: two taps. */
export async function openCheckout(page, store) {
  await openRegister(page, store);
  await getTile(page).click();
  return startCheckout(page);
}
