import { AUTO_DETECT } from '@translator-scanner/contracts';
import {
  collectWarnings,
  createUnpositionedBlock,
  frameLayoutSchema,
  joinTranslations,
  type FrameReading,
} from '../domain/frame-reading';
import type { AppStorage } from './database';
import { writeFileAndRow } from './stored-files';
import { findTranslation, insertTranslation, type Translation } from './translation-repository';

export function saveCameraTranslation(
  storage: AppStorage,
  { jpegBytes, reading }: { jpegBytes: Uint8Array; reading: FrameReading },
): Promise<Translation> {
  const { source, detected, target, ...layout } = reading;
  return writeFileAndRow(storage, { directory: 'camera', extension: 'jpg', content: jpegBytes }, (imagePath) =>
    insertTranslation(storage, {
      kind: 'camera',
      saved: 1,
      sourceLang: source,
      detectedLang: source === AUTO_DETECT ? detected : null,
      targetLang: target,
      sourceText: layout.blocks.map(({ text }) => text).join('\n'),
      resultText: joinTranslations(reading),
      warnings: JSON.stringify(collectWarnings(reading)),
      textBlocks: JSON.stringify(layout),
      imagePath,
    }),
  );
}

/** A record whose image or layout is missing still returns its text, without an `imageUri`. */
export async function findCameraTranslation(
  storage: AppStorage,
  id: string,
): Promise<{ reading: FrameReading; imageUri: string | undefined } | null> {
  const translation = await findTranslation(storage, id);
  if (!translation) return null;
  const { sourceLang, detectedLang, targetLang, sourceText, resultText, textBlocks, imagePath } = translation;
  const layout = frameLayoutSchema.safeParse(JSON.parse(textBlocks ?? 'null')).data;
  return {
    reading: {
      ...(layout ?? { width: 1, height: 1, blocks: [createUnpositionedBlock(sourceText, resultText)] }),
      source: sourceLang,
      detected: detectedLang ?? sourceLang,
      target: targetLang,
    },
    imageUri: layout && imagePath ? await storage.fileStore.getFileUri(imagePath).catch(() => undefined) : undefined,
  };
}
