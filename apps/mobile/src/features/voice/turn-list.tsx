import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStorageQuery } from '../../database/storage-queries';
import { useSetting } from '../../database/use-setting';
import { findLatestConversationId, type ListedVoiceTurn } from '../../database/voice-repository';
import { LoadErrorView, LoadingView, StateView } from '../../ui/state-view';
import { SPACING } from '../../ui/theme';
import { TurnBubble } from './turn-bubble';
import type { TurnControls } from './turn-status';
import type { Conversation } from './use-conversation';
import { TALK_MODE_SETTING } from './voice-settings';

interface TurnListProps {
  conversation: Conversation;
  controls: TurnControls;
  isRecording: boolean;
}

function EmptyConversationView({ conversation, isRecording }: Omit<TurnListProps, 'controls'>): ReactNode {
  const { t } = useTranslation();
  const [talkMode] = useSetting(TALK_MODE_SETTING);
  const { data: latestId } = useStorageQuery(['conversations'], ['latestConversationId'], findLatestConversationId);
  return (
    <StateView
      icon={MessagesSquare}
      title={t('voice.introTitle')}
      message={t(talkMode === 'hold' ? 'voice.introHold' : 'voice.introTap')}
      secondaryAction={
        latestId && !isRecording
          ? { label: t('voice.continueLast'), onPress: () => conversation.openConversation(latestId) }
          : undefined
      }
    />
  );
}

export function TurnList({ conversation, controls, isRecording }: TurnListProps): ReactNode {
  const { id, query, turns } = conversation;
  const listRef = useRef<FlatList<ListedVoiceTurn>>(null);
  const latestTurnId = turns[0]?.id;
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [latestTurnId]);

  if (query.isError) return <LoadErrorView onRetry={() => void query.refetch()} />;
  if (id && query.isPending) return <LoadingView />;
  if (turns.length === 0) return <EmptyConversationView conversation={conversation} isRecording={isRecording} />;
  return (
    <FlatList
      ref={listRef}
      inverted
      data={turns}
      keyExtractor={(turn) => turn.id}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <TurnBubble turn={item} controls={controls} />
        </View>
      )}
      onEndReached={() => {
        if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
      }}
      initialNumToRender={6}
      windowSize={3}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md } });
