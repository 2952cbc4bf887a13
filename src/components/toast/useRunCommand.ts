import { Keyboard } from "react-native";

import { useRuntime } from "../../atoms/runtimeAtom";
import type { AppRuntime } from "../../core/AppRuntime";
import { formatValidationError } from "../../core/i18n/formatValidationError";
import { i18n } from "../../core/i18n/i18n";
import { ValidationError } from "../../models/ValidationError";
import { showToast } from "./showToast";

type RunCommand = (
  command: (runtime: AppRuntime) => Promise<void>,
  failureMessage?: string,
) => Promise<void>;

/** Returns a function that runs a command and never rejects: a failure becomes a toast. */
export function useRunCommand(): RunCommand {
  const runtime = useRuntime();
  return async (command, failureMessage) => {
    try {
      await command(runtime);
    } catch (error) {
      // The keyboard would cover the toast.
      Keyboard.dismiss();
      if (error instanceof ValidationError) {
        showToast(formatValidationError(error.code));
      } else {
        runtime.logger.logError("command failed", error);
        showToast(failureMessage ?? i18n.t("errors.saveFailed"));
      }
    }
  };
}
