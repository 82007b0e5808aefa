import {parseConfig} from './config';
import {createLogger} from './logger';
import {startServer} from './server';

try {
  const config = parseConfig(process.env);
  const logger = createLogger(process.stdout);
  const server = await startServer({
    config,
    logger,
    getCurrentTime: () => new Date(),
  });
  logger.info({host: config.host, port: server.port}, 'Server listening');

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      logger.info({signal}, 'Server stopping');
      await server.stop();
      process.exit(0);
    });
  }
} catch (error) {
  console.error(
    `Server failed to start:\n${error instanceof Error ? error.message : error}`,
  );
  process.exit(1);
}
