import { fileURLToPath } from "node:url";
import { offsetPoint } from "@gratweg/core/geo/plane";
import { SUMMITS } from "@gratweg/dev/sample-valley/landmarks/summits";
import { VILLAGES } from "@gratweg/dev/sample-valley/landmarks/villages";
import sharp from "sharp";
import { expect, test } from "../browser/support/fixtures";
import { holdWalker, signOf, walkTo } from "../browser/support/guidance";
import { mapIsIdle, mapLink } from "../browser/support/map";
import { plannerOf, planThrough } from "../browser/support/planner";

const PICTURE = fileURLToPath(new URL("../../docs/screens.webp", import.meta.url));
const [start, summit] = [VILLAGES.valdrun, SUMMITS.sonnwarte];

test("the README's picture", async ({ app, page }) => {
  const screens = [];
  // The sample forecast starts today, and the screens look best by daylight.
  const tomorrow = new Date(Date.now() + 86_400_000).toISOString().slice(0, 10);
  await app.setClock(`${tomorrow}T09:00:00Z`);
  await holdWalker(page);

  await app.open("weather");
  await expect(page.getByRole("heading", { name: "My position" })).toBeVisible();
  await expect(page.getByText("Next hours")).toBeVisible();
  screens[2] = await page.screenshot();

  await app.setHeading(190);
  await app.open(`panorama?lat=${summit.point.lat}&lon=${summit.point.lon}&name=${summit.name}`);
  await expect(page.getByText("S 190°")).toBeVisible();
  screens[3] = await page.screenshot();

  await app.open(mapLink(offsetPoint(start.point, 1500, -2700), 12.1));
  await planThrough(page, [start.point, summit.point]);
  await expect(plannerOf(page).getByText(/As you pass/)).toBeVisible();
  await mapIsIdle(page);
  screens[0] = await page.screenshot();

  await page.getByRole("button", { name: "Start", exact: true }).click();
  await walkTo(page, 1200);
  await expect(signOf(page)).toBeVisible();
  await expect(page.getByText("A browser guides only")).toBeHidden();
  await mapIsIdle(page);
  screens[1] = await page.screenshot();

  await sharp(screens, { join: { across: screens.length, shim: 24, background: "#ffffff" } })
    .webp({ quality: 82 })
    .toFile(PICTURE);
});
