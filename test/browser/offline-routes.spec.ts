import { signIn } from "../support/sign-in";
import { openSignedIn } from "./support/account";
import { driveApp } from "./support/app-driver";
import { expect, test } from "./support/fixtures";
import { mapIsIdle } from "./support/map";
import { button, giveName, routeCard, saveByApi } from "./support/saved-routes";

async function rename(page, name) {
  await button(page, "Rename").click();
  await giveName(page, name);
}

async function onServer({ http }) {
  return (await http.get("/routes")).body.items.map(({ name, revision }) => `${name} r${revision}`).sort();
}

async function openSonnwarte({ app, page, server }, hiker) {
  await openSignedIn({ app, page, server }, hiker.user.email);
  await button(page, /^Saved routes/).click();
  await routeCard(page, "Sonnwarte").click();
}

test.describe("with the app stored on the device", () => {
  test.use({ serviceWorkers: "allow" });

  test("acceptance 10: in airplane mode a saved route opens with its map, and its hut status reads offline", async ({
    app,
    page,
    context,
    server,
  }) => {
    const hiker = await signIn(server);
    await saveByApi(hiker);
    await openSonnwarte({ app, page, server }, hiker);
    // The server draws each of these tiles for the first time.
    await page.getByText("Available offline").waitFor({ timeout: 80_000 });
    const distance = page.getByRole("group", { name: "Distance" });
    const online = await distance.textContent();

    await context.setOffline(true);
    const tileKinds = new Set();
    page.on("requestfinished", (request) => tileKinds.add(request.url().match(/\/map\/(\w+)\//)?.[1]));
    await app.restart();

    const offlineLabel = page.getByRole("status").getByText(/^offline – last update \d\d:\d\d$/);
    await expect(distance).toHaveText(online);
    await expect(button(page, /^Huts and inns/)).toContainText(/\d (open|closed)/);
    await expect(offlineLabel, "one for the tour check, and one for the huts").toHaveCount(2);
    await mapIsIdle(page);
    expect([...tileKinds]).toEqual(expect.arrayContaining(["features", "relief", "contours"]));

    await button(page, /^Huts and inns/).click();
    await button(page, /Arrive \d\d:\d\d · /)
      .first()
      .click();
    await expect(button(page, "Plan a route here")).toBeVisible();
    await expect(offlineLabel.first()).toBeVisible();
  });

  test("edits made offline arrive exactly once, through a restart and a cut in mid-sync", async ({
    app,
    page,
    context,
    server,
  }) => {
    const hiker = await signIn(server);
    await saveByApi(hiker);
    await openSonnwarte({ app, page, server }, hiker);
    await button(page, "Rename").waitFor();

    await context.setOffline(true);
    await rename(page, "Saturday");
    await button(page, "Duplicate").click();
    await expect(page.getByRole("heading", { name: "Saturday (copy)" })).toBeVisible();
    await rename(page, "Sunday");
    await button(page, /^Back$/).click();
    await app.restart();
    await expect(routeCard(page, "Sunday")).toContainText("Not synced yet");

    // The server takes each edit, but its first answer never arrives.
    const seen = new Set();
    await context.route(`${server.url}/routes{,/*}`, async (call) => {
      const editId = call.request().postDataJSON()?.editId;
      if (!editId || seen.has(editId)) return call.continue();
      await call.fetch();
      seen.add(editId);
      await call.abort("connectionreset");
    });
    await context.setOffline(false);
    await expect.poll(() => seen.size).toBeGreaterThan(0);
    await app.restart();

    await expect.poll(() => seen.size).toBe(3);
    await expect(page.getByText("Not synced yet")).toHaveCount(0);
    expect(await onServer(hiker)).toEqual(["Saturday r2", "Sunday r2"]);
  });
});

test("two devices edit one route, and neither loses anything", async ({ app, page, context, browser, server }) => {
  const hiker = await signIn(server);
  await saveByApi(hiker);
  const tablet = await (await browser.newContext()).newPage();
  for (const device of [
    { page, app },
    { page: tablet, app: driveApp(tablet, server) },
  ]) {
    await openSonnwarte({ ...device, server }, hiker);
    await button(device.page, "Rename").waitFor();
  }

  await context.setOffline(true);
  await rename(page, "From the phone");
  await page.getByRole("switch", { name: "Completed" }).click();
  await rename(tablet, "From the tablet");
  await expect.poll(() => onServer(hiker)).toEqual(["From the tablet r2"]);
  await context.setOffline(false);
  await expect(page.getByText(/Both versions are kept/)).toBeVisible();
  await expect.poll(() => onServer(hiker)).toEqual(["From the phone r1", "From the tablet r4"]);

  await driveApp(tablet, server).open("routes");
  await button(page, /^Back$/).click();
  for (const device of [page, tablet]) {
    await expect(routeCard(device, "From the tablet")).toContainText("Completed");
    await expect(routeCard(device, "From the phone")).toContainText("Second version");
  }
  await tablet.context().close();
});
