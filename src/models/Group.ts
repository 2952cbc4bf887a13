import type { EpochDay } from "./EpochDay";
import { countCodePoints, normalizeText } from "./text";
import { ValidationError } from "./ValidationError";

export interface Group {
  readonly id: string;
  readonly name: string;
  readonly enabled: boolean;
  /** The date on which a group that is off switches itself on. Null unless the group is paused. */
  readonly resumeDay: EpochDay | null;
  readonly sortOrder: number;
  readonly collapsed: boolean;
  readonly createdAt: string;
}

export const GROUP_NAME_MAX_LENGTH = 30;
export const GROUP_COUNT_LIMIT = 100;

/** Returns the key under which two group names count as equal. */
export function getGroupNameKey(name: string): string {
  // JavaScript has no case folding. Both conversions together map "ß", "ẞ" and "SS" to one key.
  return name.normalize("NFKC").toLowerCase().toUpperCase().normalize("NFKC");
}

/** Returns the normalized `input`, or throws a ValidationError. */
export function parseGroupName(input: string, otherGroups: readonly Group[]): string {
  const name = normalizeText(input);
  const length = countCodePoints(name);
  if (length === 0) {
    throw new ValidationError("nameRequired", "name is empty");
  }
  if (length > GROUP_NAME_MAX_LENGTH) {
    throw new ValidationError(
      "nameTooLong",
      `name has ${length} code points; the limit is ${GROUP_NAME_MAX_LENGTH}`,
    );
  }
  const key = getGroupNameKey(name);
  const duplicate = otherGroups.find((group) => getGroupNameKey(group.name) === key);
  if (duplicate) {
    throw new ValidationError("nameUsed", `name equals that of group ${duplicate.id}`);
  }
  return name;
}

export function sortGroups(groups: Iterable<Group>): Group[] {
  return [...groups].sort((left, right) => left.sortOrder - right.sortOrder);
}
