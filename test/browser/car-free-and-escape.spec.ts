import { signIn } from "../support/sign-in";
import { expectAccessible } from "./support/accessibility";
import { openSignedIn } from "./support/account";
import { test as base, expect } from "./support/fixtures";
import { holdWalker, listen, signOf, steer, walkTo } from "./support/guidance";
import { figure } from "./support/planner";
import { button, saveByApi } from "./support/saved-routes";
import { SUMMIT, TOWN, WEST, writeTwoValleys } from "./support/two-valleys";

const test = base.extend({ region: [async ({}, use) => use(await writeTwoValleys()), { scope: "worker" }] });
const today = (time) => `2027-07-14T${time}:00+02:00`;
const card = (page, name) => page.getByRole("group", { name, exact: true });

test("a car-free summit comes down to another stop, and one tap opens its plan @getting-home", async ({
  app,
  page,
}) => {
  await app.setClock(today("06:00"));
  await app.open("reachability");
  await page.getByRole("radio", { name: "By public transport" }).click();
  await page.getByRole("button", { name: "Choose your home" }).click();
  await page.getByPlaceholder("Your stop, village or town").fill(TOWN.name);
  await page.getByRole("button", { name: TOWN.name }).click();

  const summit = page.getByRole("button", { name: "Rotspitz" });
  await expect(summit).toContainText(
    /Door to door 08:30 – 15:45.*to Westtal.*09:00 – 12:36.*from Osttal.*T1.*snow.*2 h 14 min to spare/,
  );
  await expect(page.getByRole("button", { name: "Schwarzhorn" })).toBeHidden();
  await expectAccessible(page, "Reachability");

  const [, onFoot] = (await summit.innerText()).match(/(\d\sh\s\d+\smin) on foot/);
  await summit.click();
  await expect(figure(page, "Time")).toContainText(onFoot);
  await page.getByRole("button", { name: /^Journey/ }).click();
  await expect(page.getByRole("listitem").last()).toContainText(/Chosen.*08:30/);
  await page.getByRole("radio", { name: "Back home" }).click();
  await expect(page.getByRole("listitem").last()).toContainText(/Chosen.*15:00/);
});

test.describe("with no signal", () => {
  test.use({ serviceWorkers: "allow" });

  test("an escape leads back to the route, or the easiest way to an open hut @getting-home", async ({
    app,
    page,
    server,
  }) => {
    await app.setClock(today("09:00"));
    await holdWalker(page);
    const heard = await listen(page);
    const hiker = await signIn(server);
    const route = await saveByApi(hiker, { name: "Rotspitz", waypoints: [WEST, SUMMIT] });
    await openSignedIn({ app, page, server }, hiker.user.email);
    await app.open(`routes/${route.id}`);
    for (const badge of ["Escape routes stored", "Turns offline"]) await page.getByText(badge).waitFor();
    await page.evaluate(() => navigator.serviceWorker.ready);
    await app.setOffline(true);
    await app.restart();
    await button(page, "Start").click();

    await walkTo(page, 1500);
    await walkTo(page, 1500, { strayM: 200 });
    await button(page, "Escape routes").click();
    await expect(card(page, "Back to the route")).toContainText(/(19|20|21)\d m.*T3/);
    await steer(page, { strayM: 0, speed: 0 });
    await button(card(page, "Back to the route"), "Guide me there").click();
    await walkTo(page, 1600);
    await expect(signOf(page)).toContainText(/1\.4 km.*Rotspitz/);

    await button(page, "Escape routes").click();
    await expect(card(page, "Jochhütte")).toContainText(/1\.3 km.*T1.*17:00/);
    await expect(card(page, "Osttal")).toContainText(/Leaves 15:00.*the last one today.*to Stadt/);
    await expect(card(page, "Westtal")).toBeHidden();
    await expectAccessible(page, "Escape");
    await button(card(page, "Jochhütte"), "Guide me there").click();
    await expect.poll(() => heard.map(({ text }) => text).join()).toMatch(/onto Almweg.*arrived at Jochhütte/);

    await app.setClock(today("19:00"));
    await button(page, "Escape routes").click();
    await expect(page.getByText("No open hut or served stop is known within reach")).toBeVisible();
    await expect(button(page, "Call 112")).toBeVisible();
    await expect(card(page, "Read out your position")).toContainText(/\d+\.\d{5}° north\s\d+\.\d{5}° east/);
    await expect(card(page, "Westtal")).toContainText(/Not served when you arrive.*tomorrow 09:10/);
  });
});
