import { startServer } from "@gratweg/backend/server";
import { VILLAGES } from "@gratweg/dev/sample-valley/landmarks/villages";
import { SUMMITS } from "@gratweg/dev/sample-valley/landmarks/summits";
import { GOOGLE_COPYRIGHT, GOOGLE_KEY, startGoogleMock } from "../support/google-mock";
import { expectAccessible } from "./support/accessibility";
import { driveApp } from "./support/app-driver";
import { expect, test as base } from "./support/fixtures";
import { mapIsIdle, mapLink, mapOf, tapMap } from "./support/map";

const test = base.extend({
  /** A second server on the same valley, with a key and the mock in Google's place. */
  google: async ({ server, page }, use) => {
    const mock = await startGoogleMock();
    const { config, services } = server.context;
    const withKey = await startServer(
      { ...config, PORT: 0, GOOGLE_MAPS_API_KEY: GOOGLE_KEY },
      { ...services, googleTilesUrl: mock.url },
      JSON.parse(process.env.BROWSER_TEST_SETUP).webAppDirectory,
    );
    await use({ mock, app: driveApp(page, { ...server, url: `http://127.0.0.1:${withKey.port}` }) });
    await page.close();
    await withKey.close();
    mock.close();
  },
});

/** Gathers the kinds of map file that the page has loaded, such as "relief". */
function watchMapFiles(page) {
  const kinds = new Set();
  page.context().on("response", (response) => {
    const kind = response.url().match(/\/map\/(\w+)\//)?.[1];
    if (kind) kinds.add(response.status() < 400 ? kind : `failed ${kind}`);
  });
  return kinds;
}

test("draws our own map, and explains it in the legend", async ({ page, app }) => {
  const loaded = watchMapFiles(page);
  await app.open(mapLink(VILLAGES.valdrun.point, 13));
  await mapIsIdle(page);
  expect(loaded).toEqual(new Set(["features", "relief", "contours", "glyphs", "sprites"]));

  await page.getByRole("button", { name: "Legend" }).click();
  await expect(page.getByText("T3 Demanding mountain hiking")).toBeVisible();
  await expect(page.getByText("Ungraded: can be of any difficulty")).toBeVisible();
  await expect(page.getByText("This valley is invented")).toBeAttached();
  await expectAccessible(page);
});

test("shows Google's tiles with their credit, and our own base once they fail", async ({ page, google }) => {
  const loaded = watchMapFiles(page);
  const summit = SUMMITS.sonnwarte;
  await google.app.open(mapLink(summit.point, 13));
  await expect(page.getByText(`Google Maps ${GOOGLE_COPYRIGHT}`)).toBeVisible();
  await expect.poll(() => google.mock.tilesServed).toBeGreaterThan(0);
  await mapIsIdle(page);

  loaded.clear();
  await mapOf(page).dblclick();
  await expect(page).toHaveURL(/zoom=14/);
  await mapIsIdle(page);
  loaded.delete("glyphs");
  expect(loaded).toEqual(new Set(["google", "features"]));

  google.mock.isOverQuota = true;
  await mapOf(page).dblclick();
  await expect(page.getByText("Google Maps")).toBeHidden();
  await expect.poll(() => [...loaded]).toEqual(expect.arrayContaining(["relief", "contours"]));
  await tapMap(page, summit.point);
  await expect(page.getByText(summit.name).first()).toBeVisible();
});
