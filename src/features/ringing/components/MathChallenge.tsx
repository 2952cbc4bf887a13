import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, Text, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { useRuntime } from "../../../atoms/runtimeAtom";
import {
  appendDigit,
  deleteLastDigit,
  isAnswerCorrect,
  rejectAnswer,
} from "../../../models/RingSession";
import { skyColors } from "../../../theme/colors";
import { radius, spacing } from "../../../theme/spacing";
import { NUMERAL_MAX_FONT_SCALE, typography } from "../../../theme/typography";
import { useWindowShape } from "../../../theme/useWindowShape";
import type { ChallengeProps } from "../challengeProps";
import { useScreenReaderFocus } from "../hooks/useScreenReaderFocus";
import { Keypad } from "./Keypad";

const SHAKE_OFFSETS = [-14, 12, -9, 6, 0];
const SHAKE_STEP_MS = 50;

export function MathChallenge({ session, onSessionChange, onSolved }: ChallengeProps) {
  const { t } = useTranslation();
  const { random } = useRuntime();
  const { isShort } = useWindowShape();
  const takeFocus = useScreenReaderFocus();
  const shakeOffset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: shakeOffset.get() }] }));
  const { mathA, mathB, answer, wrongAnswerCount } = session;
  const numerals = [styles.numerals, isShort && styles.shortNumerals];

  function handleSubmit(): void {
    if (isAnswerCorrect(session)) return onSolved();
    const next = rejectAnswer(session, random.getFraction);
    onSessionChange(next);
    shakeOffset.set(
      withSequence(
        ...SHAKE_OFFSETS.map((offset) => withTiming(offset, { duration: SHAKE_STEP_MS })),
      ),
    );
    AccessibilityInfo.announceForAccessibility(
      `${t("ringing.math.wrong")} ${t("ringing.math.problem", { a: next.mathA, b: next.mathB })}`,
    );
  }

  return (
    <Animated.View style={[styles.challenge, !isShort && styles.spacious, shakeStyle]}>
      <Text style={styles.feedback}>{wrongAnswerCount > 0 ? t("ringing.math.wrong") : " "}</Text>
      <View style={styles.equation}>
        <Text
          role="heading"
          onLayout={takeFocus}
          style={numerals}
          maxFontSizeMultiplier={NUMERAL_MAX_FONT_SCALE}
        >
          {t("ringing.math.problem", { a: mathA, b: mathB })}
        </Text>
        <Text aria-hidden style={numerals} maxFontSizeMultiplier={NUMERAL_MAX_FONT_SCALE}>
          =
        </Text>
        <Text
          role="status"
          accessibilityLiveRegion="polite"
          aria-label={
            answer === "" ? t("ringing.math.emptyAnswer") : t("ringing.math.answer", { answer })
          }
          style={[numerals, styles.answer, isShort && styles.shortAnswer]}
          maxFontSizeMultiplier={NUMERAL_MAX_FONT_SCALE}
        >
          {answer === "" ? "\u00A0" : answer}
        </Text>
      </View>
      <Keypad
        canSubmit={answer !== ""}
        onDigit={(digit) => onSessionChange(appendDigit(session, digit))}
        onBackspace={() => onSessionChange(deleteLastDigit(session))}
        onSubmit={handleSubmit}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  challenge: { alignSelf: "stretch", gap: spacing.sm },
  spacious: { gap: spacing.base + spacing.xs },
  feedback: { ...typography.bodyStrong, textAlign: "center", color: skyColors.sun },
  equation: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: spacing.md,
  },
  numerals: { ...typography.narrowHeaderTime, fontSize: 44, lineHeight: 62, color: skyColors.text },
  shortNumerals: { fontSize: 32, lineHeight: 44 },
  answer: {
    minWidth: 104,
    textAlign: "center",
    borderWidth: 2,
    borderColor: skyColors.sun,
    borderRadius: radius.tile,
    backgroundColor: skyColors.panel,
  },
  shortAnswer: { minWidth: 84 },
});
