import { instantOf, secondsOf, serviceDayStart, travelDayOf } from "@gratweg/core/transit/transit-day";
import { INNS } from "@gratweg/dev/sample-valley/landmarks/huts";
import { VILLAGES } from "@gratweg/dev/sample-valley/landmarks/villages";
import { CITY_STATION } from "@gratweg/dev/sample-valley/timetable/services";
import { signIn } from "../support/sign-in";
import { expectAccessible } from "./support/accessibility";
import { openSignedIn } from "./support/account";
import { button, choose } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { mapLink } from "./support/map";
import { planThrough } from "./support/planner";
import { saveByApi } from "./support/saved-routes";

const { valdrun, valdrunAmSee } = VILLAGES;
const HOME = { ...CITY_STATION.point, name: CITY_STATION.name };

/** On a day soon to come, since the valley's timetable is dated from today. */
const at = (hour, minute) =>
  instantOf(serviceDayStart(travelDayOf(secondsOf(new Date())) + 2, "Europe/Vienna") + hour * 3600 + minute * 60);
const journeys = (page) => page.getByRole("listitem");

test("acceptance 5: planning at 23:30 after the last bus shows the next morning's first departure, marked tomorrow", async ({
  app,
  page,
}) => {
  await app.setClock(at(23, 30));
  await app.open(mapLink(valdrunAmSee.point, 11));
  await planThrough(page, [valdrunAmSee.point, valdrun.point]);
  await button(page, /^Journey/).click();
  await button(page, "Choose your home").click();
  await page.getByPlaceholder("Your stop, village or town").fill("weiherstadt");
  await button(page, HOME.name).click();
  await choose(page, "Back home");

  await expect(button(page, "Last departure")).toContainText(/20:06.*missed/);
  await expect(button(page, "First departure")).toContainText(/06:06.*tomorrow.*Valdrun Dorfplatz/);
  await expect(journeys(page).first()).toHaveText([
    /41.*S1.*tomorrow.*06:06.*06:58.*Valdrun Dorfplatz.*Weiherstadt.*Ride 44 min · 1 change/,
  ]);
  await expect(page.getByText("Sample timetable, not for real travel")).toBeVisible();
  await expectAccessible(page, "Journey");

  await button(page, "Later").click();
  await expect(journeys(page).nth(3)).toContainText("09:06");
  await button(page, "Earlier").click();
  await expect(journeys(page).nth(2)).toContainText(/has left.*Last.*20:06/);
});

test("a board counts down and marks the last departures, and a departure or an inn gives the whole trip", async ({
  app,
  page,
  server,
}) => {
  await app.setClock(at(8, 0));
  await app.setPosition({ lat: valdrun.point.lat + 0.002, lon: valdrun.point.lon });
  await app.open("stops");
  const stop = button(page, /^Valdrun Dorfplatz/).first();
  await stop.waitFor();
  await expectAccessible(page, "Transit");
  await stop.click();
  await choose(page, "Last today");
  await expect(button(page, /Bus 41/)).toHaveText([/Hintervaldrun.*Last.*19:23/, /Sarnbruck.*Last.*20:06/]);
  await expectAccessible(page, "Stop");
  await choose(page, "Next");
  await app.setClock(at(8, 10));
  await button(page, /08:23 in 13 min/).click();
  const itinerary = page.getByRole("group", { name: "Itinerary" });
  await expect(itinerary).toContainText(/Your position.*Walk.*08:23.*Dorfplatz.*08:30.*Seewirt.*08:39.*Hintervaldrun/);
  await expectAccessible(page, "Trip");

  const found = await fetch(`${server.url}/places?type=inn&q=${INNS.gafreinalm.name}`);
  await app.open(`places/${(await found.json()).items[0].id}`);
  await button(page, "By bus and train").click();
  await journeys(page).first().getByRole("button").click();
  await expect(itinerary).toContainText(new RegExp(`Your position.*Walk.*Dorfplatz.*Walk.*${INNS.gafreinalm.name}`));

  await app.setClock(new Date(Date.parse(at(8, 0)) + 500 * 86_400_000).toISOString());
  await app.open("stops");
  await expect(page.getByText("The timetable ends before this day")).toBeVisible();
});

test("a chosen journey is saved with its route, whose stops and last departure work offline", async ({
  app,
  page,
  server,
}) => {
  await app.setClock(at(6, 0));
  const user = await signIn(server);
  await user.http.patch("/me").send({ home: HOME }).expect(200);
  const { id } = await saveByApi(user, { waypoints: [valdrun.point, valdrunAmSee.point] });
  await openSignedIn({ app, page, server }, user.user.email);
  await app.open(`journey?routeId=${id}`);
  await button(page, /07:23/).first().click();
  await button(page, "Add to the route").click();
  await expect
    .poll(async () => (await user.http.get(`/routes/${id}`)).body.journeys)
    .toMatchObject([{ routeId: id, direction: "out", depart: at(6, 32) }]);

  await app.open("stops");
  await button(page, "Sarnbruck Bahnhof").waitFor();
  await app.setOffline(true);
  await button(page, "Valdrun Seewirt").last().click();
  await expect(button(page, /06:30 in 30 min/)).toBeVisible();
  await expect(page.getByText(/offline – last update/).last()).toBeVisible();
  await expect(page.getByText(/scheduled times, valid/)).toBeVisible();

  for (const name of ["Back", "Back"]) await page.getByRole("button", { name, exact: true }).click();
  await page.getByRole("tab", { name: "Profile" }).click();
  for (const name of ["Saved routes", "Sonnwarte", "Leave for home by 19:59"]) await button(page, name).first().click();
  await expect(journeys(page).last()).toHaveText(/Chosen.*06:32/);
  await choose(page, "Back home");
  await expect(button(page, "Last departure")).toContainText(/19:59.*Valdrun Seewirt/);
});
