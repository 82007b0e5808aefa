import {createInputError} from '@dueback/domain/api/errors';
import {screen} from '@testing-library/react-native';

import {renderElement} from '../../../test/renderScreen';
import {enterText, pressButton} from '../../../test/userActions';
import {AccountSection} from './AccountSection';

it('shows a wrong current password inline', async () => {
  await renderElement(<AccountSection />, {
    routes: {
      'POST /auth/change-password': createInputError(
        'currentPassword',
        'This is not your current password.',
      ),
    },
  });

  await pressButton(/Change password/);
  await enterText('Current password', 'wrong password');
  await enterText('New password', 'a different passphrase');
  await pressButton('Save');

  expect(
    await screen.findByText('This is not your current password.'),
  ).toBeOnTheScreen();
});
