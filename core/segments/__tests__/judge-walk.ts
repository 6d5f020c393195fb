import { simulateWalk } from "@gratweg/dev/simulator/walk";
import { distancesAlong, nearestOnLine, pointAlong } from "../../geo/line";
import { findLegs } from "../../routing/plan/find-legs";
import { planOnGraph } from "../../routing/plan/plan-route";
import { travellerOf } from "../../routing/plan/wishes";
import { chainId, endsSegments } from "../chains";
import { findEfforts } from "../efforts";
import { findSegmentLine } from "../junctions";
import { matchParts } from "../match";

const now = new Date("2027-07-14T08:00:00+02:00");

/** The segments over 200 m on a path, by the router's own arcs and not by any matching. */
function longSegmentsOn(graph, { arcs }) {
  const chains = [];
  for (const arc of arcs.slice(1, -1)) {
    if (endsSegments(graph, graph.startOf(arc))) chains.push([]);
    chains.at(-1)?.push(arc);
  }
  return chains
    .filter((chain) => endsSegments(graph, graph.endOf(chain.at(-1))))
    .filter((chain) => chain.reduce((cm, arc) => cm + graph.data.edges.lengthsCm[arc >> 1], 0) > 20_000)
    .map((chain) => chainId(graph, chain));
}

function strays(line, truth) {
  const distances = distancesAlong(line);
  const between = Array.from({ length: distances.at(-1) / 20 }, (_, step) => pointAlong(line, distances, step * 20));
  // Mostly the truth is near where it was for the point before, which spares searching all of it.
  let index = 0;
  return [...line, ...between].some((point) => {
    const nearby = nearestOnLine(truth, point, Math.max(0, index - 30), Math.min(truth.length - 1, index + 30));
    const nearest = nearby.offLineM > 50 ? nearestOnLine(truth, point) : nearby;
    index = nearest.index;
    return nearest.offLineM > 50;
  });
}

/** Walks a route with a drifting error of σ 6 m, and holds the efforts against the truth. */
export function judgeWalk(graph, waypoints, { seed, everyS, profile = "hike" }) {
  const plan = planOnGraph(graph, { profile, waypoints }, { now });
  const [{ path }] = findLegs({ graph, waypoints, traveller: travellerOf({ profile }, now) }).legs;
  const efforts = findEfforts(
    matchParts([simulateWalk(plan, { seed, everyS, errorM: 6, startAt: now })], graph),
    profile,
    graph,
  );
  const walked = longSegmentsOn(graph, path);
  const countOn = (id) => efforts.filter(({ segment }) => segment.id === id).length;
  return {
    walked,
    missed: walked.filter((id) => countOn(id) === 0),
    doubled: walked.filter((id) => countOn(id) > 1),
    astray: efforts.filter(({ segment }) => strays(findSegmentLine(graph, segment), plan.geometry)),
  };
}
