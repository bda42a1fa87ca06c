import { writeSpeechFile } from '../../dev/server/testing/synthesize-speech.ts';
import { getButton, getVisibleText, selectLanguage } from '../support/app-actions.ts';
import {
  getTalkButton,
  holdTalkButton,
  openVoiceScreen,
  recordTurn,
  stubSpeechSynthesis,
  stubTranscripts,
} from '../support/voice-actions.ts';

const TRANSLATIONS = {
  'Where is the train station?': 'Dov’è la stazione?',
  'Sempre dritto, poi la seconda a sinistra.': 'Straight ahead, then the second on the left.',
  'Thank you very much for your help.': 'شكرًا جزيلًا على مساعدتك.',
};

export async function visitVoiceScreens({ page, fakeMedia }, reviewScreen) {
  writeSpeechFile(fakeMedia.paths.microphonePath);
  await stubSpeechSynthesis(page);
  await stubTranscripts(page, [...Object.keys(TRANSLATIONS), 'Is it far?', '']);
  const failureRelease = Promise.withResolvers();
  await page.route('**/api/translate', async (route) => {
    const { text, source } = route.request().postDataJSON();
    if (text in TRANSLATIONS) return route.fulfill({ json: { detected: source, translation: TRANSLATIONS[text] } });
    await failureRelease.promise;
    await route.abort();
  });

  await openVoiceScreen(page, 'Italian');
  await reviewScreen('voice-empty');
  await recordTurn(page);
  await holdTalkButton(page, 'Italian', 1800);
  await reviewScreen('voice-recording');
  await page.mouse.up();
  await getVisibleText(page, /^Straight ahead/).waitFor();
  await reviewScreen('voice-conversation');
  await getButton(page, 'Face-to-face view').click();
  await reviewScreen('voice-face-to-face');
  await getButton(page, 'Chat view').click();
  await getButton(page, 'Correct the text').first().click();
  await reviewScreen('voice-correction');
  await getButton(page, 'Close').click();
  await getButton(page, 'Conversation options').click();
  await reviewScreen('voice-options');
  await getButton(page, 'Close').click();

  await selectLanguage(page, 'Side B language', 'Arabic');
  await recordTurn(page);
  await recordTurn(page);
  await getVisibleText(page, 'Is it far?').waitFor();
  await reviewScreen('voice-translating');
  failureRelease.resolve();
  await recordTurn(page);
  await getVisibleText(page, 'No speech heard').waitFor();
  await reviewScreen('voice-failed');
  await getButton(page, 'Face-to-face view').click();
  await reviewScreen('voice-face-to-face-failed');
  await getButton(page, 'Chat view').click();
  await page.evaluate("void (navigator.permissions.query = async () => ({ state: 'denied' }))");
  await page.evaluate('void (navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error()))');
  await getTalkButton(page, 'English').click();
  await getButton(page, 'Settings').waitFor();
  await reviewScreen('voice-permission-denied');
}
