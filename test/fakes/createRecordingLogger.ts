import type { Logger } from "../../src/core/platform/services";

export interface RecordingLogger extends Logger {
  readonly errors: { readonly message: string; readonly cause: unknown }[];
}

export function createRecordingLogger(): RecordingLogger {
  const errors: RecordingLogger["errors"] = [];
  return {
    errors,
    logError(message, cause) {
      errors.push({ message, cause });
    },
  };
}
