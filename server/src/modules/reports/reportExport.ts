import type {TableColumn} from '@dueback/domain/tableColumns';

import type {BusinessContext} from '../../context';
import {createCsvDownload} from '../../csv/csvDownload';
import {iteratePages} from '../../csv/iteratePages';
import type {FileDownload} from '../../http/fileDownload';
import {getBusiness} from '../businesses/businessRepository';

export interface ReportSource<Query, Row> {
  fileName: string;
  /** Returns all rows, or one page of them with a `nextCursor`. */
  readRows(
    context: BusinessContext,
    query: Query,
  ): Promise<{data: Row[]; nextCursor?: string | null}>;
  getColumns(query: Query): readonly TableColumn<Row>[];
}

/** Exports every page, whatever `limit` and `cursor` the query has. */
export async function exportReport<Query, Row>(
  context: BusinessContext,
  {fileName, readRows, getColumns}: ReportSource<Query, Row>,
  query: Query,
): Promise<FileDownload> {
  const {currency} = await getBusiness(context);
  const batches = iteratePages(async pageQuery => {
    const {data, nextCursor = null} = await readRows(context, {
      ...query,
      ...pageQuery,
    });
    return {data, nextCursor};
  });
  // Read before the response starts, so that an unknown id is an error response instead of a truncated file.
  const firstBatch = await batches.next();

  async function* generateBatches(): AsyncGenerator<Row[]> {
    yield firstBatch.value;
    yield* batches;
  }

  return createCsvDownload({
    fileName,
    currency,
    columns: getColumns(query),
    batches: generateBatches(),
  });
}
