import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";

import { useRuntime } from "../../../atoms/runtimeAtom";
import { Touchable } from "../../../components/Touchable";
import { registerTap, REQUIRED_TAP_COUNT } from "../../../models/RingSession";
import { skyColors } from "../../../theme/colors";
import { radius, spacing } from "../../../theme/spacing";
import { fontFamilies, NUMERAL_MAX_FONT_SCALE, typography } from "../../../theme/typography";
import type { ChallengeProps } from "../challengeProps";
import { useRoundButtonSize } from "../hooks/useRoundButtonSize";
import { useScreenReaderFocus } from "../hooks/useScreenReaderFocus";

export function TapChallenge({ session, onSessionChange, onSolved }: ChallengeProps) {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const size = useRoundButtonSize();
  const takeFocus = useScreenReaderFocus();
  const { tapsLeft } = session;
  const caption = t("ringing.tap.left", { count: tapsLeft });

  function handlePress(): void {
    const next = registerTap(session, clock.getMonotonicMs());
    onSessionChange(next);
    if (next.tapsLeft === 0) onSolved();
  }

  return (
    <View style={styles.challenge}>
      <View style={styles.halo}>
        <Touchable
          role="button"
          aria-label={`${tapsLeft} ${caption}`}
          aria-live="polite"
          onLayout={takeFocus}
          onPress={handlePress}
          style={[styles.button, { width: size, height: size }]}
          pressedStyle={styles.pressed}
        >
          <Text style={styles.count} allowFontScaling={false}>
            {tapsLeft}
          </Text>
          <Text style={styles.caption} maxFontSizeMultiplier={NUMERAL_MAX_FONT_SCALE}>
            {caption}
          </Text>
        </Touchable>
      </View>
      <View aria-hidden style={styles.dots}>
        {Array.from({ length: REQUIRED_TAP_COUNT }, (_, tapIndex) => (
          <View
            key={tapIndex}
            style={[styles.dot, tapIndex < REQUIRED_TAP_COUNT - tapsLeft && styles.doneDot]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  challenge: { alignItems: "center", gap: spacing.lg },
  halo: { padding: spacing.lg, borderRadius: radius.full, backgroundColor: skyColors.halo },
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: skyColors.sun,
  },
  pressed: { transform: [{ scale: 0.95 }] },
  count: { fontFamily: fontFamilies.regular, fontSize: 88, lineHeight: 92, color: skyColors.onSun },
  caption: { ...typography.body, fontSize: 18, color: skyColors.onSun },
  dots: { flexDirection: "row", gap: spacing.sm },
  dot: { width: 10, height: 10, borderRadius: radius.full, backgroundColor: skyColors.track },
  doneDot: { backgroundColor: skyColors.sun },
});
