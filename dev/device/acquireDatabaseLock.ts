const LOCK_NAME = "wakerota.database";
/** After a reload, the previous page can hold the lock for a moment. */
const CONTENTION_DELAY_MS = 1000;

/**
 * The web build of expo-sqlite serves one tab at a time. Resolves once this page holds the lock,
 * which it keeps until it closes. Calls `onContention` if another tab holds it.
 */
export function acquireDatabaseLock(onContention: () => void): Promise<void> {
  const timeout = setTimeout(onContention, CONTENTION_DELAY_MS);
  return new Promise((resolve, reject) => {
    window.navigator.locks
      .request(LOCK_NAME, () => {
        clearTimeout(timeout);
        resolve();
        return new Promise<never>(() => {});
      })
      .catch(reject);
  });
}
