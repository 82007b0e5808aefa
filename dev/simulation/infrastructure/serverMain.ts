/** The production server on the shared clock at `CLOCK_OFFSET_FILE`. */
import {parseConfig} from '../../../server/src/config';
import {createLogger} from '../../../server/src/logger';
import {startServer} from '../../../server/src/server';
import {readSharedTimeMs} from './sharedClock';

const PARENT_POLL_INTERVAL_MS = 1000;

/** A simulation that is killed cannot stop its servers. */
function exitWithParent(): void {
  const parentPid = process.ppid;
  setInterval(() => {
    if (process.ppid !== parentPid) {
      process.exit(1);
    }
  }, PARENT_POLL_INTERVAL_MS);
}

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

exitWithParent();
void main();
