import type { TextStyle } from "react-native";

/** The file names in android/app/src/main/assets/fonts. Each weight is its own family. */
export const fontFamilies = {
  light: "Outfit-Light",
  regular: "Outfit-Regular",
  medium: "Outfit-Medium",
} as const;

/** Large numerals are already readable, and would not fit on a line at the full system scale. */
export const NUMERAL_MAX_FONT_SCALE = 1.2;

type FontStyle = Pick<TextStyle, "fontVariant"> & {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
};

function defineText(fontFamily: string, fontSize: number, lineHeight: number): FontStyle {
  return { fontFamily, fontSize, lineHeight };
}

function defineNumerals(fontFamily: string, fontSize: number, lineHeight: number): FontStyle {
  return { ...defineText(fontFamily, fontSize, lineHeight), fontVariant: ["tabular-nums"] };
}

export const typography = {
  ringingTime: defineNumerals(fontFamilies.light, 104, 116),
  narrowRingingTime: defineNumerals(fontFamilies.light, 84, 96),
  compactRingingTime: defineNumerals(fontFamilies.light, 64, 74),
  editorTime: defineNumerals(fontFamilies.regular, 60, 76),
  headerTime: { ...defineNumerals(fontFamilies.regular, 48, 56), letterSpacing: -1 },
  narrowHeaderTime: defineNumerals(fontFamilies.regular, 40, 56),
  rowTime: defineNumerals(fontFamilies.regular, 36, 44),
  smallTime: defineNumerals(fontFamilies.regular, 24, 30),
  display: defineText(fontFamilies.medium, 30, 38),
  headline: defineText(fontFamilies.regular, 24, 31),
  title: defineText(fontFamilies.medium, 22, 28),
  subtitle: defineText(fontFamilies.medium, 19, 24),
  body: defineText(fontFamilies.regular, 16, 22),
  bodyStrong: defineText(fontFamilies.medium, 16, 22),
  secondary: defineText(fontFamilies.regular, 14, 19),
  secondaryStrong: defineText(fontFamilies.medium, 14, 19),
  caption: defineText(fontFamilies.medium, 12, 16),
};

export type TextVariant = keyof typeof typography;
