import type { SegmentRequest } from './translation-engine.ts';

export interface PromptFormat {
  /** The name that the prompt uses for each language code. */
  languages: Record<string, string>;
  prompt: { template: string; sourceHintTemplate?: string; echoPhrases: string[] };
}

export interface Prompt {
  content: string;
  /** The prefix of `content` that precedes the user's text. */
  instruction: string;
}

export function buildPrompt({ languages, prompt }: PromptFormat, request: SegmentRequest): Prompt {
  const template = (request.isSourceHintRequired && !request.isRetry && prompt.sourceHintTemplate) || prompt.template;
  const values = {
    sourcePromptName: languages[request.source],
    targetPromptName: languages[request.target],
    text: request.text,
  };
  // One pass, so that a placeholder inside the user's text stays literal.
  const fillPlaceholders = (text: string): string =>
    text.replace(/\{(sourcePromptName|targetPromptName|text)\}/g, (_, name: keyof typeof values) => values[name] ?? '');
  return {
    content: fillPlaceholders(template),
    instruction: fillPlaceholders(template.slice(0, template.indexOf('{text}'))),
  };
}
