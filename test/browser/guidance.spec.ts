import { readFile } from "node:fs/promises";
import { signIn } from "../support/sign-in";
import { at, writeTinyRegion } from "../support/tiny-region";
import { expectAccessible } from "./support/accessibility";
import { completeSignIn, openSignedIn } from "./support/account";
import { test as base, expect } from "./support/fixtures";
import { holdWalker, listen, signOf, walkTo } from "./support/guidance";
import { mapLink } from "./support/map";
import { planThrough } from "./support/planner";
import { button, saveByApi } from "./support/saved-routes";

const MORNING = "2027-07-14T08:00:00+02:00";
const PATH = { highway: "path", sac_scale: "hiking" };
const STEEP_FROM_M = 1000;

/** Level, but for 300 m that rise 30 % to the east. */
const RAMP = {
  height: (eastM) => 1000 + 0.3 * Math.min(Math.max(eastM - STEEP_FROM_M, 0), 300),
  arcSeconds: 1,
  nodes: {
    start: [0, 0],
    hut: [500, 0, { tourism: "alpine_hut", name: "Talhütte" }],
    fork: [1800, 0],
    summit: [1800, 600, { natural: "peak", name: "Rotspitz" }],
  },
  ways: [
    { nodes: ["start", "hut", "fork", [2600, 0]], tags: PATH },
    { nodes: ["fork", "summit"], tags: { ...PATH, name: "Gratsteig" } },
  ],
};
const [START, HUT, SUMMIT] = [at(0, 0), at(500, 0), at(1800, 600)];

const test = base.extend({ region: [async ({}, use) => use(await writeTinyRegion(RAMP)), { scope: "worker" }] });
test.use({ reducedMotion: "reduce" });
test.beforeEach(async ({ app, page }) => {
  await app.setClock(MORNING);
  await holdWalker(page);
});

const textsOf = (heard) => heard.map(({ text }) => text);
const stateOf = async ({ http }, { id }) => (await http.get(`/routes/${id}`)).body.state;
const activitiesOf = async ({ http }) => (await http.get("/activities")).body.items;

async function openSaved({ app, page, server }, waypoints) {
  const hiker = await signIn(server);
  const route = await saveByApi(hiker, { name: "Rotspitz tour", waypoints });
  await openSignedIn({ app, page, server }, hiker.user.email);
  await app.open(`routes/${route.id}`);
  // The first call starts the server's worker threads.
  await page.getByText("Turns offline").waitFor({ timeout: 60_000 });
  return { hiker, route };
}

async function finish(page) {
  await button(page, "Finish").click();
  await button(page, "Save activity").click();
}

test("acceptance 11: over a 30 % section, a steep warning is spoken before the section", async ({ app, page }) => {
  const heard = await listen(page);
  await app.open(mapLink(at(900, -1000), 12.6));
  await planThrough(page, [START, SUMMIT]);
  await button(page, "Start").click();
  await walkTo(page, STEEP_FROM_M - 50);

  const warnings = () => heard.filter(({ text }) => /steep/.test(text));
  await expect.poll(warnings).toMatchObject([
    {
      lang: "en-GB",
      text: expect.stringMatching(/^In \d+ metres: steep climb for 3[05]0 metres, up to 3[01] percent\.$/),
    },
  ]);
  await walkTo(page, 1760);
  expect(warnings()).toHaveLength(1);
  await expect(signOf(page)).toContainText(/[345]0 m.*Turn left.*onto Gratsteig, towards Rotspitz/);
  await expectAccessible(page, "Navigation");
});

