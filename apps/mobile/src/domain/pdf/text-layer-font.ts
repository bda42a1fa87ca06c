import { PDFHexString, PDFString, type PDFContext, type PDFRef } from '@cantoo/pdf-lib';
import { estimateTextWidth } from '../overlay/fit-text';
import { createGlyphlessFont, FONT_ASCENT, FONT_DESCENT } from './glyphless-font';

const FONT_NAME = 'Glyphless';
/** In font sizes. Text extractors split a word at a combining mark that has no width. */
const MIN_GLYPH_WIDTH = 0.2;
const MAX_CMAP_BLOCK_LENGTH = 100;

function formatHexWord(value: number): string {
  return value.toString(16).padStart(4, '0');
}

function buildToUnicodeMap(characters: string[]): string {
  const entries = characters.map((character, index) => {
    const codeUnits = character.split('').map((codeUnit) => formatHexWord(codeUnit.charCodeAt(0)));
    return `<${formatHexWord(index + 1)}> <${codeUnits.join('')}>`;
  });
  const blocks = [];
  while (entries.length > 0) {
    const block = entries.splice(0, MAX_CMAP_BLOCK_LENGTH);
    blocks.push(`${block.length} beginbfchar\n${block.join('\n')}\nendbfchar`);
  }
  return `/CIDInit /ProcSet findresource begin 12 dict begin begincmap
/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def
/CMapName /Adobe-Identity-UCS def /CMapType 2 def
1 begincodespacerange <0000> <FFFF> endcodespacerange
${blocks.join('\n')}
endcmap CMapName currentdict /CMap defineresource pop end end`;
}

/** A CID font that gives each distinct character a code, and maps every code to one blank glyph. */
export class TextLayerFont {
  readonly reference: PDFRef;
  readonly #context: PDFContext;
  readonly #glyphs = new Map<string, { code: string; width: number }>();

  constructor(context: PDFContext) {
    this.#context = context;
    this.reference = context.nextRef();
  }

  /** `width` is in font sizes. */
  encodeText(text: string): { codes: PDFHexString; width: number } {
    let [codes, width] = ['', 0];
    for (const character of text) {
      const glyph = this.#glyphs.get(character) ?? {
        code: formatHexWord(this.#glyphs.size + 1),
        width: Math.max(MIN_GLYPH_WIDTH, estimateTextWidth(character)),
      };
      this.#glyphs.set(character, glyph);
      codes += glyph.code;
      width += glyph.width;
    }
    return { codes: PDFHexString.of(codes), width };
  }

  /** Call this after the last `encodeText`. */
  embedFont(): void {
    const context = this.#context;
    const registerStream = (content: string | Uint8Array, entries = {}): PDFRef =>
      context.register(context.flateStream(content, entries));
    const fontFile = createGlyphlessFont();
    const descriptor = context.obj({
      Type: 'FontDescriptor',
      FontName: FONT_NAME,
      Flags: 4,
      FontBBox: [0, FONT_DESCENT, 1000, FONT_ASCENT],
      ItalicAngle: 0,
      Ascent: FONT_ASCENT,
      Descent: FONT_DESCENT,
      CapHeight: FONT_ASCENT,
      StemV: 80,
      FontFile2: registerStream(fontFile, { Length1: fontFile.length }),
    });
    const descendant = context.obj({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont: FONT_NAME,
      CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('Identity'), Supplement: 0 },
      FontDescriptor: context.register(descriptor),
      CIDToGIDMap: registerStream(Uint8Array.from({ length: 2 * (this.#glyphs.size + 1) }, (_, index) => index % 2)),
      W: [1, [...this.#glyphs.values()].map(({ width }) => Math.round(1000 * width))],
    });
    const font = context.obj({
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont: FONT_NAME,
      Encoding: 'Identity-H',
      DescendantFonts: [context.register(descendant)],
      ToUnicode: registerStream(buildToUnicodeMap([...this.#glyphs.keys()])),
    });
    context.assign(this.reference, font);
  }
}
