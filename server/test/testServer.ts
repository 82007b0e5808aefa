import {afterAll, beforeAll} from 'vitest';

import {ApiClient} from '../../dev/apiClient';
import {createTemporaryDatabase} from '../../dev/database';
import {startMailInbox} from '../../dev/mailInbox';
import {createServerEnvironment} from '../../dev/serverEnvironment';
import {parseConfig} from '../src/config';
import {createLogger} from '../src/logger';
import {startServer} from '../src/server';

// The import process inherits these arguments, and runs from TypeScript source.
process.execArgv.push('--import', 'tsx');

/**
 * Runs the real server on a temporary database for the calling test file.
 * The returned object is filled in before the first test.
 */
export function setUpTestServer(environmentOverrides = {}) {
  let clockOffsetMs = 0;
  let database;
  let runningServer;
  const testServer = {
    logLines: [],
    /** The clock never goes back: it stays ahead for the file's later tests. */
    advanceClock(durationMs) {
      clockOffsetMs += durationMs;
    },
  };

  beforeAll(async () => {
    database = await createTemporaryDatabase();
    const inbox = await startMailInbox();
    const environment = {
      ...createServerEnvironment(database.url, inbox.smtpUrl),
      ...environmentOverrides,
    };
    runningServer = await startServer({
      config: parseConfig(environment),
      logger: createLogger({write: line => testServer.logLines.push(line)}),
      getCurrentTime: () => new Date(Date.now() + clockOffsetMs),
    });
    const apiUrl = `http://127.0.0.1:${runningServer.port}`;
    Object.assign(testServer, {
      apiUrl,
      environment,
      inbox,
      context: runningServer.context,
      anonymousApi: new ApiClient(apiUrl),
    });
  });

  afterAll(async () => {
    await runningServer?.stop();
    await testServer.inbox?.stop();
    await database?.drop();
  });

  return testServer;
}
