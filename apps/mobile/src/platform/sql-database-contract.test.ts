import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createMemoryFileStore } from '../../../../dev/testing/memory-file-store';
import { createNodeSqlDatabase } from '../../../../dev/testing/test-storage';
import { createNativeSqlDatabase } from './native/native-sql-database';
import { runAndClose } from './run-and-close';

const SNAPSHOT_PATH = 'staging/snapshot.sqlite';

const IMPLEMENTATIONS = {
  'node:sqlite'() {
    const fileStore = createMemoryFileStore(new Map());
    return { database: createNodeSqlDatabase(':memory:', fileStore), writeFile: fileStore.writeFile };
  },
  // The facade returns rows only for SELECT, and its default location is the working directory.
  'the native adapter on the Node facade of op-sqlite'() {
    const directory = mkdtempSync(join(tmpdir(), "user's documents "));
    const workingDirectory = process.cwd();
    process.chdir(directory);
    onTestFinished(() => {
      process.chdir(workingDirectory);
      rmSync(directory, { recursive: true });
    });
    const writeFile = (path, content) => {
      mkdirSync(dirname(join(directory, 'files', path)), { recursive: true });
      writeFileSync(join(directory, 'files', path), content);
    };
    return { database: createNativeSqlDatabase(join(directory, 'files')), writeFile };
  },
};

async function readValues(connection) {
  return (await connection.executeStatement('SELECT value FROM items ORDER BY rowid', [])).rows.map((row) => row.value);
}

describe.each(Object.entries(IMPLEMENTATIONS))('%s', (_name, createImplementation) => {
  async function createFixture(values = []) {
    const { database, writeFile } = createImplementation();
    await writeFile(SNAPSHOT_PATH, new Uint8Array());
    await database.executeStatement('CREATE TABLE items (value UNIQUE)', []);
    for (const value of values) await database.executeStatement('INSERT INTO items VALUES (?)', [value]);
    return { database, writeFile };
  }

  test('binds and returns every value type', async () => {
    const values = ["'); DROP TABLE items; -- 緑茶 🙂", '', '0012', null, -1, 1.5, Number.MAX_SAFE_INTEGER];
    expect(await readValues((await createFixture(values)).database)).toEqual(values);
  });

  test('counts changed rows and rolls back a transaction', async () => {
    const { database } = await createFixture([1, 2, 3]);
    await database.executeStatement('BEGIN IMMEDIATE', []);
    const result = await database.executeStatement('DELETE FROM items WHERE value > ?', [1]);
    await database.executeStatement('ROLLBACK', []);
    expect(result).toEqual({ rows: [], changedRowCount: 2 });
    expect(await readValues(database)).toEqual([1, 2, 3]);
  });

  test('rejects with the violated constraint and remains usable', async () => {
    const { database } = await createFixture([1]);
    await expect(database.executeStatement('INSERT INTO items VALUES (1)', [])).rejects.toThrow('UNIQUE constraint');
    expect(await readValues(database)).toEqual([1]);
  });

  test('writes a snapshot that is independent of the database', async () => {
    const { database } = await createFixture([1]);
    await database.writeSnapshot(SNAPSHOT_PATH);
    await database.executeStatement('INSERT INTO items VALUES (2)', []);
    await runAndClose(database.openSnapshot(SNAPSHOT_PATH), async (snapshot) => {
      await snapshot.executeStatement('INSERT INTO items VALUES (3)', []);
      expect(await readValues(snapshot)).toEqual([1, 3]);
    });
    expect(await readValues(database)).toEqual([1, 2]);
  });

  test('rejects a snapshot inside a transaction', async () => {
    const { database } = await createFixture();
    await database.executeStatement('BEGIN IMMEDIATE', []);
    await expect(database.writeSnapshot(SNAPSHOT_PATH)).rejects.toThrow('within a transaction');
  });

  test('rejects a snapshot file that is not a database', async () => {
    const { database, writeFile } = await createFixture();
    await writeFile(SNAPSHOT_PATH, Buffer.alloc(4096, 'text'));
    await expect(runAndClose(database.openSnapshot(SNAPSHOT_PATH), readValues)).rejects.toThrow('not a database');
  });
});
