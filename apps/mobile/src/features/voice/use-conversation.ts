import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useMemo, useState } from 'react';
import type { ListedVoiceTurn } from '../../database/voice-repository';
import { getSideLanguages, type Side, type SideLanguages } from '../../domain/voice/conversation-sides';
import { useTurnsQuery } from './turn-queries';
import { useTurnContext } from './use-turn-context';
import { useLastSideLanguages } from './voice-settings';

type RouteParams = { conversationId?: string };

export interface Conversation {
  /** Undefined until the first turn. */
  id: string | undefined;
  query: UseInfiniteQueryResult<ListedVoiceTurn[]>;
  /** Newest first, without the turn that is being recorded. */
  turns: ListedVoiceTurn[];
  /** The languages of the next turn. */
  languages: SideLanguages;
  setLanguage: (side: Side, code: string) => void;
  /** An undefined `id` starts a new conversation. */
  openConversation: (id: string | undefined) => void;
}

/** The conversation that the route's `conversationId` names. */
export function useConversation(): Conversation {
  const { conversationId: id } = useLocalSearchParams<RouteParams>();
  const navigation = useNavigation<{ setParams: (params: RouteParams) => void }>();
  const query = useTurnsQuery(useTurnContext(), id);
  const turns = useMemo(
    () => query.data?.filter(({ status, error }) => status !== 'recording' && error !== 'noSpeech') ?? [],
    [query.data],
  );

  // A conversation continues in the languages of its latest turn, until the user selects others.
  const [lastLanguages, setLastLanguages] = useLastSideLanguages();
  const [overriddenConversationId, setOverriddenConversationId] = useState<string>();
  const languages = turns[0] && overriddenConversationId !== id ? getSideLanguages(turns[0]) : lastLanguages;

  return {
    id,
    query,
    turns,
    languages,
    setLanguage(side, code) {
      setLastLanguages({ ...languages, [side]: code });
      setOverriddenConversationId(id);
    },
    openConversation(conversationId) {
      if (conversationId === id) return;
      setLastLanguages(languages);
      setOverriddenConversationId(undefined);
      navigation.setParams({ conversationId });
    },
  };
}
