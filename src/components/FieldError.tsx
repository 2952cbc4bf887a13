import type { StyleProp, TextStyle } from "react-native";

import { AppText } from "./AppText";

interface FieldErrorProps {
  readonly message: string;
  readonly style?: StyleProp<TextStyle>;
}

export function FieldError({ message, style }: FieldErrorProps) {
  return (
    <AppText
      role="alert"
      accessibilityLiveRegion="polite"
      variant="secondary"
      color="error"
      style={style}
    >
      {message}
    </AppText>
  );
}
