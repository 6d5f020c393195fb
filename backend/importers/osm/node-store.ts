import type { IdIndex } from "./id-index";
import type { IdRoll } from "./id-roll";
import type { Coordinates } from "./osm-consumer";
import { UNITS_PER_DEGREE } from "./pbf-block";

/** The positions of all nodes, in ten bytes each. */
export class NodeStore {
  readonly index: IdIndex;
  private readonly superseded: Uint8Array;
  /** Longitude and latitude. */
  private readonly units: Int32Array;
  private copy = 0;

  constructor(roll: IdRoll) {
    this.superseded = new Uint8Array(roll.copies);
    this.index = roll.sorted((loser) => (this.superseded[loser] = 1));
    this.units = new Int32Array(2 * this.index.size);
  }

  /** Takes each copy in the order of the survey, and returns whether it is the one that counts. */
  place(id: number, lat: number, lon: number): boolean {
    if (this.superseded[this.copy++]) return false;
    const index = this.index.indexOf(id);
    this.units[2 * index] = lon;
    this.units[2 * index + 1] = lat;
    return true;
  }

  coordinatesOf(indexes: readonly number[]): Coordinates {
    const coordinates = new Float64Array(2 * indexes.length);
    for (let at = 0; at < indexes.length; at++) {
      coordinates[2 * at] = this.units[2 * indexes[at]!]! / UNITS_PER_DEGREE;
      coordinates[2 * at + 1] = this.units[2 * indexes[at]! + 1]! / UNITS_PER_DEGREE;
    }
    return coordinates;
  }
}
