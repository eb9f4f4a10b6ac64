import { getTableColumns } from 'drizzle-orm';

import { insertPart, insertProject } from '../../test/factories';
import { createNodeConnection } from '../../test/nodeConnection';
import { createTestDatabase } from '../../test/testDatabase';
import { RECORD_TYPES } from '../domain/records';
import { RECORD_SCHEMAS } from '../domain/recordSchemas';
import { applyMigrations } from './migrate';
import { getRecordColumns, selectRecords } from './readRecords';
import * as localTables from './schema/localTables';
import { RECORD_TABLES } from './schema/recordTables';
import * as syncTables from './schema/syncTables';

test.each(RECORD_TYPES)('the table of %s has exactly the fields of its schema', (type) => {
  expect(Object.keys(getRecordColumns(RECORD_TABLES[type])).sort()).toEqual(
    Object.keys(RECORD_SCHEMAS[type].shape).sort(),
  );
});

test.each(Object.entries({ ...RECORD_TABLES, ...localTables, ...syncTables }))(
  'the migrations create every column of %s',
  async (_name, table) => {
    const database = await createTestDatabase();
    expect(await database.read(({ orm }) => orm.select(getTableColumns(table)).from(table).limit(0))).toEqual([]);
  },
);

test('a failed migration leaves the schema of the previous one', async () => {
  const connection = createNodeConnection();

  await expect(
    applyMigrations(connection, [['CREATE TABLE first (id)'], ['CREATE TABLE second (id)', 'INVALID']]),
  ).rejects.toThrow();

  expect(await connection.execute('SELECT name FROM sqlite_schema')).toEqual([['first']]);
});

test('applyMigrations runs only the pending migrations', async () => {
  const connection = createNodeConnection();
  const firstMigration = ['CREATE TABLE first (id)', 'INSERT INTO first VALUES (7)'];
  await applyMigrations(connection, [firstMigration]);

  await applyMigrations(connection, [firstMigration, ['ALTER TABLE first ADD name']]);

  expect(await connection.execute('SELECT * FROM first')).toEqual([[7, null]]);
});

test('applyMigrations refuses a database from a newer version', async () => {
  const connection = createNodeConnection();
  await connection.execute('PRAGMA user_version = 2');

  await expect(applyMigrations(connection, [[]])).rejects.toThrow('user_version 2 exceeds the migration count 1');
});

test('a failed history write rolls back the part', async () => {
  const database = await createTestDatabase();
  const project = await insertProject(database);
  database.connection.failingPattern = /INTO "modifications"/;

  await expect(insertPart(database, project.id)).rejects.toThrow('disk is full');

  expect(await database.read((reader) => selectRecords(reader, 'part', {}))).toEqual([]);
});

test('a failed commit notifies no listener', async () => {
  const database = await createTestDatabase();
  const listener = jest.fn();
  database.subscribe(listener);
  database.connection.failingPattern = /COMMIT/;

  await expect(insertProject(database)).rejects.toThrow();

  expect(listener).not.toHaveBeenCalled();
});
