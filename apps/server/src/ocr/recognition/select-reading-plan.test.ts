import { expect, test, vi } from 'vitest';
import { createBox } from '../geometry.ts';
import { LineReader } from './line-reader.ts';
import { selectReadingPlan } from './select-reading-plan.ts';
import { TESSERACT_PROFILES } from './tesseract-profiles.ts';

const createRecognizer = ([text, confidence] = ['???', 0.2]) =>
  vi.fn(async () => [{ text, confidence, start: 0, end: 1, hasLeadingSpace: true }]);

async function selectPlan(outputs, { source, dedicated = [] } = {}) {
  const tesseract = TESSERACT_PROFILES.map((profile) => ({
    ...profile,
    recognizeLine: createRecognizer(outputs[profile.model]),
  }));
  const recognizers = { primary: createRecognizer(outputs.primary), tesseract, dedicated };
  const reader = new LineReader({ width: 400, height: 100 }, recognizers, new AbortController().signal);
  const plan = await selectReadingPlan(reader, [createBox({ left: 0, top: 0, right: 300, bottom: 50 })], source);
  return {
    ...plan,
    usedModels: tesseract.filter(({ recognizeLine }) => recognizeLine.mock.calls.length > 0).map(({ model }) => model),
  };
}

test('runs no vote on legible Latin text', async () => {
  expect(await selectPlan({ primary: ['Way out', 0.99] })).toEqual({ isUpsideDown: false, usedModels: [] });
});

test('selects no script when no recognizer reads the text', async () => {
  expect((await selectPlan({})).recognizer).toBeUndefined();
});

test('does not take French for Vietnamese', async () => {
  expect((await selectPlan({ primary: ['thé à la', 0.99], vie: ['thé à la', 1] })).recognizer).toBeUndefined();
});

test('prefers a language variant only when its output has a distinctive letter', async () => {
  expect((await selectPlan({ kir: ['Вхд', 0.9], ukr: ['Вхід', 0.99] })).recognizer.model).toBe('ukr');
  expect((await selectPlan({ kir: ['Вход', 0.9], ukr: ['Вход', 0.99] })).recognizer.model).toBe('kir');
});

test.each([undefined, 'tt'])('uses the dedicated recognizer of the script with the source %s', async (source) => {
  const dedicated = [{ script: 'Cyrl', recognizeLine: createRecognizer(['Вход', 1]) }];
  expect((await selectPlan({ kir: ['Вход', 0.95] }, { source, dedicated })).recognizer).toBe(dedicated[0]);
});

test('runs only the recognizer of a given source', async () => {
  expect(await selectPlan({}, { source: 'ka' })).toMatchObject({ recognizer: { model: 'kat' }, usedModels: ['kat'] });
});
