import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  type AccessibilityActionEvent,
  type LayoutChangeEvent,
  StyleSheet,
  Text,
  View,
} from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { Icon } from "../../../components/Icon";
import { SLIDE_THRESHOLD } from "../../../models/RingSession";
import { skyColors } from "../../../theme/colors";
import { MOTION_DURATION_MS, radius, spacing } from "../../../theme/spacing";
import { typography } from "../../../theme/typography";
import type { ChallengeProps } from "../challengeProps";
import { useScreenReaderFocus } from "../hooks/useScreenReaderFocus";

const THUMB_SIZE = 72;
const TRACK_PADDING = 6;
const STEP_PERCENT = 25;
const TIMING = { duration: MOTION_DURATION_MS };

export function SlideChallenge({ onSolved }: Pick<ChallengeProps, "onSolved">) {
  const { t } = useTranslation();
  const takeFocus = useScreenReaderFocus();
  const [travel, setTravel] = useState(0);
  const [stepPercent, setStepPercent] = useState(0);
  const progress = useSharedValue(0);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * travel }],
  }));
  const promptStyle = useAnimatedStyle(() => ({ opacity: clamp(1 - 2 * progress.get(), 0, 1) }));

  const pan = Gesture.Pan()
    .enabled(travel > 0)
    .minDistance(0)
    .onUpdate(({ translationX }) => progress.set(clamp(translationX / travel, 0, 1)))
    .onEnd(({ translationX }, isReleased) => {
      const isSolved = isReleased && translationX / travel >= SLIDE_THRESHOLD;
      progress.set(withTiming(isSolved ? 1 : 0, TIMING));
      if (isSolved) scheduleOnRN(onSolved);
    });

  function handleLayout(event: LayoutChangeEvent): void {
    setTravel(event.nativeEvent.layout.width - THUMB_SIZE - 2 * TRACK_PADDING);
    takeFocus(event);
  }

  function handleStep({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === "increment" ? STEP_PERCENT : -STEP_PERCENT;
    const percent = clamp(stepPercent + step, 0, 100);
    setStepPercent(percent);
    progress.set(withTiming(percent / 100, TIMING));
    if (percent / 100 >= SLIDE_THRESHOLD) onSolved();
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t("ringing.slide.label")}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={stepPercent}
      accessibilityHint={t("ringing.slide.hint")}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={handleStep}
      onLayout={handleLayout}
      style={styles.track}
    >
      <Animated.View style={[styles.prompt, promptStyle]}>
        <Text style={styles.promptText}>{t("ringing.slide.label")}</Text>
        <Icon name="chevron-double-right" color={skyColors.text} />
      </Animated.View>
      <GestureDetector gesture={pan}>
        <Animated.View style={[styles.thumb, thumbStyle]}>
          <Icon name="alarm-off" size={32} color={skyColors.onSun} />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: "stretch",
    minHeight: THUMB_SIZE + 2 * TRACK_PADDING,
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: skyColors.panel,
  },
  prompt: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: THUMB_SIZE + 2 * TRACK_PADDING,
    paddingRight: spacing.base + spacing.xs,
  },
  promptText: {
    ...typography.body,
    fontSize: 18,
    flex: 1,
    textAlign: "center",
    color: skyColors.text,
  },
  thumb: {
    position: "absolute",
    left: TRACK_PADDING,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: skyColors.sun,
  },
});
