import { AUTO_DETECT, findLanguage } from '@translator-scanner/contracts';
import pMap from 'p-map';
import { ChunkedTranslation, type ResultWarning } from '../../api/chunked-translation';
import { isServiceError, ServiceError } from '../../api/service-error';
import type { TranslationService } from '../../api/translation-service';
import type { ParagraphTranslation } from '../../database/document-content-repository';
import type { PageWithParagraphs } from '../../domain/pages/page-content';

const REQUEST_CONCURRENCY = 2;

export interface DocumentTranslation {
  pages: PageWithParagraphs[];
  warnings: ResultWarning[];
  /** The translated share of the text, from 0 to 1. */
  completedFraction: number;
}

interface TranslationJob {
  pages: PageWithParagraphs[];
  target: string;
  signal: AbortSignal;
  saveTranslation: (translation: ParagraphTranslation) => Promise<void>;
}

/** Attaches the stored translations to their paragraphs. A paragraph that was edited since then has none. */
export function attachTranslations(
  sourcePages: PageWithParagraphs[],
  rows: ParagraphTranslation[],
): DocumentTranslation {
  const rowsByKey = new Map(rows.map((row) => [row.pageId + row.sourceText, row]));
  const warnings = new Set<ResultWarning>();
  let [totalLength, translatedLength] = [0, 0];
  const pages = sourcePages.map((page) => ({
    ...page,
    paragraphs: page.paragraphs.map((paragraph) => {
      const row = rowsByKey.get(page.id + paragraph.sourceText);
      totalLength += paragraph.sourceText.length;
      if (!row) return paragraph;
      translatedLength += paragraph.sourceText.length;
      for (const warning of JSON.parse(row.warnings) as ResultWarning[]) warnings.add(warning);
      return { ...paragraph, translation: `${row.resultText} ${paragraph.price}`.trim() };
    }),
  }));
  return { pages, warnings: [...warnings], completedFraction: translatedLength / Math.max(1, totalLength) };
}

/**
 * Translates and saves each paragraph that has no translation, so that a later call continues where this one stopped.
 * A refused paragraph keeps its text and gets a warning, unless the server refuses the whole document.
 */
export async function translateDocument(
  service: TranslationService,
  { pages, target, signal, saveTranslation }: TranslationJob,
): Promise<void> {
  const tasks = pages.flatMap((page) => {
    const texts = page.paragraphs
      .filter(({ translation }) => translation === undefined)
      .map(({ sourceText }) => sourceText);
    return [...new Set(texts)].map((text) => ({ page, text }));
  });
  const refusedRows: ParagraphTranslation[] = [];
  const translateParagraph = async ({ page, text }: (typeof tasks)[number]): Promise<void> => {
    const row = { pageId: page.id, targetLang: target, sourceText: text };
    // The page's language is no hint for a paragraph that needs translating when it equals the target.
    const detected = page.detectedLang === target ? undefined : findLanguage(page.detectedLang ?? '')?.code;
    try {
      const chunkedTranslation = new ChunkedTranslation(service, { text, source: AUTO_DETECT, target, detected });
      const { translation, warnings } = await chunkedTranslation.translateRemainingText(signal);
      await saveTranslation({ ...row, resultText: translation, warnings: JSON.stringify(warnings) });
    } catch (error) {
      if (!isServiceError(error, 'refused')) throw error;
      refusedRows.push({ ...row, resultText: text, warnings: JSON.stringify(['untranslated_passage']) });
    }
  };
  await pMap(tasks, translateParagraph, { concurrency: REQUEST_CONCURRENCY });

  const hasEarlierResult = pages.some(({ paragraphs }) =>
    paragraphs.some(({ translation }) => translation !== undefined),
  );
  if (refusedRows.length === tasks.length && !hasEarlierResult) throw new ServiceError('refused');
  for (const row of refusedRows) await saveTranslation(row);
}
