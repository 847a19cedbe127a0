import { openDatabaseAsync } from 'expo-sqlite';

import { getErrorCode } from '../../../core/errors';
import { openSqlConnection } from '../sqlConnection';

const FULL_DISK_MESSAGE =
  "Call to function 'NativeStatement.runAsync' has been rejected.\n" +
  '→ Caused by: Error code 13: database or disk is full';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openConnection(rows = []) {
  const statement = {
    executeForRawResultAsync: jest.fn(async () => ({ getAllAsync: async () => rows })),
    finalizeAsync: jest.fn(),
  };
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
  return { statement, connection: await openSqlConnection('test.db') };
}

it('returns each row as an array of values', async () => {
  const rows = [
    ['survey-1', 'photo-1'],
    ['survey-2', null],
  ];
  const { connection } = await openConnection(rows);

  expect(await connection.executeQuery('SELECT …', [])).toEqual(rows);
});

it('binds parameters by position', async () => {
  const { connection, statement } = await openConnection();

  await connection.executeQuery('UPDATE …', ['text', -35.7, null]);

  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith(['text', -35.7, null]);
});

describe('a statement that fails on a full disk', () => {
  async function executeOnFullDisk() {
    const { connection, statement } = await openConnection();
    statement.executeForRawResultAsync.mockRejectedValue(new Error(FULL_DISK_MESSAGE));
    // sqlite3_finalize repeats the error of the statement's last step.
    statement.finalizeAsync.mockRejectedValue(new Error(FULL_DISK_MESSAGE));
    const error = await connection.executeQuery('UPDATE …', []).catch((cause) => cause);
    return { error, statement };
  }

  it('has the code storage_full', async () => {
    const { error } = await executeOnFullDisk();

    expect(getErrorCode(error)).toBe('storage_full');
  });

  it('is finalised', async () => {
    const { statement } = await executeOnFullDisk();

    expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
  });
});
