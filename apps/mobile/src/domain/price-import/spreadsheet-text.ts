/** Text that a spreadsheet would evaluate or convert to a number or date, after any number of apostrophes. */
const CONVERTIBLE_TEXT_PATTERN = /^'*(?:[=+\-@]|\d[\d.,/: E%-]*$)/;

/** A leading apostrophe keeps a CSV field text in a spreadsheet. */
export function escapeText(text: string): string {
  return CONVERTIBLE_TEXT_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeText(text: string): string {
  return text.startsWith("'") && CONVERTIBLE_TEXT_PATTERN.test(text) ? text.slice(1) : text;
}

export function escapeCode(code: string): string {
  return `'${code}`;
}

/** Removes the two forms in which exports protect a code: `'0123` and `="0123"`. */
export function unescapeCode(text: string): string {
  return text.startsWith("'") ? text.slice(1) : text.replace(/^="(.*)"$/, '$1');
}
