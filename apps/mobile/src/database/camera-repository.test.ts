import { expect, test } from 'vitest';
import { createTestStorage } from '../../../../dev/testing/test-storage';
import { createMenuRow } from '../../../../dev/testing/text-blocks';
import { findCameraTranslation, saveCameraTranslation } from './camera-repository';
import { deleteHistory } from './history-repository';

const jpegBytes = new Uint8Array([1, 2, 3]);
const reading = {
  source: 'auto',
  detected: 'de',
  target: 'en',
  width: 900,
  height: 1600,
  blocks: [
    { ...createMenuRow('Suppe', '4,50'), translation: 'Soup 4,50', warnings: ['number_mismatch'] },
    createMenuRow('Fisch', '9,00', 200),
  ],
};

test('saves a reading with its image, reopens it unchanged and deletes both', async () => {
  const storage = await createTestStorage();
  const row = await saveCameraTranslation(storage, { jpegBytes, reading });
  expect(row).toMatchObject({
    kind: 'camera',
    saved: 1,
    detectedLang: 'de',
    sourceText: 'Suppe 4,50\nFisch 9,00',
    resultText: 'Soup 4,50\nFisch 9,00',
    warnings: '["number_mismatch"]',
  });
  expect(storage.files.get(row.imagePath)).toEqual(jpegBytes);
  expect(await findCameraTranslation(storage, row.id)).toEqual({ reading, imageUri: row.imagePath });

  await deleteHistory(storage, row);
  expect(await findCameraTranslation(storage, row.id)).toBeNull();
  expect(storage.files.size).toBe(0);
});

test('returns the text of a record with an unreadable layout', async () => {
  const storage = await createTestStorage();
  const { id, sourceText, resultText } = await saveCameraTranslation(storage, { jpegBytes, reading });
  await storage.database.updateTable('translations').set({ textBlocks: '[]' }).execute();
  expect(await findCameraTranslation(storage, id)).toMatchObject({
    imageUri: undefined,
    reading: { blocks: [{ text: sourceText, translation: resultText }] },
  });
});
