import {CUSTOMER} from '../../../../test/customerFixtures';
import {createPage} from '../../../../test/fixtures';
import {renderElement} from '../../../../test/renderScreen';
import {enterText, pressButton} from '../../../../test/userActions';
import {CustomerPickerSheet} from './CustomerPickerSheet';

const NEW_CUSTOMER = {...CUSTOMER, id: 'customer-2', name: 'Leo Chen'};

async function submitNewCustomer(matches) {
  const onSelect = jest.fn();
  const {apiStub} = await renderElement(
    <CustomerPickerSheet onSelect={onSelect} onClose={jest.fn()} />,
    {
      routes: {
        'GET /customers': createPage([]),
        'GET /customers/matches': {data: matches},
        'POST /customers': NEW_CUSTOMER,
      },
    },
  );
  await enterText('Name, e-mail or phone', '415 555 0134');
  await pressButton('New customer');
  await enterText('Name', 'Leo Chen');
  await pressButton('Save');
  return {onSelect, apiStub};
}

it('gives a new customer the searched phone number', async () => {
  const {apiStub} = await submitNewCustomer([]);

  expect(apiStub.getRequests('POST /customers')[0].body).toEqual({
    name: 'Leo Chen',
    phone: '415 555 0134',
    email: null,
    notes: null,
  });
});

it('selects an existing match instead of creating a duplicate', async () => {
  const {onSelect, apiStub} = await submitNewCustomer([CUSTOMER]);

  await pressButton(/Maya Chen/);

  expect(onSelect).toHaveBeenCalledWith(CUSTOMER);
  expect(apiStub.getRequests('POST /customers')).toEqual([]);
});

it('creates a second customer who shares a phone number', async () => {
  const {onSelect} = await submitNewCustomer([CUSTOMER]);

  await pressButton('Add as a different person');

  expect(onSelect).toHaveBeenCalledWith(NEW_CUSTOMER);
});
