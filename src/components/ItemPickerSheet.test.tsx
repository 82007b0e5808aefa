import {screen} from '@testing-library/react-native';

import {createAvailability, REGISTER_ROUTES} from '../../test/registerFixtures';
import {renderElement} from '../../test/renderScreen';
import {ItemPickerSheet} from './ItemPickerSheet';

it('disables an item that the location does not stock', async () => {
  await renderElement(
    <ItemPickerSheet
      title="Add item"
      rentalPeriod={{
        startAt: '2027-06-12T14:00:00Z',
        endAt: '2027-06-13T14:00:00Z',
      }}
      onSelect={jest.fn()}
      onClose={jest.fn()}
    />,
    {
      routes: {
        ...REGISTER_ROUTES,
        'GET /availability': createAvailability({bike: 3}),
      },
    },
  );

  await screen.findByText('3 available');

  expect(screen.getByRole('button', {name: /helmet/})).toBeDisabled();
});
