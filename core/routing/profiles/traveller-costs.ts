import { perGraph, type Graph } from "../graph/graph";
import { ArcCosts } from "../search/arc-costs";
import { factorFor, type Traveller } from "./exclusion";
import { COST_TABLES } from "./profiles";
import { linkCostsFor } from "./yardsticks";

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

function createCosts(graph: Graph, traveller: Traveller): ArcCosts {
  return new ArcCosts(graph, {
    climb: COST_TABLES[traveller.profile].climb,
    bounds: linkCostsFor(graph, traveller),
    factorOf: (kind, direction) => factorFor(graph.factsOfKind(kind), direction, traveller),
  });
}
