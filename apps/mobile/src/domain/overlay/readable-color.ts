const MIN_CONTRAST_RATIO = 4.5;

/** The WCAG relative luminance of a `#rrggbb` color. */
function computeLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const value = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return luminance + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function computeContrastRatio(...colors: [string, string]): number {
  const luminances = colors.map((color) => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

/** Returns `textColor`, or black or white when it has too little contrast with `backgroundColor`. */
export function selectReadableColor(textColor: string, backgroundColor: string): string {
  return (
    [textColor, '#ffffff'].find((color) => computeContrastRatio(color, backgroundColor) >= MIN_CONTRAST_RATIO) ??
    '#000000'
  );
}
