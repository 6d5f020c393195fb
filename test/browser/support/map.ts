import type { Point } from "@gratweg/core/geo/point";
import { mercatorX, mercatorY, VECTOR_TILE_PIXELS } from "@gratweg/core/map/tile";
import type { Locator, Page } from "@playwright/test";

export function mapOf(page: Page) {
  return page.getByRole("group", { name: /^(Trail map|Wanderkarte)$/ });
}

/** Waits until the map rests, with all its tiles and overlays drawn. */
export async function mapIsIdle(page: Page) {
  await mapOf(page).and(page.locator("[aria-busy=false]")).waitFor();
}

/** For `app.open`. */
export function mapLink({ lat, lon }: Point, zoom: number) {
  return `?lat=${lat}&lon=${lon}&zoom=${zoom}`;
}

/** Where a point is on the page. The Map tab keeps its centre and zoom in the address. */
export async function pixelOf(page: Page, { lat, lon }: Point) {
  const box = (await mapOf(page).boundingBox())!;
  const view = (name: string) => Number(new URL(page.url()).searchParams.get(name));
  const worldPixels = VECTOR_TILE_PIXELS * 2 ** view("zoom");
  return {
    x: box.x + box.width / 2 + (mercatorX(lon) - mercatorX(view("lon"))) * worldPixels,
    y: box.y + box.height / 2 + (mercatorY(lat) - mercatorY(view("lat"))) * worldPixels,
  };
}

export async function centreOfElement(element: Locator) {
  const { x, y, width, height } = (await element.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

export async function tapMap(page: Page, point: Point) {
  await page.waitForURL(/zoom=/);
  const { x, y } = await pixelOf(page, point);
  await page.mouse.click(x, y);
}

export async function dragOnMap(page: Page, marker: Locator, to: Point) {
  const from = await centreOfElement(marker);
  const { x, y } = await pixelOf(page, to);
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(x, y, { steps: 4 });
  await page.mouse.up();
}
