export interface TextSpan {
  index: number;
  text: string;
}

interface MaskedText {
  text: string;
  /** Returns undefined unless `translation` has each marker exactly once. */
  restoreSpans(translation: string): string | undefined;
}

const MARKER_PATTERN = /[[［【] ?(\d+) ?[\]］】]/g;

/** Replaces non-overlapping `spans` of `text` with markers such as "[1]", which models copy reliably. */
export function maskSpans(text: string, spans: readonly TextSpan[]): MaskedText {
  const usedIds = new Set(Array.from(text.matchAll(MARKER_PATTERN), (match) => Number(match[1])));
  const spansById = new Map<number, string>();
  let maskedText = '';
  let endIndex = 0;
  let markerId = 0;
  for (const span of spans.toSorted((left, right) => left.index - right.index)) {
    do markerId++;
    while (usedIds.has(markerId));
    spansById.set(markerId, span.text);
    maskedText += `${text.slice(endIndex, span.index)}[${markerId}]`;
    endIndex = span.index + span.text.length;
  }
  return {
    text: maskedText + text.slice(endIndex),
    restoreSpans(translation) {
      const markers = Map.groupBy(translation.matchAll(MARKER_PATTERN), (match) => Number(match[1]));
      if (spansById.keys().some((id) => markers.get(id)?.length !== 1)) return undefined;
      return translation.replace(MARKER_PATTERN, (marker, id: string) => spansById.get(Number(id)) ?? marker);
    },
  };
}
