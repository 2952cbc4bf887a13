import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

import { radius } from "../theme/spacing";
import { useColors } from "../theme/themes";
import { useTransitionStyle } from "../theme/useTransitionStyle";

interface SwitchPillProps {
  readonly isOn: boolean;
  /** Shows "on" in grey, for an alarm whose group is off. */
  readonly isDimmed?: boolean;
  readonly isPressed?: boolean;
}

/** The drawing of a Material 3 switch. Paper's has the Material 2 shape. */
export function SwitchPill({ isOn, isDimmed = false, isPressed = false }: SwitchPillProps) {
  const colors = useColors();
  const transition = useTransitionStyle();
  const onColor = isDimmed ? colors.outline : colors.primary;
  const onThumbColor = isDimmed ? colors.surface : colors.onPrimary;
  const restingScale = isOn ? 1 : 16 / 24;

  return (
    <Animated.View
      style={[
        styles.track,
        {
          backgroundColor: isOn ? onColor : colors.surfaceVariant,
          borderColor: isOn ? onColor : colors.outline,
          ...transition,
        },
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          {
            backgroundColor: isOn ? onThumbColor : colors.outline,
            transform: [
              { translateX: isOn ? 20 : 0 },
              { scale: isPressed ? 28 / 24 : restingScale },
            ],
            ...transition,
          },
        ]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, height: 32, padding: 2, borderWidth: 2, borderRadius: radius.full },
  thumb: { width: 24, height: 24, borderRadius: radius.full },
});
