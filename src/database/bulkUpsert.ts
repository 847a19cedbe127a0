import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Executor } from './database';

/**
 * Inserts `rows`, which all have the same keys, or updates those columns where the id exists.
 *
 * SQLite unpacks the rows from one JSON parameter. The query builder binds each value separately,
 * which is too slow for a page of surveys on an engine without a JIT.
 */
export async function upsertRows<Table extends SQLiteTable>(
  executor: Executor,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) {
    return;
  }
  const keys = Object.keys(getTableColumns(table)).filter((key) => key in firstRow);
  const columns = keys.map(toSnakeCase);
  const values = keys.map((key) => `value ->> '${key}'`);
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);

  // SQLite's grammar requires a WHERE clause between a SELECT and ON CONFLICT.
  await executor.run(sql`
    INSERT INTO ${table} (${sql.raw(columns.join())})
    SELECT ${sql.raw(values.join())} FROM json_each(${JSON.stringify(rows)}) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${sql.raw(assignments.join())}`);
}
