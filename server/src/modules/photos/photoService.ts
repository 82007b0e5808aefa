import {randomUUID} from 'node:crypto';

import type {Item} from '@dueback/domain/api/catalogue';
import {requireFound} from '@dueback/domain/api/errors';

import type {BusinessScope, ServerContext} from '../../context';
import {runTransaction} from '../../database/transaction';
import {lockItem, updateItemRow} from '../items/itemRepository';
import {requireItem} from '../items/itemService';
import {encodePhoto} from './encodePhoto';
import {
  deleteItemPhoto,
  findPhotoContent,
  insertItemPhoto,
} from './photoRepository';

/** Every upload gets a new URL, so a cached photo is never stale. */
export async function setItemPhoto(
  scope: BusinessScope,
  itemId: string,
  uploadedContent: Buffer,
): Promise<Item> {
  const content = await encodePhoto(uploadedContent);
  // The URL is public, and the ids of `createId` are partly predictable.
  const id = randomUUID();
  return runTransaction(scope, async transaction => {
    requireFound(await lockItem(transaction, itemId), 'Item');
    await deleteItemPhoto(transaction, itemId);
    await insertItemPhoto(transaction, {id, itemId, content});
    await updateItemRow(transaction, itemId, {photoUrl: `/photos/${id}`});
    return requireItem(transaction, itemId);
  });
}

export async function requirePhotoContent(
  {database}: ServerContext,
  id: string,
): Promise<Buffer> {
  return requireFound(await findPhotoContent(database, id), 'Photo');
}
