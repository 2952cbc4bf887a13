import { type Colors, darkColors, lightColors } from "../../src/theme/colors";

const COLOR_ROLES = Object.keys(lightColors) as (keyof Colors)[];

/** The app's colours as CSS custom properties, such as `--primary`, that follow `color-scheme`. */
export const THEME_VARIABLES = Object.fromEntries(
  COLOR_ROLES.map((role) => [`--${role}`, `light-dark(${lightColors[role]}, ${darkColors[role]})`]),
);
