import { useAtomValue } from "jotai";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { appSettingsAtom, permissionGrantsAtom } from "../../../atoms/snapshotAtoms";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { ListRow } from "../../../components/ListRow";
import { PERMISSION_ICONS } from "../../../components/permissionIcons";
import { ScreenFrame } from "../../../components/ScreenFrame";
import { SectionCard } from "../../../components/SectionCard";
import { useRunCommand } from "../../../components/toast/useRunCommand";
import {
  listMissingPermissions,
  listRequiredPermissions,
  type PermissionKind,
} from "../../../models/Permission";
import type { ScreenProps } from "../../../navigation/routes";
import { spacing } from "../../../theme/spacing";
import { useColors } from "../../../theme/themes";
import { useWindowShape } from "../../../theme/useWindowShape";
import { SunriseScene } from "../components/SunriseScene";

export function PermissionPromptScreen({ navigation }: ScreenProps<"PermissionPrompt">) {
  const { t } = useTranslation();
  const colors = useColors();
  const runCommand = useRunCommand();
  const { isShort, isLandscape } = useWindowShape();
  const grants = useAtomValue(permissionGrantsAtom);
  const { permissionsAcknowledged } = useAtomValue(appSettingsAtom);
  const [missingKind] = listMissingPermissions(grants);

  const handleLeave = useEffectEvent(() => {
    if (permissionsAcknowledged) return;
    void runCommand((runtime) => runtime.updateSettings({ permissionsAcknowledged: true }));
  });
  useEffect(() => navigation.addListener("beforeRemove", () => handleLeave()), [navigation]);

  function handleAllow(kind: PermissionKind): void {
    void runCommand((runtime) => runtime.requestPermission(kind), t("errors.settingsPageFailed"));
  }

  function handleClose(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  const buttonStyle = isLandscape ? styles.sharedButton : styles.fullButton;
  const footer = missingKind ? (
    <>
      <AppButton
        kind="filled"
        label={t(`permissions.kinds.${missingKind}.allow`)}
        onPress={() => handleAllow(missingKind)}
        style={buttonStyle}
      />
      <AppButton label={t("permissions.notNow")} onPress={handleClose} style={buttonStyle} />
    </>
  ) : (
    <AppButton
      kind="filled"
      label={t("permissions.continue")}
      onPress={handleClose}
      style={buttonStyle}
    />
  );

  return (
    <ScreenFrame footer={footer}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {!isShort && <SunriseScene />}
        <View style={styles.intro}>
          <AppText role="heading" variant={isShort ? "title" : "display"}>
            {t("permissions.title")}
          </AppText>
          <AppText color="onSurfaceVariant">
            {t(missingKind ? "permissions.intro" : "permissions.allGranted")}
          </AppText>
        </View>
        <SectionCard>
          {listRequiredPermissions(grants).map((kind) => (
            <ListRow
              key={kind}
              icon={PERMISSION_ICONS[kind]}
              title={t(`permissions.kinds.${kind}.title`)}
              description={t(`permissions.kinds.${kind}.reason`)}
            >
              <View
                accessible
                role="img"
                aria-label={t(grants[kind] ? "permissions.allowed" : "permissions.notAllowed")}
              >
                <Icon
                  name={grants[kind] ? "check-circle" : "circle-outline"}
                  color={grants[kind] ? colors.success : colors.outline}
                />
              </View>
            </ListRow>
          ))}
        </SectionCard>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.base, padding: spacing.base, paddingBottom: 0 },
  intro: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  fullButton: { width: "100%" },
  sharedButton: { flexGrow: 1 },
});
