import type { ReactNode } from "react";
import { View } from "react-native";

import { spacing } from "../theme/spacing";
import { createThemedStyles, useColors } from "../theme/themes";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface RadioRowProps {
  readonly label: string;
  readonly detail?: string;
  readonly isSelected: boolean;
  readonly onPress: () => void;
  readonly accessibilityHint?: string;
  /** Decoration at the end of the row. */
  readonly children?: ReactNode;
}

export function RadioRow({ label, detail, isSelected, children, ...props }: RadioRowProps) {
  const styles = useStyles();
  const colors = useColors();
  const secondaryColor = isSelected ? "onPrimaryContainer" : "onSurfaceVariant";
  return (
    <Touchable
      {...props}
      role="radio"
      aria-label={detail === undefined ? label : `${label}, ${detail}`}
      aria-checked={isSelected}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? "radiobox-marked" : "radiobox-blank"}
        color={colors[secondaryColor]}
      />
      <View style={styles.text}>
        <AppText color={isSelected ? "onPrimaryContainer" : "onSurface"} style={styles.label}>
          {label}
        </AppText>
        {detail !== undefined && <AppText color={secondaryColor}>{detail}</AppText>}
      </View>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.base,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.base + spacing.xs,
  },
  selected: { backgroundColor: colors.primaryContainer },
  text: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.base,
  },
  label: { flexShrink: 1 },
}));
