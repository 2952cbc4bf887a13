import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { Button } from "react-native-paper";

import { MIN_TOUCH_SIZE, radius, spacing } from "../theme/spacing";
import { useColors } from "../theme/themes";
import { typography } from "../theme/typography";
import type { IconName } from "./Icon";

interface AppButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly kind?: "filled" | "tonal" | "text" | "destructive";
  readonly icon?: IconName;
  /** Replaces `label` for a screen reader where several buttons share one. */
  readonly accessibilityLabel?: string;
  readonly isCompact?: boolean;
  readonly disabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

const PAPER_MODES = {
  filled: "contained",
  tonal: "contained-tonal",
  text: "text",
  destructive: "text",
} as const;

export function AppButton({ label, kind = "text", isCompact, style, ...props }: AppButtonProps) {
  const colors = useColors();
  return (
    <Button
      {...props}
      mode={PAPER_MODES[kind]}
      textColor={kind === "destructive" ? colors.error : undefined}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={isCompact ? styles.compactLabel : typography.bodyStrong}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.full },
  content: { minHeight: MIN_TOUCH_SIZE },
  compactLabel: { ...typography.secondaryStrong, marginHorizontal: spacing.md },
});
