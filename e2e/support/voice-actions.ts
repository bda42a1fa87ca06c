import type { Page } from '@playwright/test';
import { LANGUAGES } from '@translator-scanner/contracts';
import { executeSql, getButton, selectLanguage } from './app-actions.ts';

/** Above the minimum clip duration. */
const SHORT_HOLD_MS = 900;

export async function openVoiceScreen(page: Page, sideBLanguage = 'French') {
  await page.goto('/');
  await getButton(page, 'Voice conversation').click();
  await selectLanguage(page, 'Side B language', sideBLanguage);
}

export function getTalkButton(page: Page, language: string) {
  const nativeName = LANGUAGES.find(({ name }) => name === language)?.nativeName;
  return getButton(page, new RegExp(`^${nativeName} `));
}

export async function pressTalkButton(page: Page, language = 'English') {
  const button = getTalkButton(page, language).and(page.getByRole('button', { disabled: false }));
  await button.hover();
  await page.mouse.down();
}

/** Holds the button for `durationMs` from the start of the recording, and does not release it. */
export async function holdTalkButton(page: Page, language = 'English', durationMs = SHORT_HOLD_MS) {
  await pressTalkButton(page, language);
  await page.getByRole('timer').waitFor();
  await page.waitForTimeout(durationMs);
}

export async function recordTurn(page: Page, language?: string, durationMs?: number) {
  await holdTalkButton(page, language, durationMs);
  await page.mouse.up();
}

export function readTurns(page: Page) {
  return executeSql(page, 'SELECT * FROM voiceTurns ORDER BY createdAt');
}

/** Completes each transcription job with the next entry of `transcripts`, and then with the last one. */
export async function stubTranscripts(page: Page, transcripts: string[]) {
  let jobCount = 0;
  await page.route('**/api/transcripts', (route) => route.fulfill({ status: 202, json: { id: String(jobCount++) } }));
  await page.route('**/api/transcripts/*', (route) => {
    const id = new URL(route.request().url()).pathname.split('/').at(-1);
    return route.fulfill({ json: { id, status: 'completed', text: transcripts[Number(id)] ?? transcripts.at(-1) } });
  });
}

/** Replaces the speech engine with one whose utterances last until they are cancelled. */
export async function stubSpeechSynthesis(page: Page) {
  await page.addInitScript(`
    globalThis.utterances = [];
    speechSynthesis.getVoices = () => ['en-US', 'fr-CA', 'fr-FR', 'it-IT', 'ar-SA'].map((lang) => ({ lang }));
    speechSynthesis.speak = ({ text, lang }) => utterances.push({ text, lang, isCancelled: false });
    speechSynthesis.cancel = () => utterances.forEach((utterance) => (utterance.isCancelled = true));`);
  return { readUtterances: () => page.evaluate('utterances') };
}
