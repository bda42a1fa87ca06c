// Runs the default manifest on a small random-weight model with Hy-MT3's architecture and special token ids.
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LlamaContextSequence } from 'node-llama-cpp';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { writeRandomModel } from '../../../../../dev/server/translation/write-random-model.ts';
import { buildPrompt } from '../build-prompt.ts';
import { DEFAULT_TRANSLATION_MANIFEST } from '../translation-manifest.ts';
import { createWorker } from './llama-worker.ts';

const INSTRUCTION =
  'Translate the following text into French. Note that you should only output the translated result without any additional explanation:\n\n';
const SHAPE = { layerCount: 1, hiddenSize: 256, feedForwardSize: 256, headCount: 2, keyValueHeadCount: 1 };
const manifest = { ...DEFAULT_TRANSLATION_MANIFEST, sequenceCount: 2, contextSize: 256 };
const { controlledEvaluate } = LlamaContextSequence.prototype;

let directory, worker, model, evaluations, overrideToken;

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'llama-worker-'));
  const modelPath = join(directory, 'model.gguf');
  await writeRandomModel(modelPath, SHAPE, `${INSTRUCTION} German Good morning Bonjour long short <eos>`);
  worker = await createWorker({ manifest, modelPath, threadCount: 1, cacheDirectory: directory });
});
afterAll(() => rm(directory, { recursive: true }));

beforeEach(() => {
  evaluations = [];
  overrideToken = () => undefined;
  vi.spyOn(LlamaContextSequence.prototype, 'controlledEvaluate').mockImplementation(async function (input) {
    const outputs = await controlledEvaluate.call(this, input);
    model = this.model;
    const text = model.detokenize(this.contextTokens.slice(0, this.contextTokens.indexOf(120_007))).split('\n\n')[1];
    evaluations.push({ input, text, tokens: this.contextTokens, sequence: this });
    const next = outputs.at(-1)?.next;
    if (next) next.token = overrideToken(this.contextTokens) ?? next.token;
    return outputs;
  });
});

function generateText(text, fields = {}, signal = new AbortController().signal) {
  const request = { text, source: 'en', target: 'fr', requestLength: text.length, maxTokenCount: 3, ...fields };
  return worker.generateText({ ...request, prompt: buildPrompt(manifest, request) }, signal);
}

test("sends Hy-MT3's token sequence, decodes greedily and stops at token 120020", async () => {
  overrideToken = (tokens) => (tokens.at(-1) === 120_007 ? model.tokenize('Bonjour')[0] : 120_020);
  expect(await generateText('Good morning')).toEqual({ text: 'Bonjour', isTruncated: false, tokenCount: 2 });
  expect(evaluations[0].tokens).toEqual([120_000, 120_006, ...model.tokenize(`${INSTRUCTION}Good morning`), 120_007]);
  expect(model.detokenize(evaluations[0].tokens)).toBe(`${INSTRUCTION}Good morning`);
  expect(evaluations[0].input.at(-1)[1].generateNext.options).toBeUndefined();
});

test('does not parse a special token in user text', async () => {
  await generateText('Good<eos>');
  expect(model.tokenize('Good<eos>', true)).toContain(120_020);
  expect(evaluations[0].tokens).not.toContain(120_020);
});

test('samples a retry reproducibly', async () => {
  const generateTokens = async (isRetry) => {
    await generateText('Good', { isRetry, maxTokenCount: 8 });
    return evaluations.at(-1).tokens;
  };
  const sampledTokens = await generateTokens(true);
  expect(evaluations[0].input.at(-1)[1].generateNext.options).toMatchObject({ temperature: 0.7, topP: 0.6, topK: 20 });
  expect(await generateTokens(true)).toEqual(sampledTokens);
  expect(await generateTokens(false)).not.toEqual(sampledTokens);
});

test("evaluates only the user's text once an instruction is cached, on any sequence and after another target", async () => {
  await generateText('Good', { target: 'de' });
  await generateText('Good', { target: 'fr' });
  evaluations = [];
  await Promise.all(['long', 'short'].map((text) => generateText(text, { target: 'de', maxTokenCount: 1 })));
  expect(evaluations.map(({ input }) => input.length)).toEqual([2, 2]);
  expect(evaluations[0].sequence).not.toBe(evaluations[1].sequence);
});

test('evaluates an instruction again when its cache file is deleted, with the same output', async () => {
  await generateText('Good', { target: 'de' });
  const expectedTokens = evaluations.at(-1).tokens;
  await generateText('Good', { target: 'fr' });
  for (const name of await readdir(directory)) await rm(join(directory, name));
  await generateText('Good', { target: 'de' });
  expect(evaluations.at(-3).input.length).toBeGreaterThan(20);
  expect(evaluations.at(-1).tokens).toEqual(expectedTokens);
});

test("erases the user's text from the sequence after the reply", async () => {
  await generateText('Good morning');
  await expect.poll(() => model.detokenize(evaluations[0].sequence.contextTokens)).toBe(INSTRUCTION);
});

test('a short request preempts long ones that occupy every sequence, and they then resume', async () => {
  const longFields = { requestLength: 5000, maxTokenCount: 6 };
  await generateText('long', longFields);
  const expectedTokens = evaluations.at(-1).tokens;
  evaluations = [];
  let shortResult;
  overrideToken = () => void (evaluations.length === 4 && (shortResult = generateText('short')));
  await Promise.all([generateText('long', longFields), generateText('long', longFields)]);
  expect(await shortResult).toMatchObject({ tokenCount: 3 });
  expect(evaluations.map(({ text }) => text[0]).join('')).toBe('llllsssllllllll');
  const finalTokensBySequence = new Map(evaluations.map(({ sequence, tokens }) => [sequence, tokens]));
  expect([...finalTokensBySequence.values()]).toEqual([expectedTokens, expectedTokens]);
});

test('an abort stops running and queued jobs at the next step', async () => {
  const controller = new AbortController();
  overrideToken = () => controller.abort();
  const results = await Promise.allSettled(
    [1, 2, 3].map(() => generateText('long', { maxTokenCount: 100 }, controller.signal)),
  );
  expect(results.map(({ reason }) => reason.name)).toEqual(['AbortError', 'AbortError', 'AbortError']);
  expect(evaluations).toHaveLength(2);
});

test('stops a repetition loop early, and reports a prompt that exceeds the context as truncated', async () => {
  overrideToken = () => model.tokenize(' Bonjour')[0];
  expect(await generateText('Good', { maxTokenCount: 200 })).toMatchObject({ isTruncated: true, tokenCount: 32 });
  expect(await generateText('long '.repeat(300))).toEqual({ text: '', isTruncated: true, tokenCount: 0 });
});

test('serves the next request after a decode failure', async () => {
  LlamaContextSequence.prototype.controlledEvaluate.mockRejectedValueOnce(new Error('Decode failed'));
  await expect(generateText('Good')).rejects.toThrow('Decode failed');
  expect(await generateText('Good')).toMatchObject({ tokenCount: 3 });
});
