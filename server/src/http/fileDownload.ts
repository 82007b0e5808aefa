import {Readable} from 'node:stream';
import {pipeline} from 'node:stream/promises';

import type {Response} from 'express';

/** A route's result that is sent as an attachment. The extension of `fileName` sets the content type. */
export class FileDownload {
  constructor(
    readonly fileName: string,
    readonly content: Buffer | AsyncIterable<string | Buffer>,
  ) {}
}

export async function sendFileDownload(
  response: Response,
  download: FileDownload,
): Promise<void> {
  response.attachment(download.fileName);
  await pipeline(Readable.from(download.content), response);
}
