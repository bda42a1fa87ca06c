import { expect, test } from 'vitest';
import { buildPrompt } from './build-prompt.ts';
import { DEFAULT_PROMPT_FORMAT } from './default-prompt.ts';

const buildContent = (fields) =>
  buildPrompt(DEFAULT_PROMPT_FORMAT, { text: 'Gift', source: 'de', target: 'zh-Hant', ...fields }).content;

test('names the source language only on a first attempt that requires the hint', () => {
  expect(buildContent({ isSourceHintRequired: true })).toBe(
    '[Background Information]\nThe source text is in German.\n\nPlease translate the following text into Traditional Chinese, taking the provided background information into consideration.\n\n[Source Text]\nGift',
  );
  expect(buildContent({})).not.toContain('German');
  expect(buildContent({ isSourceHintRequired: true, isRetry: true })).toBe(buildContent({}));
});

test('keeps placeholders and replacement patterns in user text literal', () => {
  const text = "{targetPromptName} {text} $& $'";
  expect(buildContent({ text }).split('\n\n')[1]).toBe(text);
});
