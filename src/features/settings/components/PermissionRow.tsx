import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { ListRow } from "../../../components/ListRow";
import { PERMISSION_ICONS } from "../../../components/permissionIcons";
import { useRunCommand } from "../../../components/toast/useRunCommand";
import type { PermissionKind } from "../../../models/Permission";
import { spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/themes";

interface PermissionRowProps {
  readonly kind: PermissionKind;
  readonly isGranted: boolean;
}

export function PermissionRow({ kind, isGranted }: PermissionRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const runCommand = useRunCommand();
  const title = t(`permissions.kinds.${kind}.title`);
  const statusColor = isGranted ? "success" : "error";

  return (
    <ListRow icon={PERMISSION_ICONS[kind]}>
      <View style={styles.content}>
        <View accessible style={styles.text}>
          <AppText>{title}</AppText>
          <View style={styles.status}>
            <Icon
              name={isGranted ? "check-circle" : "alert-circle"}
              size={16}
              color={colors[statusColor]}
            />
            <AppText variant="secondary" color={statusColor}>
              {t(isGranted ? "permissions.allowed" : "permissions.notAllowed")}
            </AppText>
          </View>
        </View>
        <AppButton
          isCompact
          kind={isGranted ? "text" : "filled"}
          label={t("permissions.openSettings")}
          accessibilityLabel={t("permissions.openSettingsFor", { permission: title })}
          onPress={() =>
            void runCommand(
              (runtime) => runtime.openPermissionSettings(kind),
              t("errors.settingsPageFailed"),
            )
          }
        />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
  text: { flexShrink: 1, minWidth: 140 },
  status: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
