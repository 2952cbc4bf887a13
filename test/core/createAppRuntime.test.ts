import { createAppRuntime } from "../../src/core/createAppRuntime";
import { createTestPhone } from "../fakes/createTestPhone";
import { startWithAlarms } from "./support/startWithAlarms";

test("a new runtime is loading until its first reconciliation", () => {
  const runtime = createAppRuntime(createTestPhone().services);

  expect(runtime.getSnapshot().storageStatus).toBe("loading");
});

test("the first snapshot that is ready already has the device settings", async () => {
  const phone = createTestPhone({ is24Hour: false, timeZone: "Asia/Tokyo" });
  const runtime = createAppRuntime(phone.services);
  const snapshots: ReturnType<typeof runtime.getSnapshot>[] = [];
  runtime.subscribe(() => snapshots.push(runtime.getSnapshot()));

  await runtime.reconcile();

  expect(snapshots.find(({ storageStatus }) => storageStatus === "ready")).toMatchObject({
    is24Hour: false,
    timeZone: "Asia/Tokyo",
    permissionGrants: { notifications: true },
  });
});

test("a resume re-reads the permissions", async () => {
  const { phone, runtime } = await startWithAlarms([]);
  phone.permissions.setGranted("notifications", false);

  await runtime.reconcile();

  expect(runtime.getSnapshot().permissionGrants.notifications).toBe(false);
});

test("returning from the settings page re-reads the permissions", async () => {
  const { runtime } = await startWithAlarms([], { grants: { notifications: false } });

  await runtime.openPermissionSettings("notifications");

  expect(runtime.getSnapshot().permissionGrants.notifications).toBe(true);
});

test.each(["groups", "alarms", "settings", "ringQueue", "nextRing", "permissionGrants"] as const)(
  "a resume with nothing changed keeps the identity of %s",
  async (key) => {
    const { runtime } = await startWithAlarms([{}]);
    const previous = runtime.getSnapshot();

    await runtime.reconcile();

    expect(runtime.getSnapshot()[key]).toBe(previous[key]);
  },
);

test("a listener that has unsubscribed is not called", async () => {
  const { runtime } = await startWithAlarms([]);
  const listener = jest.fn();
  runtime.subscribe(listener)();

  await runtime.createGroup("Gym");

  expect(listener).not.toHaveBeenCalled();
});

test("a refused foreground service starts at the next reconciliation of the same ring", async () => {
  const { phone, runtime } = await startWithAlarms([{ hour: 7 }]);
  const startService = jest.spyOn(phone.ringingHost, "startService");
  startService.mockRejectedValue(new Error("the app is in the background"));
  await phone.ringNextAlarm();
  startService.mockRestore();

  await runtime.reconcile();

  expect(phone.ringingHost.isServiceRunning()).toBe(true);
});
