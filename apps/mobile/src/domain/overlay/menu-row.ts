import { isPrice, type TextBlock, type TextLine } from '@translator-scanner/contracts';

interface MenuRow {
  /** The text without the price. */
  label: string;
  labelLines: TextLine[];
  /** Empty for a block that does not end in separately printed prices. */
  price: string;
  priceLines: TextLine[];
}

export function splitMenuRow({ text, lines }: Pick<TextBlock, 'text' | 'lines'>): MenuRow {
  const labelLineCount = lines.findLastIndex((line) => !isPrice(line.text)) + 1;
  const priceLines = lines.slice(labelLineCount);
  const price = priceLines.map((line) => line.text).join(' ');
  if (labelLineCount === 0 || price === '' || !text.endsWith(price))
    return { label: text, labelLines: lines, price: '', priceLines: [] };
  return { label: text.slice(0, -price.length).trim(), labelLines: lines.slice(0, labelLineCount), price, priceLines };
}

/** Removes `price` from the end of `translation`, also where its separators or its currency sign have moved. */
export function removePrice(translation: string, price: string): string {
  if (price === '') return translation;
  const prefix = translation.slice(0, -price.length);
  if (translation.endsWith(price) && !/\p{Nd}$/u.test(prefix)) return prefix.trim() || translation;
  const digits = price.match(/\p{Nd}/gu);
  if (!digits) return translation;
  const separator = String.raw`[\s.,:'–\-\p{Sc}]*`;
  const pattern = new RegExp(String.raw`${separator}(?<!\p{Nd})${digits.join(separator)}${separator}$`, 'u');
  return translation.replace(pattern, '') || translation;
}
