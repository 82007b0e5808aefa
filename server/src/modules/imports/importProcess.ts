/** The entry point of the child process that `importFile` starts. It answers one message and exits. */
import {ApiError, type ErrorBody} from '@dueback/domain/api/errors';
import type {ImportResult} from '@dueback/domain/api/imports';

import {createDatabase, createPool} from '../../database/connection';
import {type ImportRequest, runImport} from './runImport';

export interface ImportMessage {
  databaseUrl: string;
  businessId: string;
  currentTime: Date;
  request: ImportRequest;
}

export type ImportReply =
  | {result: ImportResult}
  | {refusal: ErrorBody['error']}
  /** Serialization drops an error's `code`, so it is sent separately. */
  | {error: Error; code: string | undefined};

async function createReply({
  databaseUrl,
  businessId,
  currentTime,
  request,
}: ImportMessage): Promise<ImportReply> {
  const database = createDatabase(createPool(databaseUrl));
  try {
    return {
      result: await runImport(
        {database, businessId, getCurrentTime: () => currentTime},
        request,
      ),
    };
  } catch (error) {
    return error instanceof ApiError
      ? {
          refusal: {
            code: error.code,
            message: error.message,
            details: error.details,
          },
        }
      : {error: error as Error, code: (error as NodeJS.ErrnoException).code};
  } finally {
    await database.destroy();
  }
}

process.once('message', async (message: ImportMessage) => {
  process.send?.(await createReply(message));
});
