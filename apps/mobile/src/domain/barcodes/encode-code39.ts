/** In each group of ten, the index within the group selects the two wide bars, and the group selects the wide space. */
const GROUPED_CHARACTERS = 'UVWXYZ-. *1234567890ABCDEFGHIJKLMNOPQRST';
const BAR_WIDTHS = ['31113', '13113', '33111', '11313', '31311', '13311', '11133', '31131', '13131', '11331'];
const SPACE_WIDTHS = ['3111', '1311', '1131', '1113'];
/** These characters have narrow bars and three wide spaces. */
const SYMBOL_SPACE_WIDTHS: Record<string, string> = { $: '3331', '/': '3313', '+': '3133', '%': '1333' };
const CHARACTER_GAP = '1';

function encodeCharacter(character: string): string {
  const index = GROUPED_CHARACTERS.indexOf(character);
  const bars = index < 0 ? '11111' : BAR_WIDTHS[index % 10]!;
  const spaces = SYMBOL_SPACE_WIDTHS[character] ?? SPACE_WIDTHS[Math.floor(index / 10)]!;
  return [...bars].map((bar, barIndex) => bar + spaces.charAt(barIndex)).join('');
}

/** Returns the widths of the alternating bars and spaces, one digit per element. */
export function encodeCode39(text: string): string {
  return [...`*${text}*`].map(encodeCharacter).join(CHARACTER_GAP);
}
