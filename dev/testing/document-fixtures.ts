import type { AppStorage } from '@translator-scanner/mobile/src/database/database';
import { finishCaptures } from '@translator-scanner/mobile/src/database/document-repository';
import { addPage, type Page, type ScannedPage } from '@translator-scanner/mobile/src/database/page-repository';
import type { RenderedPage } from '@translator-scanner/mobile/src/domain/pages/page-adjustments';
import type { PageContent } from '@translator-scanner/mobile/src/domain/pages/page-content';
import { getImageCorners } from '@translator-scanner/mobile/src/domain/pages/page-geometry';
import { createTextBlock, createTextLine } from './text-blocks';

const PAGE_SIZE = { width: 1000, height: 1400 };

/** The content of each file is `name`. */
export function createRenderedPage(name: string): RenderedPage {
  const image = new TextEncoder().encode(name);
  return {
    ...PAGE_SIZE,
    image,
    thumbnail: image,
    corners: getImageCorners(PAGE_SIZE),
    rotation: 0,
    colorFilter: 'enhanced',
  };
}

export function createScannedPage(name: string): ScannedPage {
  const page = createRenderedPage(name);
  return { ...page, photo: { ...PAGE_SIZE, bytes: page.image } };
}

/** Stores a finished document with one pending page per name. */
export async function insertDocument(
  storage: AppStorage,
  pageNames: string[],
  title = 'Scan',
): Promise<{ id: string; pages: Page[] }> {
  const pages: Page[] = [];
  for (const name of pageNames)
    pages.push(await addPage(storage, { id: pages[0]?.documentId, title }, createScannedPage(name)));
  await finishCaptures(storage);
  return { id: pages[0]!.documentId, pages };
}

/** Each block is a list of lines. Lines are 800 × 40 pixels, 50 pixels apart, starting at (100, 100). */
export function createPageContent(blockLines: string[][], overrides: Partial<PageContent> = {}): PageContent {
  let top = 50;
  const textBlocks = blockLines.map((lineTexts) =>
    createTextBlock(...lineTexts.map((text) => createTextLine(text, [100, (top += 50)], 800))),
  );
  const text = textBlocks.map((block) => block.text).join('\n');
  return { ...PAGE_SIZE, id: 'page', imagePath: 'pages/page.jpg', detectedLang: 'en', text, textBlocks, ...overrides };
}
