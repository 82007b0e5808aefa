import type {BusinessScope} from '../../context';
import type {Database} from '../../database/connection';

/** Has no business filter: the route is public, and the random `id` is the only credential. */
export async function findPhotoContent(
  database: Database,
  id: string,
): Promise<Buffer | undefined> {
  const row = await database
    .selectFrom('itemPhotos')
    .select('content')
    .where('id', '=', id)
    .executeTakeFirst();
  return row?.content;
}

export async function insertItemPhoto(
  {database, businessId}: BusinessScope,
  photo: {id: string; itemId: string; content: Buffer},
): Promise<void> {
  await database
    .insertInto('itemPhotos')
    .values({...photo, businessId})
    .execute();
}

export async function deleteItemPhoto(
  {database, businessId}: BusinessScope,
  itemId: string,
): Promise<void> {
  await database
    .deleteFrom('itemPhotos')
    .where('businessId', '=', businessId)
    .where('itemId', '=', itemId)
    .execute();
}
