import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

/** Checks what is on screen against WCAG 2.2, level AA. Every screen of the app must be named in one such check. */
export async function expectAccessible(page, screen?: string) {
  if (screen) await expect(page.getByTestId(`${screen} screen`).last()).toBeVisible();
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"])
    // The app has no frames, which spares axe a second page.
    .setLegacyMode()
    .analyze();
  const faults = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
  );
  expect(faults).toEqual([]);
}
