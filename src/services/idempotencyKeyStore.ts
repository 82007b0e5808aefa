import {DAY_MS} from '@dueback/domain/time/constants';
import {v4 as createRandomUuid, v5 as createHashUuid} from 'uuid';

import type {KeyValueStorage} from '../device/DeviceServices';

const STORAGE_KEY = 'idempotencyKeys';
const KEY_LIFETIME_MS = DAY_MS;
const MAX_KEY_COUNT = 100;

interface KeyRecord {
  /** A hash, because a request body can contain customer data. */
  requestHash: string;
  key: string;
  expiresAtMs: number;
}

/** Holds the keys of requests whose outcome is unknown, across restarts. */
export interface IdempotencyKeyStore {
  /** Resolves to the unreleased key of an equal `request`, or to a new key, once that is stored. */
  acquireKey(request: unknown): Promise<string>;
  releaseKey(key: string): Promise<void>;
}

export function createIdempotencyKeyStore(
  storage: KeyValueStorage,
): IdempotencyKeyStore {
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** Serializes read-modify-write operations on the storage. */
  function enqueueOperation<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  async function loadRecords(): Promise<KeyRecord[]> {
    const records: KeyRecord[] = JSON.parse(
      (await storage.getItem(STORAGE_KEY)) ?? '[]',
    );
    return records.filter(record => record.expiresAtMs > Date.now());
  }

  function saveRecords(records: KeyRecord[]): Promise<void> {
    return storage.setItem(
      STORAGE_KEY,
      JSON.stringify(records.slice(-MAX_KEY_COUNT)),
    );
  }

  async function acquireKey(request: unknown): Promise<string> {
    const requestHash = createHashUuid(
      JSON.stringify(request),
      createHashUuid.URL,
    );
    const records = await loadRecords();
    const existingRecord = records.find(
      record => record.requestHash === requestHash,
    );
    if (existingRecord) {
      return existingRecord.key;
    }
    const key = createRandomUuid();
    await saveRecords([
      ...records,
      {requestHash, key, expiresAtMs: Date.now() + KEY_LIFETIME_MS},
    ]);
    return key;
  }

  async function releaseKey(key: string): Promise<void> {
    const records = await loadRecords();
    await saveRecords(records.filter(record => record.key !== key));
  }

  return {
    acquireKey: request => enqueueOperation(() => acquireKey(request)),
    releaseKey: key => enqueueOperation(() => releaseKey(key)),
  };
}
