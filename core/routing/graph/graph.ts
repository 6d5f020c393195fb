import Flatbush from "flatbush";
import { boundsOverlap, type Bounds } from "../../geo/bounds";
import type { Point3 } from "../../geo/point";
import { textAt } from "../../places/text-column";
import type { Direction, EdgeFacts } from "../edge-facts";
import { boundsOfEdges, EDGES_PER_BOX } from "./edge-bounds";
import { HEIGHT_FLOOR_DM, UNITS_PER_DEGREE, type Arc, type Edge, type GraphData, type Junction } from "./graph-data";

/** The trail graph of a region, or a cut-out of one. */
export class Graph {
  readonly edgeCount: number;
  readonly junctionCount: number;
  private readonly tree: Flatbush | undefined;
  private readonly facts = new Map<number, EdgeFacts>();

  constructor(readonly data: GraphData) {
    this.edgeCount = data.edges.kinds.length;
    this.junctionCount = data.junctionIds.length;
    if (this.edgeCount > 0) this.tree = Flatbush.from(data.tree.buffer, data.tree.byteOffset);
  }

  factsOfKind(kind: number): EdgeFacts {
    let facts = this.facts.get(kind);
    if (!facts) this.facts.set(kind, (facts = JSON.parse(textAt(this.data.kinds, kind)) as EdgeFacts));
    return facts;
  }

  factsOf(edge: Edge): EdgeFacts {
    return this.factsOfKind(this.data.edges.kinds[edge]!);
  }

  /** Every arc that leaves the junction, whoever may use it. */
  arcsFrom(junction: Junction): Uint32Array {
    const { arcs, firstArcs } = this.data;
    return arcs.subarray(firstArcs[junction], firstArcs[junction + 1]);
  }

  startOf(arc: Arc): Junction {
    return this.data.edges.junctions[arc]!;
  }

  endOf(arc: Arc): Junction {
    return this.data.edges.junctions[arc ^ 1]!;
  }

  pointAt(index: number): Point3 {
    const { lats, lons, heights } = this.data.points;
    return fromStored(lats[index]!, lons[index]!, heights[index]!);
  }

  /** The edges whose boxes touch the bounds. */
  edgesWithin(bounds: Bounds): Edge[] {
    const units = inUnits(bounds);
    const edges: Edge[] = [];
    for (const box of this.tree?.search(...units) ?? []) this.addEdgesWithin(units, box, edges);
    return edges;
  }

  hasEdgesWithin(bounds: Bounds): boolean {
    const units = inUnits(bounds);
    return this.tree?.collides(...units, (box) => this.addEdgesWithin(units, box, []).length > 0) ?? false;
  }

  private addEdgesWithin(units: Bounds, box: number, edges: Edge[]): Edge[] {
    for (let edge = box * EDGES_PER_BOX; edge < Math.min(this.edgeCount, (box + 1) * EDGES_PER_BOX); edge++) {
      if (boundsOverlap(boundsOfEdges(this.data, edge, edge + 1), units)) edges.push(edge);
    }
    return edges;
  }
}

export function directionOf(arc: Arc): Direction {
  return arc & 1 ? "backward" : "forward";
}

export function fromStored(lat: number, lon: number, height: number): Point3 {
  return { lat: lat / UNITS_PER_DEGREE, lon: lon / UNITS_PER_DEGREE, ele: (height + HEIGHT_FLOOR_DM) / 10 };
}

/** Makes a value once for each graph, and lets it go with the graph. */
export function perGraph<Value>(create: (graph: Graph) => Value): (graph: Graph) => Value {
  const values = new WeakMap<Graph, Value>();
  return (graph) => {
    if (!values.has(graph)) values.set(graph, create(graph));
    return values.get(graph)!;
  };
}

function inUnits([west, south, east, north]: Bounds): Bounds {
  return [west * UNITS_PER_DEGREE, south * UNITS_PER_DEGREE, east * UNITS_PER_DEGREE, north * UNITS_PER_DEGREE];
}
