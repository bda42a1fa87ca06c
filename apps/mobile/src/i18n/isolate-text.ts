/** Wraps `text` in a Unicode directional isolate, so that adjacent text of the other direction cannot reorder it. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}
