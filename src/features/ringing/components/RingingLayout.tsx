import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StatusBar, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GradientFill } from "../../../components/GradientFill";
import { IconAction } from "../../../components/IconAction";
import type { DismissMethod } from "../../../models/Alarm";
import { RINGING_GRADIENT, skyColors } from "../../../theme/colors";
import { spacing } from "../../../theme/spacing";
import { useWindowShape } from "../../../theme/useWindowShape";
import { RingingClock, type RingingClockProps } from "./RingingClock";

interface RingingLayoutProps extends Omit<RingingClockProps, "isCompact"> {
  readonly accessibilityLabel: string;
  readonly dismissMethod: DismissMethod;
  readonly badge?: ReactNode;
  readonly onClose?: () => void;
  /** The challenge. */
  readonly children: ReactNode;
}

const GRADIENT_OFFSETS = [0, 0.45, 0.78, 1];

export function RingingLayout(props: RingingLayoutProps) {
  const { accessibilityLabel, dismissMethod, badge, onClose, children, ...clockProps } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isShort, isLandscape } = useWindowShape();
  const isCompact = isShort || dismissMethod === "math";
  const margin = isShort ? spacing.md : spacing.lg;
  const safeArea = {
    paddingTop: insets.top + margin,
    paddingBottom: insets.bottom + margin,
    paddingLeft: insets.left + spacing.lg,
    paddingRight: insets.right + spacing.lg,
  };

  return (
    <View role="dialog" aria-modal aria-label={accessibilityLabel} style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <GradientFill colors={RINGING_GRADIENT} offsets={GRADIENT_OFFSETS} direction="vertical" />
      <ScrollView contentContainerStyle={[styles.content, isLandscape && styles.columns, safeArea]}>
        <View style={[styles.clock, isLandscape && styles.column]}>
          <RingingClock {...clockProps} isCompact={isCompact} />
          {badge}
        </View>
        <View style={[styles.challenge, isLandscape ? styles.column : !isCompact && styles.raised]}>
          {children}
        </View>
      </ScrollView>
      {onClose && (
        <View
          style={[styles.close, { top: insets.top + spacing.xs, left: insets.left + spacing.xs }]}
        >
          <IconAction
            icon="close"
            color={skyColors.text}
            accessibilityLabel={t("common.close")}
            onPress={onClose}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: RINGING_GRADIENT[0] },
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.sm },
  columns: { flexDirection: "row", gap: spacing.lg },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 0, justifyContent: "center" },
  clock: {
    flexGrow: 2,
    maxWidth: "100%",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
  },
  challenge: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 420,
    alignItems: "center",
    justifyContent: "flex-end",
  },
  raised: { paddingBottom: spacing.xl + spacing.sm },
  close: { position: "absolute" },
});
