const UNITS_PER_EM = 1000;
export const FONT_ASCENT = 800;
export const FONT_DESCENT = -200;
const ADVANCE_WIDTH = 500;
/** `.notdef` and one blank glyph. */
const GLYPH_COUNT = 2;

/** A font file is a sequence of big-endian 16-bit words. */
type Words = number[];

function splitUint32(value: number): Words {
  return [value >>> 16, value & 0xffff];
}

function createZeros(count: number): Words {
  return Array<number>(count).fill(0);
}

function computeChecksum(words: Words): number {
  return words.reduce((sum, word, index) => (sum + (word & 0xffff) * (index % 2 ? 1 : 0x10000)) >>> 0, 0);
}

/** The required tables of the TrueType specification, in the order of their tags. */
function buildTables(checksumAdjustment: number): Record<string, Words> {
  const version = [1, 0];
  const magicNumber = splitUint32(0x5f0f3cf5);
  const dates = createZeros(8);
  const boundingBox = [0, FONT_DESCENT, ADVANCE_WIDTH, FONT_ASCENT];
  const emptyFormat4Subtable = [4, 24, 0, 2, 2, 0, 0, 0xffff, 0, 0xffff, 1, 0];
  const revisionAndChecksum = [...version, ...splitUint32(checksumAdjustment)];
  return {
    cmap: [0, 1, 3, 1, ...splitUint32(12), ...emptyFormat4Subtable],
    glyf: createZeros(2),
    head: [version, revisionAndChecksum, magicNumber, 0, UNITS_PER_EM, dates, boundingBox, 0, 8, 2, 0, 0].flat(),
    hhea: [...version, FONT_ASCENT, FONT_DESCENT, 0, ADVANCE_WIDTH, 0, 0, 0, 1, ...createZeros(7), GLYPH_COUNT],
    hmtx: [ADVANCE_WIDTH, 0, ADVANCE_WIDTH, 0],
    loca: createZeros(GLYPH_COUNT + 1),
    maxp: [...version, GLYPH_COUNT, ...createZeros(4), 1, ...createZeros(8)],
    name: [0, 0, 6],
    post: [3, ...createZeros(15)],
  };
}

function assembleFont(checksumAdjustment: number): Words {
  const tables = Object.entries(buildTables(checksumAdjustment));
  const entrySelector = Math.floor(Math.log2(tables.length));
  const searchRange = 16 * 2 ** entrySelector;
  const directory = [1, 0, tables.length, searchRange, entrySelector, 16 * tables.length - searchRange];
  const body: Words = [];
  for (const [tag, words] of tables) {
    const tagCode = [...tag].reduce((code, character) => code * 256 + character.charCodeAt(0), 0);
    const offset = 12 + 16 * tables.length + 2 * body.length;
    directory.push(...[tagCode, computeChecksum(words), offset, 2 * words.length].flatMap(splitUint32));
    body.push(...words, ...createZeros(words.length % 2));
  }
  return [...directory, ...body];
}

/** Returns a TrueType file whose glyph 1 has no outline. It lets a PDF hold text in any script in under 500 bytes. */
export function createGlyphlessFont(): Uint8Array {
  const words = assembleFont(0xb1b0afba - computeChecksum(assembleFont(0)));
  return Uint8Array.from(words.flatMap((word) => [word >> 8, word]));
}
