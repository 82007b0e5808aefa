import {ApiError} from '@dueback/domain/api/errors';
import {screen} from '@testing-library/react-native';

import {TIMEOUT_ERROR} from '../../../test/apiStub';
import {STAFF_USER} from '../../../test/fixtures';
import {renderElement, renderScreen} from '../../../test/renderScreen';
import {pressButton, pressControl} from '../../../test/userActions';
import {ExportSection} from './ExportSection';
import {ImportScreen} from './ImportScreen';

const ROUTE = 'POST /imports/items';
const FILE = {
  name: 'gear.csv',
  uri: 'file:///gear.csv',
  sizeBytes: 90,
  formDataPart: 'content',
};
const RESULT = {
  createdCount: 1,
  updatedCount: 0,
  unchangedCount: 0,
  rowErrors: [{rowNumber: 3, message: 'This row has no name or SKU.'}],
  rowPreviews: [
    {rowNumber: 2, outcome: 'created', name: 'Tent', details: ['SKU: T-1']},
  ],
  columns: [{header: 'Title', sample: 'Tent', target: 'name'}],
  warnings: [],
  foreignCurrencySign: null,
};

async function chooseFile(replies, file = FILE) {
  const {apiStub, deviceServices} = await renderScreen(ImportScreen, {
    params: {resource: 'items'},
  });
  apiStub.stubRoute(ROUTE, ...replies);
  deviceServices.filePicker.pickSpreadsheet.mockResolvedValue(file);
  await pressButton('Choose a file');
  return apiStub;
}

it('shows the reason for a rejected row', async () => {
  await chooseFile([RESULT]);

  await pressControl('tab', 'Rejected 1');

  expect(await screen.findByText('This row has no name or SKU.')).toBeTruthy();
});

it('offers no import when nothing would change', async () => {
  await chooseFile([{...RESULT, createdCount: 0, rowPreviews: []}]);

  expect(
    await screen.findByRole('button', {name: 'Nothing to import'}),
  ).toBeDisabled();
});

it('refuses an oversized file before uploading it', async () => {
  const apiStub = await chooseFile([RESULT], {...FILE, sizeBytes: 11_000_000});

  await screen.findByText(/larger than 10 MB/);

  expect(apiStub.getRequests(ROUTE)).toEqual([]);
});

it('shows why the server refuses a file', async () => {
  await chooseFile([
    new ApiError('invalid_input', 'The file is empty.', {field: 'file'}),
  ]);

  expect(await screen.findByText('The file is empty.')).toBeTruthy();
});

it("asks before importing another currency's amounts", async () => {
  const apiStub = await chooseFile([{...RESULT, foreignCurrencySign: '€'}]);

  await pressButton('Import 1 item');
  await screen.findByText('Import € amounts as USD?');

  expect(apiStub.getRequests(ROUTE)).toHaveLength(1);
});

it('waits two minutes for an import', async () => {
  const apiStub = await chooseFile([RESULT]);

  await screen.findByRole('button', {name: 'Import 1 item'});

  expect(apiStub.getRequests(ROUTE)).toMatchObject([{timeoutMs: 120_000}]);
});

it('imports again after a timeout', async () => {
  await chooseFile([RESULT, TIMEOUT_ERROR, RESULT]);
  await pressButton('Import 1 item');
  await screen.findByText(/the import may have finished/);
  await screen.findByRole('button', {name: 'Import 1 item', disabled: false});

  await pressButton('Import 1 item');

  expect(await screen.findByText('1 item imported')).toBeTruthy();
});

it('hides the exports from staff', async () => {
  await renderElement(<ExportSection />, {user: STAFF_USER});

  expect(screen.queryByText('Export as CSV')).toBeNull();
});
