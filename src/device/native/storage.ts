import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import type {KeyValueStorage} from '../DeviceServices';

const DATABASE_NAME = 'dueback';

export function createStorage(): KeyValueStorage {
  return createAsyncStorage(DATABASE_NAME);
}
