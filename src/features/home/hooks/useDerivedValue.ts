import { atom, type Getter, useAtomValue } from "jotai";
import { useMemo } from "react";

/** Subscribes to `read(get, id)` alone. `read` must be a constant. */
export function useDerivedValue<T>(read: (get: Getter, id: string) => T, id: string): T {
  return useAtomValue(useMemo(() => atom((get) => read(get, id)), [read, id]));
}
