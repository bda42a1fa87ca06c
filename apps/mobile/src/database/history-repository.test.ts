import { beforeEach, expect, test } from 'vitest';
import { createTestStorage } from '../../../../dev/testing/test-storage';
import { deleteHistory, listHistoryEntries } from './history-repository';
import { insertTranslation, recordTypedTranslation } from './translation-repository';

const LANGUAGES = { sourceLang: 'en', targetLang: 'fr' };
let storage;

beforeEach(async () => {
  storage = await createTestStorage();
  const { database, files } = storage;
  files.set('photo.jpg', new Uint8Array(1)).set('clip.wav', new Uint8Array(1));
  await insertTranslation(storage, {
    ...LANGUAGES,
    id: 'text',
    kind: 'text',
    sourceText: 'Cream',
    resultText: 'Crème',
    saved: 1,
    createdAt: '2027-01-01',
  });
  await insertTranslation(storage, {
    ...LANGUAGES,
    id: 'camera',
    kind: 'camera',
    sourceText: '50% off',
    resultText: 'Soldes',
    imagePath: 'photo.jpg',
    createdAt: '2027-01-02',
  });
  await database
    .insertInto('conversations')
    .values({ id: 'conversation', langA: 'en', langB: 'fr', createdAt: '2027-01-03' })
    .execute();
  await database
    .insertInto('voiceTurns')
    .values({
      ...LANGUAGES,
      id: 'turn',
      conversationId: 'conversation',
      side: 'A',
      status: 'done',
      audioPath: 'clip.wav',
      transcript: 'Station',
      translation: 'Gare',
    })
    .execute();
  await insertTranslation(storage, {
    ...LANGUAGES,
    kind: 'voice',
    voiceTurnId: 'turn',
    sourceText: 'Station',
    resultText: 'Gare',
  });
  await database
    .insertInto('scanEvents')
    .values({ id: 'scan', code: '5012', format: 'code128', searchText: '5012', createdAt: '2027-01-04' })
    .execute();
});

async function listIds(filter = 'all', query = '', range = { offset: 0, limit: 50 }) {
  return (await listHistoryEntries(storage, { filter, query }, range)).map(({ id }) => id);
}

test.each([
  ['all', '', ['scan', 'conversation', 'camera', 'text']],
  ['saved', '', ['text']],
  ['camera', '', ['camera']],
  ['conversation', '', ['conversation']],
  ['scan', '', ['scan']],
  ['all', 'CREME', ['text']],
  ['all', '50%', ['camera']],
  ['all', '50', ['scan', 'camera']],
  ['all', 'gare station', ['conversation']],
  ['all', "' OR 1 --", []],
])('filter %s with query %j', async (filter, query, expected) => {
  expect(await listIds(filter, query)).toEqual(expected);
});

test('paginates across record types', async () => {
  expect(await listIds('all', '', { offset: 1, limit: 2 })).toEqual(['conversation', 'camera']);
});

test.each([
  [{ id: 'camera' }, ['scan', 'conversation', 'text'], ['clip.wav'], 2],
  [{ id: 'conversation' }, ['scan', 'camera', 'text'], ['photo.jpg'], 2],
  ['all', [], [], 0],
])('deleting %j removes its rows and files only', async (selection, expectedIds, expectedFiles, translationCount) => {
  await deleteHistory(storage, selection);
  expect(await listIds()).toEqual(expectedIds);
  expect([...storage.files.keys()]).toEqual(expectedFiles);
  expect(await storage.database.selectFrom('translations').select('id').execute()).toHaveLength(translationCount);
});

test('repeating a translation keeps one record, which stays saved', async () => {
  const record = await recordTypedTranslation(storage, { ...LANGUAGES, sourceText: 'Cream', resultText: 'Crème' });
  expect(record.saved).toBe(1);
  expect(await listIds('text')).toEqual([record.id]);
});
