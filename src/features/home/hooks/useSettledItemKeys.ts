import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { useRuntime } from "../../../atoms/runtimeAtom";
import { MOTION_DURATION_MS } from "../../../theme/spacing";
import { getItemKey, type HomeItem } from "../homeItems";

/**
 * Returns the keys of the items that were in the list before the change that is being animated.
 * Returns null while Home is covered or appearing, because only a change that the user can see
 * should move. An item that the list mounts during a scroll is not a change.
 */
export function useSettledItemKeys(items: readonly HomeItem[]): ReadonlySet<string> | null {
  const { clock } = useRuntime();
  const isFocused = useIsFocused();
  const [settledKeys, setSettledKeys] = useState<ReadonlySet<string> | null>(null);

  useEffect(() => {
    if (!isFocused) return setSettledKeys(null);
    return clock.startTimer(MOTION_DURATION_MS, () =>
      setSettledKeys(new Set(items.map(getItemKey))),
    );
  }, [clock, isFocused, items]);

  return isFocused ? settledKeys : null;
}
