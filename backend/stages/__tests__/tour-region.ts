import { at } from "@gratweg/test/support/tiny-region";

const hut = (name, tags = {}) => ({ tourism: "alpine_hut", name, ...tags });
const peak = (name) => ({ natural: "peak", name });
const path = (nodes, sac_scale = "hiking") => ({ nodes, tags: { highway: "path", sac_scale } });

/** A level trail of eight hours runs east. North of its start, a slope rises by 30 %, and beyond 5 km by 50 %. */
export const TOUR_REGION = {
  arcSeconds: 3,
  height: (_, northM) => 1000 + 0.3 * Math.max(0, northM - 2000) + 0.2 * Math.max(0, northM - 5000),
  nodes: {
    start: [0, 0],
    first: [9000, 0, hut("First", { opening_hours: "Jun-Sep" })],
    spare: [11_000, 0, hut("Spare", { opening_hours: "Jun-Oct 10:00-17:00" })],
    bivouac: [18_000, 0, { tourism: "wilderness_hut", name: "Bivouac" }],
    beside: [18_000, -600, hut("Beside")],
    third: [27_000, 0, hut("Third")],
    eyrie: [27_000, -400, hut("Eyrie")],
    end: [36_000, 0],
    bottom: [0, 2000],
    top: [0, 4000],
    chairTop: [0, 4800],
    summit: [0, 5000, peak("Walkable")],
    horn: [500, 5000, peak("Needs T4")],
    tower: [-80, 5000, peak("Beside the way")],
    scree: [0, 5500, peak("Steep and ungraded")],
    fountain: [0, 3000, { amenity: "drinking_water" }],
  },
  ways: [
    path(["bottom", "start", "first", "spare", "bivouac", "third", "end"]),
    path(["bivouac", "beside"]),
    path(["third", "eyrie"], "demanding_alpine_hiking"),
    path(["bottom", [800, 3000], "top"], "demanding_mountain_hiking"),
    path(["top", "chairTop", "summit"], "mountain_hiking"),
    path(["summit", "horn"], "alpine_hiking"),
    { nodes: ["summit", "scree"], tags: { highway: "path" } },
    {
      nodes: ["bottom", [0, 2900], "top"],
      tags: { aerialway: "cable_car", name: "Cabin", "aerialway:duration": "8", opening_hours: "08:30-16:30" },
    },
    { nodes: ["top", "chairTop"], tags: { aerialway: "chair_lift", name: "Chair", "aerialway:bicycle": "no" } },
    { nodes: ["top", "summit"], tags: { aerialway: "t-bar", name: "Drag" } },
  ],
};

export const SPOT = Object.fromEntries(
  Object.entries(TOUR_REGION.nodes).map(([name, [eastM, northM]]) => [name, at(eastM, northM)]),
);

export const JULY = "2027-07-14T08:00:00+02:00";
export const inJuly = (day, clock) => new Date(`2027-07-${day}T${clock}:00+02:00`);

export async function post(server, path, body) {
  return (
    await server.http
      .post(path)
      .send({ profile: "hike", startAt: JULY, ...body })
      .expect(200)
  ).body;
}
