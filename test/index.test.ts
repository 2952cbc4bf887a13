import type { Notification } from "@notifee/react-native";

import {
  createNativeDevice,
  flushTasks,
  type NativeDevice,
} from "./fakes/native/createNativeDevice";
import { NOTIFEE_EVENT } from "./fakes/native/createNativeNotifee";
import { startAndroidRuntime } from "./fakes/native/startAndroidRuntime";
import { TUESDAY } from "./support/calendar";

const OCCURRENCE_MS = Date.parse("2027-01-12T07:00:00Z");
const NEXT_WEEK_MS = Date.parse("2027-01-19T07:00:00Z");
const SYSTEM_EVENT_TASK = "app.wakerota.system-event";
const UI_MODULE = /src\/(app|features|navigation)\/|@react-navigation|native-(paper|reanimated)/;

let device: NativeDevice;

// Every test starts in a new process, after an earlier one saved an alarm for Tuesdays at 07:00.
beforeEach(async () => {
  device = await createNativeDevice();
  await startAndroidRuntime(device, [{ hour: 7, minute: 0, repeatDays: TUESDAY }]);
  device.startApp();
  device.callLog.length = 0;
});

async function deliverTrigger(): Promise<Notification> {
  const notification = device.notifee.fireNextTrigger();
  await flushTasks();
  return notification;
}

async function sendEvent(type: number, notification: Notification): Promise<void> {
  device.notifee.sendEvent(type, notification);
  await flushTasks();
}

async function sendSystemEvent(): Promise<void> {
  device.startHeadlessTask(SYSTEM_EVENT_TASK);
  await flushTasks();
}

function listTriggerTimes(): number[] {
  return [...device.notifee.state.triggers.values()].map(({ trigger }) => trigger.timestamp);
}

function filterCallLog(...callNames: string[]): string[] {
  return device.callLog.filter((callName) => callNames.includes(callName));
}

describe("a delivery to a killed app", () => {
  it("starts the tone before any rescheduling", async () => {
    await deliverTrigger();

    const [firstCall] = filterCallLog("sound.play", "notifee.createTriggerNotification");
    expect(firstCall).toBe("sound.play");
  });

  it("requests the foreground service before it reads the database", async () => {
    await deliverTrigger();

    const [firstCall] = filterCallLog("notifee.displayNotification", "sqlite.getAllAsync");
    expect(firstCall).toBe("notifee.displayNotification");
  });

  it("schedules next week's trigger", async () => {
    await deliverTrigger();

    expect(listTriggerTimes()).toEqual([NEXT_WEEK_MS]);
  });

  it("keeps the trigger's notification beside the service", async () => {
    const { id } = await deliverTrigger();

    expect([...device.notifee.state.displayed.keys()]).toEqual([id]);
    expect(device.notifee.state.isServiceRunning).toBe(true);
  });

  it("evaluates no UI module", async () => {
    await deliverTrigger();

    const modulePaths = Object.keys(require.cache);
    expect(modulePaths).toContainEqual(expect.stringContaining("createAppRuntime"));
    expect(modulePaths.filter((path) => UI_MODULE.test(path))).toEqual([]);
  });

  it("rings from the notification's data when the database cannot be opened", async () => {
    jest.spyOn(console, "error").mockImplementationOnce(() => {});
    device.sqlite.openDatabaseAsync.mockRejectedValue(new Error("file is not a database"));

    await deliverTrigger();

    expect(device.sound.listPlaying()).toHaveLength(1);
  });

  it("rings and posts its notification only once while notifications are refused", async () => {
    device.notifee.state.areNotificationsEnabled = false;

    const { id } = await deliverTrigger();

    const { calls } = device.notifee.displayNotification.mock;
    expect(device.sound.listPlaying()).toHaveLength(1);
    expect(calls.filter(([notification]) => notification.id === id)).toHaveLength(1);
  });
});

it("rings for a delivery while the app is in the foreground", async () => {
  const { notification } = device.notifee.getNextTrigger();
  jest.setSystemTime(OCCURRENCE_MS);

  const event = { type: NOTIFEE_EVENT.delivered, detail: { notification } };
  require("react-native").DeviceEventEmitter.emit(device.notifee.eventName, event);
  await flushTasks();

  expect(device.sound.listPlaying()).toHaveLength(1);
});

