// An address ends before trailing punctuation, and before text in a script that is written without spaces.
const URL_CHARACTER = String.raw`[^\s<>"“”«»\(\)\p{scx=Hani}\p{scx=Hira}\p{scx=Kana}\p{sc=Hang}\p{sc=Thai}\p{Extended_Pictographic}\uFF00-\uFFEF]`;
const URL_TAIL = String.raw`(?:${URL_CHARACTER}|\(${URL_CHARACTER}*\))*(?<![.,;:!?'’\]،؟।])`;
const URL = String.raw`\b(?:https?://|www\.)${URL_TAIL}`;
const EMAIL_ADDRESS = String.raw`(?<![\w.+\-])[\w.+\-]+@[\w\-]+(?:\.[\w\-]+)+`;
const DOMAIN_NAME = String.raw`(?<![\w.\-])(?:[\w\-]+\.)+(?:com|org|net|edu|gov|io)\b(?:\.[a-z]{2}\b)?(?:/${URL_TAIL})?`;
// The lookahead skips the slow emoji sequence match at most positions.
export const EMOJI_SEQUENCE = String.raw`(?:(?=\p{Emoji})(?:\p{RGI_Emoji}|[\p{Extended_Pictographic}--[©®™]]))+`;

/** Matches the spans that a translation must copy unchanged: URLs, e-mail addresses and emoji. */
export const VERBATIM_SPAN_PATTERN = new RegExp(`(${URL}|${EMAIL_ADDRESS}|${DOMAIN_NAME}|${EMOJI_SEQUENCE})`, 'giv');

export function removeVerbatimSpans(text: string): string {
  return text.replace(VERBATIM_SPAN_PATTERN, ' ');
}

export function hasTranslatableText(text: string): boolean {
  return /\p{L}/u.test(removeVerbatimSpans(text));
}

export function preservesVerbatimSpans(sourceText: string, translation: string): boolean {
  const translatedSpans: string[] = translation.match(VERBATIM_SPAN_PATTERN) ?? [];
  return (sourceText.match(VERBATIM_SPAN_PATTERN) ?? []).every((span) => {
    const index = translatedSpans.indexOf(span);
    return index >= 0 && translatedSpans.splice(index, 1).length > 0;
  });
}
