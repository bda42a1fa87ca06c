import { createDatabase } from '@translator-scanner/mobile/src/database/database';
import type { TestStorage } from './test-storage';

/**
 * `failure` rejects one call. `fullDisk` rejects that call and all later ones if they need space, after a partial write.
 * `termination` rejects that call and all later ones, so that no cleanup code has any effect, as when the process is killed.
 */
export const FAULT_KINDS = ['failure', 'fullDisk', 'termination'] as const;

interface InjectedFault {
  storage: TestStorage;
  /** False when fewer than `callIndex + 1` calls were made. */
  isReached(): boolean;
}

const HANDLE_METHODS = ['openReader', 'openTemporaryReader', 'openWriter', 'openSnapshot'];
const WRITE_METHODS = ['writeFile', 'openWriter', 'writeChunk', 'moveFile', 'writeSnapshot'];
const WRITE_STATEMENT_PATTERN = /^\s*(insert|update|delete|replace|create|commit)\b/i;

/** Wraps `storage` so that a fault starts at its database or file call with the zero-based `callIndex`. */
export function injectFault(
  storage: TestStorage,
  kind: (typeof FAULT_KINDS)[number],
  callIndex: number,
): InjectedFault {
  let callCount = 0;

  function isCallRejected(methodName: string, [sql]: unknown[]): boolean {
    const index = callCount++;
    if (kind === 'failure') return index === callIndex;
    const needsSpace =
      methodName === 'executeStatement'
        ? WRITE_STATEMENT_PATTERN.test(String(sql))
        : WRITE_METHODS.includes(methodName);
    return index >= callIndex && (kind === 'termination' || needsSpace);
  }

  function wrapMethods<T extends object>(target: T): T {
    const methods = Object.entries(target).filter(([, value]) => typeof value === 'function');
    const wrappedMethods = methods.map(([name, method]) => [
      name,
      async (...values: unknown[]) => {
        if (!isCallRejected(name, values))
          return HANDLE_METHODS.includes(name) ? wrapMethods(await method(...values)) : method(...values);
        const content = values.at(-1);
        if (name === 'close') await method();
        if (kind === 'fullDisk' && content instanceof Uint8Array)
          await method(...values.slice(0, -1), content.subarray(0, content.length / 2));
        // SQLite rolls back the open transaction when the disk is full and when its process ends.
        if (kind === 'termination' || (kind === 'fullDisk' && target === storage.sqlDatabase))
          await storage.sqlDatabase.executeStatement('ROLLBACK', []).catch(() => undefined);
        throw new Error(`Injected ${kind} in ${name}`);
      },
    ]);
    return { ...target, ...Object.fromEntries(wrappedMethods) };
  }

  const sqlDatabase = wrapMethods(storage.sqlDatabase);
  return {
    storage: {
      ...storage,
      sqlDatabase,
      database: createDatabase(sqlDatabase),
      fileStore: wrapMethods(storage.fileStore),
    },
    isReached: () => callCount > callIndex,
  };
}
