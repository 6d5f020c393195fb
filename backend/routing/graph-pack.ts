import { Graph } from "@gratweg/core/routing/graph/graph";
import type { GraphData } from "@gratweg/core/routing/graph/graph-data";
import type { PackKind } from "../packs/packs";

export const graphPack: PackKind<GraphData, Graph> = {
  name: "graph",
  title: "map",
  format: 2,
  open: (data) => new Graph(data),
};
