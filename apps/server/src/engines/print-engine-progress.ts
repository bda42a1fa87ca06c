import type { EngineStatus } from '@translator-scanner/contracts';
import type { Engines } from './start-engines.ts';

const BAR_WIDTH = 20;
const REFRESH_INTERVAL_MS = 500;

function formatStatus({ state, model, downloadedBytes = 0, totalBytes, error, notice }: EngineStatus): string {
  const prefix = model ? `${model}: ` : '';
  if (state === 'failed') return `${prefix}failed: ${error}`;
  if (state === 'ready') return `${prefix}ready${notice ? ` (${notice})` : ''}`;
  if (state === 'loading' || !totalBytes) return `${prefix}${state}${error ? ` (${error})` : ''}`;
  const bar = '#'.repeat(Math.floor((BAR_WIDTH * downloadedBytes) / totalBytes)).padEnd(BAR_WIDTH, '-');
  return `${prefix}downloading [${bar}] ${Math.round(totalBytes / 1e6)} MB`;
}

/** Prints each status change to standard error until every engine is ready or has failed. */
export async function printEngineProgress(engines: Engines): Promise<void> {
  const previousLines = new Map<string, string>();
  const printChanges = (): void => {
    for (const { name, status } of Object.values(engines)) {
      const line = `[${name}] ${formatStatus(status)}`;
      if (previousLines.get(name) !== line) console.error(line);
      previousLines.set(name, line);
    }
  };
  const timer = setInterval(printChanges, REFRESH_INTERVAL_MS);
  await Promise.all(Object.values(engines).map((engine) => engine.settled));
  clearInterval(timer);
  printChanges();
}
