import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { profileSchema, routePlanSchema } from "../../contract/planning";
import { boundsOf, growBounds } from "../../geo/bounds";
import { distancesAlong } from "../../geo/line";
import { indexNetwork } from "../build/index-network";
import { selectEdges } from "../build/select-edges";
import { Graph } from "../graph/graph";
import { planOnGraph } from "../plan/plan-route";
import { replan } from "../plan/replan";
import { snapPoint } from "../plan/snap";
import { roundTripsFrom, tripsFrom, tripsTo } from "../plan/trips";
import { travellerOf } from "../plan/wishes";
import { costsFor } from "../profiles/traveller-costs";
import { AllowanceSpent } from "../search/allowance";
import { findPath } from "../search/find-path";
import { plainDijkstra } from "./plain-dijkstra";
import { at, network, NOW, way } from "./tiny-network";

const SIDE = 12;
const STEP_M = 300;
const TAGS = [
  ...Array(6).fill({ highway: "residential" }),
  { highway: "primary" },
  { highway: "tertiary", oneway: "yes" },
  { highway: "tertiary", oneway: "-1" },
  { highway: "track", tracktype: "grade2" },
  { highway: "footway", surface: "asphalt", bicycle: "dismount" },
  { "mtb:scale": "2", "oneway:foot": "yes" },
  { trail_visibility: "bad" },
  { sac_scale: "T4" },
  { highway: "via_ferrata" },
];

function grid(tagChoices, westM = 0) {
  const draws = fc.sample(fc.noBias(fc.tuple(fc.constantFrom(...tagChoices), fc.integer({ min: -80, max: 80 }))), {
    seed: 7,
    numRuns: 2 * SIDE * SIDE,
  });
  return draws.map(([tags, bendM], index) => {
    const [x, y] = [westM + ((index >> 1) % SIDE) * STEP_M, Math.floor(index / 2 / SIDE) * STEP_M];
    const [east, north] = [`${x + 150},${y + bendM} ${x + STEP_M},${y}`, `${x + bendM},${y + 150} ${x},${y + STEP_M}`];
    return way(`${x},${y} ${index & 1 ? east : north}`, tags);
  });
}

const { graph } = network(grid(TAGS), { height: (x, y) => 1200 + 90 * Math.sin(x / 500) * Math.cos(y / 370) });
const metres = fc.noBias(fc.integer({ min: 0, max: SIDE * STEP_M }));
const onJunction = fc.integer({ min: 0, max: SIDE - 1 }).map((index) => index * STEP_M);
const point = fc.oneof(fc.tuple(metres, metres), fc.tuple(onJunction, onJunction)).map(at);
const points = (minLength, maxLength) => fc.array(point, { minLength, maxLength });
const check = (numRuns, property) => fc.assert(property, { seed: 3, numRuns });
const ask = (request, over = graph) => planOnGraph(over, request, { now: NOW });

function tryPlan(request) {
  try {
    return ask(request);
  } catch (error) {
    if (error.status !== 422) throw error;
    return null;
  }
}

describe.each(profileSchema.options)("%s", (profile) => {
  const traveller = travellerOf({ profile }, NOW);

  it("costs the same as plain Dijkstra", () => {
    const costs = costsFor(graph, traveller);
    check(
      15,
      fc.property(points(8, 8), (taps) => {
        const [from, ...others] = taps.map((tap) => snapPoint(graph, tap, traveller).position).filter(Boolean);
        const leastTo = plainDijkstra(graph, costs, from);
        for (const to of others) expect(findPath(graph, costs, from, to)?.cost ?? Infinity).toBeCloseTo(leastTo(to), 5);
      }),
    );
  });

  it("finds in one search the very trips that the planner would, and no others", () => {
    check(
      10,
      fc.property(point, points(12, 12), fc.integer({ min: 5, max: 50 }), (root, others, budgetMin) => {
        fc.pre(typeof snapPoint(graph, root, traveller) !== "string");
        const expected = (waypoints) => {
          const plan = tryPlan({ profile, waypoints });
          if (!plan || plan.durationMin > budgetMin) return null;
          const { distanceM, ascentM, descentM, maxGrade, ungradedM } = plan;
          return {
            distanceM,
            ascentM,
            descentM,
            maxGrade,
            ungradedM,
            durationMin: expect.closeTo(plan.durationMin, 8),
          };
        };
        const query = { profile, now: NOW, budgetMin };
        expect(tripsFrom(graph, root, others, query)).toMatchObject(others.map((other) => expected([root, other])));
        expect(tripsTo(graph, root, others, query)).toMatchObject(others.map((other) => expected([other, root])));
        const roundTrips = others.map((other) => {
          const [out, back] = [
            tryPlan({ profile, waypoints: [root, other] }),
            tryPlan({ profile, waypoints: [other, root] }),
          ];
          if (!(out?.durationMin + back?.durationMin <= budgetMin)) return null;
          return { out: { distanceM: out.distanceM }, back: { distanceM: back.distanceM } };
        });
        expect(roundTripsFrom(graph, root, others, query)).toMatchObject(roundTrips);
      }),
    );
  });
});

