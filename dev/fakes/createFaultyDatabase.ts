import type { SqlConnection } from "../../src/core/storage/SqlConnection";
import type { DatabaseFault, PhoneState } from "./PhoneState";

export interface FaultyDatabase {
  readonly openConnection: () => Promise<SqlConnection>;
  /** "nextWrite" clears itself after one failure; every other fault lasts until "none". */
  setFault(fault: DatabaseFault): void;
}

export class SimulatedDatabaseError extends Error {
  override readonly name = "SimulatedDatabaseError";
}

/** Wraps a database so that its reads and writes fail on demand. ROLLBACK always succeeds. */
export function createFaultyDatabase(
  state: PhoneState,
  openConnection: () => Promise<SqlConnection>,
): FaultyDatabase {
  function throwOnFault(...faults: DatabaseFault[]): void {
    const fault = state.databaseFault;
    if (!faults.includes(fault)) return;
    if (fault === "nextWrite") state.databaseFault = "none";
    throw new SimulatedDatabaseError(`simulated disk I/O error: databaseFault is "${fault}"`);
  }

  return {
    setFault(fault) {
      state.databaseFault = fault;
    },

    async openConnection() {
      throwOnFault("open");
      const connection = await openConnection();
      return {
        execAsync: (sql) => connection.execAsync(sql),
        isInTransactionAsync: () => connection.isInTransactionAsync(),
        async runAsync(sql, parameters) {
          throwOnFault("nextWrite", "writes", "open");
          return connection.runAsync(sql, parameters);
        },
        async getAllAsync<T>(sql: string) {
          throwOnFault("reads", "open");
          return connection.getAllAsync<T>(sql);
        },
      };
    },
  };
}
