import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../theme/spacing";
import { useColors } from "../theme/themes";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface ListRowProps {
  readonly icon: IconName;
  readonly title?: string;
  readonly description?: string;
  /** The current choice, shown opposite the title. */
  readonly value?: string;
  readonly trailingIcon?: IconName;
  readonly isDestructive?: boolean;
  /** Makes the whole row a button. Such a row has no interactive `children`. */
  readonly onPress?: () => void;
  /** Follows the text, or fills the row if there is no `title`. */
  readonly children?: ReactNode;
}

export function ListRow(props: ListRowProps) {
  const { icon, title, description, value, trailingIcon, isDestructive, onPress, children } = props;
  const colors = useColors();

  const content = (
    <>
      <Icon name={icon} color={isDestructive ? colors.error : colors.onSurfaceVariant} />
      {title !== undefined && (
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <AppText color={isDestructive ? "error" : "onSurface"} style={styles.shrink}>
              {title}
            </AppText>
            {value !== undefined && (
              <AppText color="onSurfaceVariant" style={styles.shrink}>
                {value}
              </AppText>
            )}
          </View>
          {description !== undefined && (
            <AppText variant="secondary" color="onSurfaceVariant">
              {description}
            </AppText>
          )}
        </View>
      )}
      {children}
      {trailingIcon && <Icon name={trailingIcon} color={colors.onSurfaceVariant} />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  const name = [title, value, description].filter(Boolean).join(", ");
  return (
    <Touchable role="button" aria-label={name} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.base,
    paddingStart: spacing.base + spacing.xs,
    paddingEnd: spacing.base,
  },
  text: { flex: 1, paddingVertical: spacing.md + 2 },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.base,
  },
  shrink: { flexShrink: 1 },
});