test.describe("with the app stored on the device", () => {
  test.use({ serviceWorkers: "allow" });

  test(
    "a tour navigated offline, with a restart halfway, reaches the Feed whole",
    { tag: "@guidance" },
    async ({ app, page, context, server }) => {
      const heard = await listen(page);
      const { hiker, route } = await openSaved({ app, page, server }, [START, SUMMIT, START]);
      await page.evaluate(() => navigator.serviceWorker.ready);
      await context.setOffline(true);
      await app.restart();

      await button(page, "Start").click();
      await walkTo(page, 2600);
      await app.restart();
      await expect(signOf(page)).toContainText("Turn right");
      await walkTo(page, null);
      await expect(signOf(page)).toContainText("You have arrived");
      expect(
        textsOf(heard)
          .filter((text) => !/to go/.test(text))
          .map((text) => text.replace(/\d+/g, "N")),
      ).toEqual([
        "Head east towards Talhütte.",
        "In N metres: steep climb for N metres, up to N percent.",
        "In N metres, turn left onto Gratsteig, towards Rotspitz.",
        "In N metres, turn round at Rotspitz.",
        "In N metres, turn right onto the path, towards Talhütte.",
        "In N metres: steep descent for N metres, up to N percent.",
        "You have arrived.",
      ]);

      await finish(page);
      await expect(page.getByText("1 recording is on this device and waits for a connection.")).toBeVisible();
      expect(await activitiesOf(hiker)).toEqual([]);
      server.clock.set("2027-07-14T12:00:00+02:00");
      await context.setOffline(false);

      await expect(page.getByRole("button", { name: /Rotspitz tour/ })).toBeVisible({ timeout: 40_000 });
      const [activity, ...others] = await activitiesOf(hiker);
      expect(others).toEqual([]);
      expect(activity).toMatchObject({
        source: "recorded",
        summits: [{ name: "Rotspitz" }],
        ascentM: expect.closeTo(90, -1),
      });
      expect(activity.distanceM / route.distanceM).toBeCloseTo(1, 1);
      expect(activity.elapsedSeconds / 60).toBeCloseTo(route.durationMin, -1);
      await expect.poll(() => stateOf(hiker, route)).toBe("completed");
    },
  );
});

test("a day of a staged tour: straying, a lost signal, muting and a flat battery", async ({ app, page, server }) => {
  const heard = await listen(page);
  const night = { ...HUT, night: { placeId: "n2", name: "Talhütte" } };
  const { hiker, route } = await openSaved({ app, page, server }, [START, night, SUMMIT]);
  await button(page, "Share").click();
  const [download] = await Promise.all([page.waitForEvent("download"), page.getByText("Send as TCX course").click()]);
  expect(await readFile(await download.path(), "utf8")).toContain("<Notes>Turn left onto Gratsteig, towards Rotspitz<");
  await page.goBack();

  await button(page, "Start").click();
  await button(page, /^Day 2/).click();
  await expect(page.getByRole("group", { name: "To go" })).toContainText("1.9 km");
  await expect.poll(() => stateOf(hiker, route)).toBe("navigating");

  await walkTo(page, 50);
  await walkTo(page, 150, { strayM: 80 });
  await expect(signOf(page)).toContainText(/Off route.*to the north/);
  await walkTo(page, 250, { strayM: 0 });
  await expect
    .poll(() => textsOf(heard).slice(-2))
    .toEqual([
      expect.stringMatching(/^You have left the route/),
      "You are back on the route. Head east towards Rotspitz.",
    ]);

  await button(page, "Mute").click();
  const heardSoFar = heard.length;
  await walkTo(page, 350, { hasSignal: false });
  await expect(page.getByRole("status").filter({ hasText: "No satellite signal." })).toBeVisible({ timeout: 15_000 });
  expect(heard).toHaveLength(heardSoFar);

  await app.setClock("2027-07-14T15:00:00+02:00");
  await app.open("profile");
  await button(page, /Your tour was interrupted/).click();
  await finish(page);
  await expect.poll(() => activitiesOf(hiker)).toMatchObject([{ name: "Rotspitz tour – Day 2" }]);
  await expect.poll(() => stateOf(hiker, route)).toBe("saved");
});

test("a visitor is told what recording needs, records without a route, and signs in to save it", async ({
  app,
  page,
  server,
}) => {
  await app.setPosition(null);
  await app.open("feed");
  await button(page, "Record").click();
  await page.getByRole("radio", { name: "Ski tour" }).click();
  await button(page, "Start recording").click();
  await expect(page.getByText(/^Allow Gratweg to use your location/)).toBeVisible();

  await app.setPosition(START);
  await button(page, "Retry").click();
  await walkTo(page, 600);
  await expect(signOf(page)).toContainText("Recording");
  server.clock.set("2027-07-14T09:00:00+02:00");
  const hiker = await signIn(server);
  await finish(page);
  await completeSignIn(page, server, hiker.user.email);
  await expect
    .poll(() => activitiesOf(hiker))
    .toMatchObject([{ sport: "skitour", distanceM: expect.closeTo(600, -2) }]);
});
