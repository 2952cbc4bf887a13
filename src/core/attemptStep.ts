import type { Logger } from "./platform/services";

/** Runs a step whose failure must not stop the steps after it. Resolves with false if it failed. */
export type AttemptStep = (stepName: string, step: () => Promise<unknown>) => Promise<boolean>;

export function createAttemptStep(logger: Logger): AttemptStep {
  return async (stepName, step) => {
    try {
      await step();
      return true;
    } catch (error) {
      logger.logError(`${stepName} failed`, error);
      return false;
    }
  };
}
