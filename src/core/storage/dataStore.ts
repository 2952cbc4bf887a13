import { type AppData, EMPTY_APP_DATA } from "../../models/AppData";
import type { Repository } from "./repository";

/** The database's content in memory. This process is its only writer, so it is read once. */
export interface DataStore {
  /** Does nothing after it has succeeded once. */
  load(): Promise<void>;
  getData(): AppData;
  /** Makes `next` the data only if the write and `beforeCommit` both succeed. */
  commit(next: AppData, beforeCommit: () => Promise<void>): Promise<void>;
  /**
   * Makes `next` the data without writing it; the next successful write includes it. For what no
   * failure can undo, such as an alarm firing or being dismissed.
   */
  record(next: AppData): void;
  /** Writes what was recorded. Makes no database call if nothing was. */
  flush(): Promise<void>;
}

export function createDataStore(repository: Repository): DataStore {
  let isLoaded = false;
  let storedData = EMPTY_APP_DATA;
  let currentData = EMPTY_APP_DATA;

  return {
    async load() {
      if (isLoaded) return;
      storedData = currentData = await repository.load();
      isLoaded = true;
    },

    getData: () => currentData,

    async commit(next, beforeCommit) {
      await repository.save(storedData, next, beforeCommit);
      storedData = currentData = next;
    },

    record(next) {
      currentData = next;
    },

    async flush() {
      await repository.save(storedData, currentData);
      storedData = currentData;
    },
  };
}
