type NumberArray = Int32Array | Uint32Array | Uint16Array | Uint8Array | Float64Array;

const FIRST_CAPACITY = 1024;
const GROWTH = 1.5;

/** A typed array that grows at its end. */
export class Column<Values extends NumberArray> {
  length = 0;
  private buffer: Values;

  constructor(private readonly ArrayType: new (length: number) => Values) {
    this.buffer = new ArrayType(FIRST_CAPACITY);
  }

  /** Returns the value's index. */
  push(value: number): number {
    if (this.length === this.buffer.length) {
      const larger = new this.ArrayType(Math.ceil(this.length * GROWTH));
      larger.set(this.buffer);
      this.buffer = larger;
    }
    this.buffer[this.length] = value;
    return this.length++;
  }

  /** A view, not a copy. */
  values(): Values {
    return this.buffer.subarray(0, this.length) as Values;
  }

  /** Leaves the column empty, so that the memory is free as soon as the caller is done with it. */
  take(): Values {
    const values = this.values();
    this.buffer = new this.ArrayType(FIRST_CAPACITY);
    this.length = 0;
    return values;
  }
}
