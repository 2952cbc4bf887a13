import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";

import { is24HourAtom } from "../../../atoms/snapshotAtoms";
import { useMoment } from "../../../atoms/useMoment";
import { TimeText } from "../../../components/TimeText";
import { formatDate, formatTimeOfDay } from "../../../core/time/format";
import { toLocalDateTime } from "../../../core/time/localTime";
import { getMinuteOfDay, type TimeOfDay } from "../../../models/Alarm";
import { skyColors } from "../../../theme/colors";
import { typography } from "../../../theme/typography";
import { useWindowShape } from "../../../theme/useWindowShape";

export interface RingingClockProps {
  readonly label: string;
  readonly detail: string;
  /** Shown when it differs from the current time. */
  readonly alarmTime?: TimeOfDay;
  readonly isCompact: boolean;
}

export function RingingClock({ label, detail, alarmTime, isCompact }: RingingClockProps) {
  const { t } = useTranslation();
  const { isShort, isNarrow, isLandscape } = useWindowShape();
  const is24Hour = useAtomValue(is24HourAtom);
  const { nowMs, timeZone } = useMoment();
  const now = toLocalDateTime(nowMs, timeZone);
  const setFor =
    alarmTime &&
    getMinuteOfDay(alarmTime) !== getMinuteOfDay(now) &&
    t("ringing.setFor", { time: formatTimeOfDay(alarmTime, is24Hour) });
  const largeVariant = is24Hour && !isNarrow ? "ringingTime" : "narrowRingingTime";

  return (
    <View accessible>
      {(!isShort || isLandscape) && (
        <Text style={[typography.body, styles.secondary]}>{formatDate(now.epochDay, "long")}</Text>
      )}
      <TimeText
        time={now}
        variant={isCompact || (isNarrow && !is24Hour) ? "compactRingingTime" : largeVariant}
        style={styles.primary}
      />
      <Text style={[isShort ? typography.subtitle : typography.headline, styles.primary]}>
        {label}
      </Text>
      <Text style={[typography.body, styles.secondary]}>{detail}</Text>
      {setFor && <Text style={[typography.body, styles.secondary]}>{setFor}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  primary: { textAlign: "center", color: skyColors.text },
  secondary: { textAlign: "center", color: skyColors.secondaryText },
});
