import type { Point } from "../geo/point";
import type { PlaceIndex } from "../places/place-index";

const CELLS_PER_DEGREE = 20;
const AROUND = [-1, 0, 1];

const cellOf = (degrees: number): number => Math.floor(degrees * CELLS_PER_DEGREE);
const keyOf = (row: number, column: number): number => row * 360 * CELLS_PER_DEGREE + column;

/** The land round the stations that have been reached, in cells of about 5 km. */
export class Catchment {
  /** In the stations' own cells. */
  private summitCount = 0;
  private readonly served = new Set<number>();
  private readonly covered = new Set<number>();

  constructor(
    private readonly places: PlaceIndex,
    private readonly enoughSummits: number,
  ) {}

  get isFull(): boolean {
    return this.summitCount >= this.enoughSummits;
  }

  add({ lat, lon }: Point): void {
    const [row, column] = [cellOf(lat), cellOf(lon)];
    if (this.served.has(keyOf(row, column))) return;
    this.served.add(keyOf(row, column));
    for (const north of AROUND) for (const east of AROUND) this.covered.add(keyOf(row + north, column + east));
    const [south, west, size] = [row / CELLS_PER_DEGREE, column / CELLS_PER_DEGREE, 1 / CELLS_PER_DEGREE];
    this.summitCount += this.places.indexesWithin([west, south, west + size, south + size], ["summit"]).length;
  }

  contains(lat: number, lon: number): boolean {
    return this.covered.has(keyOf(cellOf(lat), cellOf(lon)));
  }
}
