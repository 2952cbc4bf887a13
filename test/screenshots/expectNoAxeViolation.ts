import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

/** Retries, because a fading element has a lower contrast until its animation ends. */
export function expectNoAxeViolation(page: Page): Promise<void> {
  return expect.poll(() => listSeriousViolations(page)).toEqual([]);
}
