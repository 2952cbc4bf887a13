import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import type { AppNavigation } from "../../../navigation/routes";
import { MIN_TOUCH_SIZE, spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/themes";
import { useDerivedValue } from "../hooks/useDerivedValue";
import { selectGroup } from "../rowSelectors";

interface EmptyGroupRowProps {
  readonly groupId: string;
}

export function EmptyGroupRow({ groupId }: EmptyGroupRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation<AppNavigation>();
  const group = useDerivedValue(selectGroup, groupId);
  if (!group) return null;

  return (
    <Touchable
      role="button"
      aria-label={t("home.addAlarmTo", { group: group.name })}
      onPress={() => navigation.navigate("AlarmEditor", { groupId })}
      style={styles.row}
    >
      <Icon name="plus" color={colors.primary} />
      <AppText variant="bodyStrong" color="primary">
        {t("home.addAlarm")}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE + spacing.xs,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.md,
  },
});
