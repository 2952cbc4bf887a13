import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { spacing } from "../../theme/spacing";
import type { ToastContent } from "./showToast";
import { ToastBar } from "./ToastBar";

interface ToastHostProps {
  /** Keeps the toast clear of a screen's footer buttons. */
  readonly isAboveFooter: boolean;
}

const FOOTER_HEIGHT = 72;

function renderSnackbar({ isVisible, props }: ToastConfigParams<ToastContent>) {
  // The library only makes a hidden toast transparent, which a screen reader would still find.
  return isVisible ? <ToastBar {...props} /> : null;
}

const TOAST_CONFIG: ToastConfig = { snackbar: renderSnackbar };

export function ToastHost({ isAboveFooter }: ToastHostProps) {
  const insets = useSafeAreaInsets();
  const bottom = insets.bottom + (isAboveFooter ? FOOTER_HEIGHT : spacing.base);
  return (
    <View style={[styles.host, { bottom }]}>
      <Toast config={TOAST_CONFIG} type="snackbar" position="bottom" bottomOffset={0} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { ...StyleSheet.absoluteFill, pointerEvents: "box-none", overflow: "hidden" },
});
