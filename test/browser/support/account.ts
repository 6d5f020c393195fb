import { expect } from "@playwright/test";
import { mailedCode, newEmail } from "../../support/sign-in";

/** Fills in the sign-in screen that is showing, with the code from the inbox. */
export async function completeSignIn(page, server, email = newEmail()) {
  await page.getByLabel("Email address").fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  const code = page.getByLabel("Six-digit code");
  await code.waitFor();
  await code.fill(await mailedCode(server, email));
  await expect(code).toBeHidden();
  return email;
}

/** Opens the app signed in, on the Profile tab. */
export async function openSignedIn({ app, page, server }, email = newEmail()) {
  await app.open("profile");
  await page.getByRole("button", { name: "Sign in" }).click();
  return completeSignIn(page, server, email);
}
