import { useRef } from "react";
import { AccessibilityInfo, type LayoutChangeEvent } from "react-native";

/** Returns an `onLayout` handler that gives its view the screen reader's focus, once. */
export function useScreenReaderFocus(): (event: LayoutChangeEvent) => void {
  const hasFocused = useRef(false);
  return ({ nativeEvent }) => {
    if (hasFocused.current || !("target" in nativeEvent)) return;
    hasFocused.current = true;
    AccessibilityInfo.setAccessibilityFocus(nativeEvent.target as number);
  };
}
