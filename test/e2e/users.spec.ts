import {
  buildInvitation,
  inviteStaff,
  waitForMailedCode,
} from '../api/invitationFixture';
import {createEmailAddress, PASSWORD} from '../api/storeFixture';
import {
  openDrawerScreen,
  openManageTab,
  pressButton,
  signIn,
} from './appActions';
import {expect, test} from './fixtures';

const NEW_PASSWORD = 'a different passphrase';

const getLocationSwitcher = page =>
  page.getByRole('button', {name: 'Switch location, Harbor Street'});

test('an invited user signs in with the e-mailed code', async ({
  page,
  browser,
  baseURL,
  server,
  store,
}) => {
  const email = createEmailAddress();
  await signIn(page, store.login.user.email);
  await openManageTab(page, 'Users');
  await pressButton(page, 'Invite a user');
  await page.getByRole('dialog').getByLabel('E-mail').fill(email);
  await pressButton(page, 'Send invitation');
  const code = await waitForMailedCode(server, email);

  const staffPage = await browser.newPage({baseURL});
  await staffPage.goto('/');
  await pressButton(staffPage, 'Accept an invitation');
  await staffPage.getByLabel('Your e-mail').fill(email);
  await staffPage.getByLabel('Invitation code').fill(code.toLowerCase());
  await staffPage.getByLabel('Your name').fill('Sam Okafor');
  await staffPage.getByLabel('New password').fill(PASSWORD);
  await pressButton(staffPage, 'Create account');

  await expect(getLocationSwitcher(staffPage)).toBeVisible();
  await staffPage.close();
});

test('a revoked invitation leaves the list', async ({page, store}) => {
  const {email} = await store.api.post('/invitations', buildInvitation(store));
  await signIn(page, store.login.user.email);
  await openManageTab(page, 'Users');
  await page.getByRole('tab', {name: 'Invited'}).click();

  await page.getByRole('button', {name: email}).click();
  await pressButton(page, 'Revoke');
  await pressButton(page.getByLabel('Revoke this invitation?'), 'Revoke');

  await expect(page.getByText('No users found')).toBeVisible();
});

test('a deactivated user is signed out at the next request', async ({
  page,
  server,
  store,
}) => {
  const staff = await inviteStaff(server, store);
  await signIn(page, staff.email);
  await getLocationSwitcher(page).waitFor();

  await store.api.patch(`/users/${staff.user.id}`, {active: false});
  // Returning to the app refetches; a tap could race with a background request.
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );

  await expect(
    page.getByText('This account has been deactivated. Ask an Admin.'),
  ).toBeVisible();
  await expect(page.getByRole('button', {name: 'Sign in'})).toBeVisible();
});

test('a forgotten password is reset with the e-mailed code', async ({
  page,
  server,
  store,
}) => {
  const {email} = store.login.user;
  await page.goto('/');
  await page.getByLabel('E-mail').fill(email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');

  await page
    .getByLabel('Reset code')
    .fill(await waitForMailedCode(server, email));
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await pressButton(page, 'Save password');

  await expect(getLocationSwitcher(page)).toBeVisible();
});

test('a password change ends the other sessions', async ({page, store}) => {
  await signIn(page, store.login.user.email);
  await openDrawerScreen(page, 'Settings');
  await page.getByRole('button', {name: 'Change password'}).click();

  await page.getByLabel('Current password').fill(PASSWORD);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await pressButton(page, 'Save');
  await page.getByText('Password changed').waitFor();

  expect((await store.api.send('GET', '/me')).status).toBe(401);
});
