import type { Page } from "@playwright/test";

/** Returns locators for the device panel and for the app in the frame beside it. */
export function locatePanel(page: Page) {
  return {
    app: page.getByTitle("Wakerota").contentFrame(),
    clock: page.getByRole("timer"),
    triggers: page.getByRole("list", { name: "Scheduled triggers" }).getByRole("listitem"),
    getButton: (name: string) => page.getByRole("button", { name, exact: true }),
    getSwitch: (name: string) => page.getByRole("switch", { name, exact: true }),
    getOutput: (name: "Sound" | "Vibration") => page.getByRole("group", { name, exact: true }),
  };
}
