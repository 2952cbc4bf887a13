import { atom, useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { alarmTableAtom, appSettingsAtom } from "../../../atoms/snapshotAtoms";
import { AppButton } from "../../../components/AppButton";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { useRunCommand } from "../../../components/toast/useRunCommand";
import { radius, spacing } from "../../../theme/spacing";
import { createThemedStyles, useColors } from "../../../theme/themes";

const isHintDueAtom = atom(
  (get) => get(alarmTableAtom).size > 0 && !get(appSettingsAtom).swipeHintDismissed,
);

/** Explains the swipes from the first saved alarm until the user dismisses it. */
export function SwipeHint() {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const runCommand = useRunCommand();
  if (!useAtomValue(isHintDueAtom)) return null;

  return (
    <View style={styles.hint}>
      <Icon name="gesture-swipe-horizontal" color={colors.onPrimaryContainer} />
      <AppText variant="secondary" color="onPrimaryContainer" style={styles.message}>
        {t("home.swipeHint.message")}
      </AppText>
      <AppButton
        isCompact
        label={t("home.swipeHint.dismiss")}
        onPress={() =>
          void runCommand((runtime) => runtime.updateSettings({ swipeHintDismissed: true }))
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hint: {
    flexDirection: "row",
    alignItems: "center",
    marginTop: spacing.md,
    paddingVertical: spacing.md,
    paddingStart: spacing.base,
    paddingEnd: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.primaryContainer,
  },
  message: { flex: 1, marginStart: spacing.md },
}));
