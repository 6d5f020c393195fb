import sharp from "sharp";
import { signIn } from "../support/sign-in";
import { at } from "../support/tiny-region";
import { expectAccessible } from "./support/accessibility";
import { openSignedIn } from "./support/account";
import { expect } from "./support/fixtures";
import { mapIsIdle, mapLink, pixelOf, tapMap } from "./support/map";
import { figure, planThrough } from "./support/planner";
import { button, routeCard, saveByApi } from "./support/saved-routes";
import { MORNING, test } from "./support/winter-slope";

test.use({ reducedMotion: "reduce" });
test.beforeEach(({ app }) => app.setClock(MORNING));

const group = (page, name) => page.getByRole("group", { name, exact: true });

/** Red, green and blue of the map at a point. */
async function colorAt(page, point) {
  const clip = { ...(await pixelOf(page, point)), width: 1, height: 1 };
  return [
    ...(await sharp(await page.screenshot({ clip }))
      .raw()
      .toBuffer()),
  ];
}

test("the Weather tab shows a week for my position, a summit and a point, and says when it has run out", async ({
  app,
  page,
}) => {
  const now = page.getByRole("region", { name: "Weather now" });
  await app.setPosition(at(0, 0));
  await app.open("weather");
  await expect(now).toContainText(/My position\s+1,000 m3°clear/);
  await expect(page.getByRole("radio")).toHaveCount(7);
  await expect(group(page, "Thunder")).toContainText("11:00–17:00");
  await expect(group(now, "Freezing level")).toContainText("1,500 m");
  await expect(page.getByText("Deutscher Wetterdienst, issued Tue 17 Feb, 06:00.")).toBeVisible();
  await expectAccessible(page, "Weather");

  await expect(group(page, "Best window")).toContainText("Wed 18 Feb, 08:00–11:00");
  await button(page, "Show").click();
  await expect(page.getByRole("radio", { name: /^Wed/ })).toBeChecked();
  await expect(group(page, "Thunder")).toContainText("none forecast");

  await button(page, "Find a place").click();
  await page.getByPlaceholder("Find a place").fill("Horn");
  await button(page, /^Horn\b/).click();
  await expect(now).toContainText(/Horn\s+2,000 m−3°/);
  await button(page, "Increase height").click();
  await expect(now).toContainText(/2,250 m−5°/);

  await button(page, "Pick a point on the map").click();
  await mapIsIdle(page);
  await page.mouse.click(195, 300);
  await expectAccessible(page, "WeatherPoint");
  await button(page, "Show the weather there").click();
  await expect(now).toContainText(/47\.\d+, 9\.\d+\s+1,[45]\d\d m/);

  await app.setClock("2026-02-19T09:00:00+01:00");
  await app.open("places/n1");
  await expect(page.getByText("−3 °C, clear")).toBeVisible();
  await expect(page.getByText("Forecast outdated")).toBeVisible();
  await app.setClock("2026-03-01T09:00:00+01:00");
  await app.open("weather");
  await expect(page.getByText("The last forecast, issued 17 Feb 2026, 06:00, does not cover it.")).toBeVisible();
  await expect(now).toBeHidden();
  await app.open("about");
  await expect(page.getByText("17 Feb 2026")).toHaveCount(4);
});

test("a route is coloured by temperature and warns of snow, without waiting for either", async ({ app, page }) => {
  let release;
  const isReleased = new Promise((resolve) => (release = resolve));
  await page.route("**/conditions/along", (route) => isReleased.then(() => route.continue()));
  await app.open(mapLink(at(2400, -2600), 11.5));
  await planThrough(page, [at(0, 0), at(4000, 0)]);
  await expect(figure(page, "Distance")).toContainText("4.0 km");
  release();

  const notices = group(page, "Tour check");
  const toggleCheck = () => notices.getByRole("button").first().press("Enter");
  await toggleCheck();
  await expect(notices).toContainText(/(49|50|51) % under snow/);
  await expect(notices).toContainText(/Thunder from 11:0\d/);
  await expect(notices).toContainText(/Avalanche level 3.*summer paths/);
  await toggleCheck();
  await expect(group(page, "Colours of the route")).toContainText("−3°3 °C");
  await expect(page.getByRole("note", { name: /Frost begins/ })).toBeVisible();
  await expect(button(page, /^Weather/)).toContainText(/−3 °C, thunder at (1,99|2,00)\d m/);
  await expect(async () => {
    const [[mildRed, mildGreen, mildBlue], [, coldGreen, coldBlue]] = [
      await colorAt(page, at(700, 0)),
      await colorAt(page, at(3000, 0)),
    ];
    expect([mildGreen > mildRed, mildGreen > mildBlue, coldBlue > coldGreen]).toEqual([true, true, true]);
  }).toPass();
  await expectAccessible(page, "Map");

  await button(page, /^Weather/).press("Enter");
  await button(page, "Use").press("Enter");
  await toggleCheck();
  await expect(notices).not.toContainText("Thunder from");
  await expect(notices).toContainText("No avalanche bulletin yet; the last gave level 3");
});

