import { greatest, rollups, sum } from "d3-array";
import type { Segment } from "../contract/efforts";
import type { PlaceType } from "../contract/places";
import { planeDistanceM } from "../geo/plane";
import type { Point } from "../geo/point";
import type { PlaceIndex } from "../places/place-index";
import { textAt } from "../places/text-column";
import type { Graph } from "../routing/graph/graph";
import type { Arc } from "../routing/graph/graph-data";
import { wayTypeOf } from "../routing/plan/describe";
import { chainId, type Chain } from "./chains";

const NAMED_WITHIN_M = 150;
const NEAR_WITHIN_M = 2000;
const NAME_GIVERS: PlaceType[] = ["summit", "hut", "pass", "inn", "viewpoint", "village"];

export function describeSegment(graph: Graph, chain: Chain, places?: PlaceIndex): Segment {
  const { edges, names } = graph.data;
  const lengthOf = (arcs: Chain): number => sum(arcs, (arc) => edges.lengthsCm[arc >> 1]) / 100;
  const mostly = <Value>(of: (arc: Arc) => Value): Value => greatest(rollups(chain, lengthOf, of), ([, m]) => m)![0];
  const startOf = (arc: Arc): Point => {
    const { lat, lon } = graph.pointAt(edges.points[arc]!);
    return { lat, lon };
  };
  const [fromJunction, toJunction] = [startOf(chain[0]!), startOf(chain[chain.length - 1]! ^ 1)];
  const [fromName, toName] = [nameAt(places, fromJunction, toJunction), nameAt(places, toJunction, fromJunction)];

  return {
    id: chainId(graph, chain),
    fromJunction,
    toJunction,
    lengthM: lengthOf(chain),
    gainM: sum(chain, (arc) => edges.ascentsDm[arc]) / 10,
    lossM: sum(chain, (arc) => edges.ascentsDm[arc ^ 1]) / 10,
    wayType: mostly((arc) => wayTypeOf(graph.factsOf(arc >> 1).way)),
    wayName:
      textAt(
        names,
        mostly((arc) => edges.names[arc & ~1]!),
      ) || null,
    fromName,
    toName,
    nearName: (fromName ?? toName) ? null : nameBetween(places, fromJunction, toJunction),
  };
}

function nameBetween(places: PlaceIndex | undefined, from: Point, to: Point): string | null {
  const middle = { lat: (from.lat + to.lat) / 2, lon: (from.lon + to.lon) / 2 };
  return places?.near(middle, NEAR_WITHIN_M, { types: NAME_GIVERS }).find(({ name }) => name)?.name ?? null;
}

/** A place names only the end that is nearer to it. */
function nameAt(places: PlaceIndex | undefined, end: Point, otherEnd: Point): string | null {
  const near = places?.near(end, NAMED_WITHIN_M, { types: NAME_GIVERS });
  return (
    near?.find((place) => place.name && planeDistanceM(place, end) < planeDistanceM(place, otherEnd))?.name ?? null
  );
}
