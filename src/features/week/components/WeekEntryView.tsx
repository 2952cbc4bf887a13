import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { is24HourAtom, timeZoneAtom } from "../../../atoms/snapshotAtoms";
import { AppText } from "../../../components/AppText";
import { TimeText } from "../../../components/TimeText";
import type { WeekEntry } from "../../../core/alarms/weekAhead";
import { formatTimeOfDay } from "../../../core/time/format";
import { toLocalDateTime } from "../../../core/time/localTime";
import { spacing } from "../../../theme/spacing";
import { createThemedStyles } from "../../../theme/themes";
import { fontFamilies } from "../../../theme/typography";
import { isSkippable } from "../weekItems";
import { SkipButton } from "./SkipButton";

interface WeekEntryViewProps {
  readonly entry: WeekEntry;
}

export function WeekEntryView({ entry }: WeekEntryViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const is24Hour = useAtomValue(is24HourAtom);
  const { alarm, group, isSkipped } = entry;
  // Differs from the alarm's own time inside a daylight-saving gap.
  const time = toLocalDateTime(entry.instantMs, useAtomValue(timeZoneAtom));
  const label = alarm.label ?? t("ringing.defaultLabel");

  return (
    <>
      <View accessible style={styles.summary}>
        <TimeText
          time={time}
          variant="smallTime"
          style={[isSkipped ? styles.skippedTime : styles.time, !is24Hour && styles.wideTime]}
        />
        <View style={styles.text}>
          <AppText
            variant="secondary"
            color={isSkipped ? "onSurfaceVariant" : "onSurface"}
            numberOfLines={2}
          >
            {label}
          </AppText>
          <AppText variant="secondary" color="onSurfaceVariant" numberOfLines={1}>
            {isSkipped ? t("week.skipped") : group.name}
          </AppText>
        </View>
      </View>
      <View style={styles.action}>
        {isSkippable(entry) ? (
          <SkipButton
            entries={[entry]}
            epochDay={entry.epochDay}
            entryName={`${formatTimeOfDay(time, is24Hour)} ${label}`}
          />
        ) : (
          <AppText variant="secondary" color="onSurfaceVariant" style={styles.once}>
            {t("alarm.once")}
          </AppText>
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.base,
    paddingVertical: spacing.xs,
  },
  time: { color: colors.onSurface },
  skippedTime: {
    color: colors.onSurfaceVariant,
    fontFamily: fontFamilies.light,
    textDecorationLine: "line-through",
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 72 },
  // The width of "10:00 PM" and a margin, so that all lines of a 12-hour week wrap alike.
  wideTime: { minWidth: 104 },
  action: { minWidth: 76, alignItems: "flex-end" },
  once: { paddingHorizontal: spacing.md },
}));
