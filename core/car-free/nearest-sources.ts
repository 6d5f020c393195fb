import type { Graph } from "../routing/graph/graph";
import type { Arc } from "../routing/graph/graph-data";
import { measureArc, type Measure, type Position } from "../routing/graph/position";
import { timeBudget, type TripQuery } from "../routing/plan/trips";
import { travellerOf } from "../routing/plan/wishes";
import { exclusionOf } from "../routing/profiles/exclusion";
import { ArcCosts } from "../routing/search/arc-costs";
import { frontiersOf, INWARD, OUTWARD, type Sense } from "../routing/search/frontier";
import type { Station } from "../transit/timetable-data";

interface Source {
  station: Station;
  position: Position;
  /** Counts against the station like so much walking. */
  handicapMin: number;
}

interface Flood {
  sense: Sense;
  minutesOn: (arc: Arc) => number;
  budgetMin: number;
  /** It ends once it has passed about so many. */
  maxTargets: number;
}

export interface Reached {
  source: Source;
  minutes: number;
}

/** Infinity on ways that are not to be suggested. */
export function walkingMinutesByArc(graph: Graph, query: TripQuery): (arc: Arc) => number {
  const traveller = travellerOf(query, query.now);
  const fit = new ArcCosts(graph, {
    climb: 0,
    factorOf(kind, direction) {
      const facts = graph.factsOfKind(kind);
      return facts.steepUngraded || exclusionOf(facts, direction, traveller) ? Infinity : 1;
    },
  });
  // Time on foot is linear in these three and the same on any ground, so the formula is asked once for each.
  const { spentOn } = timeBudget(graph, traveller, query);
  const rateOf = (unit: keyof Measure): number => spentOn(0, { lengthCm: 0, ascentDm: 0, descentDm: 0, [unit]: 1 });
  const [along, up, down] = [rateOf("lengthCm"), rateOf("ascentDm"), rateOf("descentDm")];
  const { lengthsCm, ascentsDm } = graph.data.edges;
  return (arc) =>
    fit.allows(arc) ? lengthsCm[arc >> 1]! * along + ascentsDm[arc]! * up + ascentsDm[arc ^ 1]! * down : Infinity;
}

/** One search from all sources: for each target, the source that is best once its handicap is counted. */
export function nearestSources(
  graph: Graph,
  sources: readonly Source[],
  targets: readonly (Position | null)[],
  { sense, minutesOn, budgetMin, maxTargets }: Flood,
): (Reached | undefined)[] {
  const frontier = frontiersOf(graph)[sense];
  const endsOf = (position: Position, along: Sense): { junction: number; minutes: number }[] =>
    [2 * position.edge, 2 * position.edge + 1].map((arc) => {
      const share = measureArc(graph, arc, position).lengthCm / graph.data.edges.lengthsCm[position.edge]!;
      return { junction: graph.endOf(arc), minutes: share && share * minutesOn(arc ^ along) };
    });

  frontier.clear({ of: minutesOn });
  let horizon = -Infinity;
  sources.forEach(({ position, handicapMin }, index) => {
    for (const { junction, minutes } of endsOf(position, sense))
      frontier.offer(junction, handicapMin + minutes, ~index);
    horizon = Math.max(horizon, handicapMin + budgetMin);
  });
  const sourceByLabel: (Source | undefined)[] = [];
  const atTargets = new Set(targets.flatMap((target) => (target ? graph.endOf(2 * target.edge) : [])));
  for (let passed = 0; frontier.nextKey <= horizon && passed < maxTargets;) {
    const label = frontier.settleNext();
    if (atTargets.has(frontier.junctionOf(label))) passed++;
    const arrival = frontier.arrivalOf(label);
    while (sourceByLabel.length <= label) sourceByLabel.push(undefined);
    sourceByLabel[label] = arrival < 0 ? sources[~arrival] : sourceByLabel[frontier.labelOf(graph.startOf(arrival))];
  }

  return targets.map(
    (target) =>
      (target ? endsOf(target, sense === OUTWARD ? INWARD : OUTWARD) : [])
        .flatMap(({ junction, minutes }) => {
          const label = frontier.labelOf(junction);
          const source = sourceByLabel[label];
          return source && minutes < Infinity ? { source, minutes: frontier.costOf(label) + minutes } : [];
        })
        .sort((a, b) => a.minutes - b.minutes)[0],
  );
}
