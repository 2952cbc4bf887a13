import type { TestPhone } from "../../fakes/createTestPhone";
import { formatInstant, isTonePlaying, listQueuedRings } from "./phoneQueries";

export async function dismissCurrentRing(phone: TestPhone): Promise<void> {
  const [ring] = listQueuedRings(phone);
  if (!ring) throw new Error("no alarm is ringing");
  await phone.getRuntime().dismissRing(ring.id);
  await phone.advanceBy(0);
}

/**
 * Lets time pass until `endInstant`. The user only ever dismisses, and the process is killed between
 * alarms. Returns the times at which a tone played.
 */
export async function dismissRingsUntil(phone: TestPhone, endInstant: string): Promise<string[]> {
  const ringTimes: string[] = [];
  await phone.killApp();
  while (phone.clock.fireNextTimer(Date.parse(endInstant))) {
    await phone.advanceBy(0);
    while (isTonePlaying(phone)) {
      ringTimes.push(formatInstant(phone.clock.getNowMs()));
      await dismissCurrentRing(phone);
    }
    await phone.killApp();
  }
  return ringTimes;
}
