import {parseConfig} from '../server/src/config';
import {createLogger} from '../server/src/logger';
import {startServer} from '../server/src/server';
import {startControlPanel} from './controlPanel/controlPanel';
import {ensureDatabase, getConfiguredDatabaseName} from './database';
import {startMailInbox} from './mailInbox';
import {
  type DevelopmentApi,
  getLocalUrl,
  type ListenAddress,
  runDevelopment,
} from './runDevelopment';
import {connectSampleBusiness} from './seed/connectSimulator';
import {TEST_LOGINS} from './seed/logins';
import {seedEmptyDatabase} from './seed/seed';
import {createServerEnvironment, SETUP_CODE} from './serverEnvironment';
import {startPersistentSimulator} from './terminal/persistentSimulator';

const DEFAULT_DATABASE_NAME = 'dueback_dev';

async function startSeededServer({
  host,
  port,
}: ListenAddress): Promise<DevelopmentApi> {
  const databaseName = getConfiguredDatabaseName() || DEFAULT_DATABASE_NAME;
  const databaseUrl = await ensureDatabase(databaseName);
  const simulator = await startPersistentSimulator(
    `.cache/terminal/${databaseName}.json`,
  );
  const inbox = await startMailInbox();
  const config = parseConfig({
    ...createServerEnvironment(databaseUrl, inbox.smtpUrl),
    HOST: host,
    PORT: String(port),
  });
  const logger = createLogger(process.stdout);
  logger.level = 'warn';
  await seedEmptyDatabase(config, logger);
  const server = await startServer({
    config,
    logger,
    getCurrentTime: () => new Date(),
  });
  const apiUrl = getLocalUrl({host, port: server.port});
  await connectSampleBusiness(server.context, simulator);
  const controlPanel = await startControlPanel({simulator, inbox, apiUrl});
  return {
    title: 'Dueback is running',
    apiUrl,
    details: [
      ['Card reader and inbox', controlPanel.url],
      ['Setup code', SETUP_CODE],
    ],
    logins: Object.values(TEST_LOGINS),
  };
}

runDevelopment(startSeededServer);
