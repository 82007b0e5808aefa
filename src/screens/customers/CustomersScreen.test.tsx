import {screen, userEvent} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {CUSTOMER} from '../../../test/customerFixtures';
import {createPage, STAFF_USER} from '../../../test/fixtures';
import {renderScreen} from '../../../test/renderScreen';
import {pressButton} from '../../../test/userActions';
import {CustomersScreen} from './CustomersScreen';

async function openCustomer(options) {
  const result = await renderScreen(CustomersScreen, {
    ...options,
    routes: {
      'GET /customers': createPage([CUSTOMER]),
      'GET /customers/customer-1': CUSTOMER,
      'GET /customers/customer-1/orders': createPage([]),
      'GET /customers/customer-1/summary': {
        rentalCount: 2,
        lateReturnCount: 1,
        balanceDue: 1500,
        refundDue: 0,
      },
    },
  });
  await pressButton(/Maya Chen/);
  return result;
}

it('shows the balance beside the list on a tablet', async () => {
  await openCustomer();

  expect(await screen.findByText('$15.00')).toBeOnTheScreen();
});

it('pushes the detail on a phone', async () => {
  const {getCurrentRoute} = await openCustomer({windowSize: 'phone'});

  expect(getCurrentRoute()).toMatchObject({
    name: 'CustomerDetail',
    params: {customerId: 'customer-1'},
  });
});

it('dials a tapped phone number', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await openCustomer();

  await userEvent.press(await screen.findByLabelText('(415) 555-0134'));

  expect(openUrl).toHaveBeenCalledWith('tel:4155550134');
});

it('hides Admin actions from staff', async () => {
  await openCustomer({user: STAFF_USER});
  await screen.findByText('$15.00');

  expect(
    screen.queryAllByLabelText(/Erase personal data|Import customers/),
  ).toEqual([]);
});
