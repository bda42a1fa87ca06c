import { LANGUAGES } from '@translator-scanner/contracts';
import type { PromptFormat } from './build-prompt.ts';

/** The names that Hy-MT3 was trained with, where they differ from the listed English names. */
const PROMPT_NAMES: Record<string, string> = {
  ckb: 'Central Kurdish',
  kk: 'Cyrillic Kazakh',
  'kk-Arab': 'Arabic Kazakh',
  ku: 'Kurdish',
  mn: 'Cyrillic Mongolian',
  'mn-Mong': 'Traditional Mongolian',
  'zh-Hans': 'Chinese',
  'zh-Hant': 'Traditional Chinese',
};

/** Hy-MT3's published prompts. Add no instruction: the model tends to translate it as part of the text. */
export const DEFAULT_PROMPT_FORMAT = {
  languages: Object.fromEntries(LANGUAGES.map(({ code, name }) => [code, PROMPT_NAMES[code] ?? name])),
  prompt: {
    template:
      'Translate the following text into {targetPromptName}. Note that you should only output the translated result without any additional explanation:\n\n{text}',
    sourceHintTemplate:
      '[Background Information]\nThe source text is in {sourcePromptName}.\n\nPlease translate the following text into {targetPromptName}, taking the provided background information into consideration.\n\n[Source Text]\n{text}',
    echoPhrases: ['only output the translated result', '[Background Information]', '[Source Text]'],
  },
} satisfies PromptFormat;
