import { expect, test } from "vitest";
import { boundsContain } from "../../geo/bounds";
import { offsetPoint } from "../../geo/plane";
import { boxesAlong, OFFLINE_MARGIN_M, offlineAddresses } from "../offline-area";
import { tileAt } from "../tile";

const START = { lat: 47.1, lon: 9.6 };
const diagonal = (km) => Array.from({ length: km * 10 + 1 }, (_, step) => offsetPoint(START, step * 71, step * -71));

test("the stored map covers the whole line and its margin, in full detail", () => {
  const line = diagonal(35);
  const boxes = boxesAlong(line);
  const addresses = offlineAddresses("", boxes);
  for (const point of line.map((onLine) => offsetPoint(onLine, 0.99 * OFFLINE_MARGIN_M, 0.99 * OFFLINE_MARGIN_M))) {
    const { x, y } = tileAt(point, 14);
    expect(boxes.some((box) => boundsContain(box, point))).toBe(true);
    expect(addresses.has(`/map/features/14/${x}/${y}`)).toBe(true);
  }
});

test("the download grows with a route's length, and not with its bounding box or its leaps", () => {
  const files = (line) => offlineAddresses("", boxesAlong(line)).size;
  expect(files(diagonal(400))).toBeLessThan(10 * files(diagonal(40)));
  expect(files([START, { lat: 48.85, lon: 2.35 }])).toBeLessThan(files(diagonal(40)));
});
