import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../theme/spacing";
import { AppText } from "./AppText";

interface MessageViewProps {
  readonly illustration: ReactNode;
  readonly title: string;
  readonly message: string;
  /** The button that leads on. */
  readonly children: ReactNode;
}

/** An empty or error state. */
export function MessageView({ illustration, title, message, children }: MessageViewProps) {
  return (
    <View style={styles.view}>
      {illustration}
      <View style={styles.text}>
        <AppText role="heading" variant="title" style={styles.centered}>
          {title}
        </AppText>
        <AppText color="onSurfaceVariant" style={styles.centered}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { alignItems: "center", gap: spacing.lg, padding: spacing.base },
  text: { maxWidth: 330, gap: spacing.sm },
  centered: { textAlign: "center" },
});
