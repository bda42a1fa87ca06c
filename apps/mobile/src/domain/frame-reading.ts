import { textBlockSchema, translationWarningSchema, type ReadImageResponse } from '@translator-scanner/contracts';
import { z } from 'zod';
import type { Size } from './overlay/geometry';

const blockWarningSchema = z.enum([...translationWarningSchema.options, 'untranslated_passage']);

/** The stored format of a camera translation's `textBlocks` column. */
export const frameLayoutSchema = z.object({
  width: z.number().positive(),
  height: z.number().positive(),
  blocks: z.array(textBlockSchema.extend({ warnings: z.array(blockWarningSchema).optional() })),
});

export interface FrameLanguages {
  source: string;
  target: string;
}

/** The text of a camera frame. A block has no `translation` while it is pending and after it has failed. */
export type FrameReading = z.infer<typeof frameLayoutSchema> & FrameLanguages & { detected: string };
export type FrameBlock = FrameReading['blocks'][number];

/** The block is listed as text and not drawn on the frame. */
export function createUnpositionedBlock(text: string, translation?: string): FrameBlock {
  return { text, translation, lines: [], textColor: '#000000', backgroundColor: '#ffffff' };
}

/** Only `detected` and `text` are required of `response`. */
export function createFrameReading(response: ReadImageResponse, image: Size, languages: FrameLanguages): FrameReading {
  const { detected, text, translation, textBlocks = [], width = image.width, height = image.height } = response;
  const blocks = textBlocks.length > 0 ? textBlocks : [createUnpositionedBlock(text.trim(), translation)];
  return { ...languages, detected, width, height, blocks: blocks.filter((block) => block.text.trim() !== '') };
}

/** Fills each untranslated block from a block with the same text in `previous`. */
export function reuseTranslations(reading: FrameReading, previous: FrameReading | undefined): FrameReading {
  if (previous?.target !== reading.target || previous.detected !== reading.detected) return reading;
  const previousBlocks = new Map(previous.blocks.map((block) => [block.text, block]));
  const blocks = reading.blocks.map((block) => {
    const { translation, warnings } = previousBlocks.get(block.text) ?? block;
    return block.translation === undefined ? { ...block, translation, warnings } : block;
  });
  return { ...reading, blocks };
}

export function changeTarget(reading: FrameReading, target: string): FrameReading {
  if (reading.target === target) return reading;
  return { ...reading, target, blocks: reading.blocks.map(({ translation, warnings, ...block }) => block) };
}

/** An untranslated block contributes its original text. */
export function joinTranslations({ blocks }: FrameReading): string {
  return blocks.map(({ text, translation }) => translation ?? text).join('\n');
}

export function collectWarnings({ blocks }: FrameReading): z.infer<typeof blockWarningSchema>[] {
  return [...new Set(blocks.flatMap(({ warnings = [] }) => warnings))];
}
