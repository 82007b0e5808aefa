import {spawn} from 'node:child_process';

import {parseConfig} from '../server/src/config';
import {createLogger} from '../server/src/logger';
import {startServer} from '../server/src/server';
import {startControlPanel} from './controlPanel/controlPanel';
import {ensureDatabase, getConfiguredDatabaseName} from './database';
import {startMailInbox} from './mailInbox';
import {serveLivePreview} from './previewServer';
import {connectSampleBusiness} from './seed/connectSimulator';
import {TEST_LOGINS, TEST_PASSWORD} from './seed/logins';
import {seedEmptyDatabase} from './seed/seed';
import {createServerEnvironment, SETUP_CODE} from './serverEnvironment';
import {startPersistentSimulator} from './terminal/persistentSimulator';

const DEFAULT_DATABASE_NAME = 'dueback_dev';
const METRO_PORT = process.env.RCT_METRO_PORT ?? '8081';

function startMetro(): void {
  const metro = spawn(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'start',
      '--no-interactive',
      '--port',
      METRO_PORT,
    ],
    {stdio: ['ignore', 'ignore', 'inherit']},
  );
  process.once('exit', () => metro.kill());
}

function printSection(
  title: string,
  rows: [string, string | undefined][],
): void {
  console.log(`\n${title}`);
  for (const [label, value] of rows) {
    console.log(`  ${label.padEnd(28)}${value}`);
  }
}

async function startDevelopment(): Promise<void> {
  const databaseName = getConfiguredDatabaseName() || DEFAULT_DATABASE_NAME;
  const databaseUrl = await ensureDatabase(databaseName);
  const simulator = await startPersistentSimulator(
    `.cache/terminal/${databaseName}.json`,
  );
  const inbox = await startMailInbox();
  const config = parseConfig({
    ...createServerEnvironment(databaseUrl, inbox.smtpUrl),
    HOST: process.env.HOST,
    PORT: process.env.PORT,
  });
  const logger = createLogger(process.stdout);
  await seedEmptyDatabase(config, logger);
  const server = await startServer({
    config,
    logger,
    getCurrentTime: () => new Date(),
  });
  const apiUrl = `http://127.0.0.1:${server.port}`;
  await connectSampleBusiness(server.context, simulator);
  const controlPanel = await startControlPanel({simulator, inbox, apiUrl});
  const preview = await serveLivePreview(apiUrl);
  startMetro();

  printSection('Dueback is running', [
    ['Browser preview', preview.url],
    ['Card reader and inbox', controlPanel.url],
    ['API', apiUrl],
    ['Metro', `http://127.0.0.1:${METRO_PORT}`],
    ['Setup code', SETUP_CODE],
  ]);
  printSection(
    `Test logins (password: ${TEST_PASSWORD})`,
    Object.values(TEST_LOGINS).map(({email, description}) => [
      email,
      description,
    ]),
  );

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => process.exit(0));
  }
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
