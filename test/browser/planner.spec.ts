import { at } from "../support/tiny-region";
import { expectAccessible } from "./support/accessibility";
import { openSignedIn } from "./support/account";
import { SPOTS, test, WHOLE_SLOPE } from "./support/even-slope";
import { expect } from "./support/fixtures";
import { centreOfElement, dragOnMap, mapIsIdle, mapOf, pixelOf, tapMap } from "./support/map";
import { figure, plannerOf, planThrough, waypointMarker } from "./support/planner";

const { trailhead, bend, saddle, farCorner, crag, westEnd, eastEnd } = SPOTS;
const ROUTING = "**/routes/route";

test.use({ reducedMotion: "reduce" });

const press = (page, name) => page.getByRole("button", { name, exact: true }).click();
const choose = (page, name) => page.getByRole("radio", { name, exact: true }).click();

async function expectMarkerAt(page, name, point) {
  const wanted = await pixelOf(page, point);
  const offBy = async () => {
    const { x, y } = await centreOfElement(waypointMarker(page, name));
    return Math.hypot(x - wanted.x, y - wanted.y);
  };
  await expect.poll(offBy).toBeLessThan(3);
}

test("acceptance 1: two taps on a marked trail give the route along it, with its figures", async ({
  app,
  page,
  server,
}) => {
  await openSignedIn({ app, page, server });
  await app.open(WHOLE_SLOPE);
  await mapIsIdle(page);
  const view = page.url();

  await planThrough(page, [trailhead, saddle]);

  // The straight line is 5 km long.
  await expect(figure(page, "Distance")).toContainText("7.0 km");
  await expect(figure(page, "Ascent")).toContainText(/(39\d|40\d) m/);
  await expect(figure(page, "Time")).toContainText(/2 h 4[0-3] min/);
  await expect(plannerOf(page)).toContainText("without breaks");
  await expect(figure(page, "Grade")).toHaveText("T2");
  expect(page.url(), "the map has not moved").toBe(view);

  // The line is drawn on the trail, since a tap there lands on it and adds a waypoint in between.
  await mapIsIdle(page);
  await tapMap(page, bend);
  await expectMarkerAt(page, "Waypoint 1", bend);
  await page.getByRole("slider").hover();
  await expect(figure(page, "Elevation profile")).toContainText(/3\.5 km · 1,1[45]\d m · 10 % · T2/);
});

test("acceptance 2: dragging the middle waypoint recomputes the route within 3 s", async ({ app, page }) => {
  await app.open(WHOLE_SLOPE);
  await planThrough(page, [trailhead, bend, saddle]);
  await expect(figure(page, "Distance")).toContainText("7.0 km");
  await mapIsIdle(page);

  await dragOnMap(page, waypointMarker(page, "Waypoint 1"), at(4000, 2300));

  await expect(figure(page, "Distance")).toContainText("9.6 km", { timeout: 3000 });
  await expect(figure(page, "Descent")).toContainText(/(19\d|20\d) m/);
  await expect(figure(page, "Grade")).toHaveText(/ungraded|at least T2/);
  await expectMarkerAt(page, "Waypoint 1", at(4000, 2000));

  const asked = page.waitForRequest(ROUTING);
  await dragOnMap(page, waypointMarker(page, "Finish"), farCorner);
  await expect(figure(page, "Distance")).toContainText("6.0 km");
  expect((await asked).postDataJSON().waypoints, "only the changed leg is asked for").toHaveLength(2);

  await figure(page, "Tour check").getByRole("button").click();
  await expect(figure(page, "Tour check")).toContainText(/Passes (29|30|31)\d m from the point you chose/);
});

test("acceptance 3: a road bike gets no route over a gravel-only connection", async ({ app, page }) => {
  await app.open(WHOLE_SLOPE);
  await planThrough(page, [westEnd, eastEnd]);

  await choose(page, "Road bike");

  await expect(page.getByRole("alert")).toContainText("No route possible with this profile.");
  await expect(page.getByRole("alert")).toContainText("The only connection is unpaved.");
  await expect(figure(page, "Distance")).toBeHidden();

  await press(page, "Switch to Gravel");
  await expect(figure(page, "Surfaces")).toContainText(/Gravel\s*2\.0 km/);
  const hobbyTime = await figure(page, "Time").textContent();
  await choose(page, "Pro");
  await expect(figure(page, "Time")).not.toHaveText(hobbyTime);
  await figure(page, "Tour check").getByRole("button").click();
  await expect(figure(page, "Tour check")).toContainText("Push your bike for 300 m");
});

