import { EVERY_DAY } from "../../../../src/models/RepeatDays";
import {
  createNativeDevice,
  flushTasks,
  type NativeDevice,
} from "../../../fakes/native/createNativeDevice";
import { startAndroidRuntime } from "../../../fakes/native/startAndroidRuntime";

const RESUME_CALL_LIMIT = 8;
const HEARTBEAT_MS = 10_000;
const OCCURRENCE_MS = Date.parse("2027-01-12T07:00:00Z");

let device: NativeDevice;

beforeEach(async () => {
  device = await createNativeDevice();
});

it.each([5, 200])("makes at most 8 native calls on a resume with %i alarms", async (alarmCount) => {
  const alarms = Array.from({ length: alarmCount }, (_, index) => ({
    hour: Math.floor(index / 60),
    minute: index % 60,
    repeatDays: EVERY_DAY,
  }));
  const runtime = await startAndroidRuntime(device, alarms);
  device.callLog.length = 0;

  await runtime.reconcile();

  expect(device.callLog.length).toBeLessThanOrEqual(RESUME_CALL_LIMIT);
});

it("opens the database once per process", async () => {
  await startAndroidRuntime(device, [{}, {}]);

  expect(device.sqlite.openDatabaseAsync.mock.calls).toEqual([["wakerota.db"]]);
});

it("reads the time zone from Android on every call", () => {
  const { clock } = device.startServices();
  clock.getTimeZone();

  device.localize.getTimeZone.mockReturnValue("Asia/Tokyo");

  expect(clock.getTimeZone()).toBe("Asia/Tokyo");
});

it("gives Kotlin a fallback time 30 s after a saved alarm", async () => {
  await startAndroidRuntime(device, [{ hour: 7, minute: 0 }]);

  expect(device.alarmSystem.setFallbackTimes).toHaveBeenLastCalledWith([OCCURRENCE_MS + 30_000]);
});

it("saves an alarm while every permission is refused", async () => {
  device.notifee.state.areNotificationsEnabled = false;
  device.notifee.state.canScheduleExactAlarms = false;
  device.alarmSystem.canUseFullScreenIntent.mockResolvedValue(false);

  const runtime = await startAndroidRuntime(device, [{}]);

  expect(runtime.getSnapshot().alarms.size).toBe(1);
});

describe("an alarm that rings at volume 10 with vibration", () => {
  let dismissAlarm: () => Promise<void>;

  beforeEach(async () => {
    const runtime = await startAndroidRuntime(device, [{ volume: 10, vibrate: true }]);
    const { id } = device.notifee.fireNextTrigger();
    await flushTasks();
    dismissAlarm = async () => {
      await runtime.dismissRing(String(id));
      await jest.advanceTimersByTimeAsync(HEARTBEAT_MS);
    };
  });

  it("plays at full gain on a raised alarm stream", () => {
    expect(device.sound.listPlaying()).toMatchObject([{ gain: 1 }]);
    expect(device.alarmSystem.raiseAlarmVolume).toHaveBeenCalledTimes(1);
  });

  it("raises the stream again within one heartbeat", async () => {
    await jest.advanceTimersByTimeAsync(HEARTBEAT_MS);

    expect(device.alarmSystem.raiseAlarmVolume).toHaveBeenCalledTimes(2);
  });

  it("restarts the repeating vibration on a heartbeat", async () => {
    device.vibration.vibrate.mockClear();

    await jest.advanceTimersByTimeAsync(HEARTBEAT_MS);

    expect(device.vibration.vibrate.mock.calls).toEqual([[expect.any(Array), true]]);
  });

  it("postpones the fallback deadline on a heartbeat", async () => {
    await jest.advanceTimersByTimeAsync(HEARTBEAT_MS);

    expect(device.alarmSystem.setFallbackTimes).toHaveBeenLastCalledWith([Date.now() + 30_000]);
  });

  it("stops postponing the fallback deadline after a playback error", async () => {
    jest.spyOn(console, "error").mockImplementationOnce(() => {});
    device.sound.listPlaying()[0]?.onCompletion?.(true);

    await jest.advanceTimersByTimeAsync(2 * HEARTBEAT_MS);

    expect(device.alarmSystem.setFallbackTimes).toHaveBeenLastCalledWith([OCCURRENCE_MS + 30_000]);
  });

  it("restores the user's level after the dismissal", async () => {
    await dismissAlarm();

    expect(device.alarmSystem.restoreAlarmVolume).toHaveBeenCalledTimes(1);
  });

  it("stops the sound and the vibration on the dismissal", async () => {
    await dismissAlarm();

    expect(device.sound.listPlayers()).toEqual([]);
    expect(device.vibration.cancel).toHaveBeenCalled();
  });

  it("leaves no notification, service or fallback time after the dismissal", async () => {
    await dismissAlarm();

    expect(device.notifee.state.displayed.size).toBe(0);
    expect(device.notifee.state.isServiceRunning).toBe(false);
    expect(device.alarmSystem.setFallbackTimes).toHaveBeenLastCalledWith([]);
  });

  it("returns to the lock screen after the dismissal", async () => {
    await dismissAlarm();

    expect(device.alarmSystem.setShowOverLockScreen).toHaveBeenLastCalledWith(false);
  });
});
