import {parseConfig} from './config';
import {createLogger} from './logger';
import {type RunningServer, startServer} from './server';

const logger = createLogger(process.stdout);

async function startConfiguredServer(): Promise<RunningServer> {
  const config = parseConfig(process.env);
  return startServer({config, logger, getCurrentTime: () => new Date()});
}

function exitAfterFailedStart(error: NodeJS.ErrnoException): never {
  // A refused connection to a host with several addresses has a code and no message.
  console.error(`Server failed to start:\n${error.message || error.code}`);
  process.exit(1);
}

// Node's own report prints every property of the error, SQL values included.
process.on('uncaughtException', error => {
  logger.fatal({error}, 'Uncaught exception');
  process.exit(1);
});

const server = await startConfiguredServer().catch(exitAfterFailedStart);
// The listeners stay registered, so that a repeated signal does not interrupt the shutdown.
const stopSignal = new Promise(resolve => {
  process.on('SIGINT', resolve).on('SIGTERM', resolve);
});
logger.info(
  {host: server.context.config.host, port: server.port},
  'Server listening',
);

logger.info({signal: await stopSignal}, 'Server stopping');
await server.stop();
logger.info('Server stopped');
process.exit(0);
