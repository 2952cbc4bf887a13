import { useWindowShape } from "../../../theme/useWindowShape";

/** The diameter of the Tap and Hold buttons. */
export function useRoundButtonSize(): number {
  return useWindowShape().isShort ? 176 : 216;
}
