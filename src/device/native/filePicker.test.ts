import {keepLocalCopy, pick} from '@react-native-documents/picker';

import {filePicker} from './filePicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  types: {},
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

beforeEach(() => {
  jest.mocked(pick).mockResolvedValue([
    {
      uri: 'content://documents/1',
      name: 'items.csv',
      size: 512,
      type: 'text/csv',
    },
  ]);
});

it('returns a local copy of the picked file', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      {status: 'success', localUri: 'file:///cache/items.csv'},
    ]);

  expect(await filePicker.pickSpreadsheet()).toEqual({
    name: 'items.csv',
    uri: 'file:///cache/items.csv',
    sizeBytes: 512,
    formDataPart: {
      uri: 'file:///cache/items.csv',
      name: 'items.csv',
      type: 'text/csv',
    },
  });
});

it('returns null when the picker is cancelled', async () => {
  jest.mocked(pick).mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await filePicker.pickSpreadsheet()).toBeNull();
});

it('reports a picker failure', async () => {
  jest.mocked(pick).mockRejectedValue({code: 'UNABLE_TO_OPEN_FILE_TYPE'});

  await expect(filePicker.pickSpreadsheet()).rejects.toThrow(
    'That file couldn’t be opened.',
  );
});

it('reports a file that cannot be copied', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{status: 'error', copyError: 'offline'}]);

  await expect(filePicker.pickSpreadsheet()).rejects.toThrow(
    'That file couldn’t be opened.',
  );
});
