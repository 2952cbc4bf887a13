import isEqual from "fast-deep-equal";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { formatDate } from "../../../core/time/format";
import { MIN_TOUCH_SIZE, radius, spacing } from "../../../theme/spacing";
import { createThemedStyles, useColors } from "../../../theme/themes";
import { NUMERAL_MAX_FONT_SCALE } from "../../../theme/typography";
import type { WeekItem } from "../weekItems";
import { SkipButton } from "./SkipButton";
import { WeekEntryView } from "./WeekEntryView";

interface WeekLineProps {
  readonly item: WeekItem;
  readonly isToday: boolean;
  readonly isFirst: boolean;
  readonly isLast: boolean;
}

/** The first line of a day shows its date, and the second its "Skip day". */
export const WeekLine = memo(function WeekLineView({
  item,
  isToday,
  isFirst,
  isLast,
}: WeekLineProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { epochDay, entry, isDayStart, isDayEnd, skippableEntries } = item;

  return (
    <View
      style={[
        styles.line,
        isDayStart && styles.dayStart,
        isDayEnd && styles.dayEnd,
        isFirst ? styles.first : isDayStart && styles.divided,
        isLast && styles.last,
      ]}
    >
      <View style={styles.dateColumn}>
        {isDayStart && (
          <View
            accessible
            role="heading"
            aria-label={formatDate(epochDay, "long")}
            style={styles.date}
          >
            <AppText
              variant="secondary"
              color={isToday ? "primary" : "onSurfaceVariant"}
              maxFontSizeMultiplier={NUMERAL_MAX_FONT_SCALE}
            >
              {isToday ? t("week.today") : formatDate(epochDay, "weekday")}
            </AppText>
            <AppText
              variant="smallTime"
              color={isToday ? "primary" : "onSurface"}
              maxFontSizeMultiplier={NUMERAL_MAX_FONT_SCALE}
            >
              {formatDate(epochDay, "dayOfMonth")}
            </AppText>
          </View>
        )}
        {skippableEntries && skippableEntries.length > 1 && (
          <SkipButton entries={skippableEntries} epochDay={epochDay} />
        )}
      </View>
      {entry ? (
        <WeekEntryView entry={entry} />
      ) : (
        <View style={styles.noAlarms}>
          <Icon name="weather-night" size={20} color={colors.onSurfaceVariant} />
          <AppText color="onSurfaceVariant">{t("week.noAlarms")}</AppText>
        </View>
      )}
    </View>
  );
}, isEqual);

const useStyles = createThemedStyles((colors) => ({
  line: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.surface,
  },
  dayStart: { paddingTop: spacing.md },
  dayEnd: { paddingBottom: spacing.md },
  divided: { borderTopWidth: 1, borderTopColor: colors.outlineVariant },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  dateColumn: { width: 80, alignItems: "flex-start" },
  date: { paddingStart: spacing.md },
  noAlarms: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm },
}));
