import Sqlite from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '../../src/platform/sqlConnection';

/** Real SQLite, in memory unless `filePath` is given. */
export class NodeSqlConnection implements SqlConnection {
  readonly sqlite: Sqlite.Database;

  constructor(filePath = ':memory:') {
    this.sqlite = new Sqlite(filePath);
  }

  async executeQuery(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]> {
    const statement = this.sqlite.prepare<SqlValue[], SqlValue[]>(sql);
    if (statement.reader) {
      return statement.raw().all(...parameters);
    }
    statement.run(...parameters);
    return [];
  }

  discardOpenTransaction(): void {
    if (this.sqlite.inTransaction) {
      this.sqlite.exec('ROLLBACK');
    }
  }
}
