import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';

import {DeviceError} from '../DeviceError';
import type {FilePicker, PickedFile} from '../DeviceServices';
import {sanitizeFileName} from './fileName';

const UNREADABLE_FILE_MESSAGE =
  'That file couldn’t be opened. Save it to this device, then try again.';

function listSpreadsheetTypes(): string[] {
  // Android's document providers label a CSV file with any of the first three types.
  return Platform.OS === 'android'
    ? ['text/*', 'application/csv', types.xls, types.xlsx]
    : ['public.text', types.xlsx];
}

async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    const [document] = await pick({type: listSpreadsheetTypes()});
    return document;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw new DeviceError(UNREADABLE_FILE_MESSAGE);
  }
}

async function pickSpreadsheet(): Promise<PickedFile | null> {
  const document = await pickDocument();
  if (!document) {
    return null;
  }
  const name = document.name ?? 'Spreadsheet';
  // The picked URI is temporary, and may refer to a cloud provider's stream.
  const [copy] = await keepLocalCopy({
    files: [{uri: document.uri, fileName: sanitizeFileName(name)}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new DeviceError(UNREADABLE_FILE_MESSAGE);
  }
  const type = document.type ?? 'application/octet-stream';
  return {
    name,
    uri: copy.localUri,
    sizeBytes: document.size,
    formDataPart: {uri: copy.localUri, name, type},
  };
}

export const filePicker: FilePicker = {pickSpreadsheet};
