import { quickselect, range } from "d3-array";
import KDBush from "kdbush";
import { PLACE_TYPES, type PlaceSummary, type PlaceType } from "../contract/places";
import { boundsContain, boundsOf, growBounds, type Bounds } from "../geo/bounds";
import { planeDistanceM } from "../geo/plane";
import type { Point } from "../geo/point";
import { gradeOfRank, gradeRank } from "../routing/grade";
import { packTexts, textAt, type TextColumn } from "./text-column";

const GRADE_IS_MINIMUM = 1;
const UNTESTED = 2;
const UNSTAFFED = 4;
const FIRST_RADIUS_M = 2_000;

export interface PlaceIndexData {
  ids: TextColumn;
  names: TextColumn;
  types: Uint8Array;
  lats: Float64Array;
  lons: Float64Array;
  /** NaN where unknown. */
  eles: Float32Array;
  grades: Uint8Array;
  flags: Uint8Array;
  tree: Uint8Array;
}

export function buildPlaceIndex(places: readonly PlaceSummary[]): PlaceIndexData {
  const tree = new KDBush(places.length);
  for (const { lat, lon } of places) tree.add(lon, lat);
  return {
    ids: packTexts(places.map(({ id }) => id)),
    names: packTexts(places.map(({ name }) => name)),
    types: Uint8Array.from(places, ({ type }) => PLACE_TYPES.indexOf(type)),
    lats: Float64Array.from(places, ({ lat }) => lat),
    lons: Float64Array.from(places, ({ lon }) => lon),
    eles: Float32Array.from(places, ({ ele }) => ele ?? NaN),
    grades: Uint8Array.from(places, ({ grade }) => gradeRank(grade)),
    flags: Uint8Array.from(
      places,
      ({ gradeIsMinimum, untested, unstaffed }) =>
        (gradeIsMinimum ? GRADE_IS_MINIMUM : 0) | (untested ? UNTESTED : 0) | (unstaffed ? UNSTAFFED : 0),
    ),
    tree: new Uint8Array(tree.finish().data),
  };
}

export interface NearOptions {
  types?: readonly PlaceType[];
  /** Only places that have a mapped approach. */
  isGraded?: true;
  within?: Bounds;
  limit?: number;
}

type FindWithin = (bounds: Bounds) => number[];

/** Every place by position, for engines that cannot wait for a query. A place is known by its index. */
export class PlaceIndex {
  readonly count: number;
  private readonly tree: KDBush;
  private readonly findersByType = new Map<PlaceType, FindWithin>();

  constructor(private readonly data: PlaceIndexData) {
    this.count = data.types.length;
    this.tree = KDBush.from(data.tree.buffer);
  }

  idAt(index: number): string {
    return textAt(this.data.ids, index);
  }

  typeAt(index: number): PlaceType {
    return PLACE_TYPES[this.data.types[index]!]!;
  }

  pointAt(index: number): Point {
    return { lat: this.data.lats[index]!, lon: this.data.lons[index]! };
  }

  at(index: number): PlaceSummary {
    const ele = this.data.eles[index]!;
    const flags = this.data.flags[index]!;
    return {
      id: this.idAt(index),
      type: this.typeAt(index),
      name: textAt(this.data.names, index),
      ...this.pointAt(index),
      ele: Number.isNaN(ele) ? null : ele,
      grade: gradeOfRank(this.data.grades[index]!),
      gradeIsMinimum: (flags & GRADE_IS_MINIMUM) !== 0,
      untested: (flags & UNTESTED) !== 0,
      unstaffed: (flags & UNSTAFFED) !== 0,
    };
  }

  indexesWithin(bounds: Bounds, types?: readonly PlaceType[]): number[] {
    if (!types) return this.tree.range(...bounds);
    return ([] as number[]).concat(...types.map((type) => this.finderOf(type)(bounds)));
  }

  /** Lists nothing, so that a view of half a million stops costs a millisecond or two. */
  countWithin([west, south, east, north]: Bounds, type: PlaceType): number {
    const { types, lats, lons } = this.data;
    const code = PLACE_TYPES.indexOf(type);
    let count = 0;
    for (let index = 0; index < types.length; index++) {
      if (types[index] !== code || lats[index]! < south || lats[index]! > north) continue;
      if (lons[index]! >= west && lons[index]! <= east) count++;
    }
    return count;
  }

  /** Nearest first. */
  indexesNear(
    point: Point,
    radiusM: number,
    { types, isGraded, within, limit = Infinity }: NearOptions = {},
  ): number[] {
    const isWanted = (index: number): boolean =>
      (!isGraded || this.data.grades[index]! > 0) && (!within || boundsContain(within, this.pointAt(index)));
    // The circle grows until it holds enough, so a wide radius costs nothing where places are dense.
    for (let reachM = limit === Infinity ? radiusM : FIRST_RADIUS_M; ; reachM *= 2) {
      const withinM = Math.min(reachM, radiusM);
      const indexes = this.indexesWithin(growBounds(boundsOf([point]), withinM), types).filter(isWanted);
      const distancesM = indexes.map((index) => planeDistanceM(point, this.pointAt(index)));
      const cutOffM = indexes.length > limit ? quickselect(distancesM.slice(), limit)[limit]! : Infinity;
      if (cutOffM > withinM && withinM < radiusM) continue;
      return range(indexes.length)
        .filter((at) => distancesM[at]! <= Math.min(cutOffM, withinM))
        .sort((a, b) => distancesM[a]! - distancesM[b]! || indexes[a]! - indexes[b]!)
        .slice(0, limit)
        .map((at) => indexes[at]!);
    }
  }

  /** Nearest first. */
  near(point: Point, radiusM: number, options?: NearOptions): PlaceSummary[] {
    return this.indexesNear(point, radiusM, options).map((index) => this.at(index));
  }

  /** The name of the nearest place that has one. */
  nameNear(point: Point, radiusM: number): string | null {
    return this.near(point, radiusM).find(({ name }) => name)?.name ?? null;
  }

  /** Each type gets a tree of its own when first asked for, or a wide search for huts would visit every spring. */
  private finderOf(type: PlaceType): FindWithin {
    if (!this.findersByType.has(type)) this.findersByType.set(type, this.buildFinder(PLACE_TYPES.indexOf(type)));
    return this.findersByType.get(type)!;
  }

  private buildFinder(code: number): FindWithin {
    const { types, lats, lons } = this.data;
    if (types.every((each) => each === code)) return (bounds) => this.indexesWithin(bounds);
    const indexes: number[] = [];
    for (let index = types.indexOf(code); index >= 0; index = types.indexOf(code, index + 1)) indexes.push(index);
    const tree = new KDBush(indexes.length);
    for (const index of indexes) tree.add(lons[index]!, lats[index]!);
    tree.finish();
    return (bounds) => tree.range(...bounds).map((position) => indexes[position]!);
  }
}
