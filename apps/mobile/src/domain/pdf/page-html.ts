import type { OverlayBox, Size } from '../overlay/geometry';
import { escapeHtml } from '../html';
import { layoutBlock, type BlockOverlay } from '../overlay/layout-block';
import { getTranslatedText, type PageContent, type PageWithParagraphs } from '../pages/page-content';
import { getFitScale } from '../pages/page-geometry';

/** In radians. On a flattened page a smaller slope is measurement noise, and would make baselines jagged. */
const MAX_LEVELED_ANGLE = 0.015;

// Overlays are laid out in image pixels and then scaled, because web views enforce a minimum font size.
// `contain` keeps that larger layout from being split across sheets.
export const PAGE_CSS = `
section + section { break-before: page; page-break-before: always }
figure { position: relative; margin: 0 auto; overflow: hidden; contain: strict; break-inside: avoid }
figure + p { padding-top: 12pt }
img { display: block; width: 100%; height: 100% }
p { font-size: 11pt; line-height: 1.45; white-space: pre-wrap; overflow-wrap: anywhere }
p + p { margin-top: 6pt }
.overlay { position: absolute; left: 0; top: 0; transform-origin: 0 0 }
.overlay > div { position: absolute; display: flex; flex-direction: column; justify-content: center }`;

/** `area` is the printable area of a sheet, in points. */
export type PageHtmlBuilder<Page> = (page: Page, imageUri: string, area: Size) => string;

function buildFigure(page: Size, imageUri: string, area: Size, overlayHtml = ''): string {
  // A figure of the full height can overflow by a rounding error, which would add a blank sheet.
  const scale = getFitScale(page, { ...area, height: area.height - 2 });
  const overlayStyle = `width:${page.width}px;height:${page.height}px;transform:scale(${(scale * 96) / 72})`;
  const overlay = overlayHtml && `<div class="overlay" style="${overlayStyle}">${overlayHtml}</div>`;
  return `<figure style="width:${page.width * scale}pt;height:${page.height * scale}pt"><img src="${imageUri}">${overlay}</figure>`;
}

function buildSection(figure: string, text: string, language: string | null): string {
  const lines = text.split('\n').filter((line) => line.trim() !== '');
  const paragraphs = lines.map((line) => `<p dir="auto">${escapeHtml(line)}</p>`);
  return `<section lang="${escapeHtml(language ?? '')}">${figure}${paragraphs.join('')}</section>`;
}

function buildBox({ left, top, width, height, angle }: OverlayBox, style: string, text = ''): string {
  const position = `left:${left}px;top:${top}px;width:${width}px;height:${height}px;transform:rotate(${angle}rad)`;
  return `<div style="${escapeHtml(`${position};${style}`)}">${escapeHtml(text)}</div>`;
}

function buildOverlays(overlays: BlockOverlay[]): string {
  const backgrounds = overlays.flatMap(({ covers, textBox, backgroundColor }) =>
    [...covers, textBox].map((box) => buildBox(box, `background:${backgroundColor}`)),
  );
  const texts = overlays.map(({ textBox, text, padding, fontSize, lineHeight, textAlign, direction, textColor }) => {
    const font = `font-size:${fontSize}px;line-height:${lineHeight}px;color:${textColor}`;
    const box = Math.abs(textBox.angle) < MAX_LEVELED_ANGLE ? { ...textBox, angle: 0 } : textBox;
    return buildBox(box, `${font};padding:0 ${padding}px;text-align:${textAlign};direction:${direction}`, text);
  });
  return [...backgrounds, ...texts].join('');
}

/** The page image, followed by its text. */
export function buildPageHtml(page: PageContent, imageUri: string, area: Size): string {
  return buildSection(buildFigure(page, imageUri, area), page.text, page.detectedLang);
}

/** The page image with each paragraph replaced by its translation. Text that has no position follows the image. */
export function createTranslatedPageBuilder(target: string): PageHtmlBuilder<PageWithParagraphs> {
  return (page, imageUri, area) => {
    const overlayPage = { width: page.width, height: page.height, blocks: page.textBlocks, target };
    const overlays = page.paragraphs.flatMap(
      ({ block, translation = '' }) => (block && layoutBlock(block, translation, overlayPage)) ?? [],
    );
    const unpositionedText = page.textBlocks.length === 0 ? getTranslatedText(page) : '';
    return buildSection(buildFigure(page, imageUri, area, buildOverlays(overlays)), unpositionedText, target);
  };
}
