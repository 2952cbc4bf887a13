import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { radius, spacing } from "../theme/spacing";
import { createThemedStyles } from "../theme/themes";
import { AppText } from "./AppText";

export interface DialogCardProps {
  readonly title: string;
  readonly children: ReactNode;
  readonly actions: ReactNode;
  /** Lets `children` reach the edges of the card. */
  readonly isFullBleed?: boolean;
  /** For landscape: a wider card, with no title to take up its height. */
  readonly isWide?: boolean;
}

/** The surface of every dialog. Its content scrolls and its actions stay in view. */
export function DialogCard({ title, children, actions, isFullBleed, isWide }: DialogCardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, isWide && styles.wide]}>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" style={styles.scroll}>
        {!isWide && (
          <AppText role="heading" variant="headline" style={styles.title}>
            {title}
          </AppText>
        )}
        <View style={!isFullBleed && styles.content}>{children}</View>
      </ScrollView>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    width: "100%",
    maxWidth: 400,
    flexShrink: 1,
    alignSelf: "center",
    borderRadius: radius.dialog,
    backgroundColor: colors.dialog,
    overflow: "hidden",
  },
  wide: { maxWidth: 600, paddingTop: spacing.lg },
  scroll: { flexGrow: 0 },
  title: { padding: spacing.lg, paddingBottom: spacing.md },
  content: { paddingHorizontal: spacing.lg },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: spacing.sm,
    padding: spacing.base,
    paddingTop: spacing.md,
  },
}));
