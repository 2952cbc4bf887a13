import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../../components/AppText";
import { Touchable } from "../../../components/Touchable";
import { MIN_TOUCH_SIZE, radius, spacing } from "../../../theme/spacing";
import { createThemedStyles } from "../../../theme/themes";
import { NUMERAL_MAX_FONT_SCALE } from "../../../theme/typography";
import type { DayPeriod } from "../typedTime";

interface PeriodPickerProps {
  readonly period: DayPeriod;
  readonly onChange: (period: DayPeriod) => void;
}

const PERIODS = ["am", "pm"] as const;

export function PeriodPicker({ period, onChange }: PeriodPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t("editor.period")} style={styles.picker}>
      {PERIODS.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-label={t(`time.${option}`)}
          aria-checked={option === period}
          onPress={() => onChange(option)}
          style={[styles.option, option === period && styles.selected]}
        >
          <AppText
            variant="bodyStrong"
            color={option === period ? "onPrimary" : "onSurfaceVariant"}
            maxFontSizeMultiplier={NUMERAL_MAX_FONT_SCALE}
          >
            {t(`time.${option}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: {
    marginStart: spacing.xs,
    borderRadius: radius.tile,
    overflow: "hidden",
    backgroundColor: colors.surfaceVariant,
  },
  option: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  selected: { backgroundColor: colors.primary },
}));
