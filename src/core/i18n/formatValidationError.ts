import { ALARM_COUNT_LIMIT, LABEL_MAX_LENGTH } from "../../models/Alarm";
import { GROUP_COUNT_LIMIT, GROUP_NAME_MAX_LENGTH } from "../../models/Group";
import type { ValidationErrorCode } from "../../models/ValidationError";
import { i18n } from "./i18n";

const LIMITS: Partial<Record<ValidationErrorCode, number>> = {
  nameTooLong: GROUP_NAME_MAX_LENGTH,
  labelTooLong: LABEL_MAX_LENGTH,
  groupLimit: GROUP_COUNT_LIMIT,
  alarmLimit: ALARM_COUNT_LIMIT,
};

export function formatValidationError(code: ValidationErrorCode): string {
  return i18n.t(`errors.validation.${code}`, {
    limit: LIMITS[code]?.toLocaleString(i18n.language),
  });
}
