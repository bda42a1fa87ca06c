import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useRef } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';
import { useSetting } from '../../database/use-setting';
import type { VoiceTurn } from '../../database/voice-repository';
import { getErrorMessage } from '../../i18n/error-message';
import { showToast } from '../../ui/toast';
import { enqueueSpeech, stopSpeaking } from '../translation/speech-output';
import { processTurn, type SubmitOptions } from './process-turn';
import { useTurnContext } from './use-turn-context';
import { MUTED_SETTING } from './voice-settings';

export interface TurnActions {
  /** Processes `turn`, then speaks its translation. Never rejects. */
  submitTurn: (turn: VoiceTurn, options: SubmitOptions) => Promise<void>;
  cancelTurn: (turn: VoiceTurn) => void;
}

export function useTurnActions(onNotice: (notice: 'noSpeech') => void): TurnActions {
  const context = useTurnContext();
  const [isMuted] = useSetting(MUTED_SETTING);
  // Read when a turn ends, by which time the user may have muted or left the screen.
  const outputRef = useRef<'speech' | 'screenReader'>(undefined);
  useFocusEffect(
    useCallback(() => {
      outputRef.current = isMuted ? 'screenReader' : 'speech';
      return () => {
        outputRef.current = undefined;
        void stopSpeaking();
      };
    }, [isMuted]),
  );

  return useMemo(() => {
    const presentResult = (turn: VoiceTurn | undefined): void => {
      if (turn?.error === 'noSpeech') onNotice('noSpeech');
      if (turn?.status !== 'done' || AppState.currentState === 'background') return;
      if (outputRef.current === 'speech') void enqueueSpeech(turn.translation, turn.targetLang);
      if (outputRef.current === 'screenReader') AccessibilityInfo.announceForAccessibility(turn.translation);
    };
    return {
      submitTurn: (turn, options) =>
        processTurn(context, turn, options).then(presentResult, (error) => showToast(getErrorMessage(error))),
      cancelTurn: ({ id }) => context.activeTurns.get(id)?.abortController?.abort(),
    };
  }, [context, onNotice]);
}
