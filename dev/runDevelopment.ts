import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';

import {serveLivePreview} from './previewServer';
import {TEST_PASSWORD} from './seed/logins';

const LOOPBACK_HOST = '127.0.0.1';
const WILDCARD_HOSTS = ['0.0.0.0', '::'];
const DEFAULT_PORTS = {PORT: 3000, RCT_METRO_PORT: 8081};

type OutputRow = [label: string, value: string | undefined];

export interface ListenAddress {
  host: string;
  port: number;
}

export interface DevelopmentApi {
  title: string;
  apiUrl: string;
  /** Printed below the addresses. */
  details: OutputRow[];
  logins: {email: string; description: string}[];
}

type ApiStarter = (address: ListenAddress) => Promise<DevelopmentApi>;

/** Returns the URL at which a local client reaches a server that listens on `host` and `port`. */
export function getLocalUrl({host, port}: ListenAddress): string {
  return `http://${WILDCARD_HOSTS.includes(host) ? LOOPBACK_HOST : host}:${port}`;
}

/** Returns the address that `HOST` and `portVariable` select, or throws if it cannot be bound. */
async function requireFreeAddress(
  portVariable: keyof typeof DEFAULT_PORTS,
): Promise<ListenAddress> {
  const host = process.env.HOST || LOOPBACK_HOST;
  const port = process.env[portVariable] || DEFAULT_PORTS[portVariable];
  const address = {host, port: Number(port)};
  const server = createServer(socket => socket.destroy());
  try {
    await once(server.listen(address), 'listening');
  } catch (error) {
    const {code} = error as NodeJS.ErrnoException;
    throw new Error(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the process that listens on it, or set ${portVariable} to another port.`
        : `Cannot listen on ${host}:${port} (${code}). Check HOST and ${portVariable}.`,
    );
  }
  await once(server.close(), 'close');
  return address;
}

function startMetro({host, port}: ListenAddress): void {
  const metro = spawn(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'start',
      '--no-interactive',
      `--host=${host}`,
      `--port=${port}`,
    ],
    {stdio: ['ignore', 'ignore', 'inherit']},
  );
  metro.once('exit', exitCode => {
    if (exitCode) {
      console.error(
        `Metro exited with code ${exitCode}. Restart it with "npm start".`,
      );
    }
  });
  process.once('exit', () => metro.kill());
}

function printSection(title: string, rows: OutputRow[]): void {
  console.log(`\n${title}`);
  for (const [label, value] of rows) {
    console.log(`  ${label.padEnd(28)}${value}`);
  }
}

async function startServices(startApi: ApiStarter): Promise<void> {
  const apiAddress = await requireFreeAddress('PORT');
  const metroAddress = await requireFreeAddress('RCT_METRO_PORT');
  const {title, apiUrl, details, logins} = await startApi(apiAddress);
  const preview = await serveLivePreview(apiUrl);
  startMetro(metroAddress);

  printSection(title, [
    ['Browser preview', preview.url],
    ['API', apiUrl],
    ['Metro', getLocalUrl(metroAddress)],
    ...details,
  ]);
  printSection(
    `Test logins (password: ${TEST_PASSWORD})`,
    logins.map(({email, description}) => [email, description]),
  );
}

/** Runs an API, the browser preview and Metro until a signal ends the process. */
export function runDevelopment(startApi: ApiStarter): void {
  // A signal's default action would skip the `exit` listener that stops Metro.
  for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM']) {
    process.once(signal, () => process.exit(0));
  }
  startServices(startApi).catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
