import { readFile } from "node:fs/promises";
import { writeActivityGpx } from "@gratweg/core/activities/gpx-outings";
import { toTrackPoints } from "@gratweg/core/activities/track";
import { planeDistanceM } from "@gratweg/core/geo/plane";
import { createGpxReader } from "@gratweg/core/gpx/read-gpx";
import { summitTours } from "@gratweg/dev/fitness/summit-tours";
import { simulateWalk } from "@gratweg/dev/simulator/walk";
import { madeRecording } from "../support/made-activities";
import { cameraPhoto } from "../support/photo-spots";
import { signIn } from "../support/sign-in";
import { expectAccessible } from "./support/accessibility";
import { openSignedIn } from "./support/account";
import { button } from "./support/controls";
import { expect, test } from "./support/fixtures";

test.use({ reducedMotion: "reduce" });

const cards = (page) => page.getByRole("article");

function summitHike({ context }) {
  const startAt = new Date("2026-08-01T06:00:00Z");
  const [plan] = summitTours(context.packs, "hike", 1, startAt);
  return toTrackPoints(simulateWalk(plan, { seed: 1, startAt, everyS: 20 }));
}

async function choose(page, buttonName, files) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, buttonName).click();
  const asFile = ([name, content]) => ({
    name,
    mimeType: name.endsWith("jpg") ? "image/jpeg" : "text/xml",
    buffer: Buffer.from(content),
  });
  await (await chooser).setFiles(Object.entries(files).map(asFile));
}

test("acceptance 7: an activity that is imported twice appears once in the Feed", async ({ app, page, server }) => {
  const gpx = writeActivityGpx({ name: "Sunday summit", sport: "hike", track: summitHike(server) });
  await openSignedIn({ app, page, server });
  await page.getByRole("tab", { name: "Feed" }).click();
  await expect(page.getByText("No activities yet – import or record one.")).toBeVisible();
  await button(page, "Import activities").click();
  await choose(page, "Choose files", { "hike.gpx": gpx, "plan.gpx": gpx.replace(/<time>.*?<\/time>/g, "") });
  await expect(page.getByText("1 imported")).toBeVisible();
  await choose(page, "Choose files", { "hike.gpx": gpx });
  await expect(page.getByText("1 already there")).toBeVisible();
  await expectAccessible(page, "Import");
  await button(page, /^Back$/).click();
  await expect(cards(page)).toHaveCount(1);
  await expect(page.getByRole("group", { name: "Yearly totals" })).toContainText("1 activity · 1 summit");
  await expectAccessible(page, "Feed");

  await test.step("one step connects the sources, but for the one that refuses", async () => {
    await button(page, "Import").click();
    await button(page, "Connect all and import").click();
    await expect(page.getByText(/\d imported · \d already there/)).toBeVisible();
    await expect(page.getByText("not connected")).toHaveCount(1);
  });

  await test.step("the file without times opens as a route", async () => {
    await button(page, "Save as a route").click();
    await expect(page.getByRole("heading", { name: "Saved route" })).toBeVisible();
    await button(page, /^Back$/)
      .first()
      .click();
    await button(page, /^Back$/).click();
  });

  await test.step("filter and search narrow the Feed", async () => {
    await page.getByRole("searchbox").fill("sunday");
    await expect(cards(page)).toHaveText([/Sunday summit/]);
    await page.getByRole("radio", { name: "Run" }).click();
    await expect(page.getByText("No activity matches")).toBeVisible();
  });
});

test("acceptance 8: a signed-out viewer sees a public activity without its ends", async ({
  app,
  page,
  server,
  browser,
}) => {
  const { http, user } = await signIn(server);
  const track = summitHike(server);
  const { body: own } = await http.put("/activities").send({ ...madeRecording(), track });
  await openSignedIn({ app, page, server }, user.email);
  await page.getByRole("tab", { name: "Feed" }).click();
  await cards(page).click();
  await expect(page.getByRole("heading", { name: own.summits[0].name })).toBeVisible();

  await test.step("the keyboard reads the elevation profile", async () => {
    const profile = page.getByRole("slider", { name: "Position along the route" });
    for (const key of ["PageUp", "PageUp", "ArrowRight", "ArrowLeft"]) await profile.press(key);
    expect((await profile.getAttribute("aria-valuenow")) / own.distanceM).toBeCloseTo(0.5);
    await expect(profile).toHaveAttribute("aria-valuetext", /^[\d.]+\skm · [\d,]+\sm · .*\d\d:\d\d$/);
  });

  await test.step("its owner logs the summit, adds a photo, and renames it without a connection", async () => {
    await button(page, "Summit log").click();
    await expect(page.getByText("Logged")).toBeVisible();
    await choose(page, "Add a photo", { "view.jpg": await cameraPhoto() });
    await expect(button(page, "Open the photo")).toBeVisible();
    await expectAccessible(page, "Activity");
    await app.setOffline(true);
    await button(page, "Edit").first().click();
    await page.getByRole("textbox", { name: "Name" }).fill("Birthday tour");
    await button(page, "Save").click();
    await page.getByRole("switch", { name: "Public" }).press("Space");
    await expect(page.getByText("It works once this change has synced.")).toBeVisible();
    await app.setOffline(false);
    await expect(page.getByText("It works once this change has synced.")).toBeHidden();
    expect((await http.get("/visits")).body.items).toMatchObject([{ placeId: own.summitIds[0], date: "2026-08-01" }]);
  });

  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await button(page, "Share link").click();
  const viewer = await browser.newPage();
  await viewer.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(viewer.getByRole("heading", { name: "Birthday tour" })).toBeVisible();
  await expect(viewer.getByText(/bpm|Delete activity/)).toHaveCount(0);
  const shownKm = (await viewer.getByRole("group", { name: "Distance" }).innerText()).match(/[\d.]+/)[0];
  expect(own.distanceM - shownKm * 1000).toBeGreaterThan(350);
  const [download] = await Promise.all([viewer.waitForEvent("download"), button(viewer, "Export GPX").click()]);
  const { lines } = createGpxReader()
    .write(await readFile(await download.path(), "utf8"))
    .close();
  const nearestM = Math.min(...lines[0].segments.flat().map((point) => planeDistanceM(point, track[0])));
  expect(nearestM).toBeGreaterThan(200);
  expect(nearestM).toBeLessThan(250);
  await viewer.close();

  await test.step("it can be planned again, and deleted", async () => {
    await button(page, "Plan this again").click();
    await expect(page.getByText("without breaks").first()).toBeVisible();
    await app.open(`activities/${own.id}`);
    await button(page, "Delete activity").click();
    await page.getByRole("button", { name: "Delete", exact: true }).click();
    await expect.poll(async () => (await fetch(`${server.url}/activities/${own.id}`)).status).toBe(404);
  });
});
