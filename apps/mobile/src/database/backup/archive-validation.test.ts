import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import * as fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import {
  createPopulatedStorage,
  readVersion1Fixture,
  restoreArchive,
  VERSION_1_RECORDS,
} from '../../../../../dev/testing/backup-fixtures';
import { readStoredRecords } from '../../../../../dev/testing/stored-records';
import { createTestStorage } from '../../../../../dev/testing/test-storage';
import { insertGeneratedCode } from '../generated-code-repository';
import { ArchiveError } from './archive-error';
import { DATABASE_ENTRY_NAME, MANIFEST_ENTRY_NAME } from './backup-format';

const ARCHIVE = readVersion1Fixture('backup.zip');
const ENTRIES = unzipSync(ARCHIVE);
const ARCHIVED_RECORDS = await readStoredRecords(await createPopulatedStorage());
const { pngPath } = VERSION_1_RECORDS.rows.generatedCodes[0];

/** An undefined value removes the entry. */
function replaceEntries(entries) {
  return zipSync(Object.fromEntries(Object.entries({ ...ENTRIES, ...entries }).filter(([, content]) => content)));
}

function renameEntries(getName, additionalEntries = {}) {
  const entries = Object.entries(ENTRIES).map(([name, content]) => [getName(name), content]);
  return zipSync({ ...additionalEntries, ...Object.fromEntries(entries.reverse()) });
}

function editManifest(values) {
  const manifest = { ...JSON.parse(strFromU8(ENTRIES[MANIFEST_ENTRY_NAME])), ...values };
  return replaceEntries({ [MANIFEST_ENTRY_NAME]: strToU8(JSON.stringify(manifest)) });
}

function editDatabase(sql, entries = {}) {
  const directory = mkdtempSync(join(tmpdir(), 'archive-validation-'));
  const path = join(directory, DATABASE_ENTRY_NAME);
  writeFileSync(path, ENTRIES[DATABASE_ENTRY_NAME]);
  const database = new DatabaseSync(path, { enableForeignKeyConstraints: false });
  database.exec(sql);
  database.close();
  const content = readFileSync(path);
  rmSync(directory, { recursive: true });
  return replaceEntries({ [DATABASE_ENTRY_NAME]: content, ...entries });
}

const editPath = (path) => editDatabase(`UPDATE generatedCodes SET pngPath = '${path}'`, { [path]: ENTRIES[pngPath] });

/** Overwrites a field in the central directory header of the `pngPath` entry. */
function editCentralHeader(archive, fieldOffset, byteCount, value) {
  const bytes = Buffer.from(archive);
  bytes.writeUIntLE(value, bytes.lastIndexOf(pngPath) - 46 + fieldOffset, byteCount);
  return bytes;
}

const invertByte = (bytes, offset) => bytes.with(offset, bytes[offset] ^ 0xff);

/** Returns the error, after checking that a rejection changed nothing and that a success restored everything. */
async function attemptRestore(archive) {
  const storage = await createTestStorage();
  await insertGeneratedCode(storage, { label: 'Existing', content: 'a', format: 'qr' }, Uint8Array.of(1));
  const initialRecords = await readStoredRecords(storage);
  const [{ reason: error }] = await Promise.allSettled([restoreArchive(storage, archive)]);
  expect(await readStoredRecords(storage)).toEqual(error ? initialRecords : ARCHIVED_RECORDS);
  return error;
}

test.each([
  [
    'compressed again by Finder',
    () =>
      renameEntries((name) => `Sicherung März/${name}`, {
        'Sicherung März/': new Uint8Array(),
        'Sicherung März/.DS_Store': strToU8('Bud1'),
        [`__MACOSX/Sicherung März/._${MANIFEST_ENTRY_NAME}`]: strToU8('Mac OS X'),
      }),
  ],
  ['compressed again by PowerShell', () => renameEntries((name) => `backup/${name}`.replaceAll('/', '\\'))],
  [
    'with unreferenced entries',
    () => replaceEntries({ '../outside.txt': strToU8('a'), [`codes/${'0'.repeat(32)}.png`]: strToU8('a') }),
  ],
  ['with trailing bytes', () => Buffer.concat([ARCHIVE, Buffer.alloc(500)])],
])('restores an archive %s', async (_name, createArchive) => {
  expect(await attemptRestore(createArchive())).toBeUndefined();
});

