import type { RingingHost } from "../../../../src/core/platform/services";
import { createNativeDevice, type NativeDevice } from "../../../fakes/native/createNativeDevice";

const IMPORTANCE_LOW = 2;

let device: NativeDevice;
let host: RingingHost;

beforeEach(async () => {
  device = await createNativeDevice();
  host = device.startServices().ringingHost;
});

async function startRunningService(): Promise<void> {
  await host.startService();
  await jest.runAllTimersAsync();
}

it("keeps a headless task active while the service runs, so that timers fire", async () => {
  await startRunningService();

  expect(device.listActiveTasks()).toEqual(["app.notifee.foreground-service-headless-task"]);
});

it("posts the service's notification on a quiet channel", async () => {
  await startRunningService();

  const [notification] = device.notifee.displayNotification.mock.lastCall ?? [];
  const { channels } = device.notifee.state;
  const channel = channels.find(({ id }) => id === notification?.android?.channelId);
  expect(channel?.importance).toBe(IMPORTANCE_LOW);
});

it("starts one service for two overlapping requests", async () => {
  await Promise.all([host.startService(), host.startService()]);

  expect(device.notifee.displayNotification).toHaveBeenCalledTimes(1);
});

it("ends the service and its headless task on a stop", async () => {
  await startRunningService();

  await host.stopService();
  await jest.runAllTimersAsync();

  expect(device.notifee.state.isServiceRunning).toBe(false);
  expect(device.listActiveTasks()).toEqual([]);
});

it("makes no native call for a stop without a start", async () => {
  device.callLog.length = 0;

  await host.stopService();
  await jest.runAllTimersAsync();

  expect(device.callLog).toEqual([]);
});

it("sends no stop before the service has reached the foreground", async () => {
  await host.startService();

  await host.stopService();

  expect(device.notifee.stopForegroundService).not.toHaveBeenCalled();
});

it("leaves no service behind when the stop directly follows the start", async () => {
  await Promise.all([host.startService(), host.stopService()]);
  await jest.runAllTimersAsync();

  expect(device.notifee.state.isServiceRunning).toBe(false);
  expect(device.listActiveTasks()).toEqual([]);
});

it("keeps the service when a start directly follows a stop", async () => {
  await startRunningService();

  await Promise.all([host.stopService(), host.startService()]);
  await jest.runAllTimersAsync();

  expect(device.notifee.stopForegroundService).not.toHaveBeenCalled();
});

describe("a start while the service is shutting down", () => {
  beforeEach(async () => {
    await startRunningService();
    await host.stopService();
    await jest.advanceTimersByTimeAsync(1);
    await host.startService();
  });

  it("is not sent at once", () => {
    expect(device.notifee.state.isServiceRunning).toBe(false);
  });

  it("is sent after the shutdown", async () => {
    await jest.runAllTimersAsync();

    expect(device.notifee.state.isServiceRunning).toBe(true);
  });
});

it("can start again after Android refused a start", async () => {
  device.notifee.displayNotification.mockRejectedValueOnce(new Error("start not allowed"));
  await expect(host.startService()).rejects.toThrow("start not allowed");

  await host.startService();

  expect(device.notifee.state.isServiceRunning).toBe(true);
});
