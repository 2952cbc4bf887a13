import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { appSettingsAtom, groupTableAtom, nextRingAtom } from "../../../atoms/snapshotAtoms";
import { useMoment } from "../../../atoms/useMoment";
import { formatCountdown, formatDate, isWeekdayAmbiguous } from "../../../core/time/format";
import { toLocalDateTime } from "../../../core/time/localTime";
import type { TimeOfDay } from "../../../models/Alarm";

interface HeaderContent {
  readonly next: {
    readonly time: TimeOfDay;
    readonly weekday: string;
    /** Present if the alarm is a week or more away, or ends a pause. */
    readonly date: string | null;
  } | null;
  readonly detail: string;
}

export function useHeaderContent(): HeaderContent {
  const { t } = useTranslation();
  const ring = useAtomValue(nextRingAtom);
  const groups = [...useAtomValue(groupTableAtom).values()];
  const { showRemainingTime } = useAtomValue(appSettingsAtom);
  const moment = useMoment(() => (ring && showRemainingTime ? ring.occurrenceMs : null));

  if (!ring) {
    const areAllGroupsOff = groups.length > 0 && groups.every((group) => !group.enabled);
    return {
      next: null,
      detail: t(areAllGroupsOff ? "home.header.allGroupsOff" : "home.header.sleepIn"),
    };
  }

  const time = toLocalDateTime(ring.occurrenceMs, moment.timeZone);
  const isPaused = groups.some((group) => group.name === ring.groupName && !group.enabled);
  const needsDate = isPaused || isWeekdayAmbiguous(time.epochDay, moment);
  const countdown = showRemainingTime && formatCountdown(ring.occurrenceMs - moment.nowMs);
  return {
    next: {
      time,
      weekday: formatDate(time.epochDay, "weekday"),
      date: needsDate ? formatDate(time.epochDay, "short") : null,
    },
    detail: [countdown, ring.groupName].filter(Boolean).join(" · "),
  };
}
