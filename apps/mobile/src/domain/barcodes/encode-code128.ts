/** Element widths by symbol value (ISO/IEC 15417). */
const SYMBOL_WIDTHS = `
  212222 222122 222221 121223 121322 131222 122213 122312 132212 221213 221312 231212 112232 122132 122231 113222
  123122 123221 223211 221132 221231 213212 223112 312131 311222 321122 321221 312212 322112 322211 212123 212321
  232121 111323 131123 131321 112313 132113 132311 211313 231113 231311 112133 112331 132131 113123 113321 133121
  313121 211331 231131 213113 213311 213131 311123 311321 331121 312113 312311 332111 314111 221411 431111 111224
  111422 121124 121421 141122 141221 112214 112412 122114 122411 142112 142211 241211 221114 413111 241112 134111
  111242 121142 121241 114212 124112 124211 411212 421112 421211 212141 214121 412121 111143 111341 131141 114113
  114311 411113 411311 113141 114131 311141 411131 211412 211214 211232 2331112`
  .trim()
  .split(/\s+/);

type CodeSet = 'A' | 'B' | 'C';

const START_VALUES = { A: 103, B: 104, C: 105 };
const SWITCH_VALUES = { A: 101, B: 100, C: 99 };
const STOP_VALUE = 106;
const CHECKSUM_MODULUS = 103;

/** Set C packs two digits into a symbol, only set A has control characters, and only set B has lower case. */
function selectCodeSet(remainingText: string, currentSet: CodeSet | undefined): CodeSet {
  const digitCount = remainingText.search(/\D|$/);
  if (currentSet === 'C' ? digitCount >= 2 : digitCount >= 4 && (!currentSet || digitCount % 2 === 0)) return 'C';
  const characterCode = remainingText.charCodeAt(0);
  return characterCode < 32 || (currentSet === 'A' && characterCode < 96) ? 'A' : 'B';
}

/** Returns the widths of the alternating bars and spaces for ASCII `text`, one digit per element. */
export function encodeCode128(text: string): string {
  const values: number[] = [];
  let currentSet: CodeSet | undefined;
  for (let index = 0; index < text.length; index += currentSet === 'C' ? 2 : 1) {
    const codeSet = selectCodeSet(text.slice(index), currentSet);
    if (codeSet !== currentSet) values.push((currentSet ? SWITCH_VALUES : START_VALUES)[codeSet]);
    values.push(codeSet === 'C' ? Number(text.slice(index, index + 2)) : (text.charCodeAt(index) + 64) % 96);
    currentSet = codeSet;
  }
  const checksum = values.reduce((sum, value, index) => sum + value * Math.max(index, 1), 0) % CHECKSUM_MODULUS;
  return [...values, checksum, STOP_VALUE].map((value) => SYMBOL_WIDTHS[value]).join('');
}
