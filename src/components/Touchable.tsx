import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { createThemedStyles } from "../theme/themes";

interface TouchableProps extends Omit<PressableProps, "style"> {
  readonly role: NonNullable<PressableProps["role"]>;
  readonly "aria-label": string;
  readonly style?: StyleProp<ViewStyle>;
  /** Replaces the default tint, for a control with its own background. */
  readonly pressedStyle?: StyleProp<ViewStyle>;
}

/** A pressable area that has a role and a name, and shows that it is pressed. */
export function Touchable({ style, pressedStyle, ...props }: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      {...props}
      style={({ pressed }) => [style, pressed && (pressedStyle ?? styles.pressed)]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  pressed: { backgroundColor: colors.pressed },
}));
