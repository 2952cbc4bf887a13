import { MINUTE_MS, SECOND_MS } from "../../../src/core/time/units";
import { MONDAY, WEDNESDAY } from "../../support/calendar";
import { isTonePlaying, listQueuedTimes } from "../support/phoneQueries";
import { startWithAlarms } from "../support/startWithAlarms";
import { dismissCurrentRing } from "../support/userActions";

async function startRinging() {
  const context = await startWithAlarms([{}]);
  await context.phone.ringNextAlarm();
  return context;
}

test("each armed occurrence has a fallback time 30 seconds after it", async () => {
  const { phone } = await startWithAlarms([{ repeatDays: MONDAY | WEDNESDAY }]);

  expect(phone.ringingHost.listFallbackTimesMs()).toEqual(
    ["2027-01-13T07:00:30Z", "2027-01-18T07:00:30Z"].map(Date.parse),
  );
});

test("fallback times that could not be set are sent again by the next operation", async () => {
  const { phone, runtime, alarm } = await startWithAlarms([{}]);
  const setFallbackTimes = jest.spyOn(phone.ringingHost, "setFallbackTimes");
  setFallbackTimes.mockRejectedValueOnce(new Error("no space left"));
  await runtime.saveAlarm({ ...alarm, hour: 8 });

  await runtime.reconcile();

  expect(phone.ringingHost.listFallbackTimesMs()).toEqual([Date.parse("2027-01-12T08:00:30Z")]);
});

test("an alarm that is switched off loses its fallback time", async () => {
  const { phone, runtime, alarm } = await startWithAlarms([{}]);

  await runtime.switchAlarm(alarm.id, false);

  expect(phone.ringingHost.listFallbackTimesMs()).toEqual([]);
});

describe("while the tone plays", () => {
  test("each heartbeat moves the deadline to 30 seconds ahead", async () => {
    const { phone } = await startRinging();

    await phone.advanceTo("2027-01-12T07:05:05Z");

    expect(phone.ringingHost.listFallbackTimesMs()).toEqual([Date.parse("2027-01-12T07:05:30Z")]);
  });

  test("a dismissal clears the deadline", async () => {
    const { phone } = await startRinging();

    await dismissCurrentRing(phone);

    expect(phone.ringingHost.listFallbackTimesMs()).toEqual([]);
  });

  test("setting the clock back moves the deadline at once", async () => {
    const { phone } = await startRinging();

    await phone.setClock("2027-01-12T06:00Z");

    expect(phone.ringingHost.listFallbackTimesMs()).toEqual([Date.parse("2027-01-12T06:00:30Z")]);
  });

  test("setting the clock past the deadline leaves only the tone sounding", async () => {
    const { phone } = await startRinging();

    await phone.setClock("2027-01-12T07:05Z");

    expect(phone.ringingHost.isFallbackSounding()).toBe(false);
  });
});

describe("the fallback alarm sounds within 30 seconds", () => {
  test("of the process's death while ringing", async () => {
    const { phone } = await startRinging();
    await phone.advanceBy(5 * MINUTE_MS);
    await phone.killApp();

    await phone.advanceBy(30 * SECOND_MS);

    expect(phone.ringingHost.isFallbackSounding()).toBe(true);
  });

  test.each(["failing", "delayed"] as const)("of an alarm whose tone is %s", async (loadMode) => {
    const { phone } = await startWithAlarms([{}]);
    phone.audio.setLoadMode(loadMode);

    await phone.advanceTo("2027-01-12T07:00:30Z");

    expect(phone.ringingHost.isFallbackSounding()).toBe(true);
  });

  test("of a playback error", async () => {
    const { phone } = await startRinging();
    await phone.advanceBy(MINUTE_MS);
    phone.audio.failPlayback();

    await phone.advanceBy(30 * SECOND_MS);

    expect(phone.ringingHost.isFallbackSounding()).toBe(true);
  });
});

test("a ring that starts late does not send the fallback time that has passed again", async () => {
  const { phone, runtime } = await startWithAlarms([{}]);
  phone.clock.setNowMs(Date.parse("2027-01-12T07:01Z"));
  const setFallbackTimes = jest.spyOn(phone.ringingHost, "setFallbackTimes");

  await runtime.reconcile();

  expect(setFallbackTimes.mock.calls).toEqual([[[Date.parse("2027-01-12T07:01:30Z")]]]);
});

test("a dismissal stops the fallback alarm", async () => {
  const { phone } = await startWithAlarms([{}]);
  phone.audio.setLoadMode("failing");
  await phone.advanceTo("2027-01-12T07:01Z");

  await dismissCurrentRing(phone);

  expect(phone.ringingHost.isFallbackSounding()).toBe(false);
});

describe("on a phone that restarted at 03:00 and stays locked", () => {
  async function startLocked() {
    const context = await startWithAlarms([{}], { now: "2027-01-12T03:00Z" });
    await context.phone.reboot({ staysLocked: true });
    return context;
  }

  test("the fallback alarm sounds at 07:00:30", async () => {
    const { phone } = await startLocked();

    await phone.advanceTo("2027-01-12T07:00:30Z");

    expect(phone.ringingHost.isFallbackSounding()).toBe(true);
  });

  test("the alarm's own tone takes over after an unlock at 07:20", async () => {
    const { phone } = await startLocked();
    await phone.advanceTo("2027-01-12T07:20Z");

    await phone.unlock();

    expect(listQueuedTimes(phone)).toEqual(["2027-01-12T07:00Z"]);
    expect(isTonePlaying(phone)).toBe(true);
    expect(phone.ringingHost.isFallbackSounding()).toBe(false);
  });

  test("the fallback alarm is stopped only after a new deadline is stored", async () => {
    const { phone } = await startLocked();
    await phone.advanceTo("2027-01-12T07:20Z");
    const { ringingHost } = phone;
    const timesAtStop: (readonly number[])[] = [];
    jest.spyOn(ringingHost, "stopFallbackAlarm").mockImplementation(async () => {
      timesAtStop.push(ringingHost.listFallbackTimesMs());
    });

    await phone.unlock();

    expect(timesAtStop[0]).toEqual([Date.parse("2027-01-12T07:20:30Z")]);
  });
});
