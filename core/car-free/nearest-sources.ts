import type { Point } from "../geo/point";
import type { Graph } from "../routing/graph/graph";
import { UNITS_PER_DEGREE, type Arc, type Junction } from "../routing/graph/graph-data";
import { measureArc, type Measure, type Position } from "../routing/graph/position";
import { STATED_GAP_M } from "../routing/plan/snap";
import { timeBudget, type TripQuery } from "../routing/plan/trips";
import { travellerOf } from "../routing/plan/wishes";
import { exclusionOf } from "../routing/profiles/exclusion";
import { ArcCosts } from "../routing/search/arc-costs";
import { frontiersOf, INWARD, OUTWARD, type Potential, type Sense } from "../routing/search/frontier";
import type { Station } from "../transit/timetable-data";
import { CrowFlight } from "./crow-flight";

export interface Source {
  station: Station;
  position: Position;
  /** Counts against the station like so much walking. */
  handicapMin: number;
}

export interface Reached {
  source: Source;
  /** On foot. */
  minutes: number;
}

interface WalkingMinutes {
  /** Infinity on ways that are not to be suggested. */
  of: (arc: Arc) => number;
  perLevelM: number;
}

export function walkingMinutesOn(graph: Graph, query: TripQuery): WalkingMinutes {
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
  return {
    of: (arc) =>
      fit.allows(arc) ? lengthsCm[arc >> 1]! * along + ascentsDm[arc]! * up + ascentsDm[arc ^ 1]! * down : Infinity,
    perLevelM: 100 * along,
  };
}

export function totalOf({ source, minutes }: Reached): number {
  return source.handicapMin + minutes;
}

/**
 * Finds the source that is best for a summit, once its handicap is counted. It searches from the summit and is steered
 * by the straight line, since most of the graph lies in the towns round the sources.
 */
export class NearestSources implements Potential {
  private readonly bestByJunction = new Map<Junction, Reached>();
  private readonly crowFlight: CrowFlight;

  /** The sense is that of the search from the summit: inward for the ways up. There is at least one source. */
  constructor(
    private readonly graph: Graph,
    sources: readonly Source[],
    private readonly sense: Sense,
    private readonly walking: WalkingMinutes,
  ) {
    for (const source of sources) {
      for (const { junction, minutes } of this.endsOf(source.position, sense === OUTWARD ? INWARD : OUTWARD)) {
        const known = this.bestByJunction.get(junction);
        if (source.handicapMin + minutes < (known ? totalOf(known) : Infinity))
          this.bestByJunction.set(junction, { source, minutes });
      }
    }
    const perches = sources.map(({ position, handicapMin }) => ({ point: position.point, minutes: handicapMin }));
    this.crowFlight = new CrowFlight(perches, walking.perLevelM);
  }

  /** Looks at none whose handicap and walk add up to more than `mostMin`. */
  bestFor(top: Position, mostMin: number = Number.MAX_VALUE): Reached | undefined {
    const frontier = frontiersOf(this.graph)[this.sense];
    frontier.clear(this.walking, this);
    for (const { arc, junction, minutes } of this.endsOf(top, this.sense)) frontier.offer(junction, minutes, ~arc);
    let best: Reached | undefined;
    for (let limit = mostMin; frontier.nextKey <= limit;) {
      const label = frontier.settleNext();
      const here = this.bestByJunction.get(frontier.junctionOf(label));
      if (!here || totalOf(here) + frontier.costOf(label) > limit) continue;
      best = { source: here.source, minutes: here.minutes + frontier.costOf(label) };
      limit = totalOf(best);
    }
    return best;
  }

  /** What `bestFor` cannot beat, for a summit here. */
  atLeastFor({ lat, lon }: Point): number {
    return this.crowFlight.at(lat, lon) - STATED_GAP_M * this.walking.perLevelM;
  }

  at(junction: Junction): number {
    const { firstArcs, arcs, edges, points } = this.graph.data;
    const point = edges.points[arcs[firstArcs[junction]!]!]!;
    return this.crowFlight.at(points.lats[point]! / UNITS_PER_DEGREE, points.lons[point]! / UNITS_PER_DEGREE);
  }

  private endsOf(position: Position, along: Sense): { arc: Arc; junction: Junction; minutes: number }[] {
    const { graph, walking } = this;
    return [2 * position.edge, 2 * position.edge + 1].map((arc) => {
      const share = measureArc(graph, arc, position).lengthCm / graph.data.edges.lengthsCm[position.edge]!;
      return { arc, junction: graph.endOf(arc), minutes: share && share * walking.of(arc ^ along) };
    });
  }
}
