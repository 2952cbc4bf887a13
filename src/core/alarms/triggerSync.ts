import type { AppData } from "../../models/AppData";
import type { Services } from "../platform/services";
import type { DataStore } from "../storage/dataStore";
import type { Moment } from "../time/Moment";
import type { Change } from "./createCommands";
import { listExpectedIds, resolveRing } from "./plannedTriggers";
import { listAffectedAlarmIds, planTriggers, renewTriggerIds } from "./planTriggers";
import { getTriggerInstantMs } from "./triggerId";

/** Keeps the scheduler's triggers equal to those that the database expects. */
export interface TriggerSync {
  /** Discards the cached trigger list: triggers fire between operations. */
  beginOperation(): void;
  /** The zone of the last committed plan in this process. */
  getPlannedTimeZone(): string | null;
  /** Applies `change`, plans the triggers and creates the new ones, all in one transaction. */
  commitChange(change: Change, moment: Moment): Promise<void>;
  /** Cancels the listed triggers that the committed data does not expect. */
  cancelUnexpected(): Promise<void>;
  requestRearm(): void;
  /** Arms the listed triggers again, once per process and after each `requestRearm`. */
  rearmIfRequested(timeZone: string): Promise<void>;
  /** Lists the ids that the scheduler holds. */
  listIds(): Promise<ReadonlySet<string>>;
}

export function createTriggerSync(
  { scheduler, clock, random }: Services,
  store: DataStore,
): TriggerSync {
  let lastPlan: (Moment & { readonly data: AppData }) | null = null;
  let cachedIds: Set<string> | null = null;
  const createdIds = new Set<string>();
  // A force-stop disarms the triggers without removing them from the list.
  let isRearmRequested = true;

  async function listIds(): Promise<Set<string>> {
    cachedIds ??= new Set(await scheduler.listTriggerIds());
    return cachedIds;
  }

  /** The last plan holds for unaffected alarms unless the zone changed or the clock moved back. */
  function listOutdatedAlarmIds(data: AppData, moment: Moment): Iterable<string> {
    return lastPlan?.timeZone === moment.timeZone && lastPlan.nowMs <= moment.nowMs
      ? listAffectedAlarmIds(lastPlan.data, data)
      : data.alarms.keys();
  }

  /** A trigger whose time has passed during this operation is due, not missing. */
  function listMissingIds(data: AppData, listedIds: ReadonlySet<string>): string[] {
    const nowMs = clock.getNowMs();
    return listExpectedIds(data).filter(
      (id) => !listedIds.has(id) && getTriggerInstantMs(id) > nowMs,
    );
  }

  async function commitChange(change: Change, moment: Moment): Promise<void> {
    const changedData = change(store.getData(), moment);
    // Triggers that an interrupted operation left behind count towards Android's limit.
    await cancelUnexpected();
    const listedIds = await listIds();

    const suffix = random.getFraction().toString(36).slice(2, 10);
    const plannedData = planTriggers(changedData, {
      ...moment,
      alarmIds: listOutdatedAlarmIds(changedData, moment),
      touchedAlarmIds: listAffectedAlarmIds(store.getData(), changedData),
      suffix,
    });
    // An older id that the scheduler does not list may have fired or been cancelled.
    const usedIds = listMissingIds(plannedData, listedIds).filter((id) => !id.endsWith(suffix));
    const data = renewTriggerIds(plannedData, usedIds, suffix);

    await store.commit(data, async () => {
      for (const id of listMissingIds(data, listedIds)) {
        // Recorded first: a call that rejects may still have created the trigger.
        listedIds.add(id);
        createdIds.add(id);
        await scheduler.createTrigger(resolveRing(data, id, moment.timeZone));
      }
    });
    lastPlan = { ...moment, data };
  }

  async function cancelUnexpected(): Promise<void> {
    const listedIds = await listIds();
    const expectedIds = new Set(listExpectedIds(store.getData()));
    const unexpectedIds = [...listedIds].filter((id) => !expectedIds.has(id));
    if (unexpectedIds.length === 0) return;
    await scheduler.cancelTriggers(unexpectedIds);
    unexpectedIds.forEach((id) => listedIds.delete(id));
  }

  async function rearmIfRequested(timeZone: string): Promise<void> {
    if (!isRearmRequested) return;
    const listedIds = await listIds();
    const data = store.getData();
    for (const id of listExpectedIds(data)) {
      if (!listedIds.has(id) || createdIds.has(id)) continue;
      await scheduler.createTrigger(resolveRing(data, id, timeZone));
    }
    isRearmRequested = false;
  }

  return {
    beginOperation() {
      cachedIds = null;
      createdIds.clear();
    },
    getPlannedTimeZone: () => lastPlan?.timeZone ?? null,
    commitChange,
    cancelUnexpected,
    requestRearm() {
      isRearmRequested = true;
    },
    rearmIfRequested,
    listIds,
  };
}
