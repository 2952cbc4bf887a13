import type { RingingHost } from "../../../../src/core/platform/services";
import { createNativeDevice, type NativeDevice } from "../../../fakes/native/createNativeDevice";

let device: NativeDevice;
let host: RingingHost;

beforeEach(async () => {
  device = await createNativeDevice();
  host = device.startServices().ringingHost;
});

it("shows the app over the lock screen and keeps the screen awake", async () => {
  await host.enterLockScreen();

  expect(device.alarmSystem.setShowOverLockScreen).toHaveBeenLastCalledWith(true);
  expect(device.keepAwake.activate).toHaveBeenCalled();
});

it("repeats the keep-awake request, for an activity that started since the first", async () => {
  await host.enterLockScreen();

  await host.enterLockScreen();

  expect(device.keepAwake.activate).toHaveBeenCalledTimes(2);
});

it("lets the screen turn off after leaving the lock screen", async () => {
  await host.enterLockScreen();

  await host.leaveLockScreen();

  expect(device.keepAwake.deactivate).toHaveBeenCalled();
});

it("leaves a lock screen that a notification's launch of the activity entered", async () => {
  await host.leaveLockScreen();

  expect(device.alarmSystem.setShowOverLockScreen).toHaveBeenLastCalledWith(false);
});
