import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { FAB } from "react-native-paper";
import Animated from "react-native-reanimated";

import { toastHeightAtom } from "../../../atoms/uiAtoms";
import { spacing } from "../../../theme/spacing";
import { createThemedStyles, useColors } from "../../../theme/themes";
import { useTransitionStyle } from "../../../theme/useTransitionStyle";

interface NewAlarmButtonProps {
  readonly onPress: () => void;
}

export const NEW_ALARM_BUTTON_SIZE = 64;

/** The floating "+". A toast lifts it. */
export function NewAlarmButton({ onPress }: NewAlarmButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const toastHeight = useAtomValue(toastHeightAtom);
  const transition = useTransitionStyle();
  const transform = [{ translateY: toastHeight > 0 ? -toastHeight - spacing.md : 0 }];

  return (
    <Animated.View style={[styles.anchor, { transform, ...transition }]}>
      <FAB
        icon="plus"
        accessibilityLabel={t("home.newAlarm")}
        color={colors.onAccent}
        customSize={NEW_ALARM_BUTTON_SIZE}
        style={styles.button}
        onPress={onPress}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  anchor: { position: "absolute", end: spacing.base + spacing.xs, bottom: spacing.base },
  button: { backgroundColor: colors.accent, borderRadius: 20 },
}));
