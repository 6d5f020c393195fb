import { seededRandom } from "@gratweg/dev/simulator/random";
import { cross, min, range } from "d3-array";
import { expect, test } from "vitest";
import { planeDistanceM } from "../../geo/plane";
import { plainDijkstra } from "../../routing/__tests__/plain-dijkstra";
import { at, network, NOW, way } from "../../routing/__tests__/tiny-network";
import { positionAtPlace } from "../../routing/plan/snap";
import { travellerOf } from "../../routing/plan/wishes";
import { INWARD, OUTWARD } from "../../routing/search/frontier";
import { CrowFlight } from "../crow-flight";
import { NearestSources, totalOf, walkingMinutesOn } from "../nearest-sources";

test.each([3_000, 200_000])("the crow's flight over %i m is never too long, and seldom much too short", (acrossM) => {
  const random = seededRandom(acrossM);
  const anywhere = (share) => at([random(-share, share) * acrossM, random(-share, share) * acrossM]);
  const perches = range(12).map(() => ({ point: anywhere(0.5), minutes: random(0, 0.002 * acrossM) }));
  const crowFlight = new CrowFlight(perches, 0.015);
  const shortfalls = range(2_000).map(() => {
    const here = anywhere(0.6);
    const exact = min(perches, ({ point, minutes }) => minutes + 0.015 * planeDistanceM(point, here));
    return exact - crowFlight.at(here.lat, here.lon);
  });
  expect(min(shortfalls)).toBeGreaterThanOrEqual(0);
  expect(shortfalls.toSorted((a, b) => a - b)[1_000]).toBeLessThan(0.015 * (300 + 0.03 * acrossM));
});

test.each([
  ["up", INWARD],
  ["down", OUTWARD],
])("the best source for the way %s is the one that plain Dijkstra finds", (_, sense) => {
  const random = seededRandom(5);
  const ways = cross(range(0, 6_000, 400), range(0, 6_000, 400)).flatMap(([x, y]) => [
    way(`${x},${y} ${x + 400},${y}`, { sac_scale: random() < 0.25 ? "T6" : "T1" }),
    way(`${x},${y} ${x},${y + 400}`, { sac_scale: "T1", ...(random() < 0.25 && { "oneway:foot": "yes" }) }),
  ]);
  const { graph } = network(ways, { height: (x, y) => 1200 + 120 * Math.sin(x / 900) * Math.cos(y / 700) });
  const query = { profile: "hike", now: NOW, budgetMin: 600 };
  const walking = walkingMinutesOn(graph, query);
  const { lengthsCm } = graph.data.edges;
  const costs = {
    ...walking,
    ofPart: (arc, { lengthCm }) => lengthCm && (walking.of(arc) * lengthCm) / lengthsCm[arc >> 1],
  };
  const onWay = (north) => at([400 * Math.floor(random(0, 15)), 400 * north + random(50, 350)]);
  const positionIn = (north) => positionAtPlace(graph, onWay(north), travellerOf(query, NOW));
  const sources = range(7).map((station) => ({
    station,
    position: positionIn(2 * station),
    handicapMin: random(0, 60),
  }));
  const nearest = new NearestSources(graph, sources, sense, walking);

  for (const top of range(28).map((index) => positionIn(1 + 2 * (index % 7)))) {
    const least = min(sources, ({ position, handicapMin }) => {
      const [from, to] = sense === INWARD ? [position, top] : [top, position];
      return handicapMin + plainDijkstra(graph, costs, from)(to);
    });
    expect(totalOf(nearest.bestFor(top))).toBeCloseTo(least, 6);
    expect(nearest.bestFor(top, least - 0.01)).toBeUndefined();
  }
});
