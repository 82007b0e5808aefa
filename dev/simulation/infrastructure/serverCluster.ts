import {ApiClient} from '../../apiClient';
import {type ServerProcess, startServerProcess} from '../../serverProcess';
import type {SharedClock} from './sharedClock';

export const SERVER_COUNT = 2;
const CLOCK_STEP_MS = 20_000;

/** The server processes that share the simulation's database and clock. */
export class ServerCluster {
  private readonly startups: Promise<ServerProcess>[] = [];
  private readonly activeServers: ServerProcess[] = [];

  constructor(
    private readonly environment: Record<string, string>,
    private readonly clock: SharedClock,
    private readonly signal: AbortSignal,
  ) {}

  async addServer(): Promise<void> {
    this.signal.throwIfAborted();
    const startup = startServerProcess(
      {...this.environment, CLOCK_OFFSET_FILE: this.clock.offsetFile},
      'simulation',
    );
    this.startups.push(startup);
    this.activeServers.push(await startup);
  }

  /** Throws once `signal` has aborted, or a server has exited without being killed. */
  getApiUrls(): string[] {
    this.signal.throwIfAborted();
    const crashedServer = this.activeServers.find(server => server.hasExited());
    if (crashedServer) {
      throw new Error(`Server process ${crashedServer.pid} crashed`);
    }
    return this.activeServers.map(server => server.apiUrl);
  }

  async killAndReplaceServer(serverIndex: number): Promise<void> {
    const [server] = this.activeServers.splice(serverIndex, 1);
    await server?.stop('SIGKILL');
    await this.addServer();
  }

  /**
   * The reader protocol assumes that a request arrives within 150 s or never.
   * Every server answers a request between two steps, so a reader request in
   * flight is delivered before the clock has moved that far.
   */
  async advanceClock(durationMs: number): Promise<void> {
    for (let addedMs = 0; addedMs < durationMs; addedMs += CLOCK_STEP_MS) {
      this.clock.addOffset(CLOCK_STEP_MS);
      await Promise.allSettled(
        this.getApiUrls().map(url => new ApiClient(url).send('GET', '/health')),
      );
    }
  }

  /** Includes the servers that were killed, and waits for those that are starting. */
  private async listServers(): Promise<ServerProcess[]> {
    const results = await Promise.allSettled(this.startups);
    return results.flatMap(result => ('value' in result ? result.value : []));
  }

  /** Returns the message and the error code of each logged error. */
  async listLoggedErrors(): Promise<string[]> {
    return (await this.listServers())
      .flatMap(server => server.logLines.map(line => JSON.parse(line)))
      .filter(entry => entry.error)
      .map(({msg, error}) => `${msg}: ${error.code ?? error.name}`);
  }

  async stop(): Promise<void> {
    const servers = await this.listServers();
    await Promise.all(servers.map(server => server.stop('SIGKILL')));
  }
}
