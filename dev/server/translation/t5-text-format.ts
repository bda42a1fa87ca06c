import { findLanguage } from '@translator-scanner/contracts';
import type { SegmentRequest } from '@translator-scanner/server/translation/translation-engine.ts';

/** The model writes "<unk>" for these capital letters, which its vocabulary lacks. */
const CAPITAL_LETTER_REPLACEMENTS: Record<string, [RegExp, string][]> = {
  fr: [
    [/^<unk>(?= )/, 'À'],
    [/<unk>(?=a\b)/g, 'Ç'],
    [/<unk>(?=t(?:re|es)\b)/g, 'Ê'],
  ],
  de: [
    [/<unk>(?=ff|ko|l(?!t)|st[elr]|rt)/g, 'Ö'],
    [/(?<!\p{L})<unk>(?=\p{Ll})/gu, 'Ä'],
  ],
  ro: [
    [/<unk>(?=[aă]r)/g, 'Ț'],
    [/(?<!\p{L})<unk>(?=\p{Ll})/gu, 'Ș'],
  ],
};

/** The model was trained on sentences and can fail on a fragment, so a retry presents a fragment as a sentence. */
function isFragmentRetry({ text, isRetry }: SegmentRequest): boolean {
  return isRetry && /\p{L}$/u.test(text);
}

export function buildT5Prompt(request: SegmentRequest): string {
  // The binding parses control tokens in a prompt; a space keeps "</s>" in user text literal.
  const text = request.text.replace(/<(?=\/s>|pad>|unk>|extra_id_)/g, '< ');
  const sentence = isFragmentRetry(request) ? `${text.charAt(0).toUpperCase()}${text.slice(1)}.` : text;
  return `translate English to ${findLanguage(request.target)?.name}: ${sentence}`;
}

export function repairT5Output(output: string, request: SegmentRequest): string {
  const unknownRuns = request.text.match(/[^\p{sc=Latn}\p{sc=Zyyy}\p{M}]+|[<{}~^\\¥₹₩₽₺]+/gu) ?? [];
  const copiedText = output.trim().replace(/<unk>/g, (token) => unknownRuns.shift() ?? token);
  const text = (CAPITAL_LETTER_REPLACEMENTS[request.target] ?? [])
    .reduce((result, replacement) => result.replace(...replacement), copiedText)
    .replace(/<unk>/g, '')
    .replace(/ {2,}/g, ' ');
  return isFragmentRetry(request) ? text.replace(/\.$/, '') : text;
}
