import { useRef } from "react";

import type { AppRuntime } from "../../core/AppRuntime";
import { ValidationError, type ValidationErrorCode } from "../../models/ValidationError";
import { useRunCommand } from "./useRunCommand";

type SubmitCommand = (
  command: (runtime: AppRuntime) => Promise<void>,
  /** Shows a rejection inline instead of as a toast. */
  onRejected?: (code: ValidationErrorCode) => void,
) => void;

/** Runs the command that completes a form. Only a failure allows it again, so a double tap saves once. */
export function useSubmitCommand(): SubmitCommand {
  const runCommand = useRunCommand();
  const isSubmitted = useRef(false);

  return (command, onRejected) => {
    if (isSubmitted.current) return;
    isSubmitted.current = true;
    void runCommand(async (runtime) => {
      try {
        await command(runtime);
      } catch (error) {
        isSubmitted.current = false;
        if (!(onRejected && error instanceof ValidationError)) throw error;
        onRejected(error.code);
      }
    });
  };
}
