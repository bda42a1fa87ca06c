import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { createNodeSqlDatabase } from '../../../../dev/testing/test-storage';
import { MIGRATIONS } from './migrations';
import { NewerDatabaseError, openDatabase } from './open-database';

const directory = mkdtempSync(join(tmpdir(), 'open-database-'));
afterAll(() => rmSync(directory, { recursive: true }));

async function readValues(sqlDatabase, sql) {
  return (await sqlDatabase.executeStatement(sql, [])).rows.flatMap(Object.values);
}

test('configures and migrates a new database', async () => {
  const sqlDatabase = createNodeSqlDatabase(join(directory, 'new.sqlite'));
  await openDatabase(sqlDatabase);
  const pragmas = 'SELECT * FROM pragma_user_version, pragma_journal_mode, pragma_synchronous, pragma_foreign_keys';
  expect(await readValues(sqlDatabase, pragmas)).toEqual([MIGRATIONS.length, 'wal', 2, 1]);
});

test('rolls back a failed migration together with its version', async () => {
  const sqlDatabase = createNodeSqlDatabase();
  await expect(
    openDatabase(sqlDatabase, [['CREATE TABLE first (id)'], ['CREATE TABLE second (id)', 'INVALID']]),
  ).rejects.toThrow('syntax error');
  expect(await readValues(sqlDatabase, 'SELECT name, user_version FROM sqlite_master, pragma_user_version')).toEqual([
    'first',
    1,
  ]);
});

test('leaves a newer database unchanged', async () => {
  const path = join(directory, 'newer.sqlite');
  await createNodeSqlDatabase(path).executeStatement('PRAGMA user_version = 99', []);
  const content = readFileSync(path);
  await expect(openDatabase(createNodeSqlDatabase(path))).rejects.toThrow(NewerDatabaseError);
  expect(readFileSync(path)).toEqual(content);
});

test('leaves a corrupt database unchanged', async () => {
  const path = join(directory, 'corrupt.sqlite');
  const content = Buffer.alloc(4096, 'corrupt');
  writeFileSync(path, content);
  await expect(openDatabase(createNodeSqlDatabase(path))).rejects.toThrow('not a database');
  expect(readFileSync(path)).toEqual(content);
});
