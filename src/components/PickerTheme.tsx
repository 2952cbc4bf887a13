import type { ReactNode } from "react";
import { ThemeProvider, useTheme } from "react-native-paper";

interface PickerThemeProps {
  readonly children: ReactNode;
}

/**
 * Restores contrast in react-native-paper-dates, which fades its secondary text and draws the dial
 * in `surfaceVariant`, the colour of a dark dialog.
 */
export function PickerTheme({ children }: PickerThemeProps) {
  const theme = useTheme();
  const { background, onSurface } = theme.colors;
  const colors = { ...theme.colors, surfaceVariant: background, onSurfaceVariant: onSurface };
  return <ThemeProvider theme={{ ...theme, colors }}>{children}</ThemeProvider>;
}
