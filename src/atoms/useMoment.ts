import { useAtomValue } from "jotai";
import { useEffect, useReducer } from "react";

import type { Moment } from "../core/time/Moment";
import { MINUTE_MS, SECOND_MS } from "../core/time/units";
import { useRuntime } from "./runtimeAtom";
import { reconciledMomentAtom } from "./snapshotAtoms";
import { isAppInForegroundAtom } from "./uiAtoms";

/**
 * Returns the current time, and renders the component again after each minute boundary while the
 * app is in the foreground. In the last minute before `getTargetMs()` it does so every second.
 */
export function useMoment(getTargetMs?: (moment: Moment) => number | null): Moment {
  const { clock } = useRuntime();
  const { timeZone } = useAtomValue(reconciledMomentAtom);
  const isInForeground = useAtomValue(isAppInForegroundAtom);
  const [, renderAgain] = useReducer((tickCount: number) => tickCount + 1, 0);

  const nowMs = clock.getNowMs();
  const moment = { nowMs, timeZone };
  const remainingMs = (getTargetMs?.(moment) ?? Infinity) - nowMs;
  const intervalMs = remainingMs <= MINUTE_MS ? SECOND_MS : MINUTE_MS;

  useEffect(() => {
    if (!isInForeground) return;
    // A countdown rounds down, so its text changes 1 ms after the boundary.
    return clock.startTimer(intervalMs - ((nowMs - 1) % intervalMs), renderAgain);
  });

  return moment;
}
