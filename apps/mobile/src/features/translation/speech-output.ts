import { splitTextIntoChunks } from '@translator-scanner/contracts';
import { setAudioModeAsync } from 'expo-audio';
import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { Platform } from 'react-native';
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

interface Utterance {
  text: string;
  language: string;
  isAutomatic?: boolean;
}

/** `utterance` is the text that is being spoken, if any. */
export const useSpeechOutput = create<{ utterance?: Utterance; queue: Utterance[]; isSuspended: boolean }>(() => ({
  queue: [],
  isSuspended: false,
}));
const languagesWithoutVoice = new Set<string>();

function reportMissingVoice({ language, isAutomatic }: Utterance): void {
  if (isAutomatic && languagesWithoutVoice.has(language)) return;
  languagesWithoutVoice.add(language);
  showToast(i18n.t('translation.noVoice', { language: getLanguageName(language) }));
}

async function findVoiceLocale(language: string): Promise<string | undefined> {
  const voices = await Promise.race([getAvailableVoicesAsync(), waitForDuration(VOICE_LIST_TIMEOUT_MS)]);
  const voiceLocales = (voices ?? []).map((voice) => voice.language);
  const locale = selectVoiceLocale(voiceLocales, language, DEVICE_LOCALE);
  // On Android, expo-speech falls back to the device's language when the tag has a region.
  return Platform.OS === 'android' ? locale?.split('-')[0] : locale;
}

async function playNextUtterance(): Promise<void> {
  const state = useSpeechOutput.getState();
  const [utterance, ...queue] = state.queue;
  if (!utterance || state.utterance || state.isSuspended) return;
  useSpeechOutput.setState({ utterance, queue });

  const isCurrent = (): boolean => useSpeechOutput.getState().utterance === utterance;
  const finishUtterance = (): void => {
    if (!isCurrent()) return;
    useSpeechOutput.setState({ utterance: undefined });
    void playNextUtterance();
  };
  const reportFailure = (): void => {
    if (isCurrent()) reportMissingVoice(utterance);
    finishUtterance();
  };
  try {
    await stop();
    const locale = await findVoiceLocale(utterance.language);
    if (!locale || !isCurrent()) return reportFailure();
    // After a recording, iOS keeps routing audio to the earpiece until recording is disallowed.
    await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true, shouldRouteThroughEarpiece: false });
    if (!isCurrent()) return;
    const chunks = splitTextIntoChunks(utterance.text, { maxLength: MAX_UTTERANCE_LENGTH });
    if (chunks.length === 0) finishUtterance();
    for (const chunk of chunks) {
      speak(chunk.text, {
        language: locale,
        onDone: chunk === chunks.at(-1) ? finishUtterance : undefined,
        onStopped: finishUtterance,
        onError: reportFailure,
      });
    }
  } catch {
    reportFailure();
  }
}

export async function stopSpeaking(): Promise<void> {
  useSpeechOutput.setState({ utterance: undefined, queue: [] });
  await stop();
}

/** Speaks `text` through the loudspeaker, replacing any current speech. Shows a toast if the device has no such voice. */
export function speakText(text: string, language: string): Promise<void> {
  useSpeechOutput.setState({ utterance: undefined, queue: [{ text, language }] });
  return playNextUtterance();
}

/** Speaks `text` after any current speech. A missing voice is reported once per language. */
export function enqueueSpeech(text: string, language: string): Promise<void> {
  useSpeechOutput.setState(({ queue }) => ({ queue: [...queue, { text, language, isAutomatic: true }] }));
  return playNextUtterance();
}

/** Stops speech and defers new speech until `record` settles: playback would be recorded, and on iOS would end the input. */
export async function runWithSpeechSuspended<T>(record: () => Promise<T>): Promise<T> {
  useSpeechOutput.setState({ isSuspended: true });
  try {
    await stopSpeaking();
    return await record();
  } finally {
    useSpeechOutput.setState({ isSuspended: false });
    void playNextUtterance();
  }
}
