import { setAudioModeAsync } from 'expo-audio';
import { speak } from 'expo-speech';
import { Platform } from 'react-native';
import { beforeEach, expect, test, vi } from 'vitest';
import { showToast } from '../../ui/toast';
import { enqueueSpeech, runWithSpeechSuspended, speakText, stopSpeaking } from './speech-output';

// The native modules do not load in Node.
vi.mock('react-native', () => ({ Platform: {} }));
vi.mock('expo-audio', () => ({ setAudioModeAsync: vi.fn() }));
vi.mock('expo-speech', () => ({
  speak: vi.fn(),
  stop: vi.fn(),
  getAvailableVoicesAsync: async () => [{ language: 'fr-FR' }],
}));
vi.mock('../../i18n', () => ({ i18n: { t: String } }));
vi.mock('../../i18n/formatting', () => ({ DEVICE_LOCALE: 'en-US' }));
vi.mock('../../ui/toast', () => ({ showToast: vi.fn() }));
vi.mock('../languages/language-names', () => ({ getLanguageName: String }));

beforeEach(async () => {
  await stopSpeaking();
  vi.clearAllMocks();
});

test('selects the loudspeaker after a recording ends and before speaking', async () => {
  await runWithSpeechSuspended(async () => {
    await enqueueSpeech('Bonjour', 'fr');
    expect(setAudioModeAsync).not.toHaveBeenCalled();
  });
  await vi.waitFor(() => expect(speak).toHaveBeenCalledOnce());
  expect(setAudioModeAsync).toHaveBeenCalledBefore(speak);
  expect(setAudioModeAsync.mock.lastCall).toMatchObject([
    { allowsRecording: false, shouldRouteThroughEarpiece: false },
  ]);
});

test.each([
  ['ios', 'fr-FR'],
  ['android', 'fr'],
])('passes %s the language tag %s', async (platform, language) => {
  Platform.OS = platform;
  await speakText('Bonjour', 'fr');
  expect(speak.mock.lastCall).toMatchObject(['Bonjour', { language }]);
});

test('speaks queued texts one after another', async () => {
  await enqueueSpeech('Un', 'fr');
  await enqueueSpeech('Deux', 'fr');
  expect(speak).toHaveBeenCalledOnce();
  speak.mock.lastCall[1].onDone();
  await vi.waitFor(() => expect(speak.mock.lastCall[0]).toBe('Deux'));
});

test('reports a missing voice once for automatic speech, and at each request', async () => {
  await enqueueSpeech('Ciao', 'it');
  await enqueueSpeech('Ciao', 'it');
  expect(showToast).toHaveBeenCalledOnce();
  await speakText('Ciao', 'it');
  expect(showToast).toHaveBeenCalledTimes(2);
  expect(speak).not.toHaveBeenCalled();
});