test.each([
  ['an image', 'foreign', () => ENTRIES[pngPath]],
  ['another ZIP file', 'foreign', () => zipSync({ 'manifest.json': strToU8('{}') })],
  ['a ZIP file without entries', 'foreign', () => zipSync({})],
  ['an empty file', 'truncated', () => new Uint8Array()],
  ['half of an archive', 'truncated', () => ARCHIVE.subarray(0, ARCHIVE.length / 2)],
  ['an archive without its last byte', 'truncated', () => ARCHIVE.subarray(0, -1)],
  ['an archive inside a ZIP file', 'nested', () => zipSync({ 'backup.zip': ARCHIVE })],
  ['two backups in one ZIP file', 'nested', () => zipSync({ first: { ...ENTRIES }, second: { ...ENTRIES } })],
  ['a newer format', 'newer', () => editManifest({ formatVersion: 99, createdAt: undefined })],
  ['a newer database', 'newer', () => editDatabase('PRAGMA user_version = 99; CREATE TABLE future (id)')],
  ['an archive without its database', 'missingEntry', () => replaceEntries({ [DATABASE_ENTRY_NAME]: undefined })],
  ['an archive without a referenced file', 'missingEntry', () => replaceEntries({ [pngPath]: undefined })],
  ['an encrypted entry', 'encrypted', () => editCentralHeader(ARCHIVE, 8, 2, 1)],
  ['a Deflate64 entry', 'unsupportedCompression', () => editCentralHeader(ARCHIVE, 10, 2, 9)],
  ['an entry that declares 4 GB', 'excessiveExpansion', () => editCentralHeader(ARCHIVE, 24, 4, 4e9)],
])('rejects %s as %s', async (_name, reason, createArchive) => {
  expect(await attemptRestore(createArchive())).toMatchObject({ name: 'ArchiveError', reason });
});

test.each([
  ['a changed byte in a file', 'checksum', () => invertByte(ARCHIVE, ARCHIVE.indexOf(ENTRIES[pngPath]) + 20)],
  [
    'an entry that expands past its declared size',
    'exceeds 100 bytes',
    () => editCentralHeader(replaceEntries({ [pngPath]: new Uint8Array(5e6) }), 24, 4, 100),
  ],
  ['a manifest that is not JSON', 'manifest', () => replaceEntries({ [MANIFEST_ENTRY_NAME]: strToU8('{') })],
  ['an invalid date', 'manifest', () => editManifest({ createdAt: 'yesterday' })],
  ['a database that is not SQLite', 'unreadable', () => replaceEntries({ [DATABASE_ENTRY_NAME]: ENTRIES[pngPath] })],
  ['an empty database', 'schema', () => replaceEntries({ [DATABASE_ENTRY_NAME]: new Uint8Array() })],
  ['a missing table', 'schema', () => editDatabase('DROP TABLE feedback')],
  [
    'a trigger',
    'schema',
    () => editDatabase('CREATE TRIGGER erase AFTER UPDATE ON pages BEGIN DELETE FROM pages; END'),
  ],
  [
    'a view that never terminates',
    'schema',
    () =>
      editDatabase(`DROP TABLE scanEvents;
        CREATE VIEW scanEvents AS WITH RECURSIVE loop (id) AS (SELECT 1 UNION ALL SELECT id FROM loop) SELECT * FROM loop`),
  ],
  [
    'a violated CHECK constraint',
    'CHECK',
    () => editDatabase('PRAGMA ignore_check_constraints = ON; UPDATE priceItems SET price = -1'),
  ],
  ['a violated foreign key', '"parent":"documents"', () => editDatabase('DELETE FROM documents')],
  [
    'an index that differs from its table',
    'index',
    () => {
      const database = Buffer.from(ENTRIES[DATABASE_ENTRY_NAME]);
      database.write('9', database.indexOf('00036000291452'));
      return replaceEntries({ [DATABASE_ENTRY_NAME]: database });
    },
  ],
  ['a path with a parent directory', 'Path', () => editPath(`../${pngPath}`)],
  ['a path with an encoded parent directory', 'Path', () => editPath('codes/%2e%2e/database.sqlite')],
  ['an absolute path', 'Path', () => editPath(`/${pngPath}`)],
  ['a path in an unknown directory', 'Path', () => editPath(pngPath.replace('codes', 'other'))],
  ['a file with two references', 'Path', () => editDatabase('UPDATE pages SET thumbnailPath = imagePath')],
])('rejects %s as corrupt', async (_name, message, createArchive) => {
  expect(await attemptRestore(createArchive())).toMatchObject({
    reason: 'corrupt',
    message: expect.stringContaining(message),
  });
});

test('a changed byte either has no effect or causes an ArchiveError', async () => {
  const archive = replaceEntries({});
  const offsets = fc.oneof(
    fc.nat(archive.length - 1),
    fc.integer({ min: archive.length - 1500, max: archive.length - 1 }),
  );
  await fc.assert(
    fc.asyncProperty(offsets, async (offset) => {
      expect(await attemptRestore(invertByte(archive, offset))).toBeOneOf([undefined, expect.any(ArchiveError)]);
    }),
    { numRuns: 80, seed: 1 },
  );
});
