import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import type { ListedVoiceTurn } from '../../database/voice-repository';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { copyText } from '../../ui/text-actions';
import { SPACING } from '../../ui/theme';
import { formatLanguagePair } from '../languages/language-names';
import { ResultWarnings } from '../translation/result-warnings';
import { SaveButton } from '../translation/save-button';
import { SpeakButton } from '../translation/speak-button';
import { TurnStatusView, type TurnControls } from './turn-status';

/** The translation of a longer transcript uses the body size. */
const MAX_LARGE_TEXT_LENGTH = 240;

interface TurnBubbleProps {
  turn: ListedVoiceTurn;
  controls: TurnControls;
}

function TurnBubbleView({ turn, controls }: TurnBubbleProps): ReactNode {
  const { t } = useTranslation();
  const { side, status, sourceLang, targetLang, transcript, translation } = turn;
  const direction = formatLanguagePair(sourceLang, targetLang);
  const correctionButton = transcript !== '' && (
    <IconButton
      icon={Pencil}
      label={t('voice.correct')}
      onPress={() => controls.openDialog({ kind: 'correct', turn })}
    />
  );
  return (
    <Card
      role="article"
      aria-label={direction}
      color={side === 'A' ? 'accentSurface' : 'surface'}
      style={[styles.bubble, styles[side], status === 'failed' && styles.failed]}
    >
      <View style={styles.header}>
        <AppText variant="caption" color="accent" isBold style={styles.direction}>
          {direction}
        </AppText>
        {status === 'failed' && (
          <View style={styles.headerActions}>
            {correctionButton}
            <IconButton
              icon={Trash}
              label={t('common.delete')}
              onPress={() => controls.openDialog({ kind: 'delete', turn })}
            />
          </View>
        )}
      </View>
      {transcript ? (
        <AppText selectable variant="secondary" color="textSecondary" language={sourceLang}>
          {transcript}
        </AppText>
      ) : null}
      {translation ? (
        <AppText
          selectable
          variant={transcript.length > MAX_LARGE_TEXT_LENGTH ? 'body' : 'translation'}
          language={targetLang}
        >
          {translation}
        </AppText>
      ) : null}
      <TurnStatusView turn={turn} controls={controls} />
      {status === 'done' && (
        <>
          <ResultWarnings warnings={JSON.parse(turn.warnings ?? '[]')} />
          <View style={styles.actions}>
            <SpeakButton text={translation} language={targetLang} />
            <View style={styles.spacer} />
            {correctionButton}
            <IconButton icon={Copy} label={t('common.copy')} onPress={() => copyText(translation)} />
            <SaveButton translationId={turn.translationId ?? ''} />
          </View>
        </>
      )}
    </Card>
  );
}

// A new turn shifts every index, which defeats the query's structural sharing, so rows are compared by value.
export const TurnBubble = memo(
  TurnBubbleView,
  (previous, next) => previous.controls === next.controls && shallow(previous.turn, next.turn),
);

const styles = StyleSheet.create({
  bubble: { minWidth: 232, maxWidth: '90%', paddingTop: SPACING.md, gap: SPACING.xs + 2 },
  A: { alignSelf: 'flex-start', borderBottomStartRadius: SPACING.xs },
  B: { alignSelf: 'flex-end', borderBottomEndRadius: SPACING.xs },
  failed: { width: '100%', maxWidth: '100%' },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  direction: { flexShrink: 1 },
  headerActions: { flexDirection: 'row', marginVertical: -SPACING.sm, marginEnd: -SPACING.md },
  actions: { flexDirection: 'row', marginHorizontal: -SPACING.md, marginTop: -SPACING.xs, marginBottom: -SPACING.md },
  spacer: { flex: 1 },
});
