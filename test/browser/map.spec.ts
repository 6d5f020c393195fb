import { offsetPoint } from "@gratweg/core/geo/plane";
import { VILLAGES } from "@gratweg/dev/sample-valley/landmarks/villages";
import { expectAccessible } from "./support/accessibility";
import { expect, test } from "./support/fixtures";
import { mapIsIdle, pixelOf } from "./support/map";
import { figure, plannerOf, planThrough } from "./support/planner";

test.use({ reducedMotion: "reduce" });

test("the map opens on the sample valley, and its centre stands in for a missing position", async ({ app, page }) => {
  const zoom = () => Number(new URL(page.url()).searchParams.get("zoom"));
  const village = VILLAGES.valdrun.point;
  await app.setPosition(village);
  await app.open();
  await mapIsIdle(page);
  await expect(page.getByText("Sample data: an invented valley")).toBeVisible();
  await expectAccessible(page, "Map");

  const opening = zoom();
  const { x, y } = await pixelOf(page, village);
  await page.mouse.dblclick(x, y);
  await expect.poll(zoom).toBeCloseTo(opening + 1, 1);
  await page.getByRole("button", { name: "Show my position" }).click();
  await expect(page).toHaveURL(new RegExp(`lat=${village.lat.toFixed(5)}&lon=${village.lon.toFixed(5)}`));
  await mapIsIdle(page);
  await expect(plannerOf(page), "a double tap only zooms").toBeHidden();

  await app.setPosition(null);
  await planThrough(page, [offsetPoint(village, 0, 700)]);
  await page.getByRole("button", { name: "Route here from my position" }).click();
  await expect(page.getByText(/the map's centre stands in/)).toBeVisible();
  await expect(figure(page, "Distance")).toContainText(/[6-9]\d\d m|1\.\d km/);
});
