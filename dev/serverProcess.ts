import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';

/** Node arguments, relative to the repository root. `built` needs `npm run server:build` first. */
const ARGUMENTS_BY_ENTRY = {
  built: ['--max-old-space-size=512', 'server/dist/main.js'],
  source: ['--import', 'tsx', 'server/src/main.ts'],
  simulation: [
    '--import',
    'tsx',
    'dev/simulation/infrastructure/serverMain.ts',
  ],
};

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
  entry: keyof typeof ARGUMENTS_BY_ENTRY,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ARGUMENTS_BY_ENTRY[entry], {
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
