import assert from 'node:assert/strict';
import { readBytes, type FileStore } from '@translator-scanner/mobile/src/platform/file-store';
import { runAndClose } from '@translator-scanner/mobile/src/platform/run-and-close';

const CONTENT = Uint8Array.of(0, 1, 2, 254, 255);

async function assertContent(file: Promise<Blob>, expected: Iterable<number>): Promise<void> {
  assert.deepEqual([...(await readBytes(file))], [...expected]);
}

/** Test cases by name, for Vitest and for Jest. Each one works in its own directory. */
export const FILE_STORE_CONTRACT: Record<string, (store: FileStore) => Promise<void>> = {
  async 'writes into new directories and replaces longer content'(store) {
    await store.writeFile('write/nested/file.bin', CONTENT);
    await assertContent(store.openFile('write/nested/file.bin'), CONTENT);
    await store.writeFile('write/nested/file.bin', CONTENT.subarray(1, 3));
    await assertContent(store.openFile('write/nested/file.bin'), [1, 2]);
  },
  async 'distinguishes an empty file from a missing one'(store) {
    await store.writeFile('size/empty.bin', new Uint8Array());
    assert.equal(await store.getFileSize('size/empty.bin'), 0);
    assert.equal(await store.getFileSize('size/missing.bin'), undefined);
    await assert.rejects(store.openFile('size/missing.bin'));
    await assert.rejects(store.openReader('size/missing.bin'));
  },
  async 'truncates a file and writes chunks in order'(store) {
    await store.writeFile('chunks/file.bin', CONTENT);
    await runAndClose(store.openWriter('chunks/file.bin'), async (writer) => {
      for (const chunk of [[7], [], [8, 9]]) await writer.writeChunk(Uint8Array.from(chunk));
    });
    await assertContent(store.openFile('chunks/file.bin'), [7, 8, 9]);
  },
  async 'reads ranges in any order, up to the end of the file'(store) {
    await store.writeFile('ranges/file.bin', CONTENT);
    await runAndClose(store.openReader('ranges/file.bin'), async (reader) => {
      assert.equal(reader.size, 5);
      assert.deepEqual([...(await reader.readRange(3, 10))], [254, 255]);
      assert.deepEqual([...(await reader.readRange(1, 2))], [1, 2]);
      assert.deepEqual([...(await reader.readRange(5, 1))], []);
    });
  },
  async 'moves a file into a new directory and never overwrites one'(store) {
    await store.writeFile('move/source.bin', CONTENT);
    await store.moveFile('move/source.bin', 'move/nested/destination.bin');
    assert.equal(await store.getFileSize('move/source.bin'), undefined);
    await store.writeFile('move/source.bin', Uint8Array.of(9));
    await assert.rejects(store.moveFile('move/source.bin', 'move/nested/destination.bin'));
    await assertContent(store.openFile('move/nested/destination.bin'), CONTENT);
  },
  async 'deletes files and directories, also when they do not exist'(store) {
    const paths = ['delete/file.bin', 'delete/pages/nested/file.bin', 'delete/pages-2/file.bin'];
    for (const path of paths) await store.writeFile(path, CONTENT);
    for (let repetition = 0; repetition < 2; repetition++) {
      await store.deleteFile('delete/file.bin');
      await store.deleteDirectory('delete/pages');
    }
    assert.deepEqual(await Promise.all(paths.map(store.getFileSize)), [undefined, undefined, 5]);
  },
  async 'reads and deletes a file by URI'(store) {
    await store.writeFile('uri/file.bin', CONTENT);
    const uri = await store.getFileUri('uri/file.bin');
    await assertContent(store.openTemporaryFile(uri), CONTENT);
    assert.equal(await runAndClose(store.openTemporaryReader(uri), async ({ size }) => size), 5);
    await store.deleteTemporaryFile(uri);
    await assert.rejects(store.openTemporaryFile(uri));
  },
};
