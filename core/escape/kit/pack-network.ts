import type { PackedNetwork } from "../../contract/escape";
import { packTexts, textAt, type TextColumn } from "../../places/text-column";
import { indexNetwork } from "../../routing/build/index-network";
import { selectEdges } from "../../routing/build/select-edges";
import { Graph } from "../../routing/graph/graph";
import type { Edge } from "../../routing/graph/graph-data";
import { packColumns, unpackColumns } from "./pack-columns";

/** The edges and every way that branches off them, without which no turn could be announced. Nothing is rounded. */
export function packNetwork(graph: Graph, chosen: ReadonlySet<Edge>): PackedNetwork {
  const inOrder = [...chosen].sort((a, b) => a - b);
  const junctions = new Set(inOrder.flatMap((edge) => [graph.startOf(2 * edge), graph.endOf(2 * edge)]));
  const branches = [...junctions].flatMap((junction) => Array.from(graph.arcsFrom(junction), (arc) => arc >> 1));
  // Junctions are numbered as they first come, so those of the chosen edges are the first.
  const { points, edges, kinds, names } = selectEdges(graph.data, [...new Set([...inOrder, ...branches])]);
  return {
    columns: packColumns([
      ...[points.lats, points.lons, points.heights, points.stepsCm],
      ...[edges.junctions, edges.points, edges.ascentsDm, edges.lengthsCm, edges.kinds, edges.names],
    ]),
    kinds: textsOf(kinds),
    names: textsOf(names),
    wholeJunctions: junctions.size,
  };
}

/** OpenStreetMap's ids are left at 0, as routing does not read them. */
export function unpackGraph({ columns, kinds, names }: PackedNetwork): Graph {
  const unpacked = unpackColumns(columns);
  const next = (): number[] => unpacked.shift()!;
  const points = {
    lats: new Int32Array(next()),
    lons: new Int32Array(next()),
    heights: new Uint16Array(next()),
    stepsCm: new Uint16Array(next()),
  };
  const edges = {
    junctions: new Uint32Array(next()),
    points: new Uint32Array(next()),
    ascentsDm: new Uint32Array(next()),
    lengthsCm: new Uint32Array(next()),
    kinds: new Uint32Array(next()),
    names: new Uint32Array(next()),
  };
  return new Graph(
    indexNetwork({
      points,
      edges: { ...edges, wayIds: new Float64Array(edges.kinds.length) },
      junctionIds: new Float64Array(edges.junctions.reduce((count, junction) => Math.max(count, junction + 1), 0)),
      kinds: packTexts(kinds),
      names: packTexts(names),
    }),
  );
}

function textsOf(column: TextColumn): string[] {
  return Array.from({ length: column.starts.length - 1 }, (_, index) => textAt(column, index));
}
