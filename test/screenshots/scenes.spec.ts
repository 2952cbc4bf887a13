import { cp } from "node:fs/promises";

import { expect, test } from "../e2e/support/fixtures";
import { expectNoAxeViolation } from "./expectNoAxeViolation";
import { ALL_SCENES } from "./scenes/allScenes";

const OUTPUT_DIRECTORY = "build/screenshots";
/** Longer than every transition of the app. */
const SETTLE_DELAY_MS = 450;

/** The pictures of the README and the user guide, each in one variant. */
const DOCUMENTED_VARIANTS: Record<string, string> = {
  home: "light",
  editor: "dark",
  "ringing-math": "light",
  "ringing-hold": "light",
  "week-ahead": "light",
  "group-options": "light",
  "group-pause": "dark",
};

const VARIANTS = [
  { name: "light", colorScheme: "light", width: 390, height: 844 },
  { name: "dark", colorScheme: "dark", width: 390, height: 844 },
  { name: "small", colorScheme: "light", width: 320, height: 568 },
  { name: "landscape", colorScheme: "dark", width: 844, height: 390 },
] as const;

test.use({ deviceScaleFactor: 2 });

for (const scene of ALL_SCENES) {
  test.describe(() => {
    test.use(scene.options ?? {});

    test(`${scene.name} is captured and has no serious axe violation`, async ({ page, device }) => {
      await expect(await scene.open(page, device)).toBeVisible();
      for (const { name, colorScheme, width, height } of VARIANTS) {
        await page.emulateMedia({ colorScheme });
        await page.setViewportSize({ width, height });
        await page.waitForTimeout(SETTLE_DELAY_MS);
        const path = `${OUTPUT_DIRECTORY}/${name}/${scene.name}.png`;
        await page.screenshot({ path });
        if (DOCUMENTED_VARIANTS[scene.name] === name)
          await cp(path, `docs/images/${scene.name}.png`);
      }
      await page.setViewportSize({ width: 390, height: 844 });
      for (const colorScheme of ["dark", "light"] as const) {
        await page.emulateMedia({ colorScheme });
        await expectNoAxeViolation(page);
      }
    });
  });
}
