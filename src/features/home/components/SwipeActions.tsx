import { type ReactNode, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { MOTION_DURATION_MS, radius } from "../../../theme/spacing";
import { SwipeReveal } from "./SwipeReveal";

interface SwipeActionsProps {
  readonly onCopy: () => void;
  readonly onDelete: () => void;
  readonly style: StyleProp<ViewStyle>;
  /** Controls must be disabled while displaced, or the release that ends a swipe presses them. */
  readonly children: (isDisplaced: boolean) => ReactNode;
}

const ACTIVATION_DISTANCE = 12;
const ACTION_DISTANCE = 80;
const MAX_DISTANCE = 132;

/** Reveals "copy" on a swipe right and "delete" on a swipe left, acts on release and returns. */
export function SwipeActions({ onCopy, onDelete, style, children }: SwipeActionsProps) {
  const [isDisplaced, setIsDisplaced] = useState(false);
  const offset = useSharedValue(0);
  const movingStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(setIsDisplaced, true))
    .onUpdate(({ translationX }) => offset.set(clamp(translationX, -MAX_DISTANCE, MAX_DISTANCE)))
    .onEnd(({ translationX }, isReleased) => {
      if (isReleased && Math.abs(translationX) >= ACTION_DISTANCE) {
        scheduleOnRN(translationX > 0 ? onCopy : onDelete);
      }
      offset.set(
        withTiming(0, { duration: MOTION_DURATION_MS }, (isFinished) => {
          if (isFinished) scheduleOnRN(setIsDisplaced, false);
        }),
      );
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        {isDisplaced && <SwipeReveal offset={offset} />}
        <Animated.View style={[style, isDisplaced && styles.displaced, movingStyle]}>
          {children(isDisplaced)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  displaced: { borderRadius: radius.tile, overflow: "hidden" },
});
