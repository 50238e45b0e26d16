import { readFileSync } from 'node:fs';

import { SCHEMA_VERSION } from '@/constants/limits';
import { MemoryDatabase } from '@/dev/fakes/MemoryDatabase';
import { createEmptyDataset, TABLE_NAMES } from '@/domain/dataset';
import { createTestServices, getComparableData, TestPhone } from '@/test/TestPhone';

import { listColumns } from './columns';
import { migrateDatabase, MIGRATIONS, NewerSchemaError } from './migrations';
import { addClosedTasks, readLaunchData } from './read';

const INITIAL_DATA = createEmptyDataset('ko');

async function openMigrated(database = new MemoryDatabase()) {
  const connection = await database.open();
  await migrateDatabase(connection, INITIAL_DATA);
  return connection;
}

test('there is one migration per schema version', () => {
  expect(MIGRATIONS).toHaveLength(SCHEMA_VERSION);
});

test('a new database holds the initial data', async () => {
  expect(await readLaunchData(await openMigrated())).toEqual(INITIAL_DATA);
});

test('a failed migration leaves no table behind', async () => {
  const database = new MemoryDatabase();
  database.beforeStatement = (source) => {
    if (source.includes('INSERT INTO deviceState')) throw new Error('SQLITE_FULL');
  };
  await expect(openMigrated(database)).rejects.toThrow('SQLITE_FULL');
  expect(await (await database.open()).getFirstAsync('SELECT name FROM sqlite_schema')).toBeNull();
});

test('a database from a newer version is refused', async () => {
  const database = new MemoryDatabase();
  await (await openMigrated(database)).execAsync('UPDATE settings SET schemaVersion = 2');
  await expect(openMigrated(database)).rejects.toThrow(NewerSchemaError);
});

test('a database from a newer version is only read', async () => {
  const database = new MemoryDatabase();
  await (await openMigrated(database)).execAsync('UPDATE settings SET schemaVersion = 2');
  const statements: string[] = [];
  database.beforeStatement = (source) => statements.push(source);
  await openMigrated(database).catch(() => undefined);
  expect(statements.filter((source) => !/^(SELECT|PRAGMA busy_timeout)/.test(source))).toEqual([]);
});

describe('the schema 1 fixtures', () => {
  const backupBytes = readFileSync('test/fixtures/schema1.json');
  const file = JSON.parse(backupBytes.toString());
  const expected = {
    settings: file.settings,
    ...Object.fromEntries(
      TABLE_NAMES.map((table) => [table, new Map(file[table].map((record) => [record.id, record]))]),
    ),
  };
  const openFixture = () => openMigrated(new MemoryDatabase(readFileSync('test/fixtures/schema1.db')));

  test('use every field', () => {
    const unusedFields = TABLE_NAMES.flatMap((table) =>
      listColumns(table).filter(({ name }) =>
        file[table].every((record) => !record[name] || record[name].length === 0),
      ),
    );
    expect(unusedFields).toEqual([]);
  });

  test('the database opens whole', async () => {
    const connection = await openFixture();
    expect(await addClosedTasks(connection, await readLaunchData(connection))).toMatchObject(expected);
  });

  test('the backup imports whole', async () => {
    const phone = await TestPhone.launch(createTestServices());
    await phone.importBytes(backupBytes, 'replace');
    expect(getComparableData(phone.data)).toEqual(getComparableData(expected));
  });

  test.each([
    "UPDATE tasks SET title = ''",
    "UPDATE tasks SET dueDate = '2027-02-30'",
    'UPDATE tasks SET effortHours = 0.7',
    "UPDATE tasks SET status = 'paused'",
    "UPDATE tasks SET projectId = 'missing'",
    'UPDATE checkpoints SET targetPercent = 101',
    "UPDATE waitingItems SET expectedDate = '2000-01-01'",
    "UPDATE projects SET name = 'Same'",
    'UPDATE settings SET focusHoursPerDay = 13',
  ])('a constraint refuses %s', async (statement) => {
    await expect((await openFixture()).execAsync(statement)).rejects.toThrow('constraint failed');
  });
});
