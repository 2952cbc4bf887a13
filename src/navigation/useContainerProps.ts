import { DefaultTheme, type DocumentTitleOptions, type Theme } from "@react-navigation/native";
import { useMemo } from "react";

import { useColors } from "../theme/themes";

interface ContainerProps {
  readonly theme: Theme;
  readonly documentTitle: DocumentTitleOptions;
}

/** The props that both navigation containers share. Route names are not titles. */
export function useContainerProps(): ContainerProps {
  const { background } = useColors();
  return useMemo(
    () => ({
      theme: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } },
      documentTitle: { enabled: false },
    }),
    [background],
  );
}
