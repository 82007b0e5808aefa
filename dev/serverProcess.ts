import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';

import manifest from '../package.json';

/** Paths are relative to the repository root. `built` needs `npm run server:build` first. */
const COMMAND_BY_ENTRY = {
  // Unlike npm, `env` replaces itself with the server, so the child's pid is the server's.
  built: ['env', ...manifest.scripts['server:start'].split(' ')],
  source: [process.execPath, '--import', 'tsx', 'server/src/main.ts'],
  simulation: [
    process.execPath,
    '--import',
    'tsx',
    'dev/simulation/infrastructure/serverMain.ts',
  ],
} as const;

export interface ServerProcess {
  apiUrl: string;
  pid: number | undefined;
  logLines: string[];
  hasExited(): boolean;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Runs the server in a child process, and resolves once it listens. */
export async function startServerProcess(
  environment: Record<string, string>,
  entry: keyof typeof COMMAND_BY_ENTRY,
): Promise<ServerProcess> {
  const [executable, ...commandArguments] = COMMAND_BY_ENTRY[entry];
  const child = spawn(executable, commandArguments, {
    env: {...process.env, ...environment},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const logLines: string[] = [];
  const port = await new Promise<number>((resolve, reject) => {
    exit.then(
      ([exitCode]) => reject(new Error(`Server exited with code ${exitCode}`)),
      reject,
    );
    createInterface(child.stdout).on('line', line => {
      logLines.push(line);
      const logEntry = JSON.parse(line);
      if (logEntry.msg === 'Server listening') {
        resolve(logEntry.port);
      }
    });
  });
  return {
    apiUrl: `http://127.0.0.1:${port}`,
    pid: child.pid,
    logLines,
    hasExited: () => child.exitCode !== null || child.signalCode !== null,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
    },
  };
}
