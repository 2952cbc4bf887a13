import type { Alarm } from "../../src/models/Alarm";
import type { TestPhone } from "../fakes/createTestPhone";

/** Reads the database, in insertion order. */
export async function listStoredAlarms(phone: TestPhone): Promise<Alarm[]> {
  const { alarms } = await phone.services.repository.load();
  return [...alarms.values()];
}