describe("a plan", () => {
  const plans = fc
    .record({ profile: fc.constantFrom(...profileSchema.options), waypoints: points(2, 5) })
    .map((request) => ({ request, plan: tryPlan(request) }))
    .filter(({ plan }) => plan !== null);

  it("has figures that agree with its line", () => {
    check(
      40,
      fc.property(plans, ({ plan }) => {
        const { geometry, stretches } = routePlanSchema.parse(plan);
        expect(distancesAlong(geometry).at(-1)).toBeCloseTo(plan.distanceM, 0);
        expect(plan.ascentM - plan.descentM).toBeCloseTo(geometry.at(-1).ele - geometry[0].ele, 6);
        expect([...stretches.map(({ fromIdx }) => fromIdx), geometry.length - 1]).toEqual([
          0,
          ...stretches.map(({ toIdx }) => toIdx),
        ]);
      }),
    );
  });

  it("comes out the same from its own snapped waypoints", () => {
    check(
      40,
      fc.property(plans, ({ plan }) => {
        expect(ask(plan).geometry).toEqual(plan.geometry);
      }),
    );
  });

  it("swaps ascent and descent when it is reversed", () => {
    const { plan } = network(grid([{}]), { height: (x, y) => 1200 + 90 * Math.sin((x + 2 * y) / 500) });
    const [there, back] = [plan("100,130 3100,2570"), plan("3100,2570 100,130")];
    expect(back).toMatchObject({ ascentM: there.descentM, descentM: there.ascentM, distanceM: there.distanceM });
    expect(back.geometry).toEqual(there.geometry.toReversed());
  });

  it("comes out the same on a cut-out of the graph", () => {
    check(
      10,
      fc.property(plans, ({ request, plan }) => {
        const edges = graph.edgesWithin(growBounds(boundsOf(plan.geometry), 10));
        expect(ask(request, new Graph(indexNetwork(selectEdges(graph.data, edges)))).geometry).toEqual(plan.geometry);
      }),
    );
  });

  it("is the same whether planned whole or by its changed legs", async () => {
    await check(
      120,
      fc.asyncProperty(plans, fc.nat(5), fc.nat(1), points(0, 1), async (earlier, index, removed, added) => {
        const request = {
          ...earlier.request,
          waypoints: earlier.request.waypoints.toSpliced(index, removed, ...added),
        };
        fc.pre(request.waypoints.length >= 2);
        const settle = (asking) => asking.catch((refusal) => refusal.details);
        const askLater = async (part) => ask(part);
        expect(await settle(replan(earlier, request, askLater))).toEqual(await settle(askLater(request)));
      }),
    );
  });

  it("asks for two legs when a waypoint is dragged, and for all when a setting changes", async () => {
    const request = {
      profile: "hike",
      waypoints: [1, 2, 3, 4, 5, 6].map((step) => at([step * STEP_M, step * STEP_M])),
    };
    const dragged = request.waypoints.with(2, at([900, 1500]));
    const asked = [];
    const record = async (part) => (asked.push(part.waypoints), ask(part));
    await replan({ request, plan: ask(request) }, { ...request, waypoints: dragged }, record);
    await replan({ request, plan: ask(request) }, { ...request, waypoints: dragged, gradeLimit: "T4" }, record);
    expect(asked).toEqual([dragged.slice(1, 4), dragged]);
  });
});

describe("the work of a search", () => {
  const LONG_M = 12 * SIDE * STEP_M;
  const valley = Array.from({ length: 12 }, (_, part) => grid([{}], part * SIDE * STEP_M)).flat();
  const cutOffBy = (northM, tags) => [way(`0,${northM} -300,${northM}`, tags), way(`-300,${northM} -2900,${northM}`)];
  const {
    graph: twoValleys,
    plan,
    refusal,
  } = network([
    ...valley,
    ...grid([{}], LONG_M + 9000),
    ...cutOffBy(0, { sac_scale: "T5" }),
    ...cutOffBy(900, { access: "private" }),
    ...cutOffBy(1800, { "access:conditional": "no @ (Jul 01-Jul 31)" }),
  ]);
  const within = (steps, from, to) => {
    const traveller = travellerOf({ profile: "hike" }, NOW);
    const [start, end] = [from, to].map((tap) => snapPoint(twoValleys, at(tap), traveller).position);
    return findPath(twoValleys, costsFor(twoValleys, traveller), start, end, { steps });
  };

  it("ends in the first cell between networks that do not join", () => {
    expect(within(twoValleys.junctionCount / 10, [1500, 1500], [LONG_M + 9000, 0])).toBeNull();
  });

  it.each([0, 1800])("is a few steps where a limit or a closure cuts off either end", (northM) => {
    expect(within(6, [1500, 1500], [-800, northM])).toBeNull();
    expect(within(6, [-800, northM], [1500, 1500])).toBeNull();
  });

  it("names what cuts off a far end", () => {
    expect(refusal(`${LONG_M},0 -800,900`).cause).toBe("private");
    expect(refusal(`-800,1800 ${LONG_M},0`).cause).toBe("closed");
    expect(refusal(`0,0 ${LONG_M + 9000},0`).cause).toBe("disconnected");
  });

  it("stops at the caller's allowance", () => {
    expect(() => plan("0,0 3000,3000", {}, { allowance: { steps: 10 } })).toThrow(AllowanceSpent);
  });
});

it("names a private way at one end of a route that is too long to search without bounds", () => {
  const chain = Array.from({ length: 7000 }, (_, index) => way(`${index * 10},0 ${index * 10 + 10},0`));
  const { refusal } = network([...chain, way("0,0 -300,0", { access: "private" }), way("-300,0 -2900,0")]);
  expect([refusal("70000,0 -2000,0").cause, refusal("-2000,0 70000,0").cause]).toEqual(["private", "private"]);
});
