import {ApiError} from '@dueback/domain/api/errors';
import {screen} from '@testing-library/react-native';

import {createPage} from '../../../test/fixtures';
import {renderElement, renderScreen} from '../../../test/renderScreen';
import {enterText, pressButton} from '../../../test/userActions';
import {CashDrawerScreen} from './CashDrawerScreen';
import {CashOnHand} from './CashOnHand';

const DRAWER = {
  locationId: 'location-1',
  openingFloat: 0,
  receivedAmount: 6000,
  refundedAmount: 0,
  paidInAmount: 0,
  paidOutAmount: 0,
  expectedAmount: 6000,
  movements: [],
  lastCount: null,
};

async function enterCount(countedText, floatText) {
  const result = await renderScreen(CashDrawerScreen, {
    routes: {'GET /cash-drawer': DRAWER, 'GET /cash-counts': createPage([])},
  });
  await pressButton('Close drawer');
  await enterText('Counted cash', countedText);
  await enterText('Float left in drawer', floatText);
  return result;
}

it('shows the difference before saving', async () => {
  await enterCount('61.50', '25');

  expect(screen.getByText('$1.50 over')).toBeOnTheScreen();
});

it('shows how much cash to take out', async () => {
  await enterCount('60', '25');

  expect(
    screen.getByLabelText('Take out for the bank $35.00'),
  ).toBeOnTheScreen();
});

it('refuses a float above the counted cash', async () => {
  await enterCount('60', '100');

  await pressButton('Save count');

  expect(
    await screen.findByText('The float cannot be more than the counted cash'),
  ).toBeOnTheScreen();
});

it('recalculates the difference when a sale happened during the count', async () => {
  const {apiStub} = await enterCount('60', '25');
  apiStub.stubRoute('GET /cash-drawer', {...DRAWER, expectedAmount: 8000});
  apiStub.stubRoute(
    'POST /cash-counts',
    new ApiError('stale_version', 'Check your count.'),
  );

  await pressButton('Save count');

  expect(await screen.findByText('$20.00 short')).toBeOnTheScreen();
});

it('drops the cents of seven figures on the rail', async () => {
  await renderElement(<CashOnHand isRail />, {
    routes: {'GET /cash-drawer': {...DRAWER, expectedAmount: 123456789}},
  });

  expect(await screen.findByText('$1,234,567')).toBeOnTheScreen();
});
