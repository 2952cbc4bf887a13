import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";

import { is24HourAtom } from "../../../atoms/snapshotAtoms";
import { Icon } from "../../../components/Icon";
import { TimeText } from "../../../components/TimeText";
import { Touchable } from "../../../components/Touchable";
import { formatTimeOfDay } from "../../../core/time/format";
import { skyColors } from "../../../theme/colors";
import { MIN_TOUCH_SIZE, radius, spacing } from "../../../theme/spacing";
import { NUMERAL_MAX_FONT_SCALE, type TextVariant, typography } from "../../../theme/typography";
import { useWindowShape } from "../../../theme/useWindowShape";
import { useHeaderContent } from "../hooks/useHeaderContent";
import { getSkyKind, HeaderSky } from "./HeaderSky";

interface NextAlarmHeaderProps {
  readonly onPress: () => void;
}

/** The largest size at which the time stays clear of the sun. */
function getTimeVariant(isNarrow: boolean, is24Hour: boolean): TextVariant {
  if (is24Hour) return isNarrow ? "narrowHeaderTime" : "headerTime";
  return isNarrow ? "rowTime" : "narrowHeaderTime";
}

export function NextAlarmHeader({ onPress }: NextAlarmHeaderProps) {
  const { t } = useTranslation();
  const { isShort, isNarrow } = useWindowShape();
  const is24Hour = useAtomValue(is24HourAtom);
  const { next, detail } = useHeaderContent();

  const caption = [t("home.header.nextAlarm"), next?.date].filter(Boolean).join(" · ");
  const name = next
    ? `${caption}, ${next.weekday} ${formatTimeOfDay(next.time, is24Hour)}, ${detail}`
    : `${t("home.header.noAlarms")}, ${detail}`;

  return (
    <Touchable
      role="button"
      aria-label={name}
      accessibilityHint={t("home.header.opensWeek")}
      onPress={onPress}
      style={[styles.header, isShort ? styles.shortHeader : styles.fullHeader]}
      pressedStyle={styles.pressed}
    >
      <HeaderSky kind={next ? getSkyKind(next.time.hour) : "idle"} hasScenery={!isShort} />
      {!isShort && next && <Text style={[styles.secondary, styles.caption]}>{caption}</Text>}
      <View style={isShort && styles.line}>
        {next ? (
          <TimeText
            time={next.time}
            prefix={isShort ? (next.date ?? next.weekday) : next.weekday}
            variant={isShort ? "title" : getTimeVariant(isNarrow, is24Hour)}
            style={styles.primary}
          />
        ) : (
          <Text
            style={[isShort ? typography.title : styles.noAlarms, styles.primary]}
            maxFontSizeMultiplier={NUMERAL_MAX_FONT_SCALE}
          >
            {t("home.header.noAlarms")}
          </Text>
        )}
        <Text numberOfLines={1} style={[styles.secondary, !isShort && styles.detail]}>
          {detail}
        </Text>
      </View>
      <View style={[styles.weekChip, !isShort && styles.cornerChip]}>
        {!(isShort && isNarrow) && <Text style={styles.chipText}>{t("home.header.week")}</Text>}
        <Icon name="chevron-right" size={18} color={skyColors.text} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: spacing.base, borderRadius: radius.dialog, overflow: "hidden" },
  fullHeader: {
    minHeight: 136,
    justifyContent: "center",
    paddingHorizontal: 22,
    paddingVertical: spacing.base,
  },
  shortHeader: {
    minHeight: MIN_TOUCH_SIZE + spacing.xs,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingStart: spacing.base + spacing.xs,
    paddingEnd: spacing.md,
  },
  pressed: { transform: [{ scale: 0.985 }] },
  line: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.md,
  },
  primary: { color: skyColors.text },
  noAlarms: { ...typography.headerTime, fontSize: 32, lineHeight: 44 },
  secondary: { ...typography.secondary, fontSize: 15, color: skyColors.text },
  caption: { marginEnd: 72, marginBottom: spacing.xs },
  detail: { marginEnd: 68 },
  weekChip: {
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.xs + 1,
    borderRadius: radius.full,
    backgroundColor: skyColors.panel,
  },
  cornerChip: { position: "absolute", top: spacing.md, end: spacing.md },
  chipText: { ...typography.secondary, color: skyColors.text, marginStart: spacing.sm },
});
