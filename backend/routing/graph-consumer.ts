import { buildGraph } from "@gratweg/core/routing/build/build-graph";
import type { Outline } from "@gratweg/core/routing/build/glaciers";
import { WayStore } from "@gratweg/core/routing/build/way-store";
import type { Graph } from "@gratweg/core/routing/graph/graph";
import type { OsmConsumer, OsmImport } from "../importers/osm/osm-consumer";
import { graphPack } from "./graph-pack";

export async function graphConsumer({ run, terrain, nodeCount }: OsmImport): Promise<OsmConsumer> {
  // Austria is a time zone of its own, and these zones follow the mapped borders. Simplified outlines miss whole valleys.
  const { find: zonesAt } = await import("geo-tz/all");
  const store = new WayStore(nodeCount, ({ lat, lon }) => zonesAt(lat, lon).includes("Europe/Vienna"));
  const glaciers: Outline[] = [];
  return {
    node: ({ id, tags }) => store.addNode(id, tags),
    way: (way) => {
      if (way.tags.highway) store.addWay(way);
      else if (way.tags.natural === "glacier") glaciers.push([way.coordinates]);
    },
    multipolygon: ({ tags, polygons, members }) => {
      // A square connects the ways that end on its outline.
      if (tags.highway) for (const member of members) store.addWay({ ...member, tags, routes: [] });
      if (tags.natural === "glacier") glaciers.push(...polygons);
    },
    finish: async () => {
      const progress = (fraction: number): void => run.progress("Building the trail graph", fraction);
      await run.writePack(graphPack, () => buildGraph(store, { terrain, glaciers }, progress));
      return summaryOf(run.packs.require(graphPack));
    },
  };
}

function summaryOf(graph: Graph): string[] {
  const lengthsKm = { covered: 0, offTerrain: 0 };
  graph.data.edges.lengthsCm.forEach((lengthCm, edge) => {
    lengthsKm[graph.factsOf(edge).offTerrain ? "offTerrain" : "covered"] += lengthCm / 100_000;
  });
  const figure = (value: number): string => Math.ceil(value).toLocaleString("en");
  const lines = [`Trail graph: ${figure(lengthsKm.covered)} km of ways in ${figure(graph.edgeCount)} edges`];
  if (lengthsKm.offTerrain > 0) {
    lines.push(`Not routed over, as no terrain file covers them: ${figure(lengthsKm.offTerrain)} km of ways`);
  }
  return lines;
}
