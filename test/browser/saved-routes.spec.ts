import { readFile } from "node:fs/promises";
import { listWatchRoutes } from "@gratweg/core/contract/watch";
import { writeGpx } from "@gratweg/core/gpx/write-gpx";
import sharp from "sharp";
import { madeRoute } from "../support/made-routes";
import { signIn } from "../support/sign-in";
import { expectAccessible } from "./support/accessibility";
import { completeSignIn, openSignedIn } from "./support/account";
import { expect, test } from "./support/fixtures";
import { mapLink } from "./support/map";
import { figure, planThrough } from "./support/planner";
import { button, giveName, routeCard, saveByApi, SUMMIT_HIKE } from "./support/saved-routes";

const NAME = '<b>Tom & "Jo"</b> =1+1';

async function download(page, name) {
  const [file] = await Promise.all([page.waitForEvent("download"), button(page, name).click()]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

test("a visitor exports a plan without an account, and signs in only to send it to a watch", async ({
  app,
  page,
  server,
}) => {
  await app.open(mapLink(SUMMIT_HIKE[0], 11.5));
  await planThrough(page, SUMMIT_HIKE);
  await button(page, "Show or hide the details").click();
  await button(page, /^Export GPX, watch/).click();

  expect((await download(page, /^Export GPX For/)).bytes.toString()).toContain("<type>hiking</type>");
  expect((await download(page, /^Send to a bike computer/)).bytes.toString("ascii", 8, 12)).toBe(".FIT");

  await button(page, /^Send to watch/).click();
  const { http } = await signIn(server, await completeSignIn(page, server));
  await giveName(page, "Sunday");
  await expect.poll(async () => (await http.get(listWatchRoutes.path)).body.items).toHaveLength(1);
});

test("a visitor plans, signs in to save, comes back to the plan, and edits it later", async ({ app, page, server }) => {
  await app.open(mapLink(SUMMIT_HIKE[0], 11.5));
  await planThrough(page, SUMMIT_HIKE);
  await button(page, "Save").press("Enter");
  const email = await completeSignIn(page, server);
  await expect(page.getByRole("dialog").getByRole("textbox")).toHaveValue("Valdrun – Sonnwarte");
  await giveName(page, "Sunday");

  await button(page, "Saved").press("Enter");
  await expect(page.getByRole("heading", { name: "Sunday", level: 2 })).toBeVisible();
  await expectAccessible(page, "SavedRoute");
  await button(page, "Edit").click();
  const ascent = await figure(page, "Ascent").textContent();
  await button(page, "Reverse").press("Enter");
  await expect(figure(page, "Ascent")).not.toHaveText(ascent);
  await button(page, "Save").press("Enter");
  await giveName(page, "Sunday, downhill");

  const { http } = await signIn(server, email);
  await expect
    .poll(async () =>
      (await http.get("/routes")).body.items.map((route) => [route.name, route.descentM > route.ascentM]),
    )
    .toEqual([["Sunday, downhill", true]]);
});

test("a GPX file becomes a route, which is duplicated, found, completed and deleted", async ({ app, page, server }) => {
  await openSignedIn({ app, page, server });
  await button(page, "Saved routes").click();
  await expect(page.getByText("No saved routes yet")).toBeVisible();
  async function openFile(text) {
    const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, "Open GPX").click()]);
    await chooser.setFiles({ name: "tour.gpx", mimeType: "application/gpx+xml", buffer: Buffer.from(text) });
  }

  const gpx = writeGpx(madeRoute({ name: "Pfälzerhütte" }));
  await openFile(gpx.slice(0, -100));
  await expect(page.getByText(/damaged or cut off in line \d+/)).toBeVisible();
  await openFile(gpx);
  await expect(page.getByText("Not matched to trails")).toBeVisible();
  await expect(page.getByRole("group", { name: "Ascent" })).toContainText("295 m");

  await button(page, "Duplicate").click();
  await expect(page.getByRole("heading", { name: "Pfälzerhütte (copy)" })).toBeVisible();
  await page.getByRole("switch", { name: "Completed" }).click();
  await button(page, /^Back$/).click();
  await expectAccessible(page, "SavedRoutes");

  const cards = page.getByRole("button", { name: "Pfälzerhütte" });
  await expect(cards).toHaveCount(2);
  await page.getByRole("searchbox").fill("COPY huette");
  await expect(cards).toHaveText([/\(copy\).*Completed/]);
  await cards.click();
  await button(page, "Delete route").click();
  await button(page, "Delete").click();
  await button(page, "Clear").click();
  await expect(cards).toHaveCount(1);
  await expect(routeCard(page, "Pfälzerhütte")).toBeVisible();
});

test("a route is shared as an image, as GPX and by a link that can be revoked", async ({
  app,
  page,
  context,
  server,
}) => {
  const hiker = await signIn(server);
  const route = await saveByApi(hiker, { name: NAME });
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await app.open(`routes/${route.id}/share`);
  await button(page, "Sign in").click();
  await completeSignIn(page, server, hiker.user.email);
  await page.getByAltText("Picture of the tour").waitFor({ timeout: 60_000 });
  await expectAccessible(page, "ShareRoute");

  const picture = sharp((await download(page, "Share image")).bytes);
  expect(await picture.metadata()).toMatchObject({ format: "jpeg", width: 1080, height: 1620 });
  const map = await picture.extract({ left: 0, top: 150, width: 1080, height: 750 }).raw().toBuffer();
  const routePixels = map.filter((red, at) => at % 3 === 0 && red > 180 && map[at + 1] < 60);
  expect(routePixels.length).toBeGreaterThan(5000);

  const gpx = await download(page, /^Export GPX/);
  expect([gpx.name, gpx.bytes.toString()]).toEqual(["b-Tom-Jo-b-1-1.gpx", writeGpx(route)]);

  await button(page, /^Share link/).click();
  await expect(page.getByText("Opens in the app or a browser")).toBeVisible();
  const visitor = await (await context.browser().newContext()).newPage();
  await visitor.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(visitor.getByRole("heading", { name: NAME })).toBeVisible();
  await expectAccessible(visitor, "SharedRoute");

  await page.getByRole("switch", { name: "Public" }).click();
  await expect(page.getByText("Only you can see this route.")).toBeVisible();
  await visitor.reload();
  await expect(visitor.getByText("This link does not work")).toBeVisible();
  await visitor.context().close();
});
