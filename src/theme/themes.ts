import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from "react-native";
import { configureFonts, DefaultTheme, type MD3Theme, useTheme } from "react-native-paper";

import { type Colors, darkColors, lightColors } from "./colors";
import { fontFamilies, typography } from "./typography";

type AppTheme = MD3Theme & { colors: Colors };

const paperFonts = configureFonts({
  config: { fontFamily: fontFamilies.regular, fontWeight: "normal", letterSpacing: 0 },
});

/** Importing `MD3DarkTheme` would bundle all of Paper, because its Babel plugin cannot map that name. */
function createTheme(colors: Colors, isDark: boolean): AppTheme {
  const { dialog } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    roundness: 8,
    fonts: {
      ...paperFonts,
      labelLarge: { ...paperFonts.labelLarge, fontFamily: fontFamilies.medium },
      bodySmall: { ...paperFonts.bodySmall, ...typography.secondary },
    },
    colors: {
      ...DefaultTheme.colors,
      ...colors,
      surfaceDisabled: colors.surfaceVariant,
      onSurfaceDisabled: colors.outline,
      onBackground: colors.onSurface,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.onPrimaryContainer,
      tertiaryContainer: colors.primaryContainer,
      onTertiaryContainer: colors.onPrimaryContainer,
      elevation: {
        ...DefaultTheme.colors.elevation,
        level1: dialog,
        level2: dialog,
        level3: dialog,
      },
    },
  };
}

export const appThemes = {
  light: createTheme(lightColors, false),
  dark: createTheme(darkColors, true),
};

export function useColors(): Colors {
  return useTheme<AppTheme>().colors;
}

/** Builds a stylesheet once for each theme, and returns the hook that selects the current one. */
export function createThemedStyles<T extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  defineStyles: (colors: Colors) => T,
): () => T {
  const lightStyles = StyleSheet.create(defineStyles(lightColors));
  const darkStyles = StyleSheet.create(defineStyles(darkColors));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
