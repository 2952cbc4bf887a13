import { atom, useAtom } from "jotai";
import { useMemo } from "react";

import { useRuntime } from "../../../atoms/runtimeAtom";
import { createRingSession, type RingSession } from "../../../models/RingSession";

/** An atom, so that the progress survives an activity that Android recreates. */
const storedSessionAtom = atom<{ ringId: string; session: RingSession } | null>(null);

/** Each ring starts a new session. */
export function useRingSession(ringId: string): [RingSession, (session: RingSession) => void] {
  const { random } = useRuntime();
  const [stored, setStored] = useAtom(storedSessionAtom);
  const initial = useMemo(
    () => ({ ringId, session: createRingSession(random.getFraction) }),
    [ringId, random],
  );
  const { session } = stored?.ringId === ringId ? stored : initial;
  return [session, (next) => setStored({ ringId, session: next })];
}
