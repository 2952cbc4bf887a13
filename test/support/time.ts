import { setImmediate as flushPromises } from "node:timers/promises";

import { act } from "@testing-library/react-native";

/** Runs `action`, and resolves after the app has finished reacting to it. No time passes. */
export async function actAndSettle(action: () => unknown): Promise<void> {
  await act(async () => {
    await action();
    await flushPromises();
  });
  // Effects run when the first scope ends, and may start commands of their own.
  await act(() => flushPromises());
}

/** Advances the phone's clock, animations and toasts together, rendering after each timer. */
export async function advanceTime(durationMs: number): Promise<void> {
  const endMs = Date.now() + durationMs;
  setTimeout(() => {}, durationMs);
  while (Date.now() < endMs) await actAndSettle(() => jest.advanceTimersToNextTimer());
}
