import { packTexts, textAt, type TextColumn } from "../../places/text-column";
import type { Edge, Network, WholeNumbers } from "../graph/graph-data";
import { Catalogue } from "./catalogue";
import { Column } from "./column";

/** A network of just these edges, in this order, with their junctions, points, kinds and names numbered anew. */
export function selectEdges(network: Network, chosen: ArrayLike<Edge>): Network {
  const { edges, points } = network;
  const byEdge = <Values extends WholeNumbers>(values: WholeNumbers, selected: Values): Values => {
    for (let edge = 0; edge < chosen.length; edge++) selected[edge] = values[chosen[edge]!]!;
    return selected;
  };
  const byArc = (values: WholeNumbers): Uint32Array =>
    new Uint32Array(2 * chosen.length).map((_, arc) => values[2 * chosen[arc >> 1]! + (arc & 1)]!);

  const oldEnds = byArc(edges.points);
  let pointCount = 0;
  const ends = oldEnds.map((end, arc) => (arc & 1 ? (pointCount += end - oldEnds[arc - 1]! + 1) - 1 : pointCount));
  const byPoint = <Values extends Int32Array | Uint16Array>(values: Values, selected: Values): Values => {
    for (let arc = 0, next = 0; arc < oldEnds.length; arc += 2) {
      for (let point = oldEnds[arc]!; point <= oldEnds[arc + 1]!; point++) selected[next++] = values[point]!;
    }
    return selected;
  };

  const junctionIds = new Column(Float64Array);
  const renumbered = new Int32Array(network.junctionIds.length).fill(-1);
  const junctions = byArc(edges.junctions).map((junction) => {
    if (renumbered[junction]! < 0) renumbered[junction] = junctionIds.push(network.junctionIds[junction]!);
    return renumbered[junction]!;
  });
  const kinds = selectTexts(network.kinds, byEdge(edges.kinds, new Uint32Array(chosen.length)));
  const names = selectTexts(network.names, byArc(edges.names));

  return {
    points: {
      lats: byPoint(points.lats, new Int32Array(pointCount)),
      lons: byPoint(points.lons, new Int32Array(pointCount)),
      heights: byPoint(points.heights, new Uint16Array(pointCount)),
      stepsCm: byPoint(points.stepsCm, new Uint16Array(pointCount)),
    },
    edges: {
      junctions,
      points: ends,
      ascentsDm: byArc(edges.ascentsDm),
      lengthsCm: byEdge(edges.lengthsCm, new Uint32Array(chosen.length)),
      kinds: kinds.numbers,
      names: names.numbers,
      wayIds: byEdge(edges.wayIds, new Float64Array(chosen.length)),
    },
    junctionIds: junctionIds.values(),
    kinds: kinds.texts,
    names: names.texts,
  };
}

function selectTexts(texts: TextColumn, used: Uint32Array): { texts: TextColumn; numbers: Uint32Array } {
  const catalogue = new Catalogue<number>();
  const numbers = used.map((old) => catalogue.numberOf(old));
  return { texts: packTexts(catalogue.keys().map((old) => textAt(texts, old))), numbers };
}
