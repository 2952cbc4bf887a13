import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { alarmTableAtom, groupTableAtom, is24HourAtom } from "../../../atoms/snapshotAtoms";
import { useMoment } from "../../../atoms/useMoment";
import { AppText } from "../../../components/AppText";
import { FieldError } from "../../../components/FieldError";
import { FormButtons } from "../../../components/FormButtons";
import { RadioRow } from "../../../components/RadioRow";
import { ScreenFrame } from "../../../components/ScreenFrame";
import { ScrollContent } from "../../../components/ScrollContent";
import { SectionCard } from "../../../components/SectionCard";
import { TitleBar } from "../../../components/TitleBar";
import { useSubmitCommand } from "../../../components/toast/useSubmitCommand";
import { formatValidationError } from "../../../core/i18n/formatValidationError";
import { formatDate, formatOccurrence } from "../../../core/time/format";
import { getToday } from "../../../core/time/Moment";
import { getGroup, listGroupAlarms } from "../../../models/AppData";
import type { ScreenProps } from "../../../navigation/routes";
import { spacing } from "../../../theme/spacing";
import { useWindowShape } from "../../../theme/useWindowShape";
import { MonthCalendar } from "../components/MonthCalendar";
import { getFirstRingMs, getPausePresets } from "../pausePreview";

const PRESET_KEYS = ["nextMonday", "inAWeek"] as const;

export function PauseGroupScreen({ navigation, route }: ScreenProps<"PauseGroup">) {
  const { groupId } = route.params;
  const { t } = useTranslation();
  const submitCommand = useSubmitCommand();
  const { isLandscape } = useWindowShape();
  const moment = useMoment();
  const is24Hour = useAtomValue(is24HourAtom);
  const groups = useAtomValue(groupTableAtom);
  const alarms = listGroupAlarms({ alarms: useAtomValue(alarmTableAtom) }, groupId);
  // The titles describe the group as it was when the screen opened.
  const [group] = useState(() => getGroup({ groups }, groupId));
  const today = getToday(moment);
  const presets = getPausePresets(today);
  const [resumeDay, setResumeDay] = useState(group.resumeDay ?? presets.nextMonday);
  // On a Monday both presets are the same date.
  const [presetKey, setPresetKey] = useState<(typeof PRESET_KEYS)[number]>("nextMonday");

  const isValid = resumeDay > today;
  const firstRingMs = getFirstRingMs(alarms, { ...group, enabled: false, resumeDay }, moment);
  const result =
    firstRingMs === null
      ? t("groups.pause.noAlarms", { date: formatDate(resumeDay, "short") })
      : t("groups.pause.nextRing", {
          occurrence: formatOccurrence(firstRingMs, moment, is24Hour, true),
        });

  function handleConfirm(): void {
    submitCommand(async (runtime) => {
      await runtime.pauseGroup(groupId, resumeDay);
      navigation.popTo("Home");
    });
  }

  const footer = (
    <>
      <View
        collapsable={false}
        aria-live="polite"
        style={isLandscape ? styles.inlineResult : styles.result}
      >
        {isValid ? (
          <AppText variant="bodyStrong" style={styles.centered}>
            {result}
          </AppText>
        ) : (
          <FieldError message={formatValidationError("dateNotInFuture")} style={styles.centered} />
        )}
      </View>
      <FormButtons
        confirmLabel={t(group.enabled ? "groups.pause.pause" : "groups.pause.setDate")}
        isConfirmDisabled={!isValid}
        onConfirm={handleConfirm}
        onCancel={() => navigation.goBack()}
      />
    </>
  );

  return (
    <ScreenFrame footer={footer}>
      <TitleBar
        title={t(group.enabled ? "groups.pause.pauseTitle" : "groups.pause.turnOnTitle")}
        onBack={() => navigation.goBack()}
      />
      <ScrollContent>
        <AppText color="onSurfaceVariant" style={styles.explanation}>
          {t("groups.pause.explanation", { group: group.name })}
        </AppText>
        <SectionCard>
          {PRESET_KEYS.map((key) => (
            <RadioRow
              key={key}
              label={t(`groups.pause.${key}`)}
              detail={formatDate(presets[key], "short")}
              isSelected={key === presetKey && resumeDay === presets[key]}
              onPress={() => {
                setPresetKey(key);
                setResumeDay(presets[key]);
              }}
            />
          ))}
        </SectionCard>
        <MonthCalendar selectedDay={resumeDay} onSelect={setResumeDay} />
      </ScrollContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  explanation: { marginHorizontal: spacing.md },
  result: { width: "100%", paddingBottom: spacing.sm },
  inlineResult: { flexGrow: 1, justifyContent: "center" },
  centered: { textAlign: "center" },
});
