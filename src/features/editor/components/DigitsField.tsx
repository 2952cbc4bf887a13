import { type Ref, useState } from "react";
import { TextInput } from "react-native";

import { radius, spacing } from "../../../theme/spacing";
import { createThemedStyles } from "../../../theme/themes";
import { typography } from "../../../theme/typography";
import { useWindowShape } from "../../../theme/useWindowShape";

interface DigitsFieldProps {
  readonly text: string;
  readonly accessibilityLabel: string;
  readonly isInvalid: boolean;
  readonly onChangeText: (text: string) => void;
  readonly onSubmit?: () => void;
  readonly ref?: Ref<TextInput>;
}

/** The hour or the minute. A valid single digit gains its leading zero when the focus leaves. */
export function DigitsField(props: DigitsFieldProps) {
  const { text, accessibilityLabel, isInvalid, onChangeText, onSubmit, ref } = props;
  const styles = useStyles();
  const { isNarrow } = useWindowShape();
  const [isFocused, setIsFocused] = useState(false);
  const [isTyping, setIsTyping] = useState(false);

  return (
    <TextInput
      ref={ref}
      aria-label={accessibilityLabel}
      value={isTyping || isInvalid ? text : text.trim().padStart(2, "0")}
      inputMode="numeric"
      returnKeyType={onSubmit ? "next" : "done"}
      selectTextOnFocus
      allowFontScaling={false}
      onChangeText={(value) => {
        setIsTyping(true);
        onChangeText(value);
      }}
      onSubmitEditing={onSubmit}
      onFocus={() => setIsFocused(true)}
      onBlur={() => {
        setIsFocused(false);
        setIsTyping(false);
      }}
      style={[
        styles.field,
        isNarrow && styles.narrow,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    ...typography.editorTime,
    width: 104,
    minWidth: 0,
    flexShrink: 1,
    paddingVertical: spacing.xs,
    paddingHorizontal: 0,
    textAlign: "center",
    color: colors.onPrimaryContainer,
    backgroundColor: colors.primaryContainer,
    borderRadius: radius.tile + spacing.xs,
    borderWidth: 2,
    borderColor: colors.primaryContainer,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  narrow: { fontSize: 48 },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error, color: colors.error, backgroundColor: colors.surface },
}));
