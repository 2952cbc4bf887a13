import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import { HOLD_DURATION_MS } from "../../../models/RingSession";
import { skyColors } from "../../../theme/colors";

interface HoldRingProps {
  readonly size: number;
  /** Fills from zero, starting when the ring mounts. */
  readonly isFilling: boolean;
}

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const STROKE_WIDTH = 12;
// The ring is information, so it also moves under reduced motion.
const TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

export function HoldRing({ size, isFilling }: HoldRingProps) {
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - STROKE_WIDTH) / 2,
    fill: "none",
    strokeWidth: STROKE_WIDTH,
  };
  const circumference = 2 * Math.PI * circle.r;
  const progress = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
  }));
  useEffect(() => {
    if (isFilling) progress.set(withTiming(1, TIMING));
  }, [isFilling, progress]);

  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={skyColors.track} />
        {isFilling && (
          <AnimatedCircle
            {...circle}
            stroke={skyColors.sun}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={animatedProps}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // A circle's stroke starts at three o'clock.
  ring: { ...StyleSheet.absoluteFill, transform: [{ rotate: "-90deg" }] },
});
