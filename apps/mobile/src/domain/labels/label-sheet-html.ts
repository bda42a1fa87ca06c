import type { Scan } from '../barcodes/scan';
import { buildPrintDocument, escapeHtml } from '../html';
import { countLabelsPerSheet, getPageSizeInPoints, PAPER_SIZES, type LabelLayout } from './label-layouts';
import { fitLabelSymbol } from './label-symbol';

export const MAX_LABEL_COUNT = 3000;
/** The fraction of a label's height that the symbol takes. */
const SYMBOL_HEIGHT_RATIO = 0.48;

interface Label extends Scan {
  name: string;
  priceText: string;
}

interface LabelSheetOptions {
  layout: LabelLayout;
  copyCount: number;
  /** The number of positions that stay empty at the start of a partly used sheet. */
  skippedLabelCount: number;
}

export class LabelTooSmallError extends Error {
  override readonly name = 'LabelTooSmallError';
  readonly itemName: string;

  constructor(label: Label, layout: LabelLayout) {
    super(`A code of ${label.code.length} characters does not fit layout ${layout.id} at the minimum module width`);
    this.itemName = label.name;
  }
}

function renderLabel(label: Label, layout: LabelLayout): string {
  const fit = fitLabelSymbol(label, { width: layout.width - 2, height: layout.height * SYMBOL_HEIGHT_RATIO });
  if (!fit) throw new LabelTooSmallError(label, layout);
  const { symbol, width, height } = fit;
  return `<div class="label">
    <div class="heading"><div class="name" dir="auto">${escapeHtml(label.name)}</div><div class="price" dir="auto">${escapeHtml(label.priceText)}</div></div>
    <svg style="width:${width}mm;height:${height}mm" viewBox="0 0 ${symbol.width} ${symbol.height}" preserveAspectRatio="none"><path d="${symbol.path}"/></svg>
    <div class="code">${escapeHtml(label.code)}</div>
  </div>`;
}

function renderStyles({ paper, columnCount, rowCount, width, height, columnGap }: LabelLayout): string {
  const page = PAPER_SIZES[paper];
  const fontSize = Math.min(height * 0.105, width * 0.056);
  return `
    body { font-size: ${fontSize}mm; line-height: 1.15 }
    .sheet { display: grid; grid-template-columns: repeat(${columnCount}, ${width}mm); grid-auto-rows: ${height}mm;
      column-gap: ${columnGap}mm; justify-content: center; padding-top: ${(page.height - rowCount * height) / 2}mm }
    .sheet + .sheet { page-break-before: always }
    .label { display: flex; flex-direction: column; align-items: center; justify-content: center; overflow: hidden }
    .heading { display: flex; align-items: center; gap: 0.5em; width: 88%; height: 2.3em; margin-bottom: 0.25em }
    .name { flex: 1; display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; overflow-wrap: anywhere }
    .price { font-size: 1.55em; font-weight: 700; white-space: nowrap }
    svg { flex: none }
    .code { max-width: 88%; margin-top: 0.2em; font: 0.85em/1.1 monospace; white-space: nowrap; overflow: hidden; text-overflow: ellipsis }`;
}

/** Throws `LabelTooSmallError` instead of printing a symbol that would not scan. */
export function renderLabelSheetHtml(
  title: string,
  labels: readonly Label[],
  { layout, copyCount, skippedLabelCount }: LabelSheetOptions,
): string {
  const cells = [
    ...Array<string>(skippedLabelCount).fill('<div></div>'),
    ...labels.flatMap((label) => Array<string>(copyCount).fill(renderLabel(label, layout))),
  ];
  const labelsPerSheet = countLabelsPerSheet(layout);
  const sheets = Array.from(
    { length: Math.ceil(cells.length / labelsPerSheet) },
    (_value, index) =>
      `<div class="sheet">${cells.slice(index * labelsPerSheet, (index + 1) * labelsPerSheet).join('')}</div>`,
  );
  return buildPrintDocument({
    title,
    pageSize: getPageSizeInPoints(layout),
    css: renderStyles(layout),
    body: sheets.join(''),
  });
}
