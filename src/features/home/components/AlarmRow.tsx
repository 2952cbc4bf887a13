import { useNavigation } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { Text, View } from "react-native";

import { is24HourAtom } from "../../../atoms/snapshotAtoms";
import { DISMISS_METHOD_ICONS } from "../../../components/dismissMethodIcons";
import { Icon } from "../../../components/Icon";
import { TimeText } from "../../../components/TimeText";
import { useAlarmToasts } from "../../../components/toast/useAlarmToasts";
import { useRunCommand } from "../../../components/toast/useRunCommand";
import { ToggleSwitch } from "../../../components/ToggleSwitch";
import { Touchable } from "../../../components/Touchable";
import { formatTimeOfDay } from "../../../core/time/format";
import { formatRepeatDays } from "../../../core/time/weekdayNames";
import type { AppNavigation } from "../../../navigation/routes";
import { spacing } from "../../../theme/spacing";
import { createThemedStyles, useColors } from "../../../theme/themes";
import { fontFamilies, typography } from "../../../theme/typography";
import { useDerivedValue } from "../hooks/useDerivedValue";
import { selectAlarm, selectIsAlarmGroupOn, selectSkipsText } from "../rowSelectors";
import { RepeatDayBadges } from "./RepeatDayBadges";
import { SwipeActions } from "./SwipeActions";
import { alarmToDeleteAtom } from "./SwipeDeleteDialog";

interface AlarmRowProps {
  readonly alarmId: string;
}

export function AlarmRow({ alarmId }: AlarmRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const navigation = useNavigation<AppNavigation>();
  const runCommand = useRunCommand();
  const toasts = useAlarmToasts();
  const setAlarmToDelete = useSetAtom(alarmToDeleteAtom);
  const is24Hour = useAtomValue(is24HourAtom);
  const alarm = useDerivedValue(selectAlarm, alarmId);
  const isGroupOn = useDerivedValue(selectIsAlarmGroupOn, alarmId);
  const skipsText = useDerivedValue(selectSkipsText, alarmId);
  if (!alarm) return null;

  const isActive = isGroupOn && alarm.enabled;
  const name = [formatTimeOfDay(alarm, is24Hour), alarm.label].filter(Boolean).join(", ");
  const description = [
    name,
    formatRepeatDays(alarm.repeatDays),
    skipsText,
    t("home.row.dismissBy", { method: t(`alarm.methods.${alarm.dismissMethod}`) }),
    !isGroupOn && t("home.row.groupOff"),
  ];

  const handleCopy = (): void =>
    void runCommand(async (runtime) => toasts.showCopied(await runtime.copyAlarm(alarmId)));
  const handleDelete = (): void => setAlarmToDelete(alarm);
  const handleSwitch = (enabled: boolean): Promise<void> =>
    runCommand(async (runtime) => {
      await runtime.switchAlarm(alarmId, enabled);
      if (enabled) toasts.showIfGroupOff(alarmId);
    });

  return (
    <SwipeActions onCopy={handleCopy} onDelete={handleDelete} style={styles.row}>
      {(isDisplaced) => (
        <>
          <Touchable
            role="button"
            aria-label={description.filter(Boolean).join(", ")}
            accessibilityHint={t("home.row.hint")}
            accessibilityActions={[
              { name: "copyAlarm", label: t("home.row.copyAction") },
              { name: "deleteAlarm", label: t("common.delete") },
            ]}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === "copyAlarm" ? handleCopy() : handleDelete()
            }
            onPress={() => navigation.navigate("AlarmEditor", { alarmId })}
            disabled={isDisplaced}
            style={styles.summary}
          >
            <View style={styles.text}>
              <View style={styles.timeLine}>
                <TimeText
                  time={alarm}
                  variant="rowTime"
                  style={isActive ? styles.time : styles.dimmedTime}
                />
                {alarm.label !== null && <Text style={styles.label}>{alarm.label}</Text>}
              </View>
              <RepeatDayBadges repeatDays={alarm.repeatDays} isActive={isActive} />
              {skipsText !== null && <Text style={styles.skips}>{skipsText}</Text>}
            </View>
            <Icon
              name={DISMISS_METHOD_ICONS[alarm.dismissMethod]}
              size={22}
              color={colors.onSurfaceVariant}
            />
          </Touchable>
          <ToggleSwitch
            value={alarm.enabled}
            isDimmed={!isGroupOn}
            disabled={isDisplaced}
            accessibilityLabel={t("home.row.switch", { name })}
            onChange={handleSwitch}
          />
        </>
      )}
    </SwipeActions>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingEnd: spacing.base,
    backgroundColor: colors.surface,
  },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.md + 2,
    paddingStart: spacing.base + spacing.xs,
    paddingEnd: spacing.md,
  },
  text: { flex: 1, gap: spacing.xs },
  timeLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.md,
  },
  time: { color: colors.onSurface },
  dimmedTime: { color: colors.onSurfaceVariant, fontFamily: fontFamilies.light },
  label: { ...typography.secondary, fontSize: 15, flexShrink: 1, color: colors.onSurfaceVariant },
  skips: { ...typography.secondaryStrong, color: colors.primary },
}));
