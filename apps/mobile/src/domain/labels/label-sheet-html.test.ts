import { describe, expect, it } from 'vitest';
import { LABEL_LAYOUTS } from './label-layouts';
import { LabelTooSmallError, renderLabelSheetHtml } from './label-sheet-html';
import { fitLabelSymbol } from './label-symbol';

const LABEL = { name: 'Pen', priceText: '€1.20', code: '4006381333931', format: 'ean13' };
const OPTIONS = { layout: LABEL_LAYOUTS[0], copyCount: 1, skippedLabelCount: 0 };

describe('renderLabelSheetHtml', () => {
  it('prints markup in a name and a code literally', () => {
    const html = renderLabelSheetHtml(
      'Labels',
      [{ ...LABEL, name: '<img src=x>', code: '<b>', format: 'code128' }],
      OPTIONS,
    );
    expect(html).toContain('&lt;img src=x&gt;');
    expect(html).not.toMatch(/<img|<b>/);
  });

  it('continues on a new sheet after skipped positions and copies', () => {
    const sheets = renderLabelSheetHtml('Labels', [LABEL], { ...OPTIONS, copyCount: 3, skippedLabelCount: 20 })
      .split('class="sheet"')
      .slice(1);
    expect(sheets.map((sheet) => sheet.match(/<svg/g).length)).toEqual([1, 2]);
  });

  it('refuses a code that would be too dense to scan', () => {
    expect(() => renderLabelSheetHtml('Labels', [{ ...LABEL, code: 'a'.repeat(900), format: 'qr' }], OPTIONS)).toThrow(
      LabelTooSmallError,
    );
  });
});

it.each(LABEL_LAYOUTS)('prints an EAN-13 on layout $id at the GS1 minimum module width or more', ({ width }) => {
  const fit = fitLabelSymbol(LABEL, { width: width - 2, height: 10 });
  expect(fit.width / fit.symbol.width).toBeGreaterThanOrEqual(0.264);
});
