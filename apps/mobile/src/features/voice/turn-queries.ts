import type { InfiniteData, QueryClient, UseInfiniteQueryResult } from '@tanstack/react-query';
import { createStorageQueryKey, usePagedStorageQuery } from '../../database/storage-queries';
import { listVoiceTurns, VOICE_TABLES, type ListedVoiceTurn, type VoiceTurn } from '../../database/voice-repository';
import { resolveTurnState, type TurnContext } from './turn-context';

const QUERY_NAME = 'voiceTurns';

export function useTurnsQuery(context: TurnContext, conversationId = ''): UseInfiniteQueryResult<ListedVoiceTurn[]> {
  return usePagedStorageQuery(VOICE_TABLES, [QUERY_NAME, conversationId], async (storage, range) =>
    (await listVoiceTurns(storage, conversationId, range)).map((turn) => resolveTurnState(context, turn)),
  );
}

/** Shows a transition without waiting for its write and a new query. */
export function updateCachedTurn(queryClient: QueryClient, turn: VoiceTurn): void {
  const updateRow = (row: ListedVoiceTurn): ListedVoiceTurn => (row.id === turn.id ? { ...row, ...turn } : row);
  queryClient.setQueryData<InfiniteData<ListedVoiceTurn[]>>(
    createStorageQueryKey(VOICE_TABLES, [QUERY_NAME, turn.conversationId]),
    (data) => data && { ...data, pages: data.pages.map((rows) => rows.map(updateRow)) },
  );
}
