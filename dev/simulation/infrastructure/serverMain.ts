/** The production server on the shared clock at `CLOCK_OFFSET_FILE`. */
import {parseConfig} from '../../../server/src/config';
import {createLogger} from '../../../server/src/logger';
import {startServer} from '../../../server/src/server';
import {readSharedTimeMs} from './sharedClock';

async function main(): Promise<void> {
  const offsetFile = String(process.env.CLOCK_OFFSET_FILE);
  const logger = createLogger(process.stdout);
  const {port} = await startServer({
    config: parseConfig(process.env),
    logger,
    getCurrentTime: () => new Date(readSharedTimeMs(offsetFile)),
  });
  logger.info({port}, 'Server listening');
}

void main();
