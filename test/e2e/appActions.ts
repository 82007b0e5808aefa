import {PASSWORD} from '../api/storeFixture';

/** `scope` is a page or a locator. */
export async function pressButton(scope, name) {
  await scope.getByRole('button', {name, exact: true}).click();
}

export async function signIn(page, email, password = PASSWORD) {
  await page.goto('/');
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', {exact: true}).fill(password);
  await pressButton(page, 'Sign in');
}

export async function openDrawerScreen(page, name) {
  if (page.viewportSize().width < 900) {
    await pressButton(page, 'Open menu');
  }
  await page.getByRole('link', {name}).click();
}

export async function openManageTab(page, name) {
  await openDrawerScreen(page, 'Manage');
  await page.getByRole('tab', {name}).click();
}

/** Types `code` as a keyboard-style scanner does, with no field focused by hand. */
export async function scanCode(page, code) {
  await page.getByLabel('Scanner input').and(page.locator(':focus')).waitFor();
  await page.keyboard.type(`${code}\n`);
}
