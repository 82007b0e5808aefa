import {test as baseTest} from '@playwright/test';

import {createTemporaryDatabase} from '../../dev/database';
import {startMailInbox} from '../../dev/mailInbox';
import {serveBuiltPreview} from '../../dev/previewServer';
import {createServerEnvironment} from '../../dev/serverEnvironment';
import {startServerProcess} from '../../dev/serverProcess';
import {createStore} from '../api/storeFixture';
import {connectTerminal} from '../api/terminalFixture';

export const {expect} = baseTest;

export const test = baseTest.extend({
  /** The built server on a temporary database, shared by the tests of one worker. */
  server: [
    async ({}, provideFixture) => {
      const database = await createTemporaryDatabase();
      const inbox = await startMailInbox();
      const environment = createServerEnvironment(database.url, inbox.smtpUrl);
      const serverProcess = await startServerProcess(environment, 'built');
      const preview = await serveBuiltPreview(serverProcess.apiUrl);
      // A reader job can outlast its test, so simulators stop after the server.
      const simulators = [];
      await provideFixture({
        apiUrl: serverProcess.apiUrl,
        previewUrl: preview.url,
        inbox,
        environment,
        simulators,
      });
      await preview.stop();
      await serverProcess.stop();
      await Promise.all(simulators.map(simulator => simulator.stop()));
      await inbox.stop();
      await database.drop();
    },
    {scope: 'worker'},
  ],

  baseURL: ({server}, provideFixture) => provideFixture(server.previewUrl),

  /** A new business for each test. */
  store: async ({server}, provideFixture) =>
    provideFixture(await createStore(server.apiUrl)),

  /** Switches `store` to a `nexo` account on a simulator, which approves at once by default. */
  terminal: async ({server, store}, provideFixture) => {
    const simulator = await connectTerminal(store);
    server.simulators.push(simulator);
    await provideFixture(simulator);
  },

  page: async ({page}, provideFixture) => {
    const uncaughtErrors = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await provideFixture(page);
    expect(uncaughtErrors).toEqual([]);
  },
});
