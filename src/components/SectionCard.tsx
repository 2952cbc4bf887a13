import { Children, Fragment, type ReactNode } from "react";
import { View } from "react-native";

import { radius, spacing } from "../theme/spacing";
import { createThemedStyles } from "../theme/themes";
import { AppText } from "./AppText";

interface SectionCardProps {
  readonly title?: string;
  /** Rows, which get a divider between them. */
  readonly children: ReactNode;
}

export function SectionCard({ title, children }: SectionCardProps) {
  const styles = useStyles();
  return (
    <View>
      {title !== undefined && (
        <AppText role="heading" variant="secondaryStrong" color="primary" style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={styles.card}>
        {Children.toArray(children).map((row, rowIndex) => (
          <Fragment key={rowIndex}>
            {rowIndex > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  title: { marginHorizontal: spacing.md, marginVertical: spacing.sm },
  card: { backgroundColor: colors.surface, borderRadius: radius.card, overflow: "hidden" },
  divider: { height: 1, backgroundColor: colors.outlineVariant },
}));
