import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { useRuntime } from "../../../atoms/runtimeAtom";
import { DISMISS_METHOD_ICONS } from "../../../components/dismissMethodIcons";
import { Icon } from "../../../components/Icon";
import { HOLD_DURATION_MS } from "../../../models/RingSession";
import { skyColors } from "../../../theme/colors";
import { radius, spacing } from "../../../theme/spacing";
import { NUMERAL_MAX_FONT_SCALE, typography } from "../../../theme/typography";
import type { ChallengeProps } from "../challengeProps";
import { useRoundButtonSize } from "../hooks/useRoundButtonSize";
import { useScreenReaderFocus } from "../hooks/useScreenReaderFocus";
import { HoldRing } from "./HoldRing";

const RING_MARGIN = 28;

export function HoldChallenge({ onSolved }: Pick<ChallengeProps, "onSolved">) {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const size = useRoundButtonSize();
  const takeFocus = useScreenReaderFocus();
  // A new object for each press, so that a release and a press in one render still restart it.
  const [press, setPress] = useState<{ startedAtMs: number } | null>(null);

  const handleElapsed = useEffectEvent(onSolved);
  useEffect(() => {
    if (!press) return;
    return clock.startTimer(
      press.startedAtMs + HOLD_DURATION_MS - clock.getMonotonicMs(),
      handleElapsed,
    );
  }, [press, clock]);

  function isOnButton({ x, y }: { x: number; y: number }): boolean {
    return Math.hypot(x - size / 2, y - size / 2) <= size / 2;
  }

  const hold = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin((touch) =>
      setPress(isOnButton(touch) ? { startedAtMs: clock.getMonotonicMs() } : null),
    )
    .onUpdate((touch) => {
      if (!isOnButton(touch)) setPress(null);
    })
    .onFinalize(() => setPress(null));

  return (
    <View style={styles.challenge}>
      <HoldRing key={press?.startedAtMs} size={size + 2 * RING_MARGIN} isFilling={press !== null} />
      <GestureDetector gesture={hold}>
        <View
          accessible
          role="button"
          aria-label={t("ringing.hold.resting")}
          accessibilityHint={t("ringing.hold.hint")}
          onLayout={takeFocus}
          style={[styles.button, { width: size, height: size }]}
        >
          <Icon name={DISMISS_METHOD_ICONS.hold} size={48} color={skyColors.onSun} />
          <Text style={styles.caption} maxFontSizeMultiplier={NUMERAL_MAX_FONT_SCALE}>
            {t(press ? "ringing.hold.holding" : "ringing.hold.resting")}
          </Text>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  challenge: { padding: RING_MARGIN },
  button: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.full,
    backgroundColor: skyColors.sun,
  },
  caption: { ...typography.bodyStrong, textAlign: "center", color: skyColors.onSun },
});
