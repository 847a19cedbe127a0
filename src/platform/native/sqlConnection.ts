import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '../sqlConnection';

export async function openSqlConnection(databaseName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(databaseName);
  return {
    async executeQuery(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        // Rows as objects would merge the same-named columns of a join.
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
