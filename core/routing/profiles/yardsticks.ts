import type { Profile } from "../../contract/planning";
import type { Direction } from "../edge-facts";
import { gradeRank, type Grade } from "../grade";
import type { Graph } from "../graph/graph";
import type { LinkCosts } from "../graph/graph-data";
import { ArcCosts } from "../search/arc-costs";
import { factorFor, NO_LIMITS, type Limits, type Traveller } from "./exclusion";
import { COST_TABLES } from "./profiles";

/** Travellers for whom the import measures the least costs between hubs. Nobody with stricter limits does better. */
interface Yardstick {
  profiles: Profile[];
  limits: Limits;
  /** It takes twice the memory, and few ways are one-way on foot. */
  heedsOneways?: boolean;
}

const upTo = (gradeLimit: Grade): Limits => ({ gradeLimit, allowFerrata: false, allowGlacier: false });

/** A search takes the first that holds for its traveller. The closer it fits, the less is searched. */
export const YARDSTICKS: Yardstick[] = [
  { profiles: ["hike", "run"], limits: upTo("T1") },
  { profiles: ["hike", "run"], limits: upTo("T2") },
  { profiles: ["hike"], limits: upTo("T3") },
  { profiles: ["run"], limits: upTo("T3") },
  { profiles: ["hike", "run"], limits: upTo("T4") },
  { profiles: ["hike"], limits: NO_LIMITS },
  { profiles: ["run"], limits: NO_LIMITS },
  { profiles: ["road"], limits: NO_LIMITS, heedsOneways: true },
  { profiles: ["gravel"], limits: NO_LIMITS, heedsOneways: true },
  { profiles: ["ebike"], limits: NO_LIMITS, heedsOneways: true },
  { profiles: ["mtb"], limits: NO_LIMITS, heedsOneways: true },
];

/** Bounds hold only for the costs that they were measured with, so a pack names those. */
export function yardstickKey(yardstick: Yardstick): string {
  return JSON.stringify({ ...yardstick, profiles: yardstick.profiles.map((profile) => COST_TABLES[profile]) });
}

export function linkCostsFor(graph: Graph, traveller: Traveller): LinkCosts | undefined {
  const key = yardstickKey(YARDSTICKS.find((yardstick) => holdsFor(yardstick, traveller))!);
  return graph.data.hierarchy?.costs.find((costs) => costs.key === key);
}

function holdsFor({ profiles, limits }: Yardstick, traveller: Traveller): boolean {
  return (
    profiles.includes(traveller.profile) &&
    gradeRank(traveller.gradeLimit) <= gradeRank(limits.gradeLimit) &&
    (limits.allowFerrata || !traveller.allowFerrata) &&
    (limits.allowGlacier || !traveller.allowGlacier)
  );
}

/** On each arc, the least that it costs any of the yardstick's travellers on any day. */
export function leastCostsOf(graph: Graph, { profiles, limits, heedsOneways }: Yardstick): ArcCosts {
  return new ArcCosts(graph, {
    climb: Math.min(...profiles.map((profile) => COST_TABLES[profile].climb)),
    factorOf(kind, direction) {
      const directions: Direction[] = heedsOneways ? [direction] : ["forward", "backward"];
      const factors = profiles.flatMap((profile) =>
        directions.map((each) => factorFor(graph.factsOfKind(kind), each, { profile, ...limits, day: null })),
      );
      return Math.min(...factors);
    },
  });
}
