import type { Scheduler } from "../../../../src/core/platform/services";
import { buildRing } from "../../../builders/buildRing";
import { createNativeDevice, type NativeDevice } from "../../../fakes/native/createNativeDevice";

const SET_ALARM_CLOCK = 4;
const IMPORTANCE_HIGH = 4;
const VISIBILITY_PUBLIC = 1;

let device: NativeDevice;
let scheduler: Scheduler;

beforeEach(async () => {
  device = await createNativeDevice();
  scheduler = device.startServices().scheduler;
});

function getTrigger() {
  return device.notifee.state.triggers.get("ring-1");
}

function listDisplayed() {
  return [...device.notifee.state.displayed.values()].map(({ notification }) => notification);
}

describe("createTrigger", () => {
  it("arms a one-shot alarm clock at the time of the occurrence", async () => {
    const ring = buildRing();

    await scheduler.createTrigger(ring);

    expect(getTrigger()?.trigger).toMatchObject({
      timestamp: ring.occurrenceMs,
      repeatFrequency: -1,
      alarmManager: { type: SET_ALARM_CLOCK },
    });
  });

  it("builds an ongoing alarm notification that opens the app full-screen", async () => {
    await scheduler.createTrigger(buildRing());

    expect(getTrigger()?.notification.android).toMatchObject({
      category: "alarm",
      ongoing: true,
      autoCancel: false,
      visibility: VISIBILITY_PUBLIC,
      fullScreenAction: { launchActivity: "default" },
      pressAction: { launchActivity: "default" },
    });
  });

  it("uses a channel of high importance with the chime and no vibration", async () => {
    await scheduler.createTrigger(buildRing());

    expect(device.notifee.state.channels).toContainEqual(
      expect.objectContaining({
        id: getTrigger()?.notification.android?.channelId,
        importance: IMPORTANCE_HIGH,
        sound: "alarm_chime",
        vibration: false,
      }),
    );
  });

  it("creates the channels once per process", async () => {
    await Promise.all(["a", "b"].map((id) => scheduler.createTrigger(buildRing({ id }))));

    expect(device.notifee.createChannels).toHaveBeenCalledTimes(1);
  });

  it("retries the creation of the channels after a failure", async () => {
    device.notifee.createChannels.mockRejectedValueOnce(new Error("binder failure"));
    await expect(scheduler.createTrigger(buildRing())).rejects.toThrow("binder failure");

    await scheduler.createTrigger(buildRing());

    expect(getTrigger()).toBeDefined();
  });

  it("titles an alarm without a label as Alarm", async () => {
    await scheduler.createTrigger(buildRing({ label: null }));

    expect(getTrigger()?.notification.title).toBe("Alarm");
  });

  it("escapes HTML in the label and the group name", async () => {
    await scheduler.createTrigger(buildRing({ label: "<b>Tom & Jo</b>", groupName: "R&D" }));

    expect(getTrigger()?.notification).toMatchObject({
      title: "&lt;b&gt;Tom &amp; Jo&lt;/b&gt;",
      body: "R&amp;D · Tap to open and dismiss",
    });
  });

  it("resolves without arming when the time has passed", async () => {
    await scheduler.createTrigger(buildRing({ occurrenceMs: Date.now() }));

    expect(getTrigger()).toBeUndefined();
  });

  it("rejects when the native module fails", async () => {
    device.notifee.createTriggerNotification.mockRejectedValueOnce(new Error("alarm limit"));

    await expect(scheduler.createTrigger(buildRing())).rejects.toThrow("alarm limit");
  });
});

describe("cancelTriggers", () => {
  beforeEach(async () => {
    await scheduler.createTrigger(buildRing({ id: "a" }));
    await scheduler.createTrigger(buildRing({ id: "b" }));
  });

  it("cancels only the given ids", async () => {
    await scheduler.cancelTriggers(["a"]);

    expect(await scheduler.listTriggerIds()).toEqual(["b"]);
  });

  it("cancels nothing for an empty list", async () => {
    await scheduler.cancelTriggers([]);

    expect(await scheduler.listTriggerIds()).toEqual(["a", "b"]);
  });
});

describe("listAlarmNotifications", () => {
  it("returns the ring and the post time of a fired trigger", async () => {
    const ring = buildRing({ label: null, vibrate: false });
    await scheduler.createTrigger(ring);
    device.notifee.fireNextTrigger();

    expect(await scheduler.listAlarmNotifications()).toEqual([
      { ring, postedAtMs: ring.occurrenceMs },
    ]);
  });

  it("returns the notification of the fallback alarm without a ring", async () => {
    device.notifee.postNotification({ id: "1", android: { tag: "fallback-alarm" } });

    expect(await scheduler.listAlarmNotifications()).toEqual([
      { ring: null, postedAtMs: Date.now() },
    ]);
  });

  it("omits the missed-alarm notification", async () => {
    await scheduler.showMissedNotification([buildRing()]);

    expect(await scheduler.listAlarmNotifications()).toEqual([]);
  });

  it("omits a group summary that Android adds on the fallback channel", async () => {
    const android = { channelId: "fallback-v1", tag: "ranker_group" };
    device.notifee.postNotification({ id: "2147483647", android });

    expect(await scheduler.listAlarmNotifications()).toEqual([]);
  });
});

describe("removeAlarmNotification", () => {
  it("removes only the notification of that ring", async () => {
    await scheduler.showAlarmNotification(buildRing({ id: "a" }));
    await scheduler.showAlarmNotification(buildRing({ id: "b" }));

    await scheduler.removeAlarmNotification("a");

    expect(listDisplayed().map(({ id }) => id)).toEqual(["b"]);
  });
});

describe("showMissedNotification", () => {
  it("names the weekday, the time and the group of an alarm without a label", async () => {
    await scheduler.showMissedNotification([buildRing()]);

    expect(listDisplayed()).toMatchObject([{ title: "Missed alarm", body: "Tue 07:00 · Work" }]);
  });

  it("follows the phone's 12-hour setting", async () => {
    device.localize.uses24HourClock.mockReturnValue(false);

    await scheduler.showMissedNotification([buildRing()]);

    expect(listDisplayed()[0]?.body).toBe("Tue 7:00 AM · Work");
  });

  it("escapes HTML in the label", async () => {
    await scheduler.showMissedNotification([buildRing({ label: "<b>Tom & Jo</b>" })]);

    expect(listDisplayed()[0]?.body).toBe("Tue 07:00 · &lt;b&gt;Tom &amp; Jo&lt;/b&gt;");
  });

  it("counts all alarms and lists the last five", async () => {
    const labels = ["A", "B", "C", "D", "E", "F"];

    await scheduler.showMissedNotification(labels.map((label) => buildRing({ label })));

    const lines = labels.slice(1).map((label) => `Tue 07:00 · ${label}`);
    expect(listDisplayed()).toMatchObject([
      { title: "6 missed alarms", android: { style: { lines } } },
    ]);
  });

  it("replaces the previous missed-alarm notification", async () => {
    await scheduler.showMissedNotification([buildRing({ id: "a" })]);

    await scheduler.showMissedNotification([buildRing({ id: "b" })]);

    expect(listDisplayed()).toHaveLength(1);
  });
});