it("stays silent and leaves no service or task for a delivery that is not due", async () => {
  const { notification } = device.notifee.getNextTrigger();

  await sendEvent(NOTIFEE_EVENT.delivered, notification);
  await jest.advanceTimersByTimeAsync(1000);

  expect(device.sound.play).not.toHaveBeenCalled();
  expect(device.notifee.state.isServiceRunning).toBe(false);
  expect(device.listActiveTasks()).toEqual([]);
});

it("finishes the headless task of an event whose payload is malformed", async () => {
  jest.spyOn(console, "error").mockImplementationOnce(() => {});

  await sendEvent(NOTIFEE_EVENT.press, { data: { ring: "{" } });

  expect(device.listActiveTasks()).toEqual([]);
});

describe("swiping the notification away while the alarm rings", () => {
  let notification: Notification;

  beforeEach(async () => {
    notification = await deliverTrigger();
    device.notifee.state.displayed.clear();
    await sendEvent(NOTIFEE_EVENT.dismissed, notification);
  });

  it("posts the notification again", () => {
    expect([...device.notifee.state.displayed.keys()]).toEqual([notification.id]);
  });

  it("does not interrupt the sound", () => {
    expect(device.sound.play).toHaveBeenCalledTimes(1);
    expect(device.sound.listPlaying()).toHaveLength(1);
  });
});

describe("tapping the notification after the process was killed while ringing", () => {
  beforeEach(async () => {
    const notification = await deliverTrigger();
    device.startApp();
    device.alarmSystem.setShowOverLockScreen.mockClear();
    await sendEvent(NOTIFEE_EVENT.press, notification);
  });

  it("plays the tone again", () => {
    expect(device.sound.listPlaying()).toHaveLength(1);
  });

  it("shows the app over the lock screen", () => {
    expect(device.alarmSystem.setShowOverLockScreen).toHaveBeenLastCalledWith(true);
  });

  it("keeps next week's trigger", () => {
    expect(listTriggerTimes()).toEqual([NEXT_WEEK_MS]);
  });
});

describe("the first unlock at 07:20 after a restart, with the fallback alarm sounding", () => {
  beforeEach(async () => {
    jest.setSystemTime(OCCURRENCE_MS + 30_000);
    device.notifee.postNotification({ id: "1", android: { tag: "fallback-alarm" } });
    jest.setSystemTime(OCCURRENCE_MS + 20 * 60_000);
    await sendSystemEvent();
  });

  it("hands over from the fallback alarm to the tone", () => {
    const calls = filterCallLog("sound.play", "alarmSystem.stopFallbackAlarm");
    expect(calls.slice(0, 2)).toEqual(["sound.play", "alarmSystem.stopFallbackAlarm"]);
  });

  it("posts the full-screen notification that opens the challenge", () => {
    const [notification] = device.notifee.displayNotification.mock.lastCall ?? [];
    expect(notification?.android?.fullScreenAction).toBeDefined();
  });
});

describe("a system event", () => {
  it("re-arms a trigger that Notifee still lists", async () => {
    await sendSystemEvent();

    expect(device.callLog).toContain("notifee.createTriggerNotification");
  });

  it("moves the trigger after a change of the time zone", async () => {
    device.localize.getTimeZone.mockReturnValue("Europe/Berlin");

    await sendSystemEvent();

    expect(listTriggerTimes()).toEqual([Date.parse("2027-01-12T06:00:00Z")]);
  });

  it("reports an alarm that passed while the phone was off", async () => {
    jest.setSystemTime(Date.parse("2027-01-12T10:00:00Z"));

    await sendSystemEvent();

    expect([...device.notifee.state.displayed.values()]).toMatchObject([
      { notification: { title: "Missed alarm" } },
    ]);
  });

  it("finishes its headless task", async () => {
    await sendSystemEvent();

    expect(device.listActiveTasks()).toEqual([]);
  });
});
