import { writeFileSync } from 'node:fs';
import { encodeWav } from '@translator-scanner/server/transcription/audio/encode-wav.ts';
import { createSilence } from '../dev/server/testing/synthesize-speech.ts';
import { executeSql, getButton, getVisibleText, listStoredFiles, selectLanguage } from './support/app-actions.ts';
import { expect, test } from './support/app-test.ts';
import {
  getTalkButton,
  holdTalkButton,
  openVoiceScreen,
  pressTalkButton,
  readTurns,
  recordTurn,
  stubTranscripts,
} from './support/voice-actions.ts';

// Keeps every microphone stream, and blocks the call that `blockedCall` names until `unblockCall` runs.
const MICROPHONE_PROBE = `
  globalThis.streams = [];
  for (const [target, name] of [[navigator.permissions, 'query'], [navigator.mediaDevices, 'getUserMedia']]) {
    const original = target[name].bind(target);
    target[name] = async (options) => {
      if (globalThis.blockedCall === name) {
        globalThis.blockedCall = undefined;
        await new Promise((resolve) => (globalThis.unblockCall = resolve));
      }
      const result = await original(options);
      if (result instanceof MediaStream) streams.push(result);
      return result;
    };
  }`;

test.beforeEach(({ page }) => page.addInitScript(MICROPHONE_PROBE));

function isMicrophoneLive(page) {
  return page.evaluate('streams.some((stream) => stream.active)');
}

async function expectNoRecording(page) {
  expect(await isMicrophoneLive(page)).toBe(false);
  await expect.poll(() => executeSql(page, 'SELECT id FROM conversations UNION SELECT id FROM voiceTurns')).toEqual([]);
  await expect.poll(() => listStoredFiles(page)).toEqual([]);
}

async function expectCompletedTurn(page) {
  await expect.poll(() => readTurns(page)).toMatchObject([{ status: 'done' }]);
  expect(await isMicrophoneLive(page)).toBe(false);
}

test('reports silence and invents no text', async ({ page, fakeMedia }) => {
  writeFileSync(fakeMedia.paths.microphonePath, encodeWav(createSilence(2)));
  await page.goto('/voice');
  await recordTurn(page);
  await expect(getVisibleText(page, 'No speech heard')).toBeVisible();
  await expect(page.getByRole('article')).toHaveCount(0);
  await expectNoRecording(page);
});

for (const [stage, blockedCall] of [
  ['the permission prompt is open', 'query'],
  ['the recorder is starting', 'getUserMedia'],
]) {
  test(`records nothing after a release while ${stage}`, async ({ page }) => {
    await page.goto('/voice');
    await page.evaluate(`globalThis.blockedCall = '${blockedCall}'`);
    await pressTalkButton(page);
    await page.waitForFunction('Boolean(globalThis.unblockCall)');
    await page.mouse.up();
    await page.evaluate('unblockCall()');
    await expect(getVisibleText(page, /^That was too short/)).toBeVisible();
    await expectNoRecording(page);
  });
}

test('counts down, and ends the clip at 60 seconds while the button is held', async ({ page }) => {
  await stubTranscripts(page, ['Hello']);
  await page.clock.install();
  await page.goto('/voice');
  await holdTalkButton(page);
  await page.clock.fastForward(30_000);
  await expect(page.getByRole('timer')).toHaveText(/^[12]\d s left$/);
  await page.clock.fastForward(30_000);
  await expect(getVisibleText(page, 'Recording stopped at the one-minute limit.')).toBeVisible();
  await page.mouse.up();
  await expectCompletedTurn(page);
});

test('stops the microphone and completes the turn when the screen closes', async ({ page }) => {
  await stubTranscripts(page, ['Hello']);
  await openVoiceScreen(page, 'Italian');
  await getButton(page, 'Conversation options').click();
  await page.getByRole('radio', { name: 'Tap to talk' }).click();
  await getButton(page, 'Close').click();
  await getTalkButton(page, 'English').click();
  await expect(page.getByRole('timer')).toHaveText(/^[1-5]\d s left$/);
  await getButton(page, 'Back').click();
  await expectCompletedTurn(page);
});

test('toggles the recording on a screen reader activation', async ({ page }) => {
  await stubTranscripts(page, ['Hello']);
  await page.goto('/voice');
  await getTalkButton(page, 'English').dispatchEvent('click');
  await expect(page.getByRole('timer')).toHaveText(/^[1-5]\d s left$/);
  await expect(getTalkButton(page, 'Spanish')).toBeDisabled();
  expect(await readTurns(page)).toMatchObject([{ status: 'recording' }]);
  await getTalkButton(page, 'English').dispatchEvent('click');
  await expectCompletedTurn(page);
});

test('offers Settings when the microphone permission is denied', async ({ page, context }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await page.goto('/voice');
  await getTalkButton(page, 'English').click();
  await expect(page.getByRole('alert')).toContainText('Voice translation needs the microphone.');
  await expect(getButton(page, 'Settings')).toBeVisible();
  await expectNoRecording(page);

  await context.grantPermissions(['microphone']);
  await page.evaluate("document.dispatchEvent(new Event('visibilitychange'))");
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('disables recording while offline or with equal languages', async ({ page, context }) => {
  await openVoiceScreen(page, 'English');
  await expect(page.getByRole('alert')).toHaveText('Choose two different languages.');
  await expect(page.getByRole('button', { name: 'English Hold to talk', disabled: true })).toHaveCount(2);
  await selectLanguage(page, 'Side B language', 'French');
  await context.setOffline(true);
  await expect(page.getByRole('alert')).toHaveText('Needs internet');
  await expect(getTalkButton(page, 'English')).toBeDisabled();
  await context.setOffline(false);
  await expect(getTalkButton(page, 'English')).toBeEnabled();
});
