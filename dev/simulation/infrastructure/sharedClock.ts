import {
  mkdtempSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

/** Real time plus an offset. The offset is in a file, so every process sees a change at the same instant. */
export interface SharedClock {
  offsetFile: string;
  getTimeMs(): number;
  addOffset(durationMs: number): void;
  deleteFiles(): void;
}

export function readSharedTimeMs(offsetFile: string): number {
  return Number(readFileSync(offsetFile, 'utf8')) + Date.now();
}

export function createSharedClock(startMs: number): SharedClock {
  const directory = mkdtempSync(path.join(tmpdir(), 'dueback-simulation-'));
  const offsetFile = path.join(directory, 'offset');
  let offsetMs = 0;

  function addOffset(durationMs: number): void {
    offsetMs += durationMs;
    // A rename is atomic, so no process reads a partial value.
    writeFileSync(`${offsetFile}.next`, String(offsetMs));
    renameSync(`${offsetFile}.next`, offsetFile);
  }

  addOffset(startMs - Date.now());
  return {
    offsetFile,
    addOffset,
    getTimeMs: () => Date.now() + offsetMs,
    deleteFiles: () => rmSync(directory, {recursive: true}),
  };
}
