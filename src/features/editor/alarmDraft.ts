import type { AppSnapshot } from "../../core/AppRuntime";
import {
  type Alarm,
  type AlarmFields,
  DEFAULT_ALARM_FIELDS,
  LABEL_MAX_LENGTH,
  pickAlarmFields,
  type TimeOfDay,
} from "../../models/Alarm";
import { sortGroups } from "../../models/Group";
import { countCodePoints, normalizeText } from "../../models/text";
import { parseTypedTime, toTypedTime, type TypedTime } from "./typedTime";

/** The editor's fields, which may be invalid while the user types. */
export interface AlarmDraft extends Omit<AlarmFields, keyof TimeOfDay | "label"> {
  readonly typedTime: TypedTime;
  readonly label: string;
  /** Null until a group exists. */
  readonly groupId: string | null;
}

export function createDraft(
  snapshot: AppSnapshot,
  alarm: Alarm | undefined,
  originGroupId: string | undefined,
): AlarmDraft {
  const { hour, minute, label, ...fields } = pickAlarmFields(alarm ?? DEFAULT_ALARM_FIELDS);
  return {
    ...fields,
    typedTime: toTypedTime({ hour, minute }, snapshot.is24Hour),
    label: label ?? "",
    groupId: alarm?.groupId ?? originGroupId ?? getDefaultGroupId(snapshot),
  };
}

/** Returns the fields to save, or null if a field shows an error. */
export function parseDraft(draft: AlarmDraft): AlarmFields | null {
  const time = parseTypedTime(draft.typedTime);
  if (!time || getLabelLength(draft) > LABEL_MAX_LENGTH) return null;
  return pickAlarmFields({ ...draft, ...time, label: normalizeText(draft.label) });
}

export function getLabelLength({ label }: Pick<AlarmDraft, "label">): number {
  return countCodePoints(normalizeText(label));
}

/** The group that was used last if it is on, else the first that is on, else the first. */
function getDefaultGroupId({ groups, settings }: AppSnapshot): string | null {
  const sortedGroups = sortGroups(groups.values());
  const enabledGroups = sortedGroups.filter((group) => group.enabled);
  const lastGroup = enabledGroups.find((group) => group.id === settings.lastGroupId);
  return (lastGroup ?? enabledGroups[0] ?? sortedGroups[0])?.id ?? null;
}
