import {v7 as createUuidV7} from 'uuid';

/** Version 7 UUIDs ascend with time, so inserts append to an index. */
export function createId(): string {
  return createUuidV7();
}
