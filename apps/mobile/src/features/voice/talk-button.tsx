import { findLanguage } from '@translator-scanner/contracts';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Mic from 'lucide-react-native/icons/mic';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';
import { useSetting } from '../../database/use-setting';
import type { Side } from '../../domain/voice/conversation-sides';
import { AppText } from '../../ui/app-text';
import { MAX_CONTROL_FONT_SCALE, RADIUS, SPACING, useColors } from '../../ui/theme';
import { getLanguageName } from '../languages/language-names';
import type { TurnRecorder } from './use-turn-recorder';
import { TALK_MODE_SETTING } from './voice-settings';

/** A press event this soon after a release belongs to the same gesture. */
const PRESS_EVENT_WINDOW_MS = 300;
/** A finger that slides off the button does not end the recording. */
const PRESS_RETENTION_OFFSET = 1000;

const STATE_COLORS = {
  idle: { background: 'accent', foreground: 'onAccent' },
  starting: { background: 'accentSurface', foreground: 'accent' },
  recording: { background: 'danger', foreground: 'onAccent' },
  disabled: { background: 'surfaceMuted', foreground: 'textSecondary' },
} as const;

interface TalkButtonProps {
  side: Side;
  language: string;
  recorder: TurnRecorder;
  isRestricted: boolean;
  /** Puts the icon beside the text. */
  isCompact: boolean;
}

function getButtonState({ side, recorder: { recording }, isRestricted }: TalkButtonProps): keyof typeof STATE_COLORS {
  // The active button is never disabled, because it would miss its release.
  if (recording?.side === side) return recording.startTime ? 'recording' : 'starting';
  return recording || isRestricted ? 'disabled' : 'idle';
}

/** Records while held. An activation without a touch, as from a screen reader, toggles the recording. */
export function TalkButton(props: TalkButtonProps): ReactNode {
  const { side, language, recorder, isCompact } = props;
  const { t, i18n } = useTranslation();
  const colors = useColors();
  const [talkMode] = useSetting(TALK_MODE_SETTING);
  const [isHeld, setIsHeld] = useState(false);
  const releaseTimeRef = useRef(0);
  const state = getButtonState(props);
  const isActive = recorder.recording?.side === side;

  const toggleRecording = (): void => {
    if (isActive) recorder.stopTurn();
    else if (state === 'idle') recorder.startTurn(side);
  };
  const holdHandlers: PressableProps = {
    onPressIn() {
      releaseTimeRef.current = Infinity;
      setIsHeld(true);
      recorder.startTurn(side);
    },
    onPressOut() {
      releaseTimeRef.current = Date.now();
      setIsHeld(false);
      recorder.stopTurn();
    },
    onPress() {
      if (Date.now() - releaseTimeRef.current > PRESS_EVENT_WINDOW_MS) toggleRecording();
    },
    // A long-press handler suppresses a touch browser's context menu.
    onLongPress: () => undefined,
  };

  const { background, foreground } = STATE_COLORS[state];
  const Icon = state === 'recording' ? AudioLines : Mic;
  const activeCaption = state === 'starting' ? 'starting' : isHeld ? 'release' : 'tapAgain';
  // The caption addresses this side's speaker, who may not read the interface language.
  const captionLanguage = i18n.hasResourceBundle(language, 'translation') ? language : i18n.language;
  return (
    <Pressable
      role="button"
      accessibilityHint={isActive ? undefined : t('voice.talkHint', { language: getLanguageName(language) })}
      disabled={state === 'disabled'}
      cancelable={false}
      pressRetentionOffset={talkMode === 'hold' ? PRESS_RETENTION_OFFSET : undefined}
      onAccessibilityTap={toggleRecording}
      {...(talkMode === 'hold' ? holdHandlers : { onPress: toggleRecording })}
      style={[styles.button, isCompact ? styles.compact : styles.tall, { backgroundColor: colors[background] }]}
    >
      <View style={[styles.content, isCompact && styles.compactContent]}>
        <Icon size={30} color={colors[foreground]} />
        <View style={styles.text}>
          <AppText
            isBold
            isCentered
            color={foreground}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {findLanguage(language)?.nativeName}
          </AppText>
          <AppText
            variant="caption"
            isCentered
            color={foreground}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {t(`voice.captions.${isActive ? activeCaption : talkMode}`, { lng: captionLanguage })}
          </AppText>
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, justifyContent: 'center', padding: SPACING.sm, borderRadius: RADIUS.sheet, userSelect: 'none' },
  tall: { minHeight: 112 },
  compact: { minHeight: 64 },
  // The icon is replaced during a press, and a touch whose target unmounts gets no release event.
  content: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xs, pointerEvents: 'none' },
  compactContent: { flexDirection: 'row', gap: SPACING.sm },
  text: { flexShrink: 1, maxWidth: '100%' },
});
