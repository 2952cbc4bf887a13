import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";

import { Icon } from "../../../components/Icon";
import { skyColors } from "../../../theme/colors";
import { radius, spacing } from "../../../theme/spacing";
import { typography } from "../../../theme/typography";

interface WaitingBadgeProps {
  readonly count: number;
}

export function WaitingBadge({ count }: WaitingBadgeProps) {
  const { t } = useTranslation();
  return (
    <View aria-live="polite" style={styles.badge}>
      <Icon name="alarm-multiple" size={18} color={skyColors.text} />
      <Text style={styles.text}>{t("ringing.waiting", { count })}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.base,
    borderRadius: radius.full,
    backgroundColor: skyColors.track,
  },
  text: { ...typography.secondary, flexShrink: 1, color: skyColors.text },
});
