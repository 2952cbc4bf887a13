import type { ReactNode, Ref } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "../theme/spacing";

interface ScrollContentProps {
  readonly children: ReactNode;
  readonly isCentered?: boolean;
  readonly ref?: Ref<ScrollView>;
}

/** A scrolling column of cards. */
export function ScrollContent({ children, isCentered, ref }: ScrollContentProps) {
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isCentered && styles.centered]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.base, paddingBottom: spacing.base },
  centered: { flexGrow: 1, justifyContent: "center" },
});
