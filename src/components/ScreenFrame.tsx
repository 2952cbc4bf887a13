import type { ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_CONTENT_WIDTH, spacing } from "../theme/spacing";
import { createThemedStyles } from "../theme/themes";

interface ScreenFrameProps {
  readonly children: ReactNode;
  /** Buttons that stay in view below the content. */
  readonly footer?: ReactNode;
}

/** Keeps a screen inside the safe area and above the keyboard. */
export function ScreenFrame({ children, footer }: ScreenFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.screen, safeArea]}>
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <View style={styles.content}>{children}</View>
        {footer !== undefined && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
  content: { flex: 1 },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.md,
  },
}));
