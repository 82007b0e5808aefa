import type {Page, PageQuery} from '@dueback/domain/api/pagination';

const BATCH_ROW_COUNT = 1000;

/** Yields the rows of every page of a keyset-paged query. No connection is held between pages. */
export async function* iteratePages<Row>(
  readPage: (pageQuery: PageQuery) => Promise<Page<Row>>,
): AsyncGenerator<Row[]> {
  let cursor: string | undefined;
  do {
    const page = await readPage({limit: BATCH_ROW_COUNT, cursor});
    yield page.data;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
