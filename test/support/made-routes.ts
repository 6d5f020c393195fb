import { randomUUID } from "node:crypto";

/** A zigzag uphill, with only the fields that a route must have. Each `points` gives another line. */
export function madeRoute({ points = 60, ...fields } = {}) {
  const geometry = Array.from({ length: points }, (_, index) => ({
    lat: (47_102_917 + 200 * index) / 1e6,
    lon: (9_608_431 + 300 * (index % 2)) / 1e6,
    ele: 1600 + 5 * index,
  }));
  return {
    id: randomUUID(),
    name: "Augstenberg",
    visibility: "private",
    profile: "hike",
    waypoints: [geometry[0], geometry.at(-1)].map(({ lat, lon }) => ({ lat, lon })),
    geometry,
    distanceM: 31.8 * (points - 1),
    ascentM: 5 * (points - 1),
    descentM: 0,
    durationMin: 1.28 * (points - 1),
    maxGrade: "T2",
    liftLegIds: [],
    ...fields,
  };
}
