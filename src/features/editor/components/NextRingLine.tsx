import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { groupTableAtom } from "../../../atoms/snapshotAtoms";
import { useMoment } from "../../../atoms/useMoment";
import { AppText } from "../../../components/AppText";
import { getRetainedSkips } from "../../../core/alarms/alarmCommands";
import { formatCountdown, formatDay } from "../../../core/time/format";
import { toLocalDateTime } from "../../../core/time/localTime";
import type { Moment } from "../../../core/time/Moment";
import { getNextOccurrenceMs, type Schedule } from "../../../core/time/occurrence";
import type { Alarm } from "../../../models/Alarm";

interface NextRingLineProps {
  /** The stored alarm, whose skips may still apply. */
  readonly alarm: Alarm | undefined;
  readonly schedule: Schedule;
  readonly groupId: string | null;
}

/** Says when the draft would ring if it were saved now. */
export function NextRingLine({ alarm, schedule, groupId }: NextRingLineProps) {
  const { t } = useTranslation();
  const groups = useAtomValue(groupTableAtom);
  const group = groupId === null ? undefined : groups.get(groupId);
  const skippedDays = alarm && getRetainedSkips(alarm, { ...alarm, ...schedule });

  function getInstantMs({ nowMs, timeZone }: Moment): number {
    return getNextOccurrenceMs(
      { ...schedule, skippedDays, firstDay: group?.resumeDay },
      nowMs,
      timeZone,
    );
  }
  const moment = useMoment(getInstantMs);
  const instantMs = getInstantMs(moment);

  return (
    <AppText variant="secondary" color="onSurfaceVariant" style={styles.line}>
      {group && !group.enabled && group.resumeDay === null
        ? t("editor.groupOff", { group: group.name })
        : t("editor.rings", {
            day: formatDay(toLocalDateTime(instantMs, moment.timeZone).epochDay, moment),
            countdown: formatCountdown(instantMs - moment.nowMs),
          })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  line: { textAlign: "center" },
});
