import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";

test("a visitor's language and theme survive a restart", async ({ app, page }) => {
  await app.open("profile");
  await expectAccessible(page);
  await page.getByRole("radio", { name: "Dark" }).click();
  await page.getByRole("radio", { name: "Deutsch" }).click();
  await expectAccessible(page);

  await app.restart();
  await expect(page.getByRole("radio", { name: "Dunkel" })).toBeChecked();
});
