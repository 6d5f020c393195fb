import { copyFile } from "node:fs/promises";
import { join } from "node:path";
import { writeTinyFeed } from "../../support/tiny-feed";
import { at, writeTinyRegion } from "../../support/tiny-region";

const [EASY, EXPOSED] = ["hiking", "demanding_mountain_hiking"].map((sac_scale) => ({ highway: "path", sac_scale }));

export const TOWN = { ...at(-9000, 0), name: "Stadt" };
export const [WEST, SUMMIT] = [at(0, 0), at(3000, 0)];

/**
 * The morning bus goes to Westtal, and the only one after noon leaves from Osttal, beyond the summit.
 * A hut that closes at 17:00 lies beside the way up: near by an exposed path, and further by an easy one.
 */
export async function writeTwoValleys() {
  const folder = await writeTinyRegion({
    // Below the sample's snow line in every season, since snow steers an escape.
    height: (eastM) => 1000 - 0.2 * Math.abs(eastM - 3000),
    arcSeconds: 1,
    nodes: {
      west: [0, 0],
      fork: [1500, 0],
      summit: [3000, 0, { natural: "peak", name: "Rotspitz" }],
      east: [5000, 0],
      hut: [1500, -900, { tourism: "alpine_hut", name: "Jochhütte", opening_hours: "08:00-17:00" }],
      horn: [3000, 800, { natural: "peak", name: "Schwarzhorn" }],
    },
    ways: [
      { nodes: ["west", "fork", "summit", "east"], tags: EASY },
      { nodes: ["fork", "hut"], tags: EXPOSED },
      { nodes: ["fork", [1100, -450], "hut"], tags: { ...EASY, name: "Almweg" } },
      { nodes: ["summit", "horn"], tags: { highway: "path", sac_scale: "alpine_hiking" } },
    ],
  });
  const feed = await writeTinyFeed({
    stops: { Stadt: [-9000, 0], Westtal: [0, 0], Osttal: [5000, 0] },
    trips: ["Stadt 08:30, Westtal 09:00", "Westtal 09:10, Stadt 09:40", "Osttal 15:00, Stadt 15:45"],
  });
  await copyFile(feed, join(folder, "bus.zip"));
  return folder;
}
