import { dragBy, getButton } from "../../e2e/support/controls";
import { MONDAY, MONDAY_TO_FRIDAY, WEDNESDAY } from "../../support/calendar";
import { LONGEST_GROUP_NAME, LONGEST_LABEL, openSampleHome, type Scene } from "./Scene";

export const HOME_SCENES: Scene[] = [
  {
    name: "home",
    async open(page, device) {
      await openSampleHome(device);
      return page.getByText("Tue 06:30");
    },
  },
  {
    name: "home-empty",
    async open(page, device) {
      await device.openApp();
      return page.getByText("Create your first group");
    },
  },
  {
    name: "home-empty-group",
    async open(page, device) {
      await device.createGroupWithAlarms("Travel", []);
      await device.openApp();
      return getButton(page, "Add alarm to Travel");
    },
  },
  {
    name: "home-first-alarm",
    async open(page, device) {
      await device.createGroupWithAlarms("Work", [{ hour: 13, minute: 30 }]);
      await device.openApp();
      return getButton(page, "Got it");
    },
  },
  {
    name: "home-all-groups-off",
    async open(page, device) {
      const [alarm] = await device.createGroupWithAlarms("Work", [
        { repeatDays: MONDAY_TO_FRIDAY },
      ]);
      await device.runCommand("switchGroup", alarm.groupId, false);
      await device.openApp();
      return page.getByText("All groups are off");
    },
  },
  {
    name: "home-permission-missing",
    async open(page, device) {
      await device.createGroupWithAlarms("Night shift", [
        { hour: 3, minute: 40, label: "Break over" },
      ]);
      await device.setPermission("exactAlarms", false);
      await device.openApp();
      await getButton(page, "Not now").click();
      return page.getByText("Alarms may not ring");
    },
  },
  {
    name: "home-longest-names",
    async open(page, device) {
      await device.set24HourFormat(false);
      await device.createGroupWithAlarms(LONGEST_GROUP_NAME, [
        { hour: 10, minute: 48, repeatDays: WEDNESDAY, label: LONGEST_LABEL },
      ]);
      await device.runCommand("updateSettings", { showRemainingTime: true });
      await device.openApp();
      return page.getByText(LONGEST_LABEL);
    },
  },
  {
    name: "home-swipe-right",
    async open(page, device) {
      await openSampleHome(device);
      await dragBy(getButton(page, /^06:30/), 140);
      return page.getByText("+10 min");
    },
  },
  {
    name: "home-swipe-left",
    async open(page, device) {
      await openSampleHome(device);
      await dragBy(getButton(page, /^06:30/), -130);
      return page.getByText("Delete", { exact: true });
    },
  },
  {
    name: "home-copied",
    async open(page, device) {
      await openSampleHome(device);
      await dragBy(getButton(page, /^06:40/), 120);
      await page.mouse.up();
      return getButton(page, "Undo");
    },
  },
  {
    name: "home-delete-alarm",
    async open(page, device) {
      await openSampleHome(device);
      await dragBy(getButton(page, /^06:30/), -120);
      await page.mouse.up();
      return page.getByText("Delete alarm?");
    },
  },
  {
    name: "home-write-failed",
    async open(page, device) {
      await openSampleHome(device);
      await device.setDatabaseFault("writes");
      await page.getByRole("switch", { name: "Workdays" }).click();
      return page.getByText("Couldn’t save that");
    },
  },
  {
    name: "home-menu",
    async open(page, device) {
      await openSampleHome(device);
      await getButton(page, "More options").click();
      return page.getByRole("menuitem", { name: "Settings" });
    },
  },
  {
    name: "week-ahead",
    async open(page, device) {
      await openSampleHome(device);
      await getButton(page, /^Next alarm/).click();
      await getButton(page, "Skip day, Wednesday, 13 January").click();
      return getButton(page, "Restore day, Wednesday, 13 January");
    },
  },
  {
    name: "week-longest-names",
    async open(page, device) {
      await device.set24HourFormat(false);
      await device.createGroupWithAlarms(LONGEST_GROUP_NAME, [
        { hour: 22, minute: 48, repeatDays: MONDAY | WEDNESDAY, label: LONGEST_LABEL },
        { hour: 18, minute: 5 },
      ]);
      await device.openApp();
      await getButton(page, /^Next alarm/).click();
      return page.getByText("Today");
    },
  },
];
