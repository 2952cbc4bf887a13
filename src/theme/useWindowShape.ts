import { useWindowDimensions } from "react-native";

interface WindowShape {
  readonly isShort: boolean;
  readonly isNarrow: boolean;
  readonly isLandscape: boolean;
}

const SHORT_HEIGHT = 600;
const NARROW_WIDTH = 380;

/** A large font scale leaves as little room as a small window. */
export function useWindowShape(): WindowShape {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isShort: height / fontScale < SHORT_HEIGHT,
    isNarrow: width / fontScale < NARROW_WIDTH,
    isLandscape: width > height,
  };
}
