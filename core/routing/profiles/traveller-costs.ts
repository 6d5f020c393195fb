import { perGraph, type Graph } from "../graph/graph";
import { ArcCosts } from "../search/arc-costs";
import { costFactor } from "./cost-table";
import { exclusionOf, type Traveller } from "./exclusion";
import { COST_TABLES, LANDMARK_SETS } from "./profiles";

const MAX_KEPT = 64;

/** Makes a value once for each graph and set of rules, and keeps those of the latest travellers. */
export function perTraveller<Value>(
  create: (graph: Graph, traveller: Traveller) => Value,
): (graph: Graph, traveller: Traveller) => Value {
  const keptFor = perGraph(() => new Map<string, Value>());
  return (graph, { profile, gradeLimit, allowFerrata, allowGlacier, day }) => {
    const key = `${profile} ${gradeLimit} ${allowFerrata} ${allowGlacier} ${day?.date}`;
    const kept = keptFor(graph);
    let value = kept.get(key);
    if (value === undefined) {
      if (kept.size >= MAX_KEPT) kept.clear();
      kept.set(key, (value = create(graph, { profile, gradeLimit, allowFerrata, allowGlacier, day })));
    }
    return value;
  };
}

/** Where profiles meet the search: a traveller's rules as plain costs. */
export const costsFor = perTraveller(createCosts);

/** Landmarks hold only for the costs that they were measured with, so a pack names those. */
export function landmarkKey(profiles: readonly Traveller["profile"][]): string {
  return JSON.stringify(profiles.map((profile) => COST_TABLES[profile]));
}

function createCosts(graph: Graph, traveller: Traveller): ArcCosts {
  const table = COST_TABLES[traveller.profile];
  const key = landmarkKey(LANDMARK_SETS.find(({ profiles }) => profiles.includes(traveller.profile))!.profiles);
  return new ArcCosts(graph, {
    climb: table.climb,
    landmarks: graph.data.landmarks.find((landmarks) => landmarks.key === key),
    factorOf: (kind, direction) => {
      const facts = graph.factsOfKind(kind);
      return exclusionOf(facts, direction, traveller) ? Infinity : costFactor(table, facts);
    },
  });
}
