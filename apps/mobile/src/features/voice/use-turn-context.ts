import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { invalidateTables, useStorage } from '../../database/storage-queries';
import { VOICE_TABLES } from '../../database/voice-repository';
import { useDependencies } from '../../platform/app-dependencies';
import { recoverInterruptedTurns } from './record-turn';
import type { TurnContext } from './turn-context';
import { updateCachedTurn } from './turn-queries';

// A turn keeps running after its screen closes.
const activeTurns: TurnContext['activeTurns'] = new Map();

export function useTurnContext(): TurnContext {
  const storage = useStorage();
  const queryClient = useQueryClient();
  const { transcriptionService, translationService } = useDependencies();
  return useMemo(
    () => ({
      storage,
      transcriptionService,
      translationService,
      activeTurns,
      onTransition: (turn) => updateCachedTurn(queryClient, turn),
      onRowsChanged: () => void invalidateTables(queryClient, VOICE_TABLES),
    }),
    [storage, transcriptionService, translationService, queryClient],
  );
}

export function useInterruptedTurnRecovery(): void {
  const context = useTurnContext();
  // The scope serializes the runs of components that mount together.
  const { mutate } = useMutation({ mutationFn: recoverInterruptedTurns, scope: { id: 'voiceTurnRecovery' } });
  useEffect(() => mutate(context), [mutate, context]);
}
