import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ListedVoiceTurn } from '../../database/voice-repository';
import type { Side } from '../../domain/voice/conversation-sides';
import { AppText } from '../../ui/app-text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { getLanguageName } from '../languages/language-names';
import { ResultWarnings } from '../translation/result-warnings';
import { SpeakButton } from '../translation/speak-button';
import { TurnStatusView, type TurnControls } from './turn-status';
import type { Conversation } from './use-conversation';

const MAX_TITLE_TEXT_LENGTH = 70;

interface SidePanelProps {
  side: Side;
  conversation: Conversation;
  controls: TurnControls;
  /** This side's buttons, at the edge nearest to its speaker. */
  children: ReactNode;
}

function ReceivedTranslation({ turn }: { turn: ListedVoiceTurn }): ReactNode {
  const { status, transcript, translation, targetLang, warnings } = turn;
  if (!translation) return null;
  return (
    <>
      <AppText variant={transcript.length > MAX_TITLE_TEXT_LENGTH ? 'translation' : 'title'} language={targetLang}>
        {translation}
      </AppText>
      {status === 'done' && (
        <>
          <ResultWarnings warnings={JSON.parse(warnings ?? '[]')} />
          <View style={styles.replay}>
            <SpeakButton text={translation} language={targetLang} />
          </View>
        </>
      )}
    </>
  );
}

/** One half of the face-to-face layout: the latest turn in the language of `side`. Side B is upside down. */
export function SidePanel({ side, conversation, controls, children }: SidePanelProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [latestTurn] = conversation.turns;
  // An error is for the phone's owner, who reads the interface language.
  const turn = side === 'B' && latestTurn?.status === 'failed' ? undefined : latestTurn;
  const isListener = turn !== undefined && turn.side !== side;
  return (
    <View
      role="region"
      aria-label={t('voice.sidePanel', { language: getLanguageName(conversation.languages[side]) })}
      style={[styles.panel, side === 'B' && styles.rotated]}
    >
      <ScrollView
        key={turn?.id}
        tabIndex={0}
        style={[styles.card, { backgroundColor: colors[isListener ? 'accentSurface' : 'surface'] }]}
        contentContainerStyle={[styles.content, !turn && styles.empty]}
      >
        {!turn && <MessagesSquare size={40} color={colors.fieldBorder} />}
        {isListener && <ReceivedTranslation turn={turn} />}
        {!isListener && turn?.transcript && turn.status !== 'failed' ? (
          <AppText variant="translation" color="textSecondary" language={turn.sourceLang}>
            {turn.transcript}
          </AppText>
        ) : null}
        {turn && <TurnStatusView turn={turn} controls={controls} />}
      </ScrollView>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, gap: SPACING.sm },
  rotated: { transform: [{ rotate: '180deg' }] },
  card: { flex: 1, borderRadius: RADIUS.card },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, padding: SPACING.lg },
  empty: { alignItems: 'center' },
  replay: { marginStart: -SPACING.md, marginTop: -SPACING.xs, marginBottom: -SPACING.md },
});
