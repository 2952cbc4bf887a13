import { View } from "react-native";
import Animated, { type CSSAnimationProperties, useReducedMotion } from "react-native-reanimated";

import { radius } from "../../../theme/spacing";
import { createThemedStyles } from "../../../theme/themes";

const BARS = [
  { height: 10, periodMs: 380 },
  { height: 20, periodMs: 470 },
  { height: 14, periodMs: 330 },
  { height: 24, periodMs: 520 },
  { height: 10, periodMs: 410 },
];

const PULSE: CSSAnimationProperties = {
  animationName: { from: { transform: [{ scaleY: 1 }] }, to: { transform: [{ scaleY: 0.4 }] } },
  animationDirection: "alternate",
  animationIterationCount: "infinite",
};

/** Marks the ringtone that is playing. */
export function SoundBars() {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden style={styles.bars}>
      {BARS.map(({ height, periodMs }) => (
        <Animated.View
          key={periodMs}
          style={[
            styles.bar,
            { height },
            !isMotionReduced && { ...PULSE, animationDuration: periodMs },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bars: { flexDirection: "row", alignItems: "center", gap: 3 },
  bar: { width: 3, borderRadius: radius.full, backgroundColor: colors.onPrimaryContainer },
}));
