import type { SqlConnection } from "../../src/core/storage/SqlConnection";

/** The part of sql.js that is used here; the package has no type declarations. */
interface SqlJs {
  readonly Database: new () => {
    exec(sql: string): { columns: string[]; values: unknown[][] }[];
    run(sql: string, parameters: string[]): unknown;
  };
}

// `node --jitless` has no WebAssembly. The asm.js build is deprecated, so only that case uses it.
const loadSqlJs: () => Promise<SqlJs> =
  typeof WebAssembly === "undefined"
    ? require("sql.js/dist/sql-asm-memory-growth.js")
    : require("sql.js");

/** Opens a new, empty SQLite database. */
export async function createInMemoryConnection(): Promise<SqlConnection> {
  const { Database } = await loadSqlJs();
  const database = new Database();

  return {
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, parameters) {
      database.run(sql, parameters);
    },
    async getAllAsync<T>(sql: string) {
      const { columns = [], values = [] } = database.exec(sql)[0] ?? {};
      return values.map(
        (row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])) as T,
      );
    },
    // sql.js does not export sqlite3_get_autocommit, but BEGIN fails inside a transaction.
    async isInTransactionAsync() {
      try {
        database.exec("BEGIN; ROLLBACK");
        return false;
      } catch (error) {
        if (String(error).includes("within a transaction")) return true;
        throw error;
      }
    },
  };
}
