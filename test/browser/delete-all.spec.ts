import { randomUUID } from "node:crypto";
import { madeRecording } from "../support/made-activities";
import { madeRoute } from "../support/made-routes";
import { signIn } from "../support/sign-in";
import { expectAccessible } from "./support/accessibility";
import { completeSignIn, openSignedIn } from "./support/account";
import { expect, test } from "./support/fixtures";

/** One entry for each list of a user's own things that the Profile tab leads to. */
const LISTS = [
  {
    row: "Saved routes",
    create: (http) => http.put("/routes").send(madeRoute({ name: "Evening round" })),
    shows: "Evening round",
    empty: "No saved routes yet",
  },
  {
    row: "Summit log",
    async create(http) {
      const [summit] = (await http.get("/places").query({ type: "summit" })).body.items;
      return http.put("/visits").send({ id: randomUUID(), placeId: summit.id, date: "2020-08-01", note: "Clear view" });
    },
    shows: "Clear view",
    empty: "No summits yet",
  },
];

const FEED = {
  create: (http) => http.put("/activities").send(madeRecording({ name: "Morning climb" })),
  shows: "Morning climb",
  empty: "No activities yet – import or record one.",
};

async function expectLists(page, text: "shows" | "empty") {
  await page.getByRole("tab", { name: "Feed" }).click();
  await expect(page.getByText(FEED[text])).toBeVisible();
  await page.getByRole("tab", { name: "Profile" }).click();
  for (const list of LISTS) {
    await page.getByRole("button", { name: list.row }).click();
    await expect(page.getByText(list[text]).first()).toBeVisible();
    await page.getByRole("button", { name: "Back" }).click();
  }
}

test("acceptance 12: after deleting all data, every list is empty after a restart", async ({ app, page, server }) => {
  const { http, user } = await signIn(server);
  for (const { create } of [FEED, ...LISTS]) expect((await create(http)).ok).toBe(true);
  await openSignedIn({ app, page, server }, user.email);
  await expectLists(page, "shows");

  await app.setOffline(true);
  await page.getByRole("button", { name: "Delete all data" }).click();
  const confirm = page.getByRole("button", { name: "Delete everything" });
  await page.getByLabel("Type DELETE to confirm").fill("DELET");
  await expect(confirm).toBeDisabled();
  await page.getByLabel("Type DELETE to confirm").fill("DELETE");
  await expectAccessible(page);
  await confirm.click();
  await expect(page.getByText("This device is cleared")).toBeVisible();
  await expect(page.getByText(user.email)).toBeHidden();

  await app.setOffline(false);
  await expect(page.getByText("This device is cleared")).toBeHidden();
  await http.get("/me").expect(401);

  await app.restart();
  await page.getByRole("button", { name: "Sign in" }).click();
  await completeSignIn(page, server, user.email);
  await expectLists(page, "empty");
});
