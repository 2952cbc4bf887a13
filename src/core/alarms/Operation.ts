import type { Services } from "../platform/services";
import type { Moment } from "../time/Moment";
import { createTriggerSuffix } from "./triggerId";

/** The inputs that all steps of one command or reconciliation share. */
export interface Operation extends Moment {
  /** The suffix of the trigger ids that this operation adds. */
  readonly suffix: string;
}

export function createOperation({ clock, random }: Services): Operation {
  return {
    nowMs: clock.getNowMs(),
    timeZone: clock.getTimeZone(),
    suffix: createTriggerSuffix(random.getFraction()),
  };
}
