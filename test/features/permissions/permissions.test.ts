import { screen } from "@testing-library/react-native";

import { ALL_GRANTED } from "../../../dev/fakes/PhoneState";
import type { PermissionKind } from "../../../src/models/Permission";
import { pressButton, queryButton, queryHeading } from "../../support/controls";
import { pressBack, resumeApp, sendAppToBackground } from "../../support/device";
import { selectMenuItem } from "../../support/home";
import { renderApp, type RenderedApp, restartApp } from "../../support/renderApp";
import { renderRingingApp, slideThumb } from "../../support/ringing";
import { queryToast } from "../../support/toast";

const PROMPT_TITLE = "Let Wakerota wake you";
const BANNER = "Alarms may not ring, Settings";
const NO_GRANTS = { notifications: false, exactAlarms: false, fullScreen: false };
const FIRST_LAUNCH = { settings: { permissionsAcknowledged: false } };

async function openSettingsFromBanner(kind: PermissionKind): Promise<RenderedApp> {
  const phone = await renderApp({ grants: { ...ALL_GRANTED, [kind]: false } });
  await pressButton("Not now");
  await pressButton(BANNER);
  return phone;
}

describe("the permission prompt", () => {
  it("appears on first launch even if everything is allowed", async () => {
    await renderApp(FIRST_LAUNCH);
    expect(queryHeading(PROMPT_TITLE)).toBeOnTheScreen();
  });

  it("does not appear again after the user has left it with Back", async () => {
    const phone = await renderApp(FIRST_LAUNCH);
    await pressBack();
    await restartApp(phone);
    expect(queryHeading(PROMPT_TITLE)).toBeNull();
  });

  it("asks for each missing permission in turn", async () => {
    await renderApp({ ...FIRST_LAUNCH, grants: NO_GRANTS });
    await pressButton("Allow notifications");
    await pressButton("Allow exact alarms");
    await pressButton("Allow on lock screen");
    expect(screen.getAllByRole("img", { name: "Allowed" })).toHaveLength(3);
  });

  it("lists only the permissions that the phone has", async () => {
    await renderApp({ grants: { notifications: false, exactAlarms: true } });
    expect(screen.getByText("Exact alarms")).toBeOnTheScreen();
    expect(screen.queryByText("Show on lock screen")).toBeNull();
  });

  it("appears on resume when a permission has gone missing", async () => {
    const phone = await renderApp();
    await sendAppToBackground();
    phone.permissions.setGranted("notifications", false);
    await resumeApp();
    expect(queryButton("Allow notifications")).toBeOnTheScreen();
  });

  it('does not appear on resume after "Not now"', async () => {
    await renderApp({ grants: NO_GRANTS });
    await pressButton("Not now");
    await sendAppToBackground();
    await resumeApp();
    expect(queryHeading(PROMPT_TITLE)).toBeNull();
  });

  it("waits until a ringing alarm is dismissed", async () => {
    const phone = await renderRingingApp();
    phone.permissions.setGranted("fullScreen", false);
    await resumeApp();
    expect(queryHeading(PROMPT_TITLE)).toBeNull();
    await slideThumb();
    expect(queryHeading(PROMPT_TITLE)).toBeOnTheScreen();
  });
});

describe("the banner", () => {
  it.each([
    ["notifications", "Notifications"],
    ["exactAlarms", "Exact alarms"],
    ["fullScreen", "Show on lock screen"],
  ] as const)("leads to the system page for %s", async (kind, title) => {
    const phone = await openSettingsFromBanner(kind);
    await pressButton(`Open settings: ${title}`);
    expect(phone.permissions.calls).toEqual([{ method: "openSettings", kind }]);
  });

  it("disappears once the permission is allowed", async () => {
    await openSettingsFromBanner("exactAlarms");
    await pressButton("Open settings: Exact alarms");
    await pressButton("Back");
    expect(queryHeading("Wakerota")).toBeOnTheScreen();
    expect(queryButton(BANNER)).toBeNull();
  });
});

describe("Settings", () => {
  it("shows the status of each permission", async () => {
    await openSettingsFromBanner("exactAlarms");
    expect(screen.getAllByText(/allowed$/i).map(({ props }) => props.children)).toEqual([
      "Allowed",
      "Not allowed",
      "Allowed",
    ]);
  });

  it("shows a toast if a system page cannot be opened", async () => {
    const phone = await openSettingsFromBanner("notifications");
    jest.spyOn(phone.permissions, "openSettings").mockRejectedValue(new Error("no activity"));
    await pressButton("Open settings: Notifications");
    expect(queryToast(/^Couldn’t open that page/)).toBeOnTheScreen();
  });

  it("leads to the open-source licences", async () => {
    await renderApp();
    await selectMenuItem("Settings");
    await pressButton("Open-source licenses");
    expect(screen.getByText("react-native")).toBeOnTheScreen();
  });
});
