import { randomUUID } from "node:crypto";
import { SUMMITS } from "@gratweg/dev/sample-valley/landmarks/summits";
import { VILLAGES } from "@gratweg/dev/sample-valley/landmarks/villages";
import { expect } from "@playwright/test";

export const SUMMIT_HIKE = [VILLAGES.valdrun.point, SUMMITS.sonnwarte.point];

/** Plans and saves a route through the API, as another device of the user would. */
export async function saveByApi({ http }, { waypoints = SUMMIT_HIKE, ...fields } = {}) {
  const { body: plan } = await http.post("/routes/route").send({ profile: "hike", waypoints }).expect(200);
  const route = { ...plan, id: randomUUID(), name: "Sonnwarte", ...fields };
  return (await http.put("/routes").send(route).expect(200)).body;
}

export function button(page, name) {
  return page.getByRole("button", { name, exact: true });
}

export function routeCard(page, name) {
  return page.getByRole("button").filter({ has: page.getByText(name, { exact: true }) });
}

/** Answers the dialog that asks for a route's name. */
export async function giveName(page, name) {
  const dialog = page.getByRole("dialog");
  await dialog.getByRole("textbox").fill(name);
  await button(dialog, "Save").click();
  await expect(dialog).toBeHidden();
}
