import {screen} from '@testing-library/react-native';

import {BUSINESS, STAFF_USER} from '../../../test/fixtures';
import {renderElement} from '../../../test/renderScreen';
import {enterText, pressButton} from '../../../test/userActions';
import {RentalTermsSection} from './RentalTermsSection';

it.each([
  ['Wear a helmet.', 'Wear a helmet.'],
  ['  ', null],
])('saves the terms %j as %j', async (text, expectedTerms) => {
  const {apiStub} = await renderElement(<RentalTermsSection />, {
    routes: {'PATCH /business': BUSINESS},
  });
  await pressButton(/Rental terms/);
  await enterText('Terms', text);

  await pressButton('Save');

  expect(apiStub.getRequests('PATCH /business')[0]?.body).toEqual({
    rentalTerms: expectedTerms,
  });
});

it('is hidden from staff', async () => {
  await renderElement(<RentalTermsSection />, {user: STAFF_USER});

  expect(screen.queryByText('Rental terms')).toBeNull();
});
