import type { AppData } from "../../models/AppData";
import type { Services } from "../platform/services";
import type { DataStore } from "../storage/dataStore";
import type { Change } from "./createCommands";
import type { Operation } from "./Operation";
import { ARMED_TRIGGER_LIMIT, listExpectedIds, resolveRing } from "./plannedTriggers";
import { listAffectedAlarmIds, planFreshTriggers, renewTriggerIds } from "./planTriggers";
import { getTriggerInstantMs, parseTriggerId } from "./triggerId";

/** Keeps the scheduler's triggers equal to those that the data expects. */
export interface TriggerSync {
  /** Discards the cached trigger list: triggers fire between operations. */
  beginOperation(): void;
  /** Applies `change` and creates fresh triggers for the alarms it touches, in one transaction. */
  commitChange(change: Change, operation: Operation): Promise<void>;
  /** Creates the expected triggers that are not listed, or all of them if a re-arm is requested. */
  armExpected(operation: Operation): Promise<void>;
  /** Cancels the listed triggers that the data does not expect. */
  cancelUnexpected(): Promise<void>;
  requestRearm(): void;
}

export function createTriggerSync({ scheduler, clock }: Services, store: DataStore): TriggerSync {
  let cachedIds: Set<string> | null = null;
  const createdIds = new Set<string>();
  // A force-stop disarms the triggers without removing them from the list.
  let isRearmRequested = true;

  async function listIds(): Promise<Set<string>> {
    cachedIds ??= new Set(await scheduler.listTriggerIds());
    return cachedIds;
  }

  /** A trigger whose time has passed during this operation is due, and is not created. */
  function listFutureIds(data: AppData): string[] {
    const nowMs = clock.getNowMs();
    return listExpectedIds(data).filter((id) => getTriggerInstantMs(id) > nowMs);
  }

  async function createTriggers(data: AppData, ids: string[], timeZone: string): Promise<void> {
    if (ids.length === 0) return;
    const listedIds = await listIds();
    // Old triggers normally stay until the new ones exist, but they count towards Android's limit.
    if (listedIds.size > ARMED_TRIGGER_LIMIT) await cancelUnexpected();
    try {
      for (const id of ids) {
        listedIds.add(id);
        await scheduler.createTrigger(resolveRing(data, id, timeZone));
        createdIds.add(id);
      }
    } catch (error) {
      // The call may or may not have created its trigger, so the id counts as listed but not armed.
      isRearmRequested = true;
      throw error;
    }
  }

  async function commitChange(change: Change, operation: Operation): Promise<void> {
    const changedData = change(store.getData(), operation);
    const touchedAlarmIds = listAffectedAlarmIds(store.getData(), changedData);
    const data = planFreshTriggers(changedData, touchedAlarmIds, operation);
    const ids = listFutureIds(data).filter((id) => touchedAlarmIds.has(parseTriggerId(id).alarmId));
    await store.commit(data, () => createTriggers(data, ids, operation.timeZone));
  }

  async function armExpected({ suffix, timeZone }: Operation): Promise<void> {
    const listedIds = await listIds();
    // An older id that the scheduler does not list may have fired or been cancelled.
    const usedIds = listFutureIds(store.getData()).filter(
      (id) => !listedIds.has(id) && !id.endsWith(suffix),
    );
    const data = renewTriggerIds(store.getData(), usedIds, suffix);
    store.record(data);

    const armedIds = isRearmRequested ? createdIds : listedIds;
    const unarmedIds = listFutureIds(data).filter((id) => !armedIds.has(id));
    await createTriggers(data, unarmedIds, timeZone);
    isRearmRequested = false;
  }

  async function cancelUnexpected(): Promise<void> {
    const listedIds = await listIds();
    const expectedIds = new Set(listExpectedIds(store.getData()));
    const unexpectedIds = [...listedIds].filter((id) => !expectedIds.has(id));
    if (unexpectedIds.length === 0) return;
    await scheduler.cancelTriggers(unexpectedIds);
    unexpectedIds.forEach((id) => listedIds.delete(id));
  }

  return {
    beginOperation() {
      cachedIds = null;
      createdIds.clear();
    },
    commitChange,
    armExpected,
    cancelUnexpected,
    requestRearm() {
      isRearmRequested = true;
    },
  };
}
