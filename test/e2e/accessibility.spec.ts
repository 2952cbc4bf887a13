import { ALL_SCENES } from "./scenes/allScenes";
import { expectNoAxeViolation } from "./support/expectNoAxeViolation";
import { expect, test } from "./support/fixtures";

for (const scene of ALL_SCENES.filter(({ representsScreen }) => representsScreen)) {
  test.describe(() => {
    test.use(scene.options ?? {});

    test(`${scene.name} has no serious axe violation`, async ({ page, device }) => {
      await expect(await scene.open(page, device)).toBeVisible();

      await expectNoAxeViolation(page);
    });
  });
}
