import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { LinearGradient, Rect, Stop } from "react-native-svg";

interface GradientFillProps {
  readonly colors: readonly string[];
  /** The position of each colour, from 0 to 1. */
  readonly offsets: readonly number[];
  readonly direction: "vertical" | "diagonal";
}

/** Fills its parent. */
export function GradientFill({ colors, offsets, direction }: GradientFillProps) {
  const gradientId = useId();
  const end = direction === "vertical" ? { x2: 0, y2: 1 } : { x2: 1, y2: 0.35 };
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <LinearGradient id={gradientId} x1={0} y1={0} {...end}>
          {colors.map((color, stopIndex) => (
            <Stop key={color} offset={offsets[stopIndex]} stopColor={color} />
          ))}
        </LinearGradient>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
