import { setImmediate } from 'node:timers/promises';

import { NodeSqlConnection } from '../../../test/fakeAdapters/nodeSqlConnection';
import { getErrorCode } from '../../core/errors';
import { upsertRows } from '../bulkUpsert';
import migrations from '../migrations/statements.json';
import { openDatabase } from '../openDatabase';
import { getPreference, setPreference } from '../repositories/preferences';
import { projects } from '../tables/projects';

function readPragma(connection, name) {
  return connection.sqlite.pragma(name, { simple: true });
}

describe('runTransaction', () => {
  async function writeThenFail(transaction) {
    await setPreference(transaction, 'inside', 'written');
    await setImmediate();
    throw new Error('operation failed');
  }

  it('rolls back when its operation throws', async () => {
    const database = await openDatabase(new NodeSqlConnection());

    await expect(database.runTransaction(writeThenFail)).rejects.toThrow('operation failed');

    expect(await getPreference(database.executor, 'inside')).toBeNull();
  });

  it.each([
    ['statement', (database) => setPreference(database.executor, 'outside', 'kept')],
    [
      'transaction',
      (database) =>
        database.runTransaction((transaction) => setPreference(transaction, 'outside', 'kept')),
    ],
  ])('does not roll back a concurrent %s', async (_kind, writeValue) => {
    const database = await openDatabase(new NodeSqlConnection());

    await Promise.allSettled([database.runTransaction(writeThenFail), writeValue(database)]);

    expect(await getPreference(database.executor, 'outside')).toBe('kept');
  });

  describe('on a full disk', () => {
    async function overfillDatabase() {
      const connection = new NodeSqlConnection();
      const database = await openDatabase(connection);
      connection.sqlite.pragma(`max_page_count = ${readPragma(connection, 'page_count')}`);
      const error = await database
        .runTransaction((transaction) => setPreference(transaction, 'large', 'x'.repeat(100_000)))
        .catch((cause) => cause);
      return { database, error };
    }

    it('fails with storage_full', async () => {
      const { error } = await overfillDatabase();

      expect(getErrorCode(error)).toBe('storage_full');
    });

    it('leaves the database usable', async () => {
      const { database } = await overfillDatabase();

      await database.runTransaction((transaction) => setPreference(transaction, 'small', 'kept'));

      expect(await getPreference(database.executor, 'small')).toBe('kept');
    });
  });
});

describe('openDatabase', () => {
  it.each([
    ['user_version', migrations.length],
    ['foreign_keys', 1],
    ['synchronous', 2],
  ])('sets %s to %i', async (name, expectedValue) => {
    const connection = new NodeSqlConnection();
    connection.sqlite.exec('PRAGMA foreign_keys = OFF; PRAGMA synchronous = OFF');

    await openDatabase(connection);

    expect(readPragma(connection, name)).toBe(expectedValue);
  });

  it('keeps the data of a database that is already migrated', async () => {
    const connection = new NodeSqlConnection();
    await setPreference((await openDatabase(connection)).executor, 'key', 'kept');

    const { executor } = await openDatabase(connection);

    expect(await getPreference(executor, 'key')).toBe('kept');
  });

  it('applies no part of a migration that fails', async () => {
    const connection = new NodeSqlConnection();
    connection.sqlite.exec('CREATE TABLE surveys (id)');

    await expect(openDatabase(connection)).rejects.toThrow('surveys');

    expect(await connection.executeQuery('SELECT name FROM sqlite_schema', [])).toEqual([
      ['surveys'],
    ]);
    expect(readPragma(connection, 'user_version')).toBe(0);
  });

  it('refuses a database from a newer release', async () => {
    const connection = new NodeSqlConnection();
    connection.sqlite.pragma(`user_version = ${migrations.length + 1}`);

    await expect(openDatabase(connection)).rejects.toMatchObject({ code: 'database_too_new' });
  });
});

describe('upsertRows', () => {
  const project = {
    id: '1',
    name: 'Ridge fire',
    extent: [150.1, -35.8, 150.3, -35.6],
    role: 'admin',
    isMember: false,
  };

  it.each(['007', 'null', '{"a":1}', `O'Neil "shed"\\\n`, 'Nguyễn 🔥'])(
    'stores the text %j unchanged',
    async (name) => {
      const { executor } = await openDatabase(new NodeSqlConnection());

      await upsertRows(executor, projects, [{ ...project, name }]);

      expect(await executor.select().from(projects)).toEqual([
        { ...project, name, pullCursor: null },
      ]);
    },
  );

  it('updates only the columns that the rows have', async () => {
    const { executor } = await openDatabase(new NodeSqlConnection());
    await upsertRows(executor, projects, [{ ...project, pullCursor: '42' }]);

    await upsertRows(executor, projects, [{ ...project, name: 'Renamed' }]);

    expect(await executor.select().from(projects)).toMatchObject([
      { name: 'Renamed', pullCursor: '42' },
    ]);
  });
});
