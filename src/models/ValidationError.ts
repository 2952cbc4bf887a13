export type ValidationErrorCode =
  | "nameRequired"
  | "nameTooLong"
  | "nameUsed"
  | "labelTooLong"
  | "dateNotInFuture"
  | "groupLimit"
  | "alarmLimit"
  | "groupNotFound"
  | "alarmNotFound";

/** A command that the rules reject. `code` selects the text that the user sees. */
export class ValidationError extends Error {
  override readonly name = "ValidationError";

  constructor(
    readonly code: ValidationErrorCode,
    message: string,
  ) {
    super(message);
  }
}
