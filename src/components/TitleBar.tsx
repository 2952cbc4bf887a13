import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../theme/spacing";
import { AppText } from "./AppText";
import { IconAction } from "./IconAction";

interface TitleBarProps {
  readonly title: string;
  readonly onBack?: () => void;
  /** Actions at the end of the bar. */
  readonly children?: ReactNode;
}

export function TitleBar({ title, onBack, children }: TitleBarProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      {onBack && (
        <IconAction icon="arrow-left" accessibilityLabel={t("common.back")} onPress={onBack} />
      )}
      <AppText role="heading" variant="title" style={[styles.title, !onBack && styles.inset]}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, flexDirection: "row", alignItems: "center", padding: spacing.xs },
  title: { flex: 1, marginStart: spacing.xs },
  inset: { marginStart: spacing.base + 2 },
});
