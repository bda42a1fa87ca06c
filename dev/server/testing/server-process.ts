import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import type { HealthResponse } from '@translator-scanner/contracts';

const REPOSITORY_DIRECTORY = resolve(import.meta.dirname, '../../..');
const POLL_INTERVAL_MS = 100;

interface ServerProcessOptions {
  /** Absolute, or relative to the repository root. */
  entryPath: string;
  entryArguments?: string[];
  /** Overrides `process.env`. `DATABASE_URL` is not inherited. */
  environment?: Record<string, string>;
  /** The engines to wait for; all by default. */
  requiredEngines?: (keyof HealthResponse['engines'])[];
  startupTimeoutMs?: number;
}

export interface ServerProcess {
  url: string;
  pid: number;
  /** Returns standard output and standard error so far. */
  getOutput(): string;
  /** Sends `signal` and resolves with the exit code, which is null when the signal killed the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export function isProcessRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

/** Starts a server on a free loopback port. Rejects, with its output, if it exits or a required engine fails. */
export async function startServerProcess({
  entryPath,
  entryArguments = [],
  environment,
  requiredEngines = ['translation', 'ocr', 'transcription'],
  startupTimeoutMs = 600_000,
}: ServerProcessOptions): Promise<ServerProcess> {
  const child = spawn(process.execPath, [entryPath, ...entryArguments], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', DATABASE_URL: '', ...environment },
  });
  const exitCode = once(child, 'close').then(() => child.exitCode);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding('utf8').on('data', (text) => (output += text));
  const stop: ServerProcess['stop'] = (signal = 'SIGTERM') => {
    child.kill(signal);
    return exitCode;
  };

  try {
    const signal = AbortSignal.timeout(startupTimeoutMs);
    while (child.exitCode === null && child.signalCode === null) {
      await delay(POLL_INTERVAL_MS, undefined, { signal });
      const url = /Backend listening at (\S+)\n/.exec(output)?.[1];
      if (!url) continue;
      const { engines } = (await (await fetch(`${url}/health/live`, { signal })).json()) as HealthResponse;
      const failedName = requiredEngines.find((name) => engines[name].state === 'failed');
      if (failedName) throw new Error(`The ${failedName} engine failed: ${engines[failedName].error}`);
      if (requiredEngines.every((name) => engines[name].state === 'ready')) {
        return { url, pid: child.pid!, getOutput: () => output, stop };
      }
    }
    throw new Error(`The process exited with code ${child.exitCode}`);
  } catch (cause) {
    await stop('SIGKILL');
    throw new Error(`${entryPath} did not become ready. ${(cause as Error).message}\n${output}`, { cause });
  }
}
