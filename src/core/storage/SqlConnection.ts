/** The methods of expo-sqlite's `SQLiteDatabase` that the repository uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: string[]): Promise<unknown>;
  getAllAsync<T>(sql: string): Promise<T[]>;
  isInTransactionAsync(): Promise<boolean>;
}

/**
 * Commits if `work` resolves and rolls back otherwise. Unlike `withTransactionAsync`, it rejects
 * with the original cause when SQLite has already rolled back by itself, as it may on a full disk.
 */
export async function runInTransaction(
  connection: SqlConnection,
  work: () => Promise<void>,
): Promise<void> {
  try {
    await connection.execAsync("BEGIN IMMEDIATE");
    await work();
    await connection.execAsync("COMMIT");
  } catch (error) {
    if (await connection.isInTransactionAsync()) await connection.execAsync("ROLLBACK");
    throw error;
  }
}
