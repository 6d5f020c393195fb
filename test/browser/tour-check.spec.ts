import { minutesAfter } from "@gratweg/core/pace/tour-days";
import { atAlpineHour } from "@gratweg/core/time/alpine-day";
import { VILLAGES } from "@gratweg/dev/sample-valley/landmarks/villages";
import { CITY_STATION } from "@gratweg/dev/sample-valley/timetable/services";
import { signIn } from "../support/sign-in";
import { expectAccessible } from "./support/accessibility";
import { openSignedIn } from "./support/account";
import { button } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { holdWalker, listen, walkTo } from "./support/guidance";
import { figure, plannerOf } from "./support/planner";
import { saveByApi, SUMMIT_HIKE } from "./support/saved-routes";

const { valdrun, valdrunAmSee } = VILLAGES;
const HOME = { ...CITY_STATION.point, name: CITY_STATION.name };
const TO_THE_LAKE = [valdrun.point, valdrunAmSee.point, valdrun.point];
const cardOf = (within) => within.getByRole("group", { name: "Tour check" });

async function hikerWith(fixtures, route) {
  const user = await signIn(fixtures.server);
  await user.http.patch("/me").send({ home: HOME }).expect(200);
  const saved = await saveByApi(user, route);
  await openSignedIn(fixtures, user.user.email);
  return { ...user, route: saved };
}

test.describe("getting home", { tag: "@getting-home" }, () => {
  test("one card names the worst thing and the turn-back time, and unfolds to all the rest", async ({
    app,
    page,
    server,
  }) => {
    // The sample forecast has thunder on that afternoon.
    const options = { startAt: atAlpineHour(new Date(), 10, 2).toISOString() };
    const { route } = await hikerWith({ app, page, server }, { waypoints: [...SUMMIT_HIKE, valdrun.point], options });
    await app.open(`routes/${route.id}`);
    await expect(cardOf(page)).toContainText(/Thunder from \d\d:\d\d.*Turn back early, by \d\d:\d\d: thunder from/);

    await button(page, /^Edit/).first().click();
    const card = cardOf(plannerOf(page));
    await expect(card).toContainText("Thunder from");
    for (const part of [figure(page, "Time"), card, button(page, "Reverse")]) {
      await expect(part).toBeInViewport({ ratio: 0.99 });
    }
    expect((await plannerOf(page).boundingBox()).y).toBeGreaterThan(330);

    await card.getByRole("button").click();
    await expect(card).toContainText(/Forecast issued .*Sample/);
    await expect(card).toContainText(/No avalanche bulletin/);
    await expect(card).toContainText(/20:06 from Valdrun Dorfplatz.*Timetable loaded/);
    const levels = await card.getByRole("img").evaluateAll((marks) => marks.map(({ ariaLabel }) => ariaLabel));
    expect(levels.join()).toMatch(/^(Danger,)+(Caution,)*(Unknown,)*(No warning,?)+$/);
    await expect(card).not.toContainText(/safe/i);
    await expect(card.getByText(/^Thunder from/)).toBeInViewport();
    await expectAccessible(page, "Map");
  });

  test("offline, the margin follows the walk, and is spoken once when tight and once when gone", async ({
    app,
    page,
    server,
  }) => {
    // A summer evening within the timetable, when the last bus leaves before dusk.
    const thisYear = new Date().getFullYear();
    const lastBus = [thisYear, thisYear + 1]
      .map((year) => new Date(`${year}-07-01T20:06:00+02:00`))
      .find((time) => time > atAlpineHour(new Date(), 0, 20));
    const heard = await listen(page);
    const warnings = () => heard.map(({ text }) => text).filter((text) => text.includes("last bus 20:06"));
    await holdWalker(page);
    await app.setClock(atAlpineHour(lastBus, 8).toISOString());
    const { route, http } = await hikerWith({ app, page, server }, { waypoints: TO_THE_LAKE, name: "Lake" });
    const search = { from: route.waypoints[2], to: CITY_STATION.point, departAt: atAlpineHour(lastBus, 8) };
    const { last } = (await http.post("/journeys/search").send(search)).body;
    const lastStart = minutesAfter(new Date(last.depart), -10 - route.durationMin - 0.5);
    const leaveMargin = (minutes) => app.setClock(minutesAfter(lastStart, -minutes).toISOString());
    await app.open("stops");
    // A stop of the way home is listed once the device has kept its timetable.
    await button(page, /^Sarnbruck Bahnhof/)
      .first()
      .waitFor();

    await app.setOffline(true);
    await leaveMargin(45);
    await page.getByRole("button", { name: "Back", exact: true }).click();
    await page.getByRole("tab", { name: "Profile" }).click();
    for (const name of ["Saved routes", "Lake"]) await button(page, name).first().click();
    await expect(cardOf(page)).toContainText(/Turn back by \d\d:\d\d: last bus 20:06.*offline – last update/);
    const [planned] = (await cardOf(page).textContent()).match(/Turn back by \d\d:\d\d/);

    await page.getByRole("button", { name: "Start", exact: true }).click();
    const margin = page.getByRole("group", { name: "Turn-back time" });
    await expect(margin).toContainText(`45 min to spare: last bus 20:06${planned}Not counted: thunder`);
    await walkTo(page, 300);
    expect(warnings()).toEqual([]);

    await leaveMargin(20);
    await walkTo(page, 500);
    await expect(margin).toContainText(/(1\d|2\d)\smin to spare/);
    await leaveMargin(-20);
    await walkTo(page, 700);
    await expect(margin).toContainText(/min late: last bus 20:06Turn back early, by/);
    expect(warnings()).toEqual([
      expect.stringMatching(/^Time is getting short.*Turn back by/),
      expect.stringMatching(/^Your margin is gone.*Turn back early/),
    ]);
  });

  test("the best day ranks a week of real departures, and one tap takes it", async ({ app, page, server }) => {
    const { route, http } = await hikerWith({ app, page, server }, { waypoints: TO_THE_LAKE });
    await app.open(`routes/${route.id}`);
    await expect(cardOf(page)).not.toContainText("Checking the tour");
    await cardOf(page).getByRole("button").click();
    await button(page, "Find the best day").click();
    const days = button(page, /Leave home \d\d:32/);
    await expect(days.first()).toContainText(/No rain, thunder or strong wind|Frost from/);
    await expect(days.first()).toContainText(/to spare/);
    // Late in the evening, today has no departure left.
    expect(await days.count()).toBeGreaterThanOrEqual(6);
    await expectAccessible(page, "BestDay");

    const [margin] = (await days.first().textContent()).match(/\d+\sh\s\d\d\smin to spare/);
    await days.first().click();
    await expect(cardOf(page)).toContainText(`${margin} as planned`);
    const stored = async () => (await http.get(`/routes/${route.id}`)).body;
    await expect.poll(async () => (await stored()).journeys).toMatchObject([{ direction: "out" }]);
    const { options, journeys } = await stored();
    expect(options.startAt).toBe(journeys[0].arrive);
  });
});
