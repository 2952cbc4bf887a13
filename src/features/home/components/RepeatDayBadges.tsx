import { Text, View } from "react-native";

import { formatRepeatDays, WEEKDAY_NAMES } from "../../../core/time/weekdayNames";
import { hasWeekday, NO_REPEAT, type RepeatDays } from "../../../models/RepeatDays";
import { radius, spacing } from "../../../theme/spacing";
import { createThemedStyles } from "../../../theme/themes";
import { fontFamilies, typography } from "../../../theme/typography";

interface RepeatDayBadgesProps {
  readonly repeatDays: RepeatDays;
  readonly isActive: boolean;
}

const BADGE_SIZE = 22;

export function RepeatDayBadges({ repeatDays, isActive }: RepeatDayBadgesProps) {
  const styles = useStyles();
  const selectedStyle = isActive ? styles.selected : styles.dimmed;
  if (repeatDays === NO_REPEAT) {
    return (
      <Text style={[styles.badge, styles.once, selectedStyle]}>{formatRepeatDays(repeatDays)}</Text>
    );
  }
  return (
    <View style={styles.row}>
      {WEEKDAY_NAMES.map(({ weekdayIndex, initial }) => (
        <Text
          key={weekdayIndex}
          style={[
            styles.badge,
            hasWeekday(repeatDays, weekdayIndex) ? selectedStyle : styles.unselected,
          ]}
        >
          {initial}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { maxWidth: 190, flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
  badge: {
    ...typography.caption,
    lineHeight: BADGE_SIZE,
    minWidth: BADGE_SIZE,
    textAlign: "center",
    borderRadius: radius.full,
  },
  once: { alignSelf: "flex-start", paddingHorizontal: spacing.sm + 2 },
  selected: { color: colors.onPrimaryContainer, backgroundColor: colors.primaryContainer },
  dimmed: { color: colors.onSurfaceVariant, backgroundColor: colors.surfaceVariant },
  unselected: { color: colors.onSurfaceVariant, fontFamily: fontFamilies.regular },
}));
