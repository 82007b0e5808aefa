import {existsSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';

import type {SimulatorState} from './simulatedReaders';
import {
  type SimulatorOptions,
  startTerminalSimulator,
  type TerminalSimulator,
} from './simulator';

const CARD_DELAY_MS = 2000;
const API_KEY = 'dev-terminal-key';

interface StateFile {
  port?: number;
  state?: SimulatorState;
}

/**
 * Starts a simulator that persists its transactions in `statePath`, so that an
 * earlier run's payments can be refunded. It reuses the earlier port if that is
 * free, because a status query goes to the address of the original request.
 */
export async function startPersistentSimulator(
  statePath: string,
): Promise<TerminalSimulator> {
  const {port, state}: StateFile = existsSync(statePath)
    ? JSON.parse(readFileSync(statePath, 'utf8'))
    : {};
  const options: SimulatorOptions = {
    state,
    apiKey: API_KEY,
    delayMs: CARD_DELAY_MS,
    onStateChange: writeStateFile,
  };
  const simulator = await startTerminalSimulator({...options, port}).catch(() =>
    startTerminalSimulator(options),
  );

  function writeStateFile(): void {
    mkdirSync(dirname(statePath), {recursive: true});
    writeFileSync(
      statePath,
      JSON.stringify({port: simulator.port, state: simulator.state}),
    );
  }

  writeStateFile();
  return simulator;
}
