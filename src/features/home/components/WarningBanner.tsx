import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useRuntime } from "../../../atoms/runtimeAtom";
import { isSchedulingFailingAtom, permissionGrantsAtom } from "../../../atoms/snapshotAtoms";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import { listMissingPermissions } from "../../../models/Permission";
import type { AppNavigation } from "../../../navigation/routes";
import { radius, spacing } from "../../../theme/spacing";
import { createThemedStyles, useColors } from "../../../theme/themes";

/** Leads to Settings for a missing permission, and retries a failed reconciliation. */
export function WarningBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const runtime = useRuntime();
  const navigation = useNavigation<AppNavigation>();
  const isPermissionMissing = listMissingPermissions(useAtomValue(permissionGrantsAtom)).length > 0;
  const isSchedulingFailing = useAtomValue(isSchedulingFailingAtom);
  if (!isPermissionMissing && !isSchedulingFailing) return null;

  const actionLabel = t(isPermissionMissing ? "settings.title" : "common.retry");
  return (
    <Touchable
      role="button"
      aria-label={`${t("home.banner.title")}, ${actionLabel}`}
      aria-live="polite"
      onPress={() =>
        isPermissionMissing ? navigation.navigate("Settings") : void runtime.reconcile()
      }
      style={styles.banner}
      pressedStyle={styles.pressed}
    >
      <Icon name="alert-outline" color={colors.onBanner} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color="onBanner" style={styles.title}>
          {t("home.banner.title")}
        </AppText>
        <AppText variant="bodyStrong" color="onBanner">
          {actionLabel}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginTop: spacing.md,
    padding: spacing.base,
    borderRadius: radius.tile + spacing.xs,
    backgroundColor: colors.banner,
  },
  pressed: { opacity: 0.85 },
  text: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
}));
