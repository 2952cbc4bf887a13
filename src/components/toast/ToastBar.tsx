import { useSetAtom } from "jotai";
import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";

import { toastHeightAtom } from "../../atoms/uiAtoms";
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, radius, spacing } from "../../theme/spacing";
import { createThemedStyles } from "../../theme/themes";
import { AppText } from "../AppText";
import { Touchable } from "../Touchable";
import { hideToast, type ToastContent } from "./showToast";

export function ToastBar({ message, actions }: ToastContent) {
  const styles = useStyles();
  const setToastHeight = useSetAtom(toastHeightAtom);
  useEffect(() => () => setToastHeight(0), [setToastHeight]);
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent }) => setToastHeight(nativeEvent.layout.height)}
    >
      <View role="status" style={styles.bar}>
        <AppText variant="secondary" color="inverseOnSurface" style={styles.message}>
          {message}
        </AppText>
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <Touchable
              key={label}
              role="button"
              aria-label={label}
              style={styles.action}
              pressedStyle={styles.pressed}
              onPress={() => {
                hideToast();
                onPress();
              }}
            >
              <AppText variant="secondaryStrong" color="inversePrimary">
                {label}
              </AppText>
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: spacing.base },
  bar: {
    minHeight: 52,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingStart: spacing.base + 2,
    paddingEnd: spacing.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.inverseSurface,
  },
  message: { flexGrow: 1, flexBasis: 180, paddingVertical: spacing.base, paddingEnd: spacing.sm },
  actions: { flexDirection: "row" },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: spacing.md + 2,
    borderRadius: radius.full,
  },
  pressed: { backgroundColor: colors.outline },
}));
