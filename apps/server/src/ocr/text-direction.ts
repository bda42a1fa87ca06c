/** True when Arabic and Hebrew letters are at least a third of the letters of `text`. */
export function isRightToLeftText(text: string): boolean {
  const letters = text.replace(/\P{L}/gu, '');
  return letters.replace(/[^\p{sc=Arab}\p{sc=Hebr}]/gu, '').length * 3 >= Math.max(1, letters.length);
}
