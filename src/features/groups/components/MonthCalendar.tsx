import { useWindowDimensions, View } from "react-native";
import { Calendar, en, registerTranslation } from "react-native-paper-dates";

import { PickerTheme } from "../../../components/PickerTheme";
import { i18n } from "../../../core/i18n/i18n";
import { fromCalendarDate, toCalendarDate } from "../../../core/time/format";
import type { EpochDay } from "../../../models/EpochDay";
import { radius, spacing } from "../../../theme/spacing";
import { createThemedStyles } from "../../../theme/themes";

interface MonthCalendarProps {
  readonly selectedDay: EpochDay;
  readonly onSelect: (epochDay: EpochDay) => void;
}

/** Seven days of a fixed size, and the margins of the screen. */
const MIN_INSET_WIDTH = 7 * 46 + 2 * spacing.base;

registerTranslation(i18n.language, {
  ...en,
  previous: i18n.t("groups.pause.previousMonth"),
  next: i18n.t("groups.pause.nextMonth"),
});

export function MonthCalendar({ selectedDay, onSelect }: MonthCalendarProps) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  return (
    <View style={[styles.card, width < MIN_INSET_WIDTH && styles.fullBleed]}>
      <PickerTheme>
        <Calendar
          mode="single"
          locale={i18n.language}
          startWeekOnMonday
          date={toCalendarDate(selectedDay)}
          onChange={({ date }) => date && onSelect(fromCalendarDate(date))}
        />
      </PickerTheme>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The library fills its parent, and draws six weeks at a fixed size.
  card: {
    height: 420,
    borderRadius: radius.card,
    overflow: "hidden",
    backgroundColor: colors.dialog,
  },
  fullBleed: { marginHorizontal: -spacing.base, borderRadius: 0 },
}));
