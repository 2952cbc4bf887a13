import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { IconAction } from "../../../components/IconAction";
import { useRunCommand } from "../../../components/toast/useRunCommand";
import { ToggleSwitch } from "../../../components/ToggleSwitch";
import { Touchable } from "../../../components/Touchable";
import { formatDate } from "../../../core/time/format";
import type { AppNavigation } from "../../../navigation/routes";
import { spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/themes";
import { useTransitionStyle } from "../../../theme/useTransitionStyle";
import { useDerivedValue } from "../hooks/useDerivedValue";
import { selectActiveAlarmCount, selectGroup } from "../rowSelectors";

interface GroupRowProps {
  readonly groupId: string;
}

export function GroupRow({ groupId }: GroupRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation<AppNavigation>();
  const runCommand = useRunCommand();
  const transition = useTransitionStyle();
  const group = useDerivedValue(selectGroup, groupId);
  const activeCount = useDerivedValue(selectActiveAlarmCount, groupId);
  if (!group) return null;

  const offStatus =
    group.resumeDay === null
      ? t("home.group.off")
      : t("home.group.back", { date: formatDate(group.resumeDay, "short") });
  const count = t("home.group.activeCount", { count: activeCount });
  const status = group.enabled ? count : `${count} · ${offStatus}`;
  const optionsLabel = t("home.group.options", { group: group.name });
  const transform = [{ rotate: group.collapsed ? "0deg" : "90deg" }];

  function handleOptions(): void {
    navigation.navigate("GroupOptions", { groupId });
  }

  return (
    <View style={styles.row}>
      <Touchable
        role="button"
        aria-label={`${group.name}, ${status}`}
        aria-expanded={!group.collapsed}
        accessibilityActions={[{ name: "longpress", label: optionsLabel }]}
        onAccessibilityAction={handleOptions}
        onPress={() =>
          void runCommand((runtime) => runtime.setGroupCollapsed(groupId, !group.collapsed))
        }
        onLongPress={handleOptions}
        style={styles.summary}
      >
        <Animated.View style={{ transform, ...transition }}>
          <Icon name="chevron-right" color={colors.onSurfaceVariant} />
        </Animated.View>
        <View style={styles.text}>
          <AppText variant="subtitle">{group.name}</AppText>
          <AppText variant="secondary" color="onSurfaceVariant">
            {/* No-break spaces keep the date on one line. */}
            {status.replace(offStatus, offStatus.replaceAll(" ", "\u00A0"))}
          </AppText>
        </View>
      </Touchable>
      <IconAction
        icon="dots-vertical"
        color={colors.onSurfaceVariant}
        accessibilityLabel={optionsLabel}
        onPress={handleOptions}
      />
      <ToggleSwitch
        value={group.enabled}
        accessibilityLabel={group.name}
        onChange={(enabled) => runCommand((runtime) => runtime.switchGroup(groupId, enabled))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingEnd: spacing.base },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingStart: spacing.md,
  },
  // The text may use the empty margin of the options button.
  text: { flex: 1, marginEnd: -spacing.md - 2 },
});
