import { boundsOf, type Bounds } from "../geo/bounds";
import { metresPerDegree } from "../geo/plane";
import type { Point } from "../geo/point";
import { clamp } from "../math/interpolate";

const CELLS = { mostAcross: 400, leastM: 150 };
/** Steps from cell to cell are up to 8 % longer than the straight line. */
const STRAIGHTENING = 0.92;

interface Perch {
  point: Point;
  minutes: number;
}

/** For any point, the least of a perch's own minutes plus those of the straight line to it. It is never too high. */
export class CrowFlight {
  private readonly bounds: Bounds;
  private readonly cellsPerDegree: Point;
  private readonly rows: number;
  private readonly columns: number;
  /** Row by row, inside a frame of cells that stay empty. */
  private readonly minutes: Float64Array;

  constructor(perches: readonly Perch[], minutesPerM: number) {
    const [west, south, east, north] = (this.bounds = boundsOf(perches.map(({ point }) => point)));
    const scale = metresPerDegree(Math.max(Math.abs(south), Math.abs(north)));
    const acrossM = Math.max((north - south) * scale.lat, (east - west) * scale.lon);
    const cellM = Math.max(CELLS.leastM, acrossM / CELLS.mostAcross);
    this.cellsPerDegree = { lat: scale.lat / cellM, lon: scale.lon / cellM };
    this.rows = Math.floor((north - south) * this.cellsPerDegree.lat) + 3;
    this.columns = Math.floor((east - west) * this.cellsPerDegree.lon) + 3;
    this.minutes = new Float64Array(this.rows * this.columns).fill(Infinity);

    const stepMin = STRAIGHTENING * cellM * minutesPerM;
    for (const { point, minutes } of perches) {
      const cell = this.cellAt(point.lat, point.lon);
      // Two points can be a cell's diagonal nearer than the middles of their cells.
      this.minutes[cell] = Math.min(this.minutes[cell]!, minutes - Math.SQRT2 * stepMin);
    }
    this.spread(stepMin, 1);
    this.spread(stepMin, -1);
  }

  at(lat: number, lon: number): number {
    return this.minutes[this.cellAt(lat, lon)]!;
  }

  private cellAt(lat: number, lon: number): number {
    const row = clamp(Math.floor((lat - this.bounds[1]) * this.cellsPerDegree.lat), 0, this.rows - 3);
    const column = clamp(Math.floor((lon - this.bounds[0]) * this.cellsPerDegree.lon), 0, this.columns - 3);
    return (row + 1) * this.columns + column + 1;
  }

  /** One of the two passes of a chamfer distance transform: each cell looks at the four neighbours before it. */
  private spread(stepMin: number, direction: 1 | -1): void {
    const { minutes, rows, columns } = this;
    for (let row = 1; row < rows - 1; row++) {
      for (let column = 1; column < columns - 1; column++) {
        const cell = direction > 0 ? row * columns + column : minutes.length - 1 - row * columns - column;
        const behind = cell - direction * columns;
        const straight = Math.min(minutes[cell - direction]!, minutes[behind]!) + stepMin;
        const diagonal = Math.min(minutes[behind - 1]!, minutes[behind + 1]!) + Math.SQRT2 * stepMin;
        minutes[cell] = Math.min(minutes[cell]!, straight, diagonal);
      }
    }
  }
}
