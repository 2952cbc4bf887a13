import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { ALL_SCENES } from "./scenes/allScenes";
import { expect, test } from "./support/fixtures";

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

test.use({ contextOptions: { reducedMotion: "reduce" } });

for (const scene of ALL_SCENES) {
  test.describe(() => {
    test.use({ isFreshInstall: scene.isFreshInstall ?? false });

    test(`${scene.name} has no serious axe violation`, async ({ page, device }) => {
      await expect(await scene.open(page, device)).toBeVisible();

      // A fading element has a lower contrast until its animation ends.
      await expect.poll(() => listSeriousViolations(page)).toEqual([]);
    });
  });
}
