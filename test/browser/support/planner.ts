import type { Point } from "@gratweg/core/geo/point";
import type { Page } from "@playwright/test";
import { mapOf, tapMap } from "./map";

export function plannerOf(page: Page) {
  return page.getByRole("region", { name: /^Plann?er$/ });
}

/** "Time", "Distance", "Ascent", "Descent", "Grade", … */
export function figure(page: Page, name: string) {
  return plannerOf(page).getByRole("group", { name, exact: true });
}

/** "Start", "Waypoint 1", …, "Finish" */
export function waypointMarker(page: Page, name: string | RegExp) {
  return mapOf(page).getByRole("img", { name, exact: true });
}

/** Taps each point and waits for the answer. The sheet comes to cover the lower half of the map. */
export async function planThrough(page: Page, points: Point[]) {
  const markers = waypointMarker(page, /./);
  for (const point of points) {
    const before = await markers.count();
    await tapMap(page, point);
    await markers.nth(before).waitFor();
  }
  await plannerOf(page).locator("[aria-live][aria-busy=false]").waitFor();
}
