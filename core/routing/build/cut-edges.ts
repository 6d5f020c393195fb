import { packTexts } from "../../places/text-column";
import { isRoad } from "../edge-facts";
import { UNITS_PER_DEGREE, type Network } from "../graph/graph-data";
import { Column } from "./column";
import type { Glaciers } from "./glaciers";
import { BESIDE_BARRIER, type WayStore } from "./way-store";

/** Cuts ways where they meet, at barriers, and at the last point before the ice. Heights are left at zero. */
export function cutEdges(store: WayStore, glaciers: Glaciers): Network {
  const [lats, lons, nodes] = [store.lats.take(), store.lons.take(), store.pointNodes.take()];
  const stepsCm = store.stepsCm.take();
  const [wayIds, wayKinds, wayNames] = [store.ways.ids.take(), store.ways.kinds.take(), store.ways.names.take()];
  const junctionAt = store.takeJunctions();
  const edges = {
    junctions: new Column(Uint32Array),
    points: new Column(Uint32Array),
    lengthsCm: new Column(Uint32Array),
    kinds: new Column(Uint32Array),
    names: new Column(Uint32Array),
    wayIds: new Column(Float64Array),
  };
  const degrees = (values: Int32Array, index: number): number => values[index]! / UNITS_PER_DEGREE;
  const stepsOnIce = (index: number): boolean =>
    glaciers.touch(degrees(lons, index), degrees(lats, index), degrees(lons, index + 1), degrees(lats, index + 1));

  let first = 0;
  store.ways.lastPoints.take().forEach((last, way) => {
    const facts = store.kinds.factsOf(wayKinds[way]!);
    const mayBeOnIce = !isRoad(facts.way) && !facts.tunnel && !facts.bridge;
    let junction = junctionAt(nodes[first]!);
    let isOnIce = mayBeOnIce && stepsOnIce(first);
    let lengthCm = 0;
    for (let point = first + 1; point <= last; point++) {
      lengthCm += stepsCm[point]!;
      const goesOnIce = mayBeOnIce && point < last && stepsOnIce(point);
      let next = junctionAt(nodes[point]!);
      if (next < 0 && (nodes[point] === BESIDE_BARRIER || goesOnIce !== isOnIce)) next = store.junctionIds.push(0);
      if (next < 0) continue;

      const barrier = store.barriersByNode.get(nodes[first]!) ?? store.barriersByNode.get(nodes[point]!);
      const kind = barrier ? store.kinds.kindOf({ ...facts, ...barrier }) : wayKinds[way]!;
      edges.kinds.push(isOnIce ? store.kinds.withFlag(kind, "glacier") : kind);
      edges.junctions.push(junction);
      edges.junctions.push(next);
      edges.points.push(first);
      edges.points.push(point);
      edges.names.push(wayNames[2 * way]!);
      edges.names.push(wayNames[2 * way + 1]!);
      edges.lengthsCm.push(lengthCm);
      edges.wayIds.push(wayIds[way]!);
      [first, junction, isOnIce, lengthCm] = [point, next, goesOnIce, 0];
    }
    first = last + 1;
  });

  return {
    points: { lats, lons, stepsCm, heights: new Uint16Array(lats.length) },
    edges: {
      junctions: edges.junctions.values(),
      points: edges.points.values(),
      ascentsDm: new Uint32Array(edges.points.length),
      lengthsCm: edges.lengthsCm.values(),
      kinds: edges.kinds.values(),
      names: edges.names.values(),
      wayIds: edges.wayIds.values(),
    },
    junctionIds: store.junctionIds.take(),
    kinds: packTexts(store.kinds.texts.keys()),
    names: packTexts(store.names.keys()),
  };
}
