import { View } from "react-native";
import { Calendar, en, registerTranslation } from "react-native-paper-dates";

import { i18n } from "../../../core/i18n/i18n";
import { fromCalendarDate, toCalendarDate } from "../../../core/time/format";
import type { EpochDay } from "../../../models/EpochDay";
import { radius } from "../../../theme/spacing";
import { createThemedStyles } from "../../../theme/themes";

interface MonthCalendarProps {
  readonly selectedDay: EpochDay;
  readonly onSelect: (epochDay: EpochDay) => void;
}

registerTranslation(i18n.language, {
  ...en,
  previous: i18n.t("groups.pause.previousMonth"),
  next: i18n.t("groups.pause.nextMonth"),
});

export function MonthCalendar({ selectedDay, onSelect }: MonthCalendarProps) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Calendar
        mode="single"
        locale={i18n.language}
        startWeekOnMonday
        date={toCalendarDate(selectedDay)}
        onChange={({ date }) => date && onSelect(fromCalendarDate(date))}
      />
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
}));
