import { renderAsync, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { createRootComponent } from "../../src/app/createRootComponent";
import { createAppRuntime } from "../../src/core/createAppRuntime";
import { buildAlarm } from "../builders/buildAlarm";
import { createSeededPhone } from "../fakes/createSeededPhone";
import type { TestPhone } from "../fakes/createTestPhone";
import { allowConsoleMessage } from "../support/consoleGuard";
import { pressButton, queryAlert, queryButton, queryHeading } from "../support/controls";
import { pressBack } from "../support/device";
import { listAlarmTimes, openAlarm } from "../support/home";
import { launchApp, renderApp, restartApp } from "../support/renderApp";
import {
  queryRingingScreen,
  renderRingingApp,
  ringNextAlarm,
  slideThumb,
} from "../support/ringing";
import { queryToast } from "../support/toast";

describe("start-up", () => {
  it("shows only the splash until the ring queue is known", async () => {
    const { services } = await createSeededPhone();
    jest.spyOn(services.repository, "load").mockReturnValue(new Promise(() => {}));
    const Root = createRootComponent(createAppRuntime(services));
    await renderAsync(<Root />);
    expect(screen.getByRole("img", { name: "Wakerota" })).toBeOnTheScreen();
    expect(screen.queryByRole("button")).toBeNull();
  });

  it("mounts no other screen when it is for an alarm", async () => {
    await restartApp(await renderRingingApp());
    expect(screen.queryByLabelText("New alarm", { includeHiddenElements: true })).toBeNull();
  });
});

describe("a database that cannot be read", () => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = await createSeededPhone({ alarms: [buildAlarm()] });
    await phone.startApp();
    await phone.killApp();
    phone.database.setFault("reads");
    await launchApp(phone);
  });

  it("is named as the cause", () => {
    expect(queryHeading("Can’t open your alarms")).toBeOnTheScreen();
  });

  it("is reported again when Retry fails", async () => {
    await pressButton("Retry");
    expect(queryAlert()).toHaveTextContent("Still can’t open your alarms.");
  });

  it("has lost nothing when Retry succeeds", async () => {
    phone.database.setFault("none");
    await pressButton("Retry");
    expect(listAlarmTimes()).toEqual(["07:00"]);
  });

  it("does not keep an alarm from ringing and being dismissed", async () => {
    await ringNextAlarm(phone);
    await slideThumb();
    expect(queryRingingScreen()).toBeNull();
    expect(phone.audio.getPlayingSound()).toBeNull();
  });
});

describe("a database that is newer than the app", () => {
  it("leads to a request to update", async () => {
    const phone = await createSeededPhone();
    const connection = await phone.database.openConnection();
    await connection.execAsync("PRAGMA user_version = 999");
    await launchApp(phone);
    expect(queryHeading("Update Wakerota")).toBeOnTheScreen();
  });
});

describe("a failing reconciliation", () => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = await createSeededPhone({ alarms: [buildAlarm()] });
    phone.database.setFault("writes");
    await launchApp(phone);
  });

  it("shows a toast", () => {
    expect(queryToast(/^Couldn’t update your alarms/)).toBeOnTheScreen();
  });

  it("shows the banner until Retry succeeds", async () => {
    phone.database.setFault("none");
    await pressButton("Alarms may not ring, Retry");
    expect(queryButton(/^Alarms may not ring/)).toBeNull();
  });
});

describe("a render error", () => {
  const renderError = new Error("simulated failure of getFraction");
  let phone: TestPhone;

  beforeEach(async () => {
    phone = await renderApp({ alarms: [buildAlarm()] });
    // A challenge draws random numbers while it renders.
    jest.spyOn(phone.services.random, "getFraction").mockImplementation(() => {
      throw renderError;
    });
    // React reports each error that a boundary catches.
    allowConsoleMessage(renderError.message);
  });

  describe("in a screen", () => {
    beforeEach(async () => {
      await openAlarm("07:00");
      await pressButton("Try it");
    });

    it("is shown and logged", () => {
      expect(queryHeading("Something went wrong")).toBeOnTheScreen();
      expect(phone.logger.errors).toMatchObject([{ cause: renderError }]);
    });

    it("leads back to Home on Retry", async () => {
      await pressButton("Retry");
      expect(listAlarmTimes()).toEqual(["07:00"]);
    });
  });

  describe("in Ringing", () => {
    beforeEach(() => ringNextAlarm(phone));

    it("leaves the alarm sounding", () => {
      expect(queryHeading("Your alarm is ringing")).toBeOnTheScreen();
      expect(phone.audio.getPlayingSound()).not.toBeNull();
    });

    it("still ignores Back", async () => {
      const exitApp = jest.spyOn(BackHandler, "exitApp");
      await pressBack();
      expect(exitApp).not.toHaveBeenCalled();
    });

    it("leaves a button that dismisses the alarm", async () => {
      await pressButton("Dismiss alarm");
      expect(phone.audio.getPlayingSound()).toBeNull();
    });
  });
});
