import { mailedCode, newEmail, signIn } from "../support/sign-in";
import { expectAccessible } from "./support/accessibility";
import { completeSignIn, openSignedIn } from "./support/account";
import { choose } from "./support/controls";
import { expect, test } from "./support/fixtures";

const press = (page, name) => page.getByRole("button", { name }).click();

test("sign-in forgives spaces and capitals, names a wrong code, and takes a visitor's settings along", async ({
  app,
  page,
  server,
}) => {
  const email = newEmail();
  await app.open("profile");
  await expectAccessible(page, "Profile");
  await press(page, "Settings");
  const speed = page.getByRole("textbox", { name: "Flat speed" });
  await speed.fill("45");
  await speed.blur();
  await expect(page.getByText("Enter a number from 1.0 to 12.0.")).toBeVisible();
  await expectAccessible(page, "Settings");
  await speed.fill("5,5");
  await page.goBack();

  await press(page, "Sign in");
  await page.getByLabel("Email address").fill(` ${email.toUpperCase()} `);
  await press(page, "Send code");
  const field = page.getByLabel("Six-digit code");
  await field.waitFor();
  const code = await mailedCode(server, email);
  await field.fill(code === "000000" ? "111111" : "000000");
  await expect(page.getByText("This code is wrong")).toBeVisible();
  await expectAccessible(page, "SignIn");
  await field.fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByText("Everything is synced")).toBeVisible();

  const { http } = await signIn(server, email);
  await expect.poll(async () => (await http.get("/me")).body.flatSpeedKmh).toBe(5.5);

  const download = page.waitForEvent("download");
  await press(page, "Export my data");
  expect((await download).suggestedFilename()).toBe("gratweg-data.zip");
});

test("units, language and theme apply at once and survive a restart", async ({ app, page }) => {
  await app.open("profile");
  await press(page, "Settings");
  for (const choice of ["Imperial", "Dark", "Deutsch"]) await choose(page, choice);
  await expect(page.getByRole("textbox", { name: "Tempo in der Ebene" })).toHaveValue("2,8");
  await press(page, "Zurück");

  await app.restart();
  await expect(page.getByText("2,8 mph")).toBeVisible();
  await press(page, "Über Gratweg");
  await expect(page.getByText("Beispieldaten").first()).toBeVisible();
  await expectAccessible(page, "About");
});

test("a 401 shows sign-in, and the edit that met it arrives afterwards", async ({ app, page, server }) => {
  const email = await openSignedIn({ app, page, server });
  await press(page, "Settings");
  await (await signIn(server, email)).http.post("/auth/sign-out").send({ everywhere: true }).expect(204);

  await choose(page, "T5");
  await expect(page.getByText("Please sign in again")).toBeVisible();
  await completeSignIn(page, server, email);

  await expect(page.getByRole("radio", { name: "T5" })).toBeChecked();
  const { http } = await signIn(server, email);
  await expect.poll(async () => (await http.get("/me")).body.gradeLimit).toBe("T5");
});

test("a link that is cut off says so, and leads on to the map", async ({ app, page }) => {
  await app.open("panorama");
  await expect(page.getByText("This link is broken")).toBeVisible();
  await app.open("shared/");
  await expectAccessible(page, "BrokenLink");
  await press(page, "Go to the map");
  await expect(page.getByTestId("Map screen")).toBeVisible();
});
