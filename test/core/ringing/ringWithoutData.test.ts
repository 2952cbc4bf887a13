import { MINUTE_MS } from "../../../src/core/time/units";
import { EVERY_DAY } from "../../../src/models/RepeatDays";
import {
  isTonePlaying,
  listArmedTimes,
  listMissedTimes,
  listQueuedRings,
  listQueuedTimes,
  readStoredData,
} from "../support/phoneQueries";
import { startWithAlarms } from "../support/startWithAlarms";
import { dismissCurrentRing, dismissRingsUntil } from "../support/userActions";

describe.each(["open", "reads"] as const)("with the database fault '%s'", (fault) => {
  async function startUnreadable(repeatDays = 0) {
    const context = await startWithAlarms([{ repeatDays, label: "Run", dismissMethod: "math" }]);
    await context.phone.killApp();
    context.phone.database.setFault(fault);
    return context;
  }

  test("a start reports the storage as unreadable and keeps the triggers", async () => {
    const { phone } = await startUnreadable();

    const runtime = await phone.startApp();

    expect(runtime.getSnapshot().storageStatus).toBe("unreadable");
    expect(listArmedTimes(phone)).toEqual(["2027-01-12T07:00Z"]);
  });

  test("a retry after the fault loads the alarms", async () => {
    const { phone, alarm } = await startUnreadable();
    const runtime = await phone.startApp();
    phone.database.setFault("none");

    await runtime.reconcile();

    expect([...runtime.getSnapshot().alarms.values()]).toEqual([alarm]);
  });

  test("an alarm rings from the data in its notification", async () => {
    const { phone } = await startUnreadable();

    await phone.ringNextAlarm();

    expect(listQueuedRings(phone)).toMatchObject([{ label: "Run", dismissMethod: "math" }]);
    expect(isTonePlaying(phone)).toBe(true);
  });

  test("a dismissal leaves no notification and no fallback alarm", async () => {
    const { phone } = await startUnreadable();
    await phone.ringNextAlarm();
    await dismissCurrentRing(phone);

    await phone.advanceBy(5 * MINUTE_MS);

    expect(phone.scheduler.listNotifications()).toEqual([]);
  });

  test("an interrupted ring continues in the next process", async () => {
    const { phone } = await startUnreadable();
    await phone.ringNextAlarm();
    await phone.killApp();

    await phone.startApp();

    expect(isTonePlaying(phone)).toBe(true);
  });

  test("the armed triggers go on ringing", async () => {
    const { phone } = await startUnreadable(EVERY_DAY);

    const ringTimes = await dismissRingsUntil(phone, "2027-01-13T12:00Z");

    expect(ringTimes).toEqual(["2027-01-12T07:00Z", "2027-01-13T07:00Z"]);
  });

  test("an alarm that fires three hours late is reported as missed", async () => {
    const { phone } = await startUnreadable();

    await phone.reboot({ bootAt: "2027-01-12T10:00Z" });

    expect(listQueuedTimes(phone)).toEqual([]);
    expect(listMissedTimes(phone)).toEqual(["2027-01-12T07:00Z"]);
  });

  test("a dismissal is stored once the database can be read again", async () => {
    const { phone, alarm } = await startUnreadable();
    await phone.ringNextAlarm();
    await dismissCurrentRing(phone);
    phone.database.setFault("none");

    await phone.startApp();

    expect(listQueuedTimes(phone)).toEqual([]);
    expect((await readStoredData(phone)).alarms.get(alarm.id)?.enabled).toBe(false);
  });

  test("an old and a new trigger of one occurrence ring once", async () => {
    const { phone } = await startUnreadable();
    const [ring] = phone.scheduler.listTriggers();
    await phone.scheduler.createTrigger({ ...ring!, id: `${ring!.id}-old` });

    await phone.advanceTo("2027-01-12T07:00Z");

    expect(listQueuedTimes(phone)).toEqual(["2027-01-12T07:00Z"]);
  });
});

describe("with a database of a later release", () => {
  async function startTooNew() {
    const { phone } = await startWithAlarms([{}]);
    await phone.killApp();
    await (await phone.database.openConnection()).execAsync("PRAGMA user_version = 99");
    return { phone, runtime: await phone.startApp() };
  }

  test("the snapshot names the cause", async () => {
    const { runtime } = await startTooNew();

    expect(runtime.getSnapshot().storageStatus).toBe("tooNew");
  });

  test("a command is rejected", async () => {
    const { runtime } = await startTooNew();

    await expect(runtime.createGroup("Gym")).rejects.toThrow("user_version is 99");
  });

  test("an alarm still rings", async () => {
    const { phone } = await startTooNew();

    await phone.ringNextAlarm();

    expect(isTonePlaying(phone)).toBe(true);
  });
});
