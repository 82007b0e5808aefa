import {screen} from '@testing-library/react-native';

import {NETWORK_ERROR} from '../../../../test/apiStub';
import {UNSIGNED_ORDER} from '../../../../test/documentOrderFixture';
import {renderElement} from '../../../../test/renderScreen';
import {
  enterText,
  pressButton,
  pressControl,
} from '../../../../test/userActions';
import {DeviceError} from '../../../device/DeviceError';
import {ReceiptActions} from './ReceiptActions';

const EMAIL_ROUTE = 'POST /orders/order/receipt/email';
const PRINT_ROUTE = 'GET /orders/order/receipt/escpos';
const CONTENT = Uint8Array.of(1, 2, 3).buffer;

async function renderActions() {
  const result = await renderElement(
    <ReceiptActions order={UNSIGNED_ORDER} />,
    {
      routes: {
        [EMAIL_ROUTE]: {},
        [PRINT_ROUTE]: CONTENT,
        'GET /orders/order/receipt/pdf': CONTENT,
      },
    },
  );
  const {printer} = result.deviceServices;
  printer.listPairedDevices.mockResolvedValue([
    {address: 'AA:BB', name: 'Counter printer'},
  ]);
  return {...result, printer};
}

async function printOnCounterPrinter() {
  await pressButton('Print receipt');
  await pressButton(/Counter printer/);
}

it('e-mails the receipt to the address of the customer', async () => {
  const {apiStub} = await renderActions();

  await pressButton('E-mail receipt');
  await pressButton('Send');

  expect(apiStub.getRequests(EMAIL_ROUTE)[0]?.body).toEqual({
    email: 'maya@example.com',
  });
});

it('keeps a typed address when sending fails', async () => {
  const {apiStub} = await renderActions();
  apiStub.stubRoute(EMAIL_ROUTE, NETWORK_ERROR);
  await pressButton('E-mail receipt');
  await enterText('E-mail address', 'work@example.com');

  await pressButton('Send');

  expect(screen.getByDisplayValue('work@example.com')).toBeOnTheScreen();
});

it('passes the PDF to the share sheet', async () => {
  const {deviceServices} = await renderActions();

  await pressButton('Share receipt PDF');

  expect(deviceServices.sharing.shareFile).toHaveBeenCalledWith({
    fileName: 'receipt-1042.pdf',
    mimeType: 'application/pdf',
    base64Content: 'AQID',
  });
});

it('prints as soon as the first printer is chosen', async () => {
  const {printer} = await renderActions();

  await printOnCounterPrinter();

  expect(printer.printBytes).toHaveBeenCalledWith('AA:BB', 'AQID');
});

it('prints again without asking for the printer', async () => {
  const {printer} = await renderActions();
  await printOnCounterPrinter();

  await pressButton('Print receipt');

  expect(printer.printBytes).toHaveBeenCalledTimes(2);
});

it('requests the chosen paper width', async () => {
  const {apiStub} = await renderActions();
  await pressButton('Print receipt');

  await pressControl('radio', '58 mm');
  await pressButton(/Counter printer/);

  expect(apiStub.getRequests(PRINT_ROUTE)[0]?.params).toEqual({
    paperWidthMm: 58,
  });
});

it('shows why printing failed', async () => {
  const {printer} = await renderActions();
  printer.printBytes.mockRejectedValue(new DeviceError('Printer is off.'));

  await printOnCounterPrinter();

  expect(screen.getByRole('alert')).toHaveTextContent('Printer is off.');
});

it('shows why printers cannot be listed', async () => {
  const {printer} = await renderActions();
  printer.listPairedDevices.mockRejectedValue(
    new DeviceError('Turn on Bluetooth.'),
  );

  await pressButton('Print receipt');

  expect(await screen.findByText('Turn on Bluetooth.')).toBeOnTheScreen();
});