test("acceptance 4: 8 km and 800 m up take 4 h 00 min at 4 km/h and 400 m/h", async ({ app, page }) => {
  await app.setClock("2027-07-31T08:00:00+02:00");
  await app.open(WHOLE_SLOPE);
  await page.getByRole("tab", { name: "Profile" }).click();
  await press(page, /^Settings/);
  await page.getByRole("textbox", { name: "Flat speed" }).fill("4");
  await page.getByRole("textbox", { name: "Climb rate" }).fill("400");
  await page.keyboard.press("Tab");
  await expect(page.getByRole("radio", { name: "Manual" })).toBeChecked();
  await press(page, "Back");
  await page.getByRole("tab", { name: "Map" }).click();
  await mapIsIdle(page);

  // Taps just beyond the ends of the way snap to exactly those ends.
  await planThrough(page, [at(-40, 0), at(8040, 0)]);

  await expect(figure(page, "Distance")).toContainText("8.0 km");
  await expect(figure(page, "Ascent")).toContainText("800 m");
  await expect(figure(page, "Descent")).toHaveText("Descent0 m");
  await expect(figure(page, "Time")).toContainText("4 h 00 min");

  await press(page, /^Leave now/);
  await press(page, "Increase Breaks");
  await press(page, "Done");
  await press(page, "Show or hide the details");
  await press(page, /Start and breaks/);
  await expect(plannerOf(page)).toContainText(/Arrive 12:1[45]/);
  await expect(figure(page, "Signpost time")).toContainText("3 h 40 min");
  await expect(figure(page, "Time")).toContainText("4 h 00 min");
});

test("a route is edited without dragging, and is still there after a restart with no router", async ({ app, page }) => {
  const distance = figure(page, "Distance");
  await app.open(WHOLE_SLOPE);
  await planThrough(page, [bend, crag]);
  await expect(page.getByRole("alert")).toContainText("Needs T4, your limit is T3");
  await press(page, "Allow T4");
  await expect(distance).toContainText("6.0 km");

  await press(page, "Reverse");
  await expectMarkerAt(page, "Start", crag);
  await press(page, "Back to start");
  await expect(distance).toContainText("12.0 km");
  await press(page, "Undo");
  await expect(distance).toContainText("6.0 km");
  await press(page, "Redo");
  await waypointMarker(page, "Waypoint 1").click();
  await tapMap(page, at(3000, 5000));
  await expect(distance).toContainText("8.0 km");

  await press(page, "Show or hide the details");
  await press(page, /Waypoints/);
  await press(page, /Limits/);
  await expectAccessible(page);
  await press(page, "Delete Finish");
  await press(page, "Move Start down");
  await expect(figure(page, "Descent")).toHaveText("Descent0 m");
  await expect(distance).toContainText("4.0 km");

  const row = (name) => page.getByRole("listitem").getByRole("button", { name });
  await row(/^Start/).press("Enter");
  await page.getByRole("searchbox").fill(`${bend.lat}, ${bend.lon}`);
  await page.keyboard.press("Enter");
  await expect(distance).toContainText("6.0 km");
  for (const name of ["Profile", "Map"]) await page.getByRole("tab", { name }).click();
  await mapIsIdle(page);
  const handle = await centreOfElement(page.getByRole("button", { name: "Show or hide the details" }));
  expect(handle.y, "the sheet stays up").toBeLessThan(50);

  await page.route(ROUTING, (route) => route.abort());
  await app.restart();
  await expect(distance).toContainText("6.0 km");
  await expectMarkerAt(page, "Finish", crag);

  await mapOf(page).locator("canvas").press("ArrowLeft");
  await page.getByText("Enter taps here").waitFor();
  await page.keyboard.press("Enter");
  await expect(waypointMarker(page, "Waypoint 1")).toBeAttached();
});
