import { useState } from "react";
import { Pressable, StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE, radius } from "../theme/spacing";
import { SwitchPill } from "./SwitchPill";

interface ToggleSwitchProps {
  readonly value: boolean;
  readonly accessibilityLabel: string;
  /** The switch moves at once, and follows `value` again when the returned promise resolves. */
  readonly onChange: (value: boolean) => Promise<void> | void;
  readonly isDimmed?: boolean;
  readonly disabled?: boolean;
}

export function ToggleSwitch({
  value,
  accessibilityLabel,
  onChange,
  isDimmed,
  disabled,
}: ToggleSwitchProps) {
  const [pendingChange, setPendingChange] = useState<{ value: boolean } | null>(null);
  const isOn = pendingChange?.value ?? value;

  async function handlePress(): Promise<void> {
    const change = { value: !isOn };
    setPendingChange(change);
    await onChange(change.value);
    setPendingChange((latestChange) => (latestChange === change ? null : latestChange));
  }

  return (
    <Pressable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => void handlePress()}
      style={styles.target}
    >
      {({ pressed }) => <SwitchPill isOn={isOn} isDimmed={isDimmed} isPressed={pressed} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center", borderRadius: radius.full },
});
