import { planeDistanceM } from "@gratweg/core/geo/plane";
import { atAlpineHour } from "@gratweg/core/time/alpine-day";
import { signIn } from "../support/sign-in";
import { expectAccessible } from "./support/accessibility";
import { openSignedIn } from "./support/account";
import { expect, test } from "./support/fixtures";
import { holdWalker, walkTo } from "./support/guidance";
import { button, saveByApi } from "./support/saved-routes";

/** A report and the viewer's next look, on a slow machine. */
const SOON = { timeout: 30_000 };

const figure = (page, name) => page.getByRole("group", { name, exact: true });
const firstPlace = async ({ http }, query) => (await http.get("/places").query(query)).body.items[0];

test(
  "a viewer follows a live link and loses it when it is stopped",
  { tag: "@companions" },
  async ({ app, browser, page, server }) => {
    const hiker = await signIn(server);
    const { lat, lon } = await firstPlace(hiker, { q: "Hintervaldrun" });
    const hut = await firstPlace(hiker, { lat, lon, type: "hut", radiusM: 20_000 });
    const route = await saveByApi(hiker, { name: "From our door", waypoints: [{ lat, lon }, hut] });
    await holdWalker(page);
    await openSignedIn({ app, page, server }, hiker.user.email);
    await app.open(`routes/${route.id}`);
    await button(page, "Start").click();
    // The map's last control is the first that a small screen would cover.
    await page.setViewportSize({ width: 360, height: 560 });
    await button(page, "Share live").click();
    await button(page, "Start sharing").click();
    const link = await figure(page, "Live link").innerText();

    const viewer = await (await browser.newContext()).newPage();
    const answers = [];
    viewer.on("response", async (response) => {
      if (response.url().startsWith(`${server.url}/live/`)) answers.push(await response.json().catch(() => ({})));
    });
    await viewer.goto(link);
    await expect(viewer.getByText("Nothing to show yet")).toBeVisible(SOON);

    await walkTo(page, 900, { wearsStrap: true });
    await expect(viewer.getByText("Under way")).toBeVisible(SOON);
    await expect(figure(viewer, "Expected arrival")).toContainText(/\d\d:\d\d.*to go/);
    await expect(figure(viewer, "Last position")).toContainText("just now");
    await expect(figure(viewer, "Climbing efficiency")).toContainText(/\d\.\d\d/, SOON);
    const before = await figure(viewer, "Position").textContent();
    await walkTo(page, route.distanceM - 150);
    await expect(figure(viewer, "Position")).not.toHaveText(before, SOON);
    await expect(figure(viewer, "Current segment")).toBeVisible(SOON);
    await expectAccessible(viewer, "Live");

    const told = answers.flatMap(({ route = [], position }) => [...route, position ?? []].flat());
    expect(told.length).toBeGreaterThan(20);
    expect(told.filter((point) => planeDistanceM(point, route.geometry[0]) < 190)).toEqual([]);
    expect(JSON.stringify(answers)).not.toContain(route.name);

    await button(page, "Stop sharing").click();
    await expect(viewer.getByText("This live link has ended")).toBeVisible(SOON);
    await expect(figure(viewer, "Position")).toHaveCount(0);
    await expect(button(page, "Share live")).toBeVisible();
    await viewer.context().close();
  },
);

test(
  "the widget's preview counts down, turns to tomorrow's first, and opens the stop",
  { tag: "@companions" },
  async ({ app, page, server }) => {
    const { lat, lon } = await firstPlace(await signIn(server), { q: "Hintervaldrun", type: "stop" });
    const at = (hour) => atAlpineHour(new Date(), hour, 1).toISOString();
    await app.setPosition({ lat, lon });
    await app.setClock(at(19.5));
    await app.open("profile");
    await page.getByText("Home-screen widget").click();
    const preview = page.getByRole("link", { name: /Hintervaldrun/ });
    await expect(preview).toContainText(/Last departure\s*20\smin\s*19:50/);
    await expect(preview).toContainText("Sample timetable");
    await expectAccessible(page, "Widget");

    await app.setClock(at(23.5));
    await expect(preview).toContainText(/tomorrow\s*05:50.*Updated 19:30/);
    await preview.click();
    await expect(page).toHaveURL(/\/app\/stops\/./);
    await expect(page.getByRole("heading", { name: /Hintervaldrun/ })).toBeVisible();
  },
);
