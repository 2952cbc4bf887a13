import {
  EVERY_DAY,
  hasWeekday,
  NO_REPEAT,
  type RepeatDays,
  WEEKDAY_INDEXES,
} from "../../models/RepeatDays";
import { i18n } from "../i18n/i18n";
import { formatDate } from "./format";

/** 1970-01-05. */
const FIRST_MONDAY = 4;

/** Monday to Sunday. */
export const WEEKDAY_NAMES = WEEKDAY_INDEXES.map((weekdayIndex) => ({
  weekdayIndex,
  initial: formatDate(FIRST_MONDAY + weekdayIndex, "weekdayInitial"),
  name: formatDate(FIRST_MONDAY + weekdayIndex, "weekdayLong"),
}));

/** "Once", "Every day" or "Monday, Wednesday". */
export function formatRepeatDays(repeatDays: RepeatDays): string {
  if (repeatDays === NO_REPEAT) return i18n.t("alarm.once");
  if (repeatDays === EVERY_DAY) return i18n.t("alarm.everyDay");
  return WEEKDAY_NAMES.filter(({ weekdayIndex }) => hasWeekday(repeatDays, weekdayIndex))
    .map(({ name }) => name)
    .join(", ");
}
