import type { TextBlock } from '@translator-scanner/contracts';
import { splitMenuRow } from '../overlay/menu-row';
import { alignText } from './align-text';

export interface PageContent {
  id: string;
  imagePath: string;
  width: number;
  height: number;
  /** Includes the user's edits, which `textBlocks` does not. */
  text: string;
  textBlocks: TextBlock[];
  detectedLang: string | null;
}

export interface Paragraph {
  /** The text to translate. */
  sourceText: string;
  /** The price that ends a menu row, which is not translated. Otherwise empty. */
  price: string;
  /** Undefined on a page that has no positioned text. */
  block?: TextBlock;
  /** Includes `price`. */
  translation?: string;
}

export interface PageWithParagraphs extends PageContent {
  paragraphs: Paragraph[];
}

/** Splits the edited text of a page into the blocks that were recognized on it, or else into its lines. */
export function splitIntoParagraphs({ text, textBlocks }: PageContent): Paragraph[] {
  const blockTexts = alignText(
    text,
    textBlocks.map((block) => block.text),
  );
  const positioned = blockTexts.map((blockText, index) => {
    const block = { ...textBlocks[index]!, text: blockText };
    const { label, price } = splitMenuRow(block);
    return { sourceText: label, price, block };
  });
  const paragraphs =
    positioned.length > 0 ? positioned : text.split('\n').map((line) => ({ sourceText: line.trim(), price: '' }));
  return paragraphs.filter(({ sourceText }) => sourceText !== '');
}

export function getTranslatedText({ paragraphs }: PageWithParagraphs): string {
  return paragraphs.flatMap(({ translation }) => translation ?? []).join('\n');
}

/** Separates pages with an empty line, and omits blank pages. */
export function joinPageTexts(texts: string[]): string {
  return texts
    .map((text) => text.trim())
    .filter(Boolean)
    .join('\n\n');
}