test("a small phone shows a route's warning without a pull on the sheet", async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.open(mapLink(at(2400, -1500), 11));
  await planThrough(page, [at(0, 0), at(4000, 0)]);
  const gist = group(page, "Tour check").getByRole("button");
  await expect(gist).toContainText("Avalanche level 3");
  await expect(async () => {
    const [{ y, height }, tab] = [await gist.boundingBox(), await page.getByRole("tablist").boundingBox()];
    expect(y + height).toBeLessThanOrEqual(tab.y);
  }).toPass();
});

test("the winter map opens runs, lifts, trails and the bulletin, and none of them stays good when old", async ({
  app,
  page,
}) => {
  const card = page.getByRole("region", { name: "On the winter map" });
  const expectCard = (northM, text) =>
    expect(async () => {
      await mapIsIdle(page);
      await tapMap(page, at(2000, northM));
      await expect(card).toContainText(text, { timeout: 3000 });
    }).toPass();

  await app.open(mapLink(at(2000, -500), 11.5));
  await button(page, /^Layers/).click();
  await page.getByRole("radio", { name: "Winter" }).click();
  const snowTile = page.waitForResponse(/\/map\/snow\//);
  await page.getByRole("switch", { name: "Snow cover" }).click();
  await button(page, "Close").click();
  expect((await snowTile).ok()).toBe(true);
  await expect(group(page, "Snow cover")).toContainText("17 Feb 2026");
  await button(page, /^Avalanche level 3/).waitFor();

  await expectCard(-1000, /HornbahnChair lift · 4.0 kmopenreported 08:30/);
  await expectCard(-2000, /SteilhangSki run · difficult.*status unknown/);
  await expectCard(1000, "Cross-country trail");
  await expectCard(2000, "Toboggan run");
  await expectCard(3000, "Snowshoe");
  await expectCard(300, "Avalanche level 3 – Considerable");
  await button(card, /^Testtal/).click();
  for (const text of ["below 1,800 m", "Wind slab", "slopes facing N, NE", "Warndienst"])
    await expect(page.getByText(text)).toBeVisible();
  await expectAccessible(page, "Bulletin");
  await app.open("places/n1");
  await expect(button(page, /^Testtal Avalanche level 3/)).toBeVisible();

  await app.setClock("2026-02-20T09:00:00+01:00");
  await app.open(mapLink(at(2000, -500), 11.5));
  await expect(button(page, /^Avalanche bulletin expired/)).toBeVisible();
  await expect(group(page, "Snow cover")).toContainText("snow data outdated");
  await expectCard(-1000, "status unknown");
});

test.describe("with the app stored on the device", () => {
  test.use({ serviceWorkers: "allow" });

  test("a saved route that was never opened has its last conditions offline, and they age", async ({
    app,
    page,
    server,
  }) => {
    const hiker = await signIn(server);
    await saveByApi(hiker, { name: "Horn", waypoints: [at(0, 0), at(4000, 0)] });
    const fetched = page.waitForResponse("**/conditions/along");
    await openSignedIn({ app, page, server }, hiker.user.email);
    await (await fetched).finished();
    await button(page, /^Saved routes/).click();
    await routeCard(page, "Horn").waitFor();
    await page.evaluate(() => navigator.serviceWorker.ready);

    await app.setOffline(true);
    await app.setClock("2026-02-20T09:00:00+01:00");
    await app.restart();
    await routeCard(page, "Horn").click();
    await group(page, "Tour check").getByRole("button").click();
    await expect(group(page, "Tour check")).toContainText(
      /offline – last update \d\d:\d\d.*snow data outdated.*Forecast outdated/,
    );
    await button(page, /^Snow, avalanches/).click();
    await button(page, /^Testtal Avalanche bulletin expired/).click();
    await expect(page.getByText("What follows no longer holds.")).toBeVisible();
  });
});
