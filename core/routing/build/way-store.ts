import { planeDistanceM } from "../../geo/plane";
import type { Point } from "../../geo/point";
import type { Tags } from "../../map/tags";
import { lerp } from "../../math/interpolate";
import { UNITS_PER_DEGREE, type Junction } from "../graph/graph-data";
import { readBarrier, type Barrier } from "../tags/barrier";
import { readName } from "../tags/signed-routes";
import { readWayFacts } from "../tags/way-facts";
import { Catalogue, Kinds } from "./catalogue";
import { Column } from "./column";

/** Longer steps get points between, so that the heights follow the terrain. */
const MAX_STEP_CM = 100_00;
/** No real way has a step this long: its node has been moved by mistake. */
const BROKEN_STEP_M = 100_000;

/** In `pointNodes`: a point that only shapes the way. */
const BETWEEN_NODES = -1;
/** In `pointNodes`: a copy of a barrier's point. The edge of no length between the two carries the barrier's ban. */
export const BESIDE_BARRIER = -2;

const UNSEEN = 0;
const SEEN_ONCE = 1;
const JUNCTION = 2;

export interface MappedWay {
  id: number;
  tags: Tags;
  nodeIds: ArrayLike<number>;
  /** The same nodes, numbered from 0 to `nodeCount`. */
  nodeIndexes: ArrayLike<number>;
  /** Degrees, as lon, lat, lon, lat, … */
  coordinates: ArrayLike<number>;
  routes: readonly Tags[];
}

/** Gathers the ways of a map as they stream by, with no object for each. Nodes must come first. */
export class WayStore {
  readonly kinds = new Kinds();
  readonly names = new Catalogue<string>();
  readonly junctionIds = new Column(Float64Array);
  readonly lats = new Column(Int32Array);
  readonly lons = new Column(Int32Array);
  readonly stepsCm = new Column(Uint16Array);
  readonly pointNodes = new Column(Int32Array);
  readonly ways = {
    ids: new Column(Float64Array),
    kinds: new Column(Uint32Array),
    /** On foot, then by bike. */
    names: new Column(Uint32Array),
    lastPoints: new Column(Uint32Array),
  };
  readonly barriersByNode = new Map<number, Barrier>();
  private readonly barriersById = new Map<number, Barrier>();
  private readonly junctionNodes = new Column(Uint32Array);
  private nodeStates: Uint8Array;

  constructor(
    nodeCount: number,
    private readonly isInAustria: (point: Point) => boolean,
  ) {
    this.nodeStates = new Uint8Array(nodeCount);
  }

  addNode(id: number, tags: Tags): void {
    const barrier = readBarrier(tags);
    if (barrier) this.barriersById.set(id, barrier);
  }

  addWay({ id, tags, nodeIds, nodeIndexes, coordinates, routes }: MappedWay): void {
    const last = nodeIds.length - 1;
    const pointAt = (index: number): Point => ({ lat: coordinates[2 * index + 1]!, lon: coordinates[2 * index]! });
    const facts = readWayFacts(tags, routes, () => this.isInAustria(pointAt(0)) || this.isInAustria(pointAt(last)));
    if (!facts || last < 1) return;
    const stepsM = [0];
    for (let index = 1; index <= last; index++) {
      stepsM.push(planeDistanceM(pointAt(index - 1), pointAt(index)));
    }
    if (!stepsM.every((stepM) => stepM < BROKEN_STEP_M)) return;

    for (let index = 0; index <= last; index++) {
      const node = nodeIndexes[index]!;
      const point = pointAt(index);
      const stepCm = index > 0 ? this.fillStep(pointAt(index - 1), point, Math.round(stepsM[index]! * 100)) : 0;
      const barrier = this.barriersById.get(nodeIds[index]!);
      if (barrier) this.barriersByNode.set(node, barrier);
      if (barrier && index > 0) this.addPoint(point, stepCm, BESIDE_BARRIER);
      this.addPoint(point, barrier ? 0 : stepCm, node);
      if (barrier && index < last) this.addPoint(point, 0, BESIDE_BARRIER);
      this.meetNode(node, nodeIds[index]!, index === 0 || index === last || barrier !== undefined);
    }
    this.ways.ids.push(id);
    this.ways.kinds.push(this.kinds.kindOf(facts));
    this.ways.names.push(this.names.numberOf(readName(tags, routes, "foot")));
    this.ways.names.push(this.names.numberOf(readName(tags, routes, "bike")));
    this.ways.lastPoints.push(this.lats.length - 1);
  }

  /** Ends the gathering. The junction is negative for a node at which no ways meet or end. */
  takeJunctions(): (node: number) => Junction {
    const junctions = new Int32Array(this.nodeStates.length);
    this.junctionNodes.take().forEach((node, junction) => (junctions[node] = junction + 1));
    this.nodeStates = new Uint8Array(0);
    return (node) => (node < 0 ? -1 : junctions[node]! - 1);
  }

  private meetNode(node: number, id: number, isCut: boolean): void {
    const state = this.nodeStates[node]!;
    if (state === UNSEEN && !isCut) this.nodeStates[node] = SEEN_ONCE;
    else if (state !== JUNCTION) {
      this.nodeStates[node] = JUNCTION;
      this.junctionNodes.push(node);
      this.junctionIds.push(id);
    }
  }

  /** Adds the points between two nodes, and returns what is left of the step after them. */
  private fillStep(from: Point, to: Point, stepCm: number): number {
    const parts = Math.ceil(stepCm / MAX_STEP_CM);
    let doneCm = 0;
    for (let part = 1; part < parts; part++) {
      const share = part / parts;
      const partCm = Math.round(stepCm * share) - doneCm;
      this.addPoint({ lat: lerp(from.lat, to.lat, share), lon: lerp(from.lon, to.lon, share) }, partCm, BETWEEN_NODES);
      doneCm += partCm;
    }
    return stepCm - doneCm;
  }

  private addPoint({ lat, lon }: Point, stepCm: number, node: number): void {
    this.lats.push(Math.round(lat * UNITS_PER_DEGREE));
    this.lons.push(Math.round(lon * UNITS_PER_DEGREE));
    this.stepsCm.push(stepCm);
    this.pointNodes.push(node);
  }
}
