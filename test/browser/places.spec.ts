import { at, writeTinyRegion } from "../support/tiny-region";
import { expectAccessible } from "./support/accessibility";
import { openSignedIn } from "./support/account";
import { button } from "./support/controls";
import { test as base, expect } from "./support/fixtures";
import { mapIsIdle, mapLink, tapMap } from "./support/map";
import { figure, planThrough, waypointMarker } from "./support/planner";

/** Level, so the hut is 2 h 45 min from the village at 4.5 km/h. */
const REGION = {
  arcSeconds: 3,
  nodes: {
    hut: [12_375, 0, { tourism: "alpine_hut", name: "Grünhütte", opening_hours: "Tu-Su 09:00-17:00", beds: "40" }],
    village: [0, 0, { place: "village", name: "Talau" }],
    inn: [0, 10, { amenity: "restaurant", name: "Hirsch", opening_hours: "Th off" }],
    fountain: [3000, 30, { amenity: "drinking_water" }],
    spring: [9000, 30, { natural: "spring" }],
  },
  ways: [{ nodes: ["village", "hut"], tags: { highway: "path", sac_scale: "mountain_hiking" } }],
};
const { hut, village, spring } = Object.fromEntries(
  Object.entries(REGION.nodes).map(([name, [eastM, northM]]) => [name, at(eastM, northM)]),
);

const test = base.extend({ region: [async ({}, use) => use(await writeTinyRegion(REGION)), { scope: "worker" }] });
test.use({ reducedMotion: "reduce" });

const onThursdayAt = (clock) => `2027-07-15T${clock}:00+02:00`;

async function search(page, field, text, result) {
  await button(page, field).click();
  await page.getByRole("searchbox").fill(text);
  await button(page.getByRole("dialog"), result).click();
}

test.beforeEach(async ({ app }) => {
  await app.setClock(onThursdayAt("14:00"));
  await app.setPosition(village);
});

test("acceptance 6: a hut that closes at 17:00 and is 2 h 45 away at 14:00 gets an amber verdict", async ({
  app,
  page,
}) => {
  await app.open(mapLink(hut, 14));
  await mapIsIdle(page);
  await tapMap(page, hut);
  await button(page, "Grünhütte").click();

  await expect(page.getByRole("group", { name: "Time" })).toContainText("2 h 45 min");
  await expect(page.getByRole("group", { name: "Arrival" })).toContainText("16:45");
  await expect(page.getByText("Tight")).toBeVisible();
  await expect(page.getByText("15 min before closing")).toBeVisible();
  await expect(page.getByRole("listitem").nth(0)).toHaveText("Today09:00–17:00");
  await expect(page.getByRole("listitem").nth(4)).toHaveText("Mon 19 JulClosed");
  await expectAccessible(page, "Place");

  await app.setClock(onThursdayAt("13:45"));
  await expect(page.getByText("In time", { exact: true })).toBeVisible();
  await app.setClock(onThursdayAt("14:16"));
  await expect(page.getByText("Closed on arrival")).toBeVisible();

  await button(page, "Plan a route here").click();
  await expect(figure(page, "Time")).toContainText("2 h 45 min");
  // A trial click waits until nothing covers the marker.
  for (const name of ["Start", "Finish"]) await waypointMarker(page, name).click({ trial: true });
});

test("the radar judges each place at arrival, from my position or from pasted coordinates", async ({ app, page }) => {
  await app.open("radar");
  await expect(button(page, "Hirsch")).toContainText("Closed on arrival");
  await expect(button(page, "Grünhütte")).toContainText(/Arrive 16:45 · 2 h 45 min.*Tight/);
  await expectAccessible(page, "Radar");

  await search(page, "From your position", `${spring.lat}, ${spring.lon}`, "Coordinates");
  await expect(button(page, "Grünhütte")).toContainText(/Arrive 14:45.*In time/);
  await page.getByRole("radio", { name: "Open on arrival" }).click();
  await expect(button(page, "Hirsch")).toBeHidden();
});

test("the water layer shows a spring, and a route is planned on from it by name", async ({ app, page }) => {
  await app.open(mapLink(spring, 14));
  await button(page, "Layers").click();
  const markers = page.waitForResponse("**/places/markers?*");
  await page.getByRole("switch", { name: "Water" }).click();
  await markers;
  await expectAccessible(page);
  await button(page, "Close").click();
  await expect(button(page, "Layers")).toContainText("1");
  await mapIsIdle(page);

  await tapMap(page, spring);
  await expect(page.getByRole("region", { name: "Place" })).toContainText(/Spring.*untested/);
  await button(page, "Start here").click();
  await search(page, "Add a waypoint by name", "gruen huete", "Grünhütte");
  await expect(figure(page, "Time")).toContainText("45 min");
});

test.describe("with the app stored on the device", () => {
  test.use({ serviceWorkers: "allow" });

  test("a route lists its huts and water, and keeps them offline once it is saved", async ({ app, page, server }) => {
    await openSignedIn({ app, page, server });
    await app.open(mapLink(at(7000, -3000), 10.2));
    await mapIsIdle(page);
    await planThrough(page, [village, hut]);
    await expect(button(page, /Water/)).toContainText("Up to 9.4 km without");
    await page.getByRole("button", { name: "Save", exact: true }).click();
    const kept = page.waitForResponse("**/places/along");
    await button(page.getByRole("dialog"), "Save").click();
    await kept;

    await app.setOffline(true);
    await app.open("routes");
    await button(page, "Grünhütte").click();
    await expect(page.getByText(/^offline – last update \d\d:\d\d$/).last()).toBeVisible();
    await button(page, /Huts and inns.*1 open · 1 closed/).click();
    await expect(page.getByText("Tight")).toBeVisible();
    await app.setClock("2027-07-19T09:00:00+02:00");
    await expect(button(page, "Huts and inns")).toContainText("1 with unknown hours · 1 closed");
  });
});
