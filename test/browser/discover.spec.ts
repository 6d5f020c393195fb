import { SUMMITS } from "@gratweg/dev/sample-valley/landmarks/summits";
import { cameraPhoto, postSpot } from "../support/photo-spots";
import { signIn } from "../support/sign-in";
import { expectAccessible } from "./support/accessibility";
import { completeSignIn } from "./support/account";
import { button, choose } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { mapIsIdle, tapMap } from "./support/map";

const { name: SUMMIT, point: TOP } = SUMMITS.sonnwarte;

async function openSummit({ app, page, server }) {
  const found = await page.request.get(`${server.url}/places`, { params: { q: SUMMIT, type: "summit" } });
  await app.open(`places/${(await found.json()).items[0].id}`);
}

test("a place has sun times and a panorama, which follows the compass until it is dragged", async ({
  app,
  page,
  server,
}) => {
  await app.setHeading(350);
  await openSummit({ app, page, server });
  await expect(page.getByRole("group", { name: "First sun" })).toContainText(/\d\d:\d\d/);
  await button(page, "Open the panorama").click();

  const view = page.getByRole("slider", { name: "Viewing direction" });
  await expect(page.getByText("N 350°")).toBeVisible();
  await expect(page.getByText("Hatched: terrain not loaded")).toBeVisible();
  await expectAccessible(page, "Panorama");
  await page.mouse.move(370, 300);
  await page.mouse.down();
  await page.mouse.move(20, 300, { steps: 6 });
  await expect(view).toHaveAttribute("aria-valuenow", /^[12]\d$/);
  await page.mouse.up();

  await app.setHeading(180);
  await button(page, "Follow the compass").click();
  await expect(view).toHaveAttribute("aria-valuenow", "180");
  await view.press("ArrowRight");
  await expect(view).toHaveAttribute("aria-valuenow", "195");
  const inFocus = button(page, /\d\sm · /);
  const before = await inFocus.textContent();
  await button(page, "Next summit to the right").click({ clickCount: 2 });
  await expect(inFocus).not.toHaveText(before);
  await expect(page.getByTestId("peak-label").first()).toHaveText(/^\D+[\d,]+\sm · [\d.]+\sk?m$/);
  const [name] = (await inFocus.innerText()).split("\n");
  await inFocus.click();
  await expect(page.getByRole("heading", { name })).toBeVisible();
});

test("Discover filters the sample races by sport, and leads from sun spots to the map", async ({ app, page }) => {
  await app.setPosition(TOP);
  await app.open("discover");
  await expect(button(page, /Vertical/)).toContainText("Sample");
  await expectAccessible(page, "Discover");
  await choose(page, "Ski");
  await expect(button(page, /Vertical/)).toBeHidden();
  await button(page, /Skimo Sprint/).click();
  await expect(page.getByRole("group", { name: "Ascent" })).toContainText("780");
  await expectAccessible(page, "Race");
  await page.goBack();

  await app.setClock("2027-06-21T12:00:00+02:00");
  await choose(page, "Sun spots");
  await expect(button(page, SUMMIT)).toContainText(/Sun(rise|set) .*\d\d:\d\d/);
  await expectAccessible(page, "Discover");
  await button(page, "Show on the map").click();
  await expect(button(page, "Layers")).toContainText("1");
});

test("a photo spot is published on purpose, found on the map, reported and taken down", async ({
  app,
  page,
  server,
}) => {
  const photo = await cameraPhoto();
  const theirs = { lat: TOP.lat + 0.002, lon: TOP.lon };
  await postSpot(await signIn(server), photo, { ...theirs, name: "Theirs" }).expect(200);
  await app.open("discover");
  await choose(page, "Photo spots");
  await button(page, /Theirs/).waitFor();
  await button(page, "Show on the map").click();
  await page.waitForResponse(/photo-spots\?/);
  await mapIsIdle(page);
  await tapMap(page, theirs);
  await page
    .getByRole("region", { name: "Place" })
    .getByRole("button", { name: /Theirs/ })
    .click();

  await button(page, "Add a photo").click();
  await completeSignIn(page, server);
  await button(page, "Publish").click();
  await expect(page.getByText("A photo spot needs a photo.")).toBeVisible();
  const pick = async (buffer) => {
    const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, "Choose a photo").click()]);
    await chooser.setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
  };
  await pick(Buffer.from("not a photo"));
  await expect(page.getByText("This file is not a photo")).toBeVisible();
  await pick(photo);
  await page.getByRole("textbox", { name: "Name" }).fill("Mine");
  await expectAccessible(page, "AddPhotoSpot");
  await button(page, /^Back$/).click();
  await button(page, "Keep editing").click();
  await button(page, "Publish").click();

  await button(page, "Open the photo Mine").click();
  await expect(page.getByRole("dialog").getByRole("img", { name: "Mine" })).toHaveJSProperty("naturalHeight", 120);
  await expectAccessible(page);
  await button(page, "Take down").click();
  await button(page, "Delete").click();
  await expect(page.getByText("The photo spot is taken down.")).toBeVisible();

  await button(page, "Open the photo Theirs").click();
  await button(page, "Report").click();
  await choose(page, "Wrong place");
  await button(page, "Send report").click();
  await expect(page.getByText("You will no longer see this photo.")).toBeVisible();
  await expect(button(page, /Open the photo/)).toHaveCount(0);
});
