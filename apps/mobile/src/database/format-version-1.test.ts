import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { readVersion1Fixture, restoreArchive, VERSION_1_RECORDS } from '../../../../dev/testing/backup-fixtures';
import { readStoredRecords } from '../../../../dev/testing/stored-records';
import { createNodeSqlDatabase, createTestStorage } from '../../../../dev/testing/test-storage';
import { identifyProductCode } from '../domain/barcodes/product-code';
import { findCameraTranslation } from './camera-repository';
import { listPageContents } from './document-content-repository';
import { listDocuments } from './document-repository';
import { listFeedback } from './feedback-repository';
import { listGeneratedCodes } from './generated-code-repository';
import { listHistoryEntries } from './history-repository';
import { MIGRATIONS } from './migrations';
import { openDatabase } from './open-database';
import { findPriceItemByCode, searchPriceItems } from './price-item-repository';
import { readSettings } from './settings-repository';

const ALL_ROWS = { offset: 0, limit: 100 };

function openDatabaseFixture() {
  const directory = mkdtempSync(join(tmpdir(), 'version-1-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  writeFileSync(join(directory, 'database.sqlite'), readVersion1Fixture('database.sqlite'));
  return createNodeSqlDatabase(join(directory, 'database.sqlite'));
}

async function expectRepositoryValues(storage) {
  const history = await listHistoryEntries(storage, { filter: 'all', query: '' }, ALL_ROWS);
  expect(history.map(({ kind, sourceText, resultText }) => [kind, sourceText, resultText])).toEqual([
    ['camera', 'Sortie de secours', 'Emergency exit'],
    ['text', '切符を2枚', 'تذكرتان'],
    ['text', 'Good morning', 'Bonjour'],
    ['scan', 'https://example.com/menu', null],
    ['scan', '4006381333931', 'Pen'],
    ['conversation', 'Where is the station?', 'Dov’è la stazione?'],
  ]);
  expect((await findCameraTranslation(storage, history[0].id)).reading).toMatchObject({
    width: 240,
    blocks: [{ translation: 'Emergency exit', lines: [{ text: 'Sortie de secours' }] }],
  });
  expect(await findPriceItemByCode(storage, identifyProductCode('4006381333931'))).toMatchObject({ price: 120 });
  expect(await searchPriceItems(storage, 'creme', ALL_ROWS)).toMatchObject([
    { code: '036000291452', name: 'Crème brûlée', price: 1250, currency: 'KWD', note: 'Keep cool' },
  ]);
  const documents = await listDocuments(storage, 'ubersicht kosten', ALL_ROWS);
  expect(documents).toMatchObject([{ title: 'Q1/Q2: Übersicht?', pageCount: 3, status: 'partial' }]);
  expect(await listPageContents(storage, documents[0].id)).toMatchObject([
    { text: 'Umsatz steigt', detectedLang: 'de' },
    { text: 'Kosten sinken um 5 %', textBlocks: [{ text: 'Kosten sinken' }] },
    { text: '', textBlocks: [] },
  ]);
  expect(await listGeneratedCodes(storage, ALL_ROWS)).toMatchObject([{ label: 'Shelf 7', content: 'SHELF-7' }]);
  expect(await listFeedback(storage)).toMatchObject([{ text: 'Quotes \' " and \\, a tab\t,\na second line 🙂' }]);
  expect(await readSettings(storage)).toMatchObject({ defaultTarget: 'fr', recentLangs: ['ja', 'de', 'fr'] });
}

test('the released migration keeps its text and its resulting schema', async () => {
  const releasedText = readVersion1Fixture('migration.sql').toString().replaceAll('\r\n', '\n');
  expect(MIGRATIONS[0].map((statement) => `${statement};\n`).join('')).toBe(releasedText);
  const sqlDatabase = createNodeSqlDatabase();
  await openDatabase(sqlDatabase, MIGRATIONS.slice(0, 1));
  const query = 'SELECT name, sql FROM sqlite_master ORDER BY name';
  expect(await sqlDatabase.executeStatement(query, [])).toEqual(
    await openDatabaseFixture().executeStatement(query, []),
  );
});

test('the fixtures have rows in every version 1 table', async () => {
  const database = await openDatabase(createNodeSqlDatabase(), MIGRATIONS.slice(0, 1));
  const tables = await database.introspection.getTables();
  expect(tables.filter(({ name }) => !VERSION_1_RECORDS.rows[name]?.length)).toEqual([]);
});

test('a version 1 database opens with its exact values', async () => {
  const sqlDatabase = openDatabaseFixture();
  const storage = { ...(await createTestStorage()), sqlDatabase, database: await openDatabase(sqlDatabase) };
  expect((await readStoredRecords(storage)).rows).toMatchObject(VERSION_1_RECORDS.rows);
  await expectRepositoryValues(storage);
});

test('a version 1 archive restores its exact values and files, without the basket', async () => {
  const storage = await createTestStorage();
  await restoreArchive(storage, readVersion1Fixture('backup.zip'));
  const { rows, fileHashes } = await readStoredRecords(storage);
  expect(rows).toMatchObject({ ...VERSION_1_RECORDS.rows, basketLines: [] });
  expect(fileHashes).toEqual(VERSION_1_RECORDS.fileHashes);
  await expectRepositoryValues(storage);
});

test('a version 1 archive passes through later migrations', async () => {
  const migration = [
    'ALTER TABLE priceItems ADD COLUMN doubledPrice INTEGER',
    'UPDATE priceItems SET doubledPrice = price * 2',
  ];
  const migrations = [...MIGRATIONS, migration];
  const storage = await createTestStorage();
  await openDatabase(storage.sqlDatabase, migrations);
  await restoreArchive(storage, readVersion1Fixture('backup.zip'), { migrations });
  const { rows } = await readStoredRecords(storage);
  expect(rows.priceItems.map(({ doubledPrice }) => doubledPrice)).toEqual([240, 2500, 1000]);
});
