import type { Stretch, WarningKind, WayType } from "../../contract/planning";
import { passageOn } from "../conditions";
import { isRoad, type EdgeFacts, type WayClass } from "../edge-facts";
import type { Graph } from "../graph/graph";
import type { Edge } from "../graph/graph-data";
import { isMarked } from "../profiles/cost-table";
import type { Traveller } from "../profiles/exclusion";
import { COST_TABLES } from "../profiles/profiles";
import { perTraveller } from "../profiles/traveller-costs";

export type Description = Pick<Stretch, "grade" | "surface" | "wayType" | "marked" | "warnings">;

/** How edges read to a traveller. Edges that read alike get the very same object. */
export const describerFor = perTraveller((graph: Graph, traveller: Traveller): ((edge: Edge) => Description) => {
  const byKind = new Map<number, Description>();
  const byText = new Map<string, Description>();
  return (edge) => {
    const kind = graph.data.edges.kinds[edge]!;
    const known = byKind.get(kind);
    if (known) return known;
    const description = describe(graph.factsOfKind(kind), traveller);
    const text = JSON.stringify(description);
    if (!byText.has(text)) byText.set(text, description);
    byKind.set(kind, byText.get(text)!);
    return byText.get(text)!;
  };
});

function describe(facts: EdgeFacts, { profile, day }: Traveller): Description {
  const { mode } = COST_TABLES[profile];
  const applies: Record<WarningKind, boolean | undefined> = {
    ferrata: facts.way === "ferrata",
    glacier: facts.glacier,
    steepUngraded: facts.steepUngraded,
    poorVisibility: facts.poorVisibility,
    pushing: mode === "bike" && facts.pushing,
    restricted: passageOn(facts[mode], day) === "restricted",
  };
  return {
    grade: facts.grade,
    surface: facts.glacier ? "ice" : facts.surface,
    wayType: wayTypeOf(facts.way),
    marked: isMarked(facts, mode),
    warnings: (Object.keys(applies) as WarningKind[]).filter((kind) => applies[kind]),
  };
}

export function wayTypeOf(way: WayClass): WayType {
  if (way === "street" || way === "lane") return "street";
  return isRoad(way) ? "road" : way;
}
