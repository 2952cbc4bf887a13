import { screen } from "@testing-library/react-native";

import { Backdrop } from "../../../src/components/Backdrop";
import { buildAlarm } from "../../builders/buildAlarm";
import { buildGroup } from "../../builders/buildGroup";
import { type AppOptions } from "../../fakes/createSeededPhone";
import {
  enterText,
  getButton,
  longPressButton,
  performAccessibilityAction,
  pressButton,
  pressElement,
  queryAlert,
  queryButton,
  queryHeading,
} from "../../support/controls";
import { generateData } from "../../support/generateData";
import { listAlarmTimes, listGroupNames, selectGroupOption } from "../../support/home";
import { renderApp, type RenderedApp, restartApp } from "../../support/renderApp";
import { listStoredAlarms } from "../../support/storedData";
import { queryToast, SAVE_FAILED } from "../../support/toast";

const WORK_AND_GYM = [buildGroup(), buildGroup({ id: "gym", name: "Gym", sortOrder: 1 })];

describe("a new group", () => {
  async function openDialog(options?: AppOptions): Promise<RenderedApp> {
    const phone = await renderApp(options);
    await pressButton("New group");
    return phone;
  }

  /** The backdrop has no role, because a screen reader skips it. */
  function pressBackdrop(): Promise<void> {
    return pressElement(screen.UNSAFE_getByType(Backdrop));
  }

  it("appears on Home with its name trimmed", async () => {
    await openDialog();
    await enterText("Name", "  Travel ");
    await pressButton("Save");
    expect(listGroupNames()).toEqual(["Travel"]);
  });

  it("needs a name", async () => {
    await openDialog();
    await enterText("Name", "   ");
    await pressButton("Save");
    expect(queryAlert()).toHaveTextContent("Name required");
  });

  it("loses its error when the user types again", async () => {
    await openDialog();
    await pressButton("Save");
    await enterText("Name", "T");
    expect(queryAlert()).toBeNull();
  });

  it("shows an error as soon as the name has 31 characters", async () => {
    await openDialog();
    await enterText("Name", "x".repeat(31));
    expect(queryAlert()).toHaveTextContent("Use 30 characters or fewer");
  });

  it("counts an emoji as one character", async () => {
    await openDialog();
    await enterText("Name", "🌙".repeat(30));
    expect(screen.getByText("30/30")).toBeOnTheScreen();
  });

  it("is not created on Cancel", async () => {
    await openDialog();
    await enterText("Name", "Travel");
    await pressButton("Cancel");
    expect(queryHeading("Create your first group")).toBeOnTheScreen();
  });

  it("is abandoned by a tap outside the dialog while its name is empty", async () => {
    await openDialog();
    await pressBackdrop();
    expect(queryHeading("New group")).toBeNull();
  });

  it("keeps a typed name on a tap outside the dialog", async () => {
    await openDialog();
    await enterText("Name", "Travel");
    await pressBackdrop();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Travel");
  });

  describe("whose write fails", () => {
    beforeEach(async () => {
      const phone = await openDialog();
      await enterText("Name", "Travel");
      phone.database.setFault("nextWrite");
      await pressButton("Save");
    });

    it("is reported in a toast", () => {
      expect(queryToast(SAVE_FAILED)).toBeOnTheScreen();
    });

    it("can be saved again", async () => {
      await pressButton("Save");

      expect(listGroupNames()).toEqual(["Travel"]);
    });
  });
});

describe("a group card", () => {
  it("hides its rows when it is pressed", async () => {
    await renderApp({ alarms: [buildAlarm()] });
    await pressButton(/^Work, /);
    expect(listAlarmTimes()).toEqual([]);
  });

  it("stays collapsed after a restart", async () => {
    const phone = await renderApp({ alarms: [buildAlarm()] });
    await pressButton(/^Work, /);
    await restartApp(phone);
    expect(getButton(/^Work, /)).toBeCollapsed();
  });
});

describe("the options of a group", () => {
  it("open on a long press", async () => {
    await renderApp({ groups: WORK_AND_GYM });
    await longPressButton(/^Gym, /);
    expect(queryHeading("Gym")).toBeOnTheScreen();
  });

  it("open on a screen reader's action", async () => {
    await renderApp({ groups: WORK_AND_GYM });
    await performAccessibilityAction(getButton(/^Gym, /), "Options for Gym");
    expect(queryHeading("Gym")).toBeOnTheScreen();
  });

  it("close without a change", async () => {
    await renderApp({ groups: WORK_AND_GYM });
    await selectGroupOption("Gym", "Close");
    expect(listGroupNames()).toEqual(["Work", "Gym"]);
  });

  it("rename it, also to the same name in another case", async () => {
    await renderApp({ groups: [buildGroup({ name: "work" })] });
    await selectGroupOption("work", "Rename");
    await enterText("Name", "Work");
    await pressButton("Save");
    expect(listGroupNames()).toEqual(["Work"]);
  });

  it.each([
    ["Gym", "Move up"],
    ["Work", "Move down"],
  ])('reorder %s with "%s"', async (groupName, option) => {
    await renderApp({ groups: WORK_AND_GYM });
    await selectGroupOption(groupName, option);
    expect(listGroupNames()).toEqual(["Gym", "Work"]);
  });

  it("offer no move for the only group", async () => {
    await renderApp({ groups: [buildGroup()] });
    await pressButton("Options for Work");
    expect(queryButton(/^Move/)).toBeNull();
  });
});

describe("deleting a group", () => {
  it.each([
    [0, "Delete group?"],
    [1, "Delete group and its 1 alarm?"],
    [3, "Delete group and its 3 alarms?"],
  ])('with an alarm count of %d asks "%s"', async (alarmCount, title) => {
    await renderApp(generateData(1, alarmCount));
    await selectGroupOption("Group 0", "Delete");
    expect(queryHeading(title)).toBeOnTheScreen();
  });

  it("removes the group, its alarms and their triggers", async () => {
    const phone = await renderApp({ groups: WORK_AND_GYM, alarms: [buildAlarm()] });
    await selectGroupOption("Work", "Delete");
    await pressButton("Delete");
    expect(listGroupNames()).toEqual(["Gym"]);
    expect(await listStoredAlarms(phone)).toEqual([]);
    expect(phone.scheduler.listTriggers()).toEqual([]);
  });

  it("keeps the group on Cancel", async () => {
    await renderApp({ groups: WORK_AND_GYM });
    await selectGroupOption("Work", "Delete");
    await pressButton("Cancel");
    expect(listGroupNames()).toEqual(["Work", "Gym"]);
  });
});

describe("the 101st group", () => {
  it("is refused with a message that names the limit", async () => {
    await renderApp(generateData(100, 0));
    await pressButton("New group");
    await enterText("Name", "Travel");
    await pressButton("Save");
    expect(queryAlert()).toHaveTextContent(/^You can have up to 100 groups/);
  });
});
