import pMap from 'p-map';
import { ChunkedTranslation } from '../../api/chunked-translation';
import { isServiceError, ServiceError } from '../../api/service-error';
import type { TranslationService } from '../../api/translation-service';
import type { FrameBlock, FrameReading } from '../../domain/frame-reading';
import { splitMenuRow } from '../../domain/overlay/menu-row';

const REQUEST_CONCURRENCY = 3;
/** This many failures in a row point to the server or the connection, so no further block is sent. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

/** A refused block gets a warning and no translation. */
async function translateBlock(
  service: TranslationService,
  block: FrameBlock,
  { source, target, detected }: FrameReading,
  signal: AbortSignal,
): Promise<FrameBlock> {
  // A price in Western digits is not sent, so the model cannot alter it. Other numerals need translation.
  const row = splitMenuRow(block);
  const { label, price } = /\d/.test(row.price) ? row : { label: block.text, price: '' };
  const chunkedTranslation = new ChunkedTranslation(service, { text: label, source, target, detected });
  try {
    const { translation, warnings } = await chunkedTranslation.translateRemainingText(signal);
    return { ...block, translation: `${translation} ${price}`.trim(), warnings };
  } catch (error) {
    if (!isServiceError(error, 'refused')) throw error;
    return { ...block, warnings: ['untranslated_passage'] };
  }
}

/**
 * Translates the blocks of `reading` that have no translation, and calls `onProgress` after each.
 * A failed block does not stop the others: the first failure is thrown at the end.
 */
export async function translateBlocks(
  service: TranslationService,
  reading: FrameReading,
  signal: AbortSignal,
  onProgress: (reading: FrameReading) => void,
): Promise<void> {
  const blocks = [...reading.blocks];
  const errors: unknown[] = [];
  let consecutiveFailureCount = 0;
  const updateBlock = async (block: FrameBlock, index: number): Promise<void> => {
    if (block.translation !== undefined || signal.aborted) return;
    if (consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT) return;
    try {
      blocks[index] = await translateBlock(service, block, reading, signal);
      consecutiveFailureCount = 0;
      onProgress({ ...reading, blocks: [...blocks] });
    } catch (error) {
      errors.push(error);
      consecutiveFailureCount++;
    }
  };
  await pMap(reading.blocks, updateBlock, { concurrency: REQUEST_CONCURRENCY });
  if (errors.length > 0) throw errors[0];
  if (blocks.every(({ translation }) => translation === undefined)) throw new ServiceError('refused');
}
