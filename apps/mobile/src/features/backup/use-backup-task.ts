import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { BackupSummary } from '../../database/backup/restore-backup';
import { useStorage } from '../../database/storage-queries';
import type { TaskOptions } from '../../domain/time-slicer';
import { useDependencies } from '../../platform/app-dependencies';
import { pickDocument } from '../capture/pick-document';
import { restorePickedArchive, shareBackup } from './backup-actions';

const MIN_PROGRESS_INCREMENT = 0.01;

export type BackupOutcome =
  | { kind: 'created'; missingFileCount: number }
  | { kind: 'restored' }
  | { kind: 'createFailed' | 'restoreFailed'; error: unknown };

export interface RunningState {
  status: 'running';
  step: 'creating' | 'checking' | 'restoring';
  fraction: number;
}

type TaskState =
  | { status: 'idle'; outcome?: BackupOutcome }
  | { status: 'confirming'; summary: BackupSummary; confirmRestore(): void }
  | RunningState;

interface BackupTask {
  state: TaskState;
  startBackup(): void;
  startRestore(): void;
  cancelTask(): void;
}

/** Runs one backup or restore at a time, and cancels it on unmount. */
export function useBackupTask(): BackupTask {
  const queryClient = useQueryClient();
  const { sqlDatabase, shareService } = useDependencies();
  const storage = { ...useStorage(), sqlDatabase };
  const [state, setState] = useState<TaskState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const startStep = (step: RunningState['step']): void => setState({ status: 'running', step, fraction: 0 });
  const onProgress = (fraction: number): void =>
    setState((current) =>
      current.status === 'running' && fraction - current.fraction >= MIN_PROGRESS_INCREMENT
        ? { ...current, fraction }
        : current,
    );

  async function runTask(
    failureKind: 'createFailed' | 'restoreFailed',
    task: (options: Required<TaskOptions>) => Promise<BackupOutcome | undefined>,
  ): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const outcome = await task({ signal, onProgress }).catch((error: unknown) =>
      signal.aborted ? undefined : { kind: failureKind, error },
    );
    controllerRef.current = undefined;
    setState({ status: 'idle', outcome });
  }

  function requestConfirmation(summary: BackupSummary, signal: AbortSignal): Promise<boolean> {
    return new Promise((resolve) => {
      signal.addEventListener('abort', () => resolve(false));
      const confirmRestore = (): void => {
        startStep('restoring');
        resolve(true);
      };
      setState({ status: 'confirming', summary, confirmRestore });
    });
  }

  return {
    state,
    startBackup: () =>
      void runTask('createFailed', async (options) => {
        startStep('creating');
        const { missingFileCount } = await shareBackup(storage, shareService, options);
        return { kind: 'created', missingFileCount };
      }),
    startRestore: () =>
      void runTask('restoreFailed', async (options) => {
        const uri = (await pickDocument())?.uri;
        if (!uri) return undefined;
        startStep('checking');
        const isRestored = await restorePickedArchive(storage, uri, {
          ...options,
          confirmRestore: (summary) => requestConfirmation(summary, options.signal),
        });
        if (!isRestored) return undefined;
        // Inactive queries are refetched too, so that no screen opens with a replaced record.
        await queryClient.invalidateQueries({ queryKey: ['storage'], refetchType: 'all' });
        return { kind: 'restored' };
      }),
    cancelTask: () => controllerRef.current?.abort(),
  };
}
