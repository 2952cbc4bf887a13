import { useState } from "react";

/** A value of the CSS property `color-scheme`. "light dark" follows the system. */
export type ColorScheme = "light dark" | "light" | "dark";

export interface ColorSchemeSetting {
  readonly colorScheme: ColorScheme;
  readonly setColorScheme: (colorScheme: ColorScheme) => void;
}

const STORAGE_KEY = "wakerota.colorScheme";

function readColorScheme(): ColorScheme {
  const value = window.localStorage.getItem(STORAGE_KEY);
  return value === "light" || value === "dark" ? value : "light dark";
}

export function useColorSchemeSetting(): ColorSchemeSetting {
  const [colorScheme, setCurrentScheme] = useState(readColorScheme);

  function setColorScheme(nextScheme: ColorScheme): void {
    window.localStorage.setItem(STORAGE_KEY, nextScheme);
    setCurrentScheme(nextScheme);
  }

  return { colorScheme, setColorScheme };
}
