import type { Ring } from "../../../src/models/Ring";
import type { TestPhone } from "../../fakes/createTestPhone";

/** Formats in UTC to the minute: "2027-01-12T07:00Z". */
export function formatInstant(instantMs: number): string {
  return `${new Date(instantMs).toISOString().slice(0, 16)}Z`;
}

function listTimes(rings: readonly Ring[]): string[] {
  return rings.map((ring) => formatInstant(ring.occurrenceMs));
}

export function listArmedTimes(phone: TestPhone): string[] {
  return listTimes(phone.scheduler.listArmedTriggers());
}

export function listMissedTimes(phone: TestPhone): string[] {
  return listTimes(phone.scheduler.listMissedRings());
}

export function listQueuedRings(phone: TestPhone): readonly Ring[] {
  return phone.isAppRunning() ? phone.getRuntime().getSnapshot().ringQueue : [];
}

export function listQueuedTimes(phone: TestPhone): string[] {
  return listTimes(listQueuedRings(phone));
}

export function isTonePlaying(phone: TestPhone): boolean {
  return phone.audio.getPlayingSound() !== null;
}

export function readStoredData(phone: TestPhone) {
  return phone.services.repository.load();
}
