import { madeRecording } from "../support/made-activities";
import { signIn } from "../support/sign-in";
import { expectAccessible } from "./support/accessibility";
import { openSignedIn } from "./support/account";
import { test as base, expect } from "./support/fixtures";
import { holdWalker, signOf, walkTo } from "./support/guidance";
import { button, saveByApi } from "./support/saved-routes";
import { expectWithinDial, serveWatch, WATCH } from "./support/watch";
import { exportWebApp } from "./support/web-export";

const test = base.extend({
  watchExport: [async ({}, use) => use(await exportWebApp("watch")), { scope: "worker", timeout: 600_000 }],

  /** A device of its own, with its own storage and connection. */
  watch: async ({ browser, server, watchExport }, use) => {
    const page = await browser.newPage(WATCH);
    const watch = await serveWatch(page, server, watchExport);
    await holdWalker(page);
    await page.addInitScript(() => void (navigator.vibrate = () => (globalThis.hasVibrated = true)));
    await use({
      ...watch,
      async shows(text) {
        await expect(page.getByRole("main")).toContainText(text);
        await expectWithinDial(page);
      },
    });
    expect(await page.pageErrors()).toEqual([]);
    await page.close();
    watch.close();
  },
});

test(
  "a watch is linked, gets a route, guides along it offline and uploads the tour",
  { tag: "@companions" },
  async ({ app, page, server, watch }) => {
    const user = await signIn(server);
    const route = await saveByApi(user);
    const slow = madeRecording({ name: "Last summer", line: route.geometry });
    const start = Date.parse(slow.track[0].t);
    for (const point of slow.track) point.t = new Date(start + 1.3 * (Date.parse(point.t) - start)).toISOString();
    await user.http.put("/activities").send(slow).expect(200);
    const along = await user.http.post("/segments/along").send({ sport: "hike", line: route.geometry });
    const climb = along.body.items.findLast(({ segment }) => segment.gainM > 50);
    const nearTopM = climb.toM - 80;
    await openSignedIn({ app, page, server }, user.user.email);
    await watch.setClock(`${new Date(Date.now() + 86_400_000).toISOString().slice(0, 10)}T08:00:00Z`);

    await test.step("link", async () => {
      await watch.open();
      await watch.shows("Profile → Watch link");
      await button(page, "Watch link").click();
      await page.getByLabel("Code on your watch").fill(await watch.group("Code on your watch").innerText());
      await button(page, "Link watch").click();
      await watch.shows(user.user.email);
      await watch.tap("Yes");
      await expectAccessible(page, "WatchLink");
    });

    await test.step("face, departures and weather", async () => {
      await watch.shows(/in \d+\smin · last \d\d:\d\d/);
      await expect(watch.group("Sunset")).toHaveText(/\d\d:\d\d$/);
      await expect(watch.group("Height")).toHaveText(/\d\sm$/);
      await expectAccessible(watch.page);
      await watch.tap("Menu");
      await watch.tap("Departures");
      await watch.shows("not for real travel");
      await watch.tap("Back");
      await watch.tap("Weather");
      await watch.shows(/\d°/);
      await watch.tap("Back");
    });

    await test.step("receive a route", async () => {
      await watch.tap("Routes");
      await watch.shows("No routes yet");
      await app.open(`routes/${route.id}`);
      const segments = watch.page.waitForResponse("**/segments/along");
      await page.getByRole("button", { name: "Send to watch" }).click();
      await expect(page.getByText("Sent to watch")).toBeVisible();
      await watch.tap("Sonnwarte");
      await watch.shows("Turns offline");
      await (await segments).finished();
    });

    await test.step("navigate without the server, across a restart", async () => {
      // Unlike a browser, a watch needs no connection to load its own code.
      await watch.page.route(
        ({ pathname }) => !pathname.startsWith("/app/"),
        (call) => call.abort(),
      );
      await watch.tap("Start");
      await signOf(watch.page).waitFor();
      await walkTo(watch.page, 150);
      await watch.restart();
      await walkTo(watch.page, 200);
      await expect(signOf(watch.page)).toContainText(/\d\sk?m/);
      await expect(watch.page.getByRole("img", { name: "The route around you" })).toBeVisible();
      await expectWithinDial(watch.page);
      await expectAccessible(watch.page);

      await walkTo(watch.page, nearTopM);
      expect(await watch.page.evaluate(() => globalThis.hasVibrated)).toBe(true);
      await watch.tap("Next page");
      await watch.shows("to spare");
      await expect(watch.group("To go")).toContainText(/\d\sk?m/);
      await watch.tap("Next page");
      await watch.shows(/\d:\d\d ahead/);
      await expect(watch.group("Climb rate")).toContainText(/\d{3}\sm\/h/);
      await expect(watch.group("Efficiency")).toContainText(/\d\.\d\d/);

      await walkTo(watch.page, nearTopM + 60, { hasSignal: false });
      await expect(watch.page.getByRole("alert")).toContainText("No satellite signal", { timeout: 20_000 });
      await expectWithinDial(watch.page);

      await walkTo(watch.page, null, { hasSignal: true });
      await watch.tap("Next page");
      await watch.tap("Finish");
      await watch.tap("Save activity");
      await watch.tap("Menu");
      await watch.shows("1 recording waits to upload");
    });

    await test.step("upload", async () => {
      await watch.page.unrouteAll();
      await watch.restart();
      await expect.poll(async () => (await user.http.get(`/routes/${route.id}`)).body.state).toBe("completed");
      await app.open("feed");
      await expect(page.getByText("Sonnwarte", { exact: true }).first()).toBeVisible();
      const [activity] = (await user.http.get("/activities")).body.items;
      expect(activity.name).toBe("Sonnwarte");
      expect(activity.distanceM / route.distanceM).toBeGreaterThan(0.9);
    });

    await test.step("unlink", async () => {
      await app.open("watch");
      await button(page, "Unlink").click();
      await button(page.getByRole("dialog"), "Unlink").click();
      await expect(page.getByText("Linked watches")).toBeHidden();
      await watch.restart();
      await watch.shows("Profile → Watch link");
    });
  },
);
