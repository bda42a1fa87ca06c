import { readdirSync } from 'node:fs';
import { constants, getPriority, setPriority } from 'node:os';
import sharp from 'sharp';

/** Makes the current process yield the CPU to translation and speech, and bounds the resources of sharp. */
export function configureOcrProcess(threadCount: number): void {
  const priority = Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL);
  // Linux keeps a priority per thread. Threads that start later inherit it.
  const threadIds = process.platform === 'linux' ? readdirSync('/proc/self/task').map(Number) : [process.pid];
  for (const threadId of threadIds) setPriority(threadId, priority);
  sharp.concurrency(threadCount);
  sharp.cache(false);
}
