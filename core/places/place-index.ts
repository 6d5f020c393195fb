import KDBush from "kdbush";
import { PLACE_TYPES, type PlaceSummary, type PlaceType } from "../contract/places";
import { boundsOf, growBounds, type Bounds } from "../geo/bounds";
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
  limit?: number;
}

/** Every place by position, for engines that cannot wait for a query. A place is known by its index. */
export class PlaceIndex {
  readonly count: number;
  private readonly tree: KDBush;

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
    const indexes = this.tree.range(...bounds);
    return types ? indexes.filter((index) => types.includes(this.typeAt(index))) : indexes;
  }

  /** Nearest first. */
  indexesNear(point: Point, radiusM: number, { types, limit = Infinity }: NearOptions = {}): number[] {
    // The circle grows until it holds enough, so a wide radius costs nothing where places are dense.
    for (let reachM = limit === Infinity ? radiusM : FIRST_RADIUS_M; ; reachM *= 2) {
      const withinM = Math.min(reachM, radiusM);
      const found = this.indexesWithin(growBounds(boundsOf([point]), withinM), types)
        .map((index) => ({ index, distanceM: planeDistanceM(point, this.pointAt(index)) }))
        .filter(({ distanceM }) => distanceM <= withinM);
      if (found.length < limit && withinM < radiusM) continue;
      found.sort((a, b) => a.distanceM - b.distanceM || a.index - b.index);
      return found.slice(0, limit).map(({ index }) => index);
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
}
