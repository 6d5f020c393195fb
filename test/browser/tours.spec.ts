import { SUMMITS } from "@gratweg/dev/sample-valley/landmarks/summits";
import { HUT_TOUR } from "@gratweg/dev/sample-valley/landmarks/tours";
import { VILLAGES } from "@gratweg/dev/sample-valley/landmarks/villages";
import { signIn } from "../support/sign-in";
import { expectAccessible } from "./support/accessibility";
import { openSignedIn } from "./support/account";
import { button } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { figure, plannerOf } from "./support/planner";

test.use({ reducedMotion: "reduce" });

const region = (page, name) => page.getByRole("region", { name, exact: true });
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

async function numberOf(within, name) {
  const text = await within.getByRole("group", { name, exact: true }).textContent();
  return Number(text.replace(/[^\d.]/g, ""));
}

test.beforeEach(async ({ app }) => {
  await app.setClock("2027-07-15T09:00:00+02:00");
  await app.setPosition(VILLAGES.valdrun.point);
});

test("acceptance 9: each of a tour's four stages has its profile, and their sums match the total", async ({
  app,
  page,
  server,
}) => {
  const { http, user } = await signIn(server);
  const waypoints = HUT_TOUR.map(({ point }) => point);
  const plan = (await http.post("/routes/route").send({ profile: "hike", waypoints })).body;
  await http
    .put("/routes")
    .send({ ...plan, id: crypto.randomUUID(), name: "Round the valley" })
    .expect(200);
  await openSignedIn({ app, page, server }, user.email);
  for (const name of ["Saved routes", "Round the valley", /^Edit$/, "Show or hide the details", /^Stages/])
    await button(page, name).click();

  while (!(await page.getByText("4 days", { exact: true }).isVisible()))
    await button(page, "Increase Number of days").click();
  await button(page, "Split into 4 days").click();
  const days = [1, 2, 3, 4].map((day) => region(page, `Day ${day}`));
  const profiles = await Promise.all(
    days.map((day) => day.getByRole("group", { name: "Elevation profile" }).locator("path").first().getAttribute("d")),
  );
  expect(new Set(profiles).size).toBe(4);
  for (const name of ["Distance", "Ascent", "Descent"]) {
    const sum = (await Promise.all(days.map((day) => numberOf(day, name)))).reduce((a, b) => a + b);
    expect(Math.abs(sum / (await numberOf(region(page, "Whole tour"), name)) - 1)).toBeLessThan(0.01);
  }
  await expect(days[0]).toContainText(HUT_TOUR[1].name);
  await expectAccessible(page, "Stages");

  await button(days[2], "Change the hut").click();
  const other = button(page.getByRole("dialog"), /Day 3:/).first();
  const [, hut, time] = (await other.innerText()).match(/(.+)\n+Day 3: (.+)/);
  await other.click();
  await expect(days[2]).toContainText(hut);
  await expect(days[2]).toContainText(time);

  await app.setOffline(true);
  await button(page, "Save").click();
  await button(page.getByRole("dialog"), /^Save$/).click();
  await button(page, /^Saved$/).click();
  await expect(page.getByRole("heading", { name: "Round the valley" })).toBeVisible();
  await expect(days[2]).toContainText(hut);
  await expect(shown(page, "offline – last update")).toBeVisible();
});

test("a reachable summit opens with the same time, and a lift takes its share of the walking", async ({
  app,
  page,
}) => {
  await app.open("");
  await button(page, "Summits within reach").click();
  await button(page, "Increase Hours").click({ clickCount: 12 });
  const summit = button(page, new RegExp(`^${SUMMITS.sonnwarte.name}`));
  // The sample snow is of the real day, so its verdict goes by when the test runs.
  await expect(summit).toContainText(/back \d\d:\d\d.*T2.*(snow data outdated|no snow seen|under snow)/);
  await expectAccessible(page, "Reachability");
  const [, time, back] = (await summit.textContent()).match(/(\d+\sh\s\d\d\smin) · back (\d\d:\d\d)/);
  await summit.click();
  await expect(figure(page, "Time")).toContainText(time);
  await expect(plannerOf(page)).toContainText(`Arrive ${back}`);
  const ascentM = await numberOf(plannerOf(page), "Ascent");

  await button(page, "Show or hide the details").click();
  await button(page, /^Lifts/).click();
  await expect(button(page.getByRole("group", { name: "Gipfellift" }), /Ride/)).toHaveCount(1);
  const cableCar = page.getByRole("group", { name: "Sonnwartbahn" });
  await button(cableCar, "Ride up").click();
  await expect(button(page, /^Lifts/)).toContainText("1 ride");
  await button(cableCar, "Ride down").click();
  await expect(plannerOf(page)).toContainText(/Sonnwartbahn downGet on.*In time.*last ride 16:30/);
  expect(await numberOf(plannerOf(page), "Ascent")).toBeLessThan(ascentM - 400);
  await expectAccessible(page, "Map");

  await app.setClock("2027-07-15T15:30:00+02:00");
  await figure(page, "Tour check").getByRole("button").click();
  await expect(figure(page, "Tour check")).toContainText("Sonnwartbahn down: Too late, last ride 16:30");
  await button(page, "Remove the ride: Sonnwartbahn down").click();
  await expect(page.getByText("Too late")).toHaveCount(0);
});

test("a visit is logged and changed without a connection, and reaches the server later", async ({
  app,
  page,
  server,
}) => {
  const { http, user } = await signIn(server);
  const onServer = async () => (await http.get("/visits")).body.items;
  await openSignedIn({ app, page, server }, user.email);
  await button(page, "Summit log").click();
  await button(page, "Find a summit").click();
  await page.getByRole("searchbox").fill(SUMMITS.sonnwarte.name);
  await button(page.getByRole("dialog"), SUMMITS.sonnwarte.name).first().click();
  await button(page, "Log a visit").click();

  await app.setOffline(true);
  await page.getByLabel("Note").fill("Ibex on the ridge");
  await expectAccessible(page);
  await button(page, "Save").click();
  await button(page, /^Back$/).click();
  await expect(region(page, "2027")).toContainText(/1 summit · 1 visit.*15 Jul 2027.*Ibex on the ridge/);
  await button(page, "Edit the visit").click();
  await page.getByLabel("Date", { exact: true }).fill("2026-09-01");
  await button(page, "Save").click();
  await expect(region(page, "2026")).toContainText("1 Sep");
  expect(await onServer()).toEqual([]);

  await app.setOffline(false);
  await expect.poll(onServer).toMatchObject([{ date: "2026-09-01", note: "Ibex on the ridge" }]);
  await button(page, "Edit the visit").click();
  await button(page, "Delete this visit").click();
  await expect(page.getByText("No summits yet")).toBeVisible();
  await expect.poll(onServer).toEqual([]);
});
