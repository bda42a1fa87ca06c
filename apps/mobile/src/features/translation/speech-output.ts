import { splitTextIntoChunks } from '@translator-scanner/contracts';
import { setAudioModeAsync } from 'expo-audio';
import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { create } from 'zustand';
import { selectVoiceLocale } from '../../domain/voice-locale';
import { waitForDuration } from '../../domain/wait-for-duration';
import { i18n } from '../../i18n';
import { DEVICE_LOCALE } from '../../i18n/formatting';
import { showToast } from '../../ui/toast';
import { getLanguageName } from '../languages/language-names';

/** Android rejects an utterance above 4,000 UTF-16 units. */
const MAX_UTTERANCE_LENGTH = 1900;
/** A device without a speech engine never delivers its voice list. */
const VOICE_LIST_TIMEOUT_MS = 3000;

/** `utterance` is the text that is being spoken, if any. */
export const useSpeechOutput = create<{ utterance?: { text: string } }>(() => ({}));

export async function stopSpeaking(): Promise<void> {
  useSpeechOutput.setState({ utterance: undefined });
  await stop();
}

/** Speaks `text` through the loudspeaker, replacing any current speech. Shows a toast if the device has no such voice. */
export async function speakText(text: string, language: string): Promise<void> {
  const utterance = { text };
  const isCurrent = (): boolean => useSpeechOutput.getState().utterance === utterance;
  const clearUtterance = (): void => {
    if (isCurrent()) useSpeechOutput.setState({ utterance: undefined });
  };
  const reportFailure = (): void => {
    if (isCurrent()) showToast(i18n.t('translation.noVoice', { language: getLanguageName(language) }));
    clearUtterance();
  };
  useSpeechOutput.setState({ utterance });
  try {
    await stop();
    // After a recording, iOS keeps routing audio to the earpiece until recording is disallowed.
    await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true, shouldRouteThroughEarpiece: false });
    const voices = await Promise.race([getAvailableVoicesAsync(), waitForDuration(VOICE_LIST_TIMEOUT_MS)]);
    const locale = selectVoiceLocale(
      (voices ?? []).map((voice) => voice.language),
      language,
      DEVICE_LOCALE,
    );
    if (!locale || !isCurrent()) return reportFailure();
    const chunks = splitTextIntoChunks(text, { maxLength: MAX_UTTERANCE_LENGTH });
    for (const chunk of chunks) {
      speak(chunk.text, {
        language: locale,
        onDone: chunk === chunks.at(-1) ? clearUtterance : undefined,
        onStopped: clearUtterance,
        onError: reportFailure,
      });
    }
  } catch {
    reportFailure();
  }
}
