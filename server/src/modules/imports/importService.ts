import {fork} from 'node:child_process';
import {once} from 'node:events';
import {extname} from 'node:path';

import {ApiError} from '@dueback/domain/api/errors';
import type {ImportResult} from '@dueback/domain/api/imports';
import {MAX_IMPORT_DURATION_MS} from '@dueback/domain/limits';
import createConcurrencyLimit from 'p-limit';

import type {StaffContext} from '../../context';
import {createSizeError} from './file/sheets';
import type {ImportMessage, ImportReply} from './importProcess';
import type {ImportRequest} from './runImport';

const HEAP_ARGUMENTS = ['--max-old-space-size=192', '--max-semi-space-size=4'];
/** A .ts file beside this source, and a .js file beside the bundle. */
const PROCESS_URL = new URL(
  `importProcess${extname(import.meta.filename)}`,
  import.meta.url,
);

const limitConcurrency = createConcurrencyLimit(1);

async function runImportProcess(
  message: ImportMessage,
  timeoutMs: number,
): Promise<ImportResult> {
  const child = fork(PROCESS_URL, {
    execArgv: [...process.execArgv, ...HEAP_ARGUMENTS],
    serialization: 'advanced',
    stdio: 'ignore',
    timeout: timeoutMs,
  });
  let reply: ImportReply | undefined;
  child.once('message', (childReply: ImportReply) => {
    reply = childReply;
  });
  child.send(message);
  const [exitCode, signal] = await once(child, 'close');
  if (!reply && child.killed) {
    throw new ApiError(
      'service_unavailable',
      'The import took too long. It is safe to import the same file again.',
    );
  }
  if (!reply) {
    // The heap limit ends the child with a signal, which rolls its transaction back.
    throw signal
      ? createSizeError()
      : new Error(`importProcess exited with code ${exitCode} before replying`);
  }
  if ('refusal' in reply) {
    throw new ApiError(
      reply.refusal.code,
      reply.refusal.message,
      reply.refusal.details,
    );
  }
  if ('error' in reply) {
    throw Object.assign(reply.error, {code: reply.code});
  }
  return reply.result;
}

/**
 * Imports run one at a time, each in a child process with a heap limit, so that
 * no file blocks the server's event loop or exhausts its memory.
 */
export function importFile(
  {config, businessId, getCurrentTime}: StaffContext,
  request: ImportRequest,
  timeoutMs = MAX_IMPORT_DURATION_MS,
): Promise<ImportResult> {
  const {databaseUrl} = config;
  return limitConcurrency(() =>
    runImportProcess(
      {databaseUrl, businessId, currentTime: getCurrentTime(), request},
      timeoutMs,
    ),
  );
}
