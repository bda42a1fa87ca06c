import { SPOKEN_SENTENCE, writeSpeechFile } from '../dev/server/testing/synthesize-speech.ts';
import {
  executeSql,
  getButton,
  getVisibleText,
  listStoredFiles,
  readClipboard,
  selectLanguage,
} from './support/app-actions.ts';
import { expect, test } from './support/app-test.ts';
import {
  getTalkButton,
  holdTalkButton,
  openVoiceScreen,
  readTurns,
  recordTurn,
  stubSpeechSynthesis,
  stubTranscripts,
} from './support/voice-actions.ts';

const FRENCH_SENTENCE = /Le musée est fermé aujourd.hui\./;

test('Acceptance 5: Voice exchange', async ({ page, fakeMedia }) => {
  const { durationMs } = writeSpeechFile(fakeMedia.paths.microphonePath);
  await openVoiceScreen(page, 'Italian');
  await recordTurn(page, 'English', durationMs);

  const bubble = page.getByRole('article', { name: 'English → Italian' });
  await expect(getVisibleText(bubble, SPOKEN_SENTENCE)).toBeVisible({ timeout: 90_000 });
  // t5-small has no Italian, so the backend's fake engine answers this direction.
  const translation = `(it) ${SPOKEN_SENTENCE}`;
  await expect(getVisibleText(bubble, translation)).toBeVisible();
  await expect
    .poll(() => readTurns(page))
    .toMatchObject([{ side: 'A', status: 'done', transcript: SPOKEN_SENTENCE, translation, error: null }]);
  expect(await executeSql(page, 'SELECT langA, langB FROM conversations')).toEqual([{ langA: 'en', langB: 'it' }]);
  expect(await listStoredFiles(page)).toEqual([(await readTurns(page))[0].audioPath]);
});

test('translates speech into real French and speaks it', async ({ page, fakeMedia }) => {
  const { durationMs } = writeSpeechFile(fakeMedia.paths.microphonePath);
  const { readUtterances } = await stubSpeechSynthesis(page);
  await openVoiceScreen(page);
  await Promise.all([
    recordTurn(page, 'English', durationMs),
    // Checked on every frame, because the level is high only during a syllable.
    page.waitForFunction(() => Number(document.querySelector('[role=meter]')?.ariaValueNow) >= 30),
  ]);

  await expect(page.getByRole('article')).toContainText(FRENCH_SENTENCE, { timeout: 90_000 });
  await expect.poll(readUtterances).toMatchObject([{ text: expect.stringMatching(FRENCH_SENTENCE), lang: 'fr-FR' }]);
  await expect
    .poll(() => executeSql(page, 'SELECT kind, sourceText, targetLang FROM translations'))
    .toEqual([{ kind: 'voice', sourceText: SPOKEN_SENTENCE, targetLang: 'fr' }]);
});

test('shows the transcript first, and never speaks during a recording', async ({ page }) => {
  const { readUtterances } = await stubSpeechSynthesis(page);
  await stubTranscripts(page, [SPOKEN_SENTENCE, '']);
  const translationRelease = Promise.withResolvers();
  await page.route('**/api/translate', (route) => translationRelease.promise.then(() => route.fallback()));
  await openVoiceScreen(page);
  await recordTurn(page);
  await expect(page.getByRole('article')).toContainText(`${SPOKEN_SENTENCE}Translating…`);

  await holdTalkButton(page, 'French');
  translationRelease.resolve();
  await expect(page.getByRole('article')).toContainText(FRENCH_SENTENCE);
  expect(await readUtterances()).toEqual([]);
  await page.mouse.up();
  await expect.poll(readUtterances).toMatchObject([{ isCancelled: false }]);

  await holdTalkButton(page, 'French', 0);
  await expect.poll(readUtterances).toMatchObject([{ isCancelled: true }]);
});

test('remembers mute, the languages and the face-to-face layout, and replays on request', async ({ page }) => {
  const { readUtterances } = await stubSpeechSynthesis(page);
  await stubTranscripts(page, [SPOKEN_SENTENCE]);
  await openVoiceScreen(page);
  await getButton(page, 'Mute spoken translations').click();
  await getButton(page, 'Face-to-face view').click();
  await expect.poll(() => executeSql(page, "SELECT 1 FROM settings WHERE key = 'voiceFaceToFace'")).toHaveLength(1);
  await page.reload();
  await recordTurn(page);

  const sideB = page.getByRole('region', { name: 'Conversation in French' });
  await expect(sideB).toContainText(FRENCH_SENTENCE);
  await expect(sideB).toHaveCSS('transform', 'matrix(-1, 0, 0, -1, 0, 0)');
  await expect(page.getByRole('region', { name: 'Conversation in English' })).toContainText(SPOKEN_SENTENCE);
  expect(await readUtterances()).toEqual([]);
  await getButton(sideB, 'Speak').click();
  await expect.poll(readUtterances).toMatchObject([{ lang: 'fr-FR' }]);
});

test('translates a corrected transcript again and keeps it saved', async ({ page }) => {
  await stubTranscripts(page, ['The music is closed today.']);
  await openVoiceScreen(page);
  await recordTurn(page);
  await getButton(page, 'Save').click();
  await getButton(page, 'Correct the text').click();
  const field = page.getByRole('textbox', { name: 'What was said in English' });
  await field.fill(' ');
  await getButton(page, 'Translate again').click();
  await expect(getVisibleText(page, 'Enter what was said')).toBeVisible();
  await field.fill(SPOKEN_SENTENCE);
  await getButton(page, 'Close').click();
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Translate again').click();

  await expect(page.getByRole('article')).toContainText(FRENCH_SENTENCE);
  await expect
    .poll(() => executeSql(page, 'SELECT sourceText, saved FROM translations'))
    .toEqual([{ sourceText: SPOKEN_SENTENCE, saved: 1 }]);

  await getButton(page, 'Correct the text').click();
  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog', { name: 'Delete this message?' }), 'Delete').click();
  await expect(getVisibleText(page, 'Talk in two languages')).toBeVisible();
  await expect.poll(() => listStoredFiles(page)).toEqual([]);
});

test('reopens a conversation from History and shares it with the languages of each turn', async ({ page }) => {
  await stubTranscripts(page, ['Hello', 'Ciao', 'Hola']);
  await openVoiceScreen(page, 'Italian');
  await recordTurn(page);
  await recordTurn(page, 'Italian');
  await selectLanguage(page, 'Side B language', 'Spanish');
  await recordTurn(page, 'Spanish');
  await expect(getButton(page, 'Correct the text')).toHaveCount(3);
  await getButton(page, 'Conversation options').click();
  await getButton(page, /^New conversation/).click();
  await expect(page.getByRole('article')).toHaveCount(0);
  await selectLanguage(page, 'Side B language', 'German');
  await getButton(page, 'Back').click();

  await getButton(page, 'History').click();
  await getButton(page, /^Hello/).click();
  await expect(page.getByRole('article')).toHaveCount(3);
  await expect(getTalkButton(page, 'Spanish')).toBeVisible();
  await getButton(page, 'Conversation options').click();
  await getButton(page, 'Share conversation').click();
  await expect
    .poll(() => readClipboard(page))
    .toBe(
      'English: Hello\nItalian: (it) Hello\n\nItalian: Ciao\nEnglish: (en) Ciao\n\nSpanish: Hola\nEnglish: (en) Hola',
    );
});
