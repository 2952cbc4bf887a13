import { createNativeDevice } from "../../../fakes/native/createNativeDevice";

const IMPORTANCE = { none: 0, default: 3, high: 4 };

async function startPermissions(apiLevel = 36) {
  const device = await createNativeDevice({ apiLevel });
  return { device, permissions: device.startServices().permissions };
}

function buildChannel(id: string, importance: number) {
  return { id, name: id, importance };
}

describe("getGrants", () => {
  it.each([
    [30, { notifications: true }],
    [31, { notifications: true, exactAlarms: true }],
    [33, { notifications: true, exactAlarms: true }],
    [34, { notifications: true, exactAlarms: true, fullScreen: true }],
  ])("lists the permissions that API level %i has", async (apiLevel, expectedGrants) => {
    const { permissions } = await startPermissions(apiLevel);

    expect(await permissions.getGrants()).toStrictEqual(expectedGrants);
  });

  it("reports refused notifications", async () => {
    const { device, permissions } = await startPermissions();
    device.notifee.state.areNotificationsEnabled = false;

    expect((await permissions.getGrants()).notifications).toBe(false);
  });

  it("reports refused exact alarms", async () => {
    const { device, permissions } = await startPermissions(31);
    device.notifee.state.canScheduleExactAlarms = false;

    expect((await permissions.getGrants()).exactAlarms).toBe(false);
  });

  it("reports refused full-screen notifications", async () => {
    const { device, permissions } = await startPermissions();
    device.alarmSystem.canUseFullScreenIntent.mockResolvedValue(false);

    expect((await permissions.getGrants()).fullScreen).toBe(false);
  });

  it.each([
    ["alarm-v1", "none", false],
    ["alarm-v1", "default", false],
    ["alarm-v1", "high", true],
    ["fallback-v1", "default", false],
    ["missed-v1", "none", true],
  ] as const)(
    "with channel %s at importance %s, reports notifications as %s",
    async (channelId, importance, expectedGrant) => {
      const { device, permissions } = await startPermissions();
      device.notifee.state.channels.push(buildChannel(channelId, IMPORTANCE[importance]));

      expect((await permissions.getGrants()).notifications).toBe(expectedGrant);
    },
  );
});

describe("a request for notifications", () => {
  it("shows only the system's dialog when the user allows them", async () => {
    const { device, permissions } = await startPermissions();

    await permissions.request("notifications");

    expect(device.permissions.requestPermission).toHaveBeenCalledTimes(1);
    expect(device.notifee.openNotificationSettings).not.toHaveBeenCalled();
  });

  it("opens no settings page when the user refuses in the dialog", async () => {
    const { device, permissions } = await startPermissions();
    device.notifee.state.areNotificationsEnabled = false;
    device.permissions.requestPermission.mockResolvedValue("denied");

    await permissions.request("notifications");

    expect(device.notifee.openNotificationSettings).not.toHaveBeenCalled();
  });

  it("opens the app's settings page when Android no longer shows the dialog", async () => {
    const { device, permissions } = await startPermissions();
    device.notifee.state.areNotificationsEnabled = false;
    device.permissions.requestPermission.mockResolvedValue("never_ask_again");

    await permissions.request("notifications");

    expect(device.notifee.openNotificationSettings).toHaveBeenCalledWith(null);
  });

  it("opens the app's settings page before Android 13, which has no dialog", async () => {
    const { device, permissions } = await startPermissions(32);
    device.notifee.state.areNotificationsEnabled = false;

    await permissions.request("notifications");

    expect(device.notifee.openNotificationSettings).toHaveBeenCalledWith(null);
  });

  it("opens the page of a lowered channel", async () => {
    const { device, permissions } = await startPermissions();
    device.notifee.state.channels.push(buildChannel("alarm-v1", IMPORTANCE.default));

    await permissions.request("notifications");

    expect(device.notifee.openNotificationSettings).toHaveBeenCalledWith("alarm-v1");
  });
});

it("opens the settings page for a request for exact alarms", async () => {
  const { device, permissions } = await startPermissions(31);

  await permissions.request("exactAlarms");

  expect(device.notifee.openAlarmPermissionSettings).toHaveBeenCalledTimes(1);
});

it("opens the settings page for a request for full-screen notifications", async () => {
  const { device, permissions } = await startPermissions();

  await permissions.request("fullScreen");

  expect(device.alarmSystem.openFullScreenPermissionPage).toHaveBeenCalledTimes(1);
});
