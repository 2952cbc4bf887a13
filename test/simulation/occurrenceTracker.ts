import assert from "node:assert/strict";

import type { Ring } from "../../src/models/Ring";
import { type ClockReading, MINUTE_MS } from "./calendar";
import { LATENCY_MS } from "./faultInjector";
import { hasSameTimeAndDays, listOccurrences, type Model, type ModelOccurrence } from "./model";

/** What is required for an occurrence, given the faults since its last full reconciliation. */
export type Guarantee = "ringsOnTime" | "fallbackSounds" | "reportedLater";

interface Entry extends ModelOccurrence {
  /** An optional entry may ring or be reported as missed, but need not. */
  status: "due" | "ringing" | "finished" | "optional";
  /** True if the alarm has had a later occurrence on the same weekday. */
  isSuperseded?: boolean;
  /** True once it was dismissed or missed, even if it rings again because that was not written. */
  wasFinished?: boolean;
  /** True if a fault explains a late ring. */
  mayBeLate: boolean;
  /** The time by which the tone or the fallback alarm must sound, unless it has or need not. */
  alertDeadlineMs: number | null;
}

const FALLBACK_TIMEOUT_MS = 30_000 + LATENCY_MS;
const MISSED_AFTER_MS = 15 * MINUTE_MS;

export type OccurrenceTracker = ReturnType<typeof createOccurrenceTracker>;

/** Follows each occurrence of `model` from its time until it is dismissed or missed. */
export function createOccurrenceTracker(model: Model, start: ClockReading) {
  let reading = start;
  let entries: Entry[] = [];

  /** A one-time alarm has no further occurrence until its one is finished. */
  function isAwaitingDismissal(alarmId: string): boolean {
    const alarm = model.alarms.find(({ id }) => id === alarmId)!;
    return entries.some(
      (entry) =>
        (entry.status === "due" || entry.status === "ringing") &&
        entry.alarmId === alarmId &&
        entry.repeatDays === 0 &&
        hasSameTimeAndDays(entry, alarm),
    );
  }

  function listUpcoming(end: ClockReading): ModelOccurrence[] {
    return listOccurrences(model, reading, end).filter(
      ({ alarmId, repeatDays }) => repeatDays !== 0 || !isAwaitingDismissal(alarmId),
    );
  }

  function addEntry(occurrence: ModelOccurrence): void {
    const { alarmId, dueMs, epochDay } = occurrence;
    // After the clock moved back, an occurrence can pass again. While it rings, it is queued once.
    const previous = entries.find((entry) => entry.alarmId === alarmId && entry.dueMs === dueMs);
    if (previous?.status === "ringing" || previous?.status === "due") return;
    entries = entries.filter((entry) => entry !== previous);
    // Of the occurrences that passed unnoticed on one weekday, only the latest is reported.
    for (const entry of entries) {
      const isSameWeekday = entry.alarmId === alarmId && (epochDay - entry.epochDay) % 7 === 0;
      if (isSameWeekday && entry.epochDay < epochDay) entry.isSuperseded = true;
    }
    const alertDeadlineMs = dueMs + FALLBACK_TIMEOUT_MS;
    entries.push({ ...occurrence, status: "due", mayBeLate: false, alertDeadlineMs });
  }

  function advanceTo(next: ClockReading): void {
    if (next.nowMs === reading.nowMs && next.timeZone === reading.timeZone) return;
    listUpcoming(next).forEach(addEntry);
    reading = next;
  }

  function getEntry(ring: Ring, atMs: number, statuses: Entry["status"][]): Entry {
    const passedMs = Math.min(ring.occurrenceMs, atMs);
    if (passedMs > reading.nowMs) advanceTo({ ...reading, nowMs: passedMs });
    const entry = entries.find(
      ({ alarmId, dueMs }) => alarmId === ring.alarmId && dueMs === ring.occurrenceMs,
    );
    assert(entry, `ring ${ring.id} is not an occurrence of an active alarm`);
    assert(statuses.includes(entry.status), `ring ${ring.id} is already ${entry.status}`);
    return entry;
  }

  function finishEntry(entry: Entry): void {
    entry.status = "finished";
    entry.wasFinished = true;
    const alarm = model.alarms.find(({ id }) => id === entry.alarmId);
    if (alarm && entry.repeatDays === 0 && hasSameTimeAndDays(entry, alarm)) alarm.enabled = false;
  }

  function assertDeadline({ alarmId, status, alertDeadlineMs }: Entry, nowMs: number): void {
    assert(
      status !== "due" || alertDeadlineMs === null || nowMs <= alertDeadlineMs,
      `neither the tone nor the fallback alarm sounded for alarm ${alarmId} by ${alertDeadlineMs}`,
    );
  }

  function applyGuarantee(entry: Entry, guarantee: Guarantee): void {
    entry.mayBeLate ||= guarantee !== "ringsOnTime";
    if (guarantee === "reportedLater") entry.alertDeadlineMs = null;
  }

  return {
    advanceTo,
    listUpcoming,
    isAwaitingDismissal,

    recordQueued(ring: Ring, atMs: number, guarantee: Guarantee): void {
      const entry = getEntry(ring, atMs, ["due", "optional"]);
      applyGuarantee(entry, guarantee);
      assertDeadline(entry, atMs);
      assert(entry.mayBeLate || atMs - entry.dueMs <= LATENCY_MS, `ring ${ring.id} is late`);
      assert.equal(ring.volume, entry.volume, `ring ${ring.id} has an outdated volume`);
      entry.status = "ringing";
    },

    recordMissed(ring: Ring, atMs: number, guarantee: Guarantee): void {
      const entry = getEntry(ring, atMs, ["due", "optional"]);
      applyGuarantee(entry, guarantee);
      assertDeadline(entry, atMs);
      assert(entry.mayBeLate, `ring ${ring.id} was missed without a fault`);
      assert(atMs - entry.dueMs > MISSED_AFTER_MS, `ring ${ring.id} was missed too early`);
      finishEntry(entry);
    },

    recordDismissed: (ring: Ring, atMs: number) => finishEntry(getEntry(ring, atMs, ["ringing"])),

    /** A ring that was interrupted is due again, and an unwritten dismissal may be lost. */
    recordProcessEnd(nowMs: number): void {
      for (const entry of entries) {
        if (entry.status === "due") continue;
        entry.status = entry.wasFinished ? "optional" : "due";
        entry.mayBeLate = true;
        entry.alertDeadlineMs = nowMs + FALLBACK_TIMEOUT_MS;
      }
    },

    /** After an operation whose writes succeeded, nothing that is finished may come back. */
    recordWritten(): void {
      entries = entries.filter(
        ({ status, isSuperseded }) => status === "ringing" || (status === "due" && !isSuperseded),
      );
    },

    assertGuarantee(guarantee: Guarantee, isFallbackSounding: boolean): void {
      for (const entry of entries.filter(({ status }) => status === "due")) {
        applyGuarantee(entry, guarantee);
        assert(entry.mayBeLate, `alarm ${entry.alarmId} did not ring at ${entry.dueMs}`);
        assertDeadline(entry, reading.nowMs);
        if (isFallbackSounding) entry.alertDeadlineMs = null;
      }
    },

    assertNothingDue(): void {
      const entry = entries.find(({ status }) => status === "due");
      assert(!entry, `alarm ${entry?.alarmId} at ${entry?.dueMs} neither rang nor was missed`);
    },
  };
}
