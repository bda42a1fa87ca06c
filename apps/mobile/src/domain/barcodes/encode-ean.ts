/** Element widths of number set A. Set C has the same widths, and set B has them reversed. */
const DIGIT_WIDTHS = ['3211', '2221', '2122', '1411', '1132', '1231', '1114', '1312', '1213', '3112'];
/** The first digit of an EAN-13 is encoded in the number sets of the next six. */
const NUMBER_SETS = [
  'AAAAAA',
  'AABABB',
  'AABBAB',
  'AABBBA',
  'ABAABB',
  'ABBAAB',
  'ABBBAA',
  'ABABAB',
  'ABABBA',
  'ABBABA',
];
const EDGE_GUARD = '111';
const CENTER_GUARD = '11111';

/** Returns the widths of the alternating bars and spaces of an EAN-13, EAN-8 or UPC-A, one digit per element. */
export function encodeEan(gtin: string): string {
  const numberSets = NUMBER_SETS[gtin.length === 13 ? Number(gtin[0]) : 0]!;
  const characters = [...gtin.slice(-12)].map((digit, index) => {
    const widths = DIGIT_WIDTHS[Number(digit)]!;
    return numberSets[index] === 'B' ? [...widths].reverse().join('') : widths;
  });
  const centerIndex = characters.length / 2;
  return [
    EDGE_GUARD,
    ...characters.slice(0, centerIndex),
    CENTER_GUARD,
    ...characters.slice(centerIndex),
    EDGE_GUARD,
  ].join('');
}
