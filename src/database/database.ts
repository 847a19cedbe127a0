import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection, SqlValue } from '../platform/sqlConnection';

/** Builds and runs queries. Repository functions take one as their first parameter. */
export type Executor = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

function createExecutor(executeQuery: SqlConnection['executeQuery']): Executor {
  return drizzle(
    async (sql, parameters: SqlValue[]) => ({ rows: await executeQuery(sql, parameters) }),
    undefined,
    { casing: 'snake_case' },
  );
}

/**
 * One SQLite connection behind one mutex. Without the mutex, a statement issued during another
 * caller's transaction would join that transaction and be discarded by its rollback.
 */
export class Database {
  /** For standalone statements. Awaiting it inside `runTransaction` deadlocks. */
  readonly executor: Executor;

  private readonly transactionExecutor: Executor;
  private readonly mutex = new Mutex();

  constructor(private readonly connection: SqlConnection) {
    this.transactionExecutor = createExecutor((sql, parameters) =>
      connection.executeQuery(sql, parameters),
    );
    this.executor = createExecutor((sql, parameters) =>
      this.mutex.runExclusive(() => connection.executeQuery(sql, parameters)),
    );
  }

  runTransaction<Result>(operation: (transaction: Executor) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      await this.connection.executeQuery('BEGIN IMMEDIATE', []);
      try {
        const result = await operation(this.transactionExecutor);
        await this.connection.executeQuery('COMMIT', []);
        return result;
      } catch (error) {
        // On a full disk SQLite has already rolled back, and ROLLBACK's error would hide `error`.
        await Promise.allSettled([this.connection.executeQuery('ROLLBACK', [])]);
        throw error;
      }
    });
  }
}
