import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "../../../components/AppText";
import { useRunCommand } from "../../../components/toast/useRunCommand";
import { Touchable } from "../../../components/Touchable";
import type { WeekEntry } from "../../../core/alarms/weekAhead";
import { formatDate } from "../../../core/time/format";
import type { EpochDay } from "../../../models/EpochDay";
import { MIN_TOUCH_SIZE, radius, spacing } from "../../../theme/spacing";
import { NUMERAL_MAX_FONT_SCALE } from "../../../theme/typography";

interface SkipButtonProps {
  readonly entries: readonly WeekEntry[];
  readonly epochDay: EpochDay;
  /** Names the single entry. Without it the button stands for the whole day. */
  readonly entryName?: string;
}

/** Skips `entries`, or restores them if all are skipped. */
export function SkipButton({ entries, epochDay, entryName }: SkipButtonProps) {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const isSkipped = entries.every((entry) => entry.isSkipped);
  const verb = isSkipped ? "restore" : "skip";
  const action = t(entryName === undefined ? `week.${verb}Day` : `week.${verb}`);
  const date = formatDate(epochDay, "long");

  function handlePress(): void {
    const alarmIds = entries.map(({ alarm }) => alarm.id);
    void runCommand((runtime) => runtime.setDaySkipped(alarmIds, epochDay, !isSkipped));
  }

  return (
    <Touchable
      role="button"
      aria-label={
        entryName === undefined
          ? t("week.dayAction", { action, date })
          : t("week.entryAction", { action, name: entryName, date })
      }
      onPress={handlePress}
      style={styles.button}
    >
      <AppText
        variant="secondaryStrong"
        color="primary"
        maxFontSizeMultiplier={NUMERAL_MAX_FONT_SCALE}
      >
        {action}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    borderRadius: radius.tile,
  },
});
