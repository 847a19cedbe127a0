import { AppError } from '../core/errors';
import type { SqlConnection } from '../platform/sqlConnection';
import { Database } from './database';
import migrations from './migrations/statements.json';

const PRAGMAS = [
  'busy_timeout = 5000',
  'journal_mode = WAL',
  'synchronous = FULL',
  'foreign_keys = ON',
];

/** Configures `connection` and applies the migrations after its `user_version`. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  for (const pragma of PRAGMAS) {
    await connection.executeQuery(`PRAGMA ${pragma}`, []);
  }

  const [versionRow] = await connection.executeQuery('PRAGMA user_version', []);
  let version = Number(versionRow?.[0]);
  if (version > migrations.length) {
    const detail = `user_version=${version} exceeds migration count=${migrations.length}`;
    throw new AppError('database_too_new', detail);
  }

  const database = new Database(connection);
  for (const statements of migrations.slice(version)) {
    version += 1;
    await database.runTransaction(async (transaction) => {
      for (const statement of [...statements, `PRAGMA user_version = ${version}`]) {
        await transaction.run(statement);
      }
    });
  }
  return database;
}
