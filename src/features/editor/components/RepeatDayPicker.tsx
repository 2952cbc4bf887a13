import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../../components/AppText";
import { Touchable } from "../../../components/Touchable";
import { WEEKDAY_NAMES } from "../../../core/time/weekdayNames";
import { hasWeekday, type RepeatDays, toggleWeekday } from "../../../models/RepeatDays";
import { MIN_TOUCH_SIZE, radius } from "../../../theme/spacing";
import { createThemedStyles } from "../../../theme/themes";

interface RepeatDayPickerProps {
  readonly repeatDays: RepeatDays;
  readonly onChange: (repeatDays: RepeatDays) => void;
}

const SATURDAY_INDEX = 5;
const CHIP_INSET = 3;

export function RepeatDayPicker({ repeatDays, onChange }: RepeatDayPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function renderChip({ weekdayIndex, initial, name }: (typeof WEEKDAY_NAMES)[number]) {
    const isSelected = hasWeekday(repeatDays, weekdayIndex);
    return (
      <Touchable
        key={weekdayIndex}
        role="checkbox"
        aria-label={name}
        aria-checked={isSelected}
        onPress={() => onChange(toggleWeekday(repeatDays, weekdayIndex))}
        style={styles.target}
      >
        <View style={[styles.chip, isSelected && styles.selected]}>
          <AppText variant="bodyStrong" color={isSelected ? "onPrimary" : "onSurfaceVariant"}>
            {initial}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <View role="group" aria-label={t("editor.repeat")} style={styles.row}>
      {WEEKDAY_NAMES.slice(0, SATURDAY_INDEX).map(renderChip)}
      {/* Where seven do not fit, the weekend wraps as one. */}
      <View style={styles.row}>{WEEKDAY_NAMES.slice(SATURDAY_INDEX).map(renderChip)}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  target: { padding: CHIP_INSET, borderRadius: radius.full },
  chip: {
    minWidth: MIN_TOUCH_SIZE - 2 * CHIP_INSET,
    minHeight: MIN_TOUCH_SIZE - 2 * CHIP_INSET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.primary },
}));
