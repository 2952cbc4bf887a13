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
   * Makes `next` the data even if the write fails; the next successful write then includes it.
   * For what has already happened, such as an alarm firing or being dismissed.
   */
  record(next: AppData): Promise<void>;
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

    async record(next) {
      currentData = next;
      await repository.save(storedData, next);
      storedData = next;
    },
  };
}
