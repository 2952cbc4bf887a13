import { Text, type TextProps } from "react-native";

import type { Colors } from "../theme/colors";
import { useColors } from "../theme/themes";
import { type TextVariant, typography } from "../theme/typography";

interface AppTextProps extends TextProps {
  readonly variant?: TextVariant;
  readonly color?: keyof Colors;
}

export function AppText({ variant = "body", color = "onSurface", style, ...props }: AppTextProps) {
  const colors = useColors();
  return <Text {...props} style={[typography[variant], { color: colors[color] }, style]} />;
}
