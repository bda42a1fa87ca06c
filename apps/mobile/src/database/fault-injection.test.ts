import { describe, expect, test } from 'vitest';
import { createArchive, createPopulatedStorage, VERSION_1_RECORDS } from '../../../../dev/testing/backup-fixtures';
import { FAULT_KINDS, injectFault } from '../../../../dev/testing/fault-injection';
import { readStoredRecords } from '../../../../dev/testing/stored-records';
import { recordTurn } from '../features/voice/record-turn';
import { createBackup } from './backup/create-backup';
import { restoreBackup } from './backup/restore-backup';
import { deleteTemporaryBackupFiles } from './backup/staging';
import { saveCameraTranslation } from './camera-repository';
import { deleteDocument } from './document-repository';
import { deleteGeneratedCode, insertGeneratedCode } from './generated-code-repository';
import { deleteHistory } from './history-repository';
import { addPage, adjustPage, deletePage, retakePage } from './page-repository';
import { listReferencedPaths } from './stored-files';
import { deleteVoiceTurn } from './voice-repository';

const CONTENT = Uint8Array.of(1, 2, 3, 4);
const TEMPORARY_URI = 'temporary:input';
const { pages, documents, generatedCodes, voiceTurns, conversations } = VERSION_1_RECORDS.rows;
const RENDERED_PAGE = {
  width: 1,
  height: 1,
  corners: [],
  rotation: 90,
  colorFilter: 'original',
  image: CONTENT,
  thumbnail: CONTENT,
};
const SCANNED_PAGE = { ...RENDERED_PAGE, photo: { bytes: CONTENT, width: 1, height: 1 } };
const READING = { source: 'en', detected: 'en', target: 'fr', width: 1, height: 1, blocks: [] };

const saveCode = (storage) => insertGeneratedCode(storage, { label: 'New', content: 'new', format: 'qr' }, CONTENT);

function saveVoiceTurn(storage) {
  storage.files.set(TEMPORARY_URI, CONTENT);
  return recordTurn(
    { storage, activeTurns: new Map(), onRowsChanged() {} },
    { side: 'A', sourceLang: 'en', targetLang: 'fr' },
    async () => ({ fileUri: TEMPORARY_URI, durationMs: 1000 }),
  ).finally(() => storage.files.delete(TEMPORARY_URI));
}

const WRITES = {
  'camera save': (storage) => saveCameraTranslation(storage, { jpegBytes: CONTENT, reading: READING }),
  'voice turn save': saveVoiceTurn,
  'voice turn deletion': (storage) => deleteVoiceTurn(storage, voiceTurns[0]),
  'generated code save': saveCode,
  'generated code deletion': (storage) => deleteGeneratedCode(storage, generatedCodes[0].id),
  'first page of a document': (storage) => addPage(storage, { title: 'New' }, SCANNED_PAGE),
  'page addition': (storage) => addPage(storage, documents[0], SCANNED_PAGE),
  'page adjustment': (storage) => adjustPage(storage, pages[0], RENDERED_PAGE),
  'page retake': (storage) => retakePage(storage, pages[0].id, SCANNED_PAGE),
  'page deletion': (storage) => deletePage(storage, pages[0]),
  'document deletion': (storage) => deleteDocument(storage, documents[0].id),
  'history entry deletion': (storage) => deleteHistory(storage, conversations[0]),
  'deletion of all history': (storage) => deleteHistory(storage, 'all'),
};

/** Runs `operation` with a fault at each of its storage calls in turn, and finally without one. */
async function runWithEachFault(kind, operation, checkResult) {
  let storage = await createPopulatedStorage();
  const initialRecords = await readStoredRecords(storage);
  let rejectionCount = 0;
  for (let callIndex = 0; ; callIndex++) {
    const fault = injectFault(storage, kind, callIndex);
    const [{ status }] = await Promise.allSettled([operation(fault.storage)]);
    await checkResult({ storage, initialRecords, isRejected: status === 'rejected', label: `call ${callIndex}` });
    if (!fault.isReached()) {
      expect(status).toBe('fulfilled');
      expect(rejectionCount).toBeGreaterThan(0);
      return;
    }
    if (status === 'rejected') rejectionCount++;
    else storage = await createPopulatedStorage();
  }
}

describe.each(FAULT_KINDS)('%s at each step', (kind) => {
  test.each(Object.entries(WRITES))('%s leaves no row without its complete file', (_name, write) =>
    runWithEachFault(kind, write, async ({ storage, initialRecords, isRejected, label }) => {
      const { rows, fileHashes } = await readStoredRecords(storage);
      const referencedPaths = new Set(await listReferencedPaths(storage.database));
      const initialPaths = new Set(Object.keys(initialRecords.fileHashes));
      for (const path of referencedPaths) {
        if (initialPaths.has(path)) expect(fileHashes[path], label).toBe(initialRecords.fileHashes[path]);
        else expect(storage.files.get(path), label).toEqual(CONTENT);
      }
      if (!isRejected) return expect(referencedPaths, label).not.toEqual(initialPaths);
      expect(referencedPaths, label).toEqual(initialPaths);
      if (kind !== 'termination') expect(fileHashes, label).toEqual(initialRecords.fileHashes);
      // A turn is inserted before it is recorded. If it cannot be deleted either, it remains without an `audioPath`.
      if (write !== saveVoiceTurn || kind === 'failure') expect(rows, label).toEqual(initialRecords.rows);
    }),
  );

  test('backup changes no record and leaves no partial archive', () =>
    runWithEachFault(
      kind,
      (storage) => createBackup(storage, { fileName: 'backup.zip' }),
      async ({ storage, initialRecords, isRejected, label }) => {
        expect(storage.files.has('backup-output/backup.zip'), label).toBe(!isRejected);
        if (!isRejected || kind === 'termination') await deleteTemporaryBackupFiles(storage);
        expect(await readStoredRecords(storage), label).toEqual(initialRecords);
      },
    ));

  test('restore leaves exactly the old records if it rejects, and otherwise exactly the new ones', async () => {
    // The archive shares one file with the storage, adds one and lacks others.
    const source = await createPopulatedStorage();
    await deleteDocument(source, documents[0].id);
    await deleteHistory(source, 'all');
    await saveCode(source);
    const archive = await createArchive(source);
    const archivedRecords = await readStoredRecords(source);
    async function restorePickedArchive(storage) {
      storage.files.set(TEMPORARY_URI, archive);
      const reader = await storage.fileStore
        .openTemporaryReader(TEMPORARY_URI)
        .finally(() => storage.files.delete(TEMPORARY_URI));
      await restoreBackup(storage, reader, { confirmRestore: async () => true });
    }
    await runWithEachFault(kind, restorePickedArchive, async ({ storage, initialRecords, isRejected, label }) => {
      // The next start of the app completes a cleanup that the fault interrupted.
      if (!isRejected || kind === 'termination') await deleteTemporaryBackupFiles(storage);
      expect(await readStoredRecords(storage), label).toEqual(isRejected ? initialRecords : archivedRecords);
    });
  });
});

test('SQLITE_FULL reaches the caller, and the files of the rolled back row are deleted', async () => {
  const storage = await createPopulatedStorage();
  const initialRecords = await readStoredRecords(storage);
  // SQLite raises this limit to the current page count.
  await storage.sqlDatabase.executeStatement('PRAGMA max_page_count = 1', []);
  await expect(addPage(storage, { title: 'a'.repeat(100_000) }, SCANNED_PAGE)).rejects.toThrow('disk is full');
  expect(await readStoredRecords(storage)).toEqual(initialRecords);
});
