import { useAudioRecorder } from '@siteed/audio-studio';
import { impactAsync } from 'expo-haptics';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand';
import { getTurnDirection, type Side } from '../../domain/voice/conversation-sides';
import { runWithSpeechSuspended } from '../translation/speech-output';
import { MicrophoneError, recordClip, type RecordedClip } from './record-clip';
import { recordTurn } from './record-turn';
import type { Conversation } from './use-conversation';
import { useMicrophonePermission } from './use-microphone-permission';
import type { TurnActions } from './use-turn-actions';
import { useTurnContext } from './use-turn-context';

const METER_LEVEL_COUNT = 24;

export type RecordingNotice = 'microphoneFailed' | 'storageFailed' | 'tooShort' | 'noSpeech' | 'limitReached';

export interface Recording {
  side: Side;
  stopController: AbortController;
  /** The latest levels, oldest first. They are in a store so that only the meter renders at their rate. */
  levelStore: StoreApi<{ levels: number[] }>;
  /** Undefined until the microphone is live. */
  startTime?: number;
}

export interface TurnRecorder {
  recording: Recording | undefined;
  isPermissionDenied: boolean;
  startTurn: (side: Side) => void;
  stopTurn: () => void;
}

interface TurnRecorderOptions {
  conversation: Conversation;
  submitTurn: TurnActions['submitTurn'];
  onNotice: (notice: RecordingNotice | undefined) => void;
}

// The device has one recorder, which must finish stopping before it starts again.
let recorderQueue: Promise<void> = Promise.resolve();

function enqueueRecording(record: () => Promise<void>): Promise<void> {
  const result = recorderQueue.then(record);
  recorderQueue = result.catch(() => undefined);
  return result;
}

export function useTurnRecorder({ conversation, submitTurn, onNotice }: TurnRecorderOptions): TurnRecorder {
  const context = useTurnContext();
  const audioRecorder = useAudioRecorder();
  const { isDenied, requestPermission } = useMicrophonePermission();
  const [recording, setRecording] = useState<Recording>();
  const stopControllerRef = useRef<AbortController>(undefined);
  const stopTurn = useCallback(() => stopControllerRef.current?.abort(), []);
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (state) => state === 'background' && stopTurn());
      return () => {
        subscription.remove();
        stopTurn();
      };
    }, [stopTurn]),
  );

  async function runRecording(newRecording: Recording): Promise<void> {
    const { side, stopController, levelStore } = newRecording;
    if (!(await requestPermission())) return;
    if (stopController.signal.aborted) return onNotice('tooShort');
    const newTurn = { ...getTurnDirection(conversation.languages, side), conversationId: conversation.id };
    const captureClip = (fileName: string, { conversationId }: { conversationId: string }): Promise<RecordedClip> =>
      recordClip(audioRecorder, {
        fileName,
        stopSignal: stopController.signal,
        onStart() {
          conversation.openConversation(conversationId);
          setRecording({ ...newRecording, startTime: Date.now() });
        },
        onLevel: (level) => levelStore.setState(({ levels }) => ({ levels: [...levels.slice(1), level] })),
        onLimitReached: () => onNotice('limitReached'),
      });
    const turn = await recordTurn(context, newTurn, captureClip, (recordedTurn, audioFile) =>
      submitTurn(recordedTurn, { audioFile }),
    );
    if (!turn && stopControllerRef.current === stopController) onNotice('tooShort');
  }

  function startTurn(side: Side): void {
    if (stopControllerRef.current?.signal.aborted === false) return;
    const stopController = new AbortController();
    stopControllerRef.current = stopController;
    stopController.signal.addEventListener('abort', () => setRecording(undefined));
    const levelStore = createStore(() => ({ levels: Array<number>(METER_LEVEL_COUNT).fill(0) }));
    const newRecording = { side, stopController, levelStore };
    setRecording(newRecording);
    onNotice(undefined);
    // iOS suppresses haptics once the microphone is live.
    void impactAsync().catch(() => undefined);
    void enqueueRecording(() => runWithSpeechSuspended(() => runRecording(newRecording)))
      .catch((error) => onNotice(error instanceof MicrophoneError ? 'microphoneFailed' : 'storageFailed'))
      .finally(() => stopController.abort());
  }

  return { recording, isPermissionDenied: isDenied, startTurn, stopTurn };
}
