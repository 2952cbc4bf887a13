import { StyleSheet } from "react-native";
import { IconButton } from "react-native-paper";

import { MIN_TOUCH_SIZE, radius } from "../theme/spacing";
import { useColors } from "../theme/themes";
import type { IconName } from "./Icon";

interface IconActionProps {
  readonly icon: IconName;
  readonly accessibilityLabel: string;
  readonly onPress: () => void;
  readonly color?: string;
}

export function IconAction({ color, ...props }: IconActionProps) {
  const colors = useColors();
  return <IconButton {...props} iconColor={color ?? colors.onSurface} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, margin: 0, borderRadius: radius.full },
});
