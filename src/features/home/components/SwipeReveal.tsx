import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { spacing } from "../../../theme/spacing";
import { createThemedStyles, useColors } from "../../../theme/themes";
import { NUMERAL_MAX_FONT_SCALE } from "../../../theme/typography";

interface SwipeRevealProps {
  /** The row's horizontal displacement. */
  readonly offset: SharedValue<number>;
}

/** What lies under a swiped row. */
export function SwipeReveal({ offset }: SwipeRevealProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const copyVisibility = useAnimatedStyle(() => ({ opacity: offset.get() > 0 ? 1 : 0 }));
  const deleteVisibility = useAnimatedStyle(() => ({ opacity: offset.get() < 0 ? 1 : 0 }));

  return (
    <>
      <Animated.View aria-hidden style={[styles.layer, styles.copy, copyVisibility]}>
        <Icon name="content-copy" size={20} color={colors.onPrimaryContainer} />
        <AppText
          variant="bodyStrong"
          color="onPrimaryContainer"
          maxFontSizeMultiplier={NUMERAL_MAX_FONT_SCALE}
        >
          {t("home.row.copyReveal")}
        </AppText>
      </Animated.View>
      <Animated.View aria-hidden style={[styles.layer, styles.delete, deleteVisibility]}>
        <AppText
          variant="bodyStrong"
          color="onBanner"
          maxFontSizeMultiplier={NUMERAL_MAX_FONT_SCALE}
        >
          {t("common.delete")}
        </AppText>
        <Icon name="trash-can-outline" size={22} color={colors.onBanner} />
      </Animated.View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layer: {
    ...StyleSheet.absoluteFill,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.base,
  },
  copy: { backgroundColor: colors.primaryContainer },
  delete: { justifyContent: "flex-end", backgroundColor: colors.banner },
}));
