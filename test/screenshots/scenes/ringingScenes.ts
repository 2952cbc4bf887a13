import { dragBy, getButton } from "../../e2e/support/controls";
import { startRinging } from "../../e2e/support/startRinging";
import { LONGEST_GROUP_NAME, LONGEST_LABEL, type Scene } from "./Scene";

export const RINGING_SCENES: Scene[] = [
  {
    name: "ringing-slide",
    async open(page, device) {
      await startRinging(device, "slide");
      return page.getByRole("slider");
    },
  },
  {
    name: "ringing-math",
    async open(page, device) {
      await startRinging(device, "math");
      await getButton(page, "1").click({ clickCount: 2 });
      return page.getByRole("status", { name: "Answer: 11" });
    },
  },
  {
    name: "ringing-math-wrong",
    async open(page, device) {
      await startRinging(device, "math", 2);
      await getButton(page, "1").click();
      await getButton(page, "Submit").click();
      return page.getByText("Not quite");
    },
  },
  {
    name: "ringing-tap",
    async open(page, device) {
      await startRinging(device, "tap");
      for (const count of [10, 9, 8])
        await getButton(page, `${count} taps left`).click({ delay: 60 });
      return getButton(page, "7 taps left");
    },
  },
  {
    name: "ringing-hold",
    async open(page, device) {
      await startRinging(device, "hold", 2);
      return page.getByText("1 more alarm waiting");
    },
  },
  {
    name: "ringing-longest-names",
    async open(page, device) {
      await device.set24HourFormat(false);
      await device.createGroupWithAlarms(LONGEST_GROUP_NAME, [
        { hour: 22, minute: 40, label: LONGEST_LABEL },
      ]);
      await device.openApp();
      await device.setClock("2027-01-11T22:48:00Z");
      await dragBy(page.getByRole("slider"), 60, 40);
      return page.getByText("Set for 10:40 PM");
    },
  },
];
