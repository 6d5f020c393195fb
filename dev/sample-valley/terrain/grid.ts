import { SHEET_HEIGHT_M, SHEET_WIDTH_M, TERRAIN_MARGIN_M, type Spot } from "../sheet";

const MARGIN_M = TERRAIN_MARGIN_M;

/** A number for each cell of the sheet and its margin, row by row from the south. */
export class Grid {
  readonly columns: number;
  readonly rows: number;
  readonly values: Float32Array;
  /** What to add to a cell to reach its eight neighbours: the four beside it, then the four at its corners. */
  readonly around: Int32Array;

  constructor(readonly cellM: number) {
    const columns = (SHEET_WIDTH_M + 2 * MARGIN_M) / cellM + 1;
    this.columns = columns;
    this.rows = (SHEET_HEIGHT_M + 2 * MARGIN_M) / cellM + 1;
    this.values = new Float32Array(columns * this.rows);
    this.around = Int32Array.of(1, -1, columns, -columns, columns + 1, columns - 1, 1 - columns, -1 - columns);
  }

  fill(valueAt: (x: number, y: number, cell: number) => number): this {
    const { columns, rows, cellM, values } = this;
    for (let row = 0, cell = 0; row < rows; row++) {
      for (let column = 0; column < columns; column++, cell++) {
        values[cell] = valueAt(column * cellM - MARGIN_M, row * cellM - MARGIN_M, cell);
      }
    }
    return this;
  }

  cellOf({ x, y }: Spot): number {
    return Math.round(this.indexOf(y, this.rows)) * this.columns + Math.round(this.indexOf(x, this.columns));
  }

  spotOf(cell: number): Spot {
    const { columns, cellM } = this;
    return { x: (cell % columns) * cellM - MARGIN_M, y: Math.floor(cell / columns) * cellM - MARGIN_M };
  }

  isAtEdge(cell: number): boolean {
    const { columns, values } = this;
    return cell < columns || cell >= values.length - columns || (cell + 1) % columns < 2;
  }

  /** Bilinear, and level beyond the edges. */
  at(x: number, y: number): number {
    const { columns, values } = this;
    const column = this.indexOf(x, columns);
    const row = this.indexOf(y, this.rows);
    const cell = Math.floor(row) * columns + Math.floor(column);
    const east = column - Math.floor(column);
    const below = values[cell]! * (1 - east) + values[cell + 1]! * east;
    const above = values[cell + columns]! * (1 - east) + values[cell + columns + 1]! * east;
    return below + (above - below) * (row - Math.floor(row));
  }

  forEachNear({ x, y }: Spot, radiusM: number, visit: (cell: number, distanceM: number) => void): void {
    const { columns, rows, cellM } = this;
    const [west, east] = [Math.ceil(this.indexOf(x - radiusM, columns)), Math.ceil(this.indexOf(x + radiusM, columns))];
    const north = Math.ceil(this.indexOf(y + radiusM, rows));
    for (let row = Math.ceil(this.indexOf(y - radiusM, rows)); row <= north; row++) {
      const dy = row * cellM - MARGIN_M - y;
      for (let column = west; column <= east; column++) {
        const dx = column * cellM - MARGIN_M - x;
        const distanceM = Math.sqrt(dx * dx + dy * dy);
        if (distanceM <= radiusM) visit(row * columns + column, distanceM);
      }
    }
  }

  /** Rise over run, in the steepest direction. */
  slopes(): Grid {
    const { columns, cellM, values } = this;
    return new Grid(cellM).fill((_x, _y, cell) => {
      if (this.isAtEdge(cell)) return 0;
      const eastward = values[cell + 1]! - values[cell - 1]!;
      const northward = values[cell + columns]! - values[cell - columns]!;
      return Math.sqrt(eastward * eastward + northward * northward) / (2 * cellM);
    });
  }

  blurred(rounds: number = 1): Grid {
    const blurred = new Grid(this.cellM);
    const { values } = blurred;
    values.set(this.values);
    for (let pass = 0; pass < 2 * rounds; pass++) {
      const step = pass % 2 === 0 ? 1 : this.columns;
      const before = values.slice();
      for (let start = this.columns; start < values.length - this.columns; start += this.columns) {
        for (let cell = start + 1; cell < start + this.columns - 1; cell++) {
          values[cell] = (before[cell - step]! + 2 * before[cell]! + before[cell + step]!) / 4;
        }
      }
    }
    return blurred;
  }

  private indexOf(metres: number, count: number): number {
    return Math.min(Math.max((metres + MARGIN_M) / this.cellM, 0), count - 1.000001);
  }
}
