import {signIn} from './appActions';
import {expect, test} from './fixtures';

test('a wrong password is reported inline', async ({page, store}) => {
  await signIn(page, store.login.user.email, 'wrong password');

  await expect(page.getByRole('alert')).toContainText(
    'Wrong e-mail address or password.',
  );
});

test('the session survives a restart of the app', async ({page, store}) => {
  const locationSwitcher = page.getByRole('button', {
    name: 'Switch location, Harbor Street',
  });
  await signIn(page, store.login.user.email);
  await locationSwitcher.waitFor();
  await page.waitForFunction(() =>
    localStorage.getItem('storage:persist:session')?.includes('Harbor Street'),
  );

  await page.reload();

  await expect(locationSwitcher).toBeVisible();
});
