const FIRST_CAPACITY = 4096;
/** What a thread keeps between searches, so that one long search does not hold its memory for good. */
const KEPT_CAPACITY = 1 << 18;

/** Numbers the keys of one search in the order in which it met them. */
export type Label = number;

/**
 * A hash table whose size follows the search and not the graph, and which is emptied at no cost: a slot counts only if
 * its key points back at it (Briggs and Torczon's sparse set). A `Map` takes several times as long.
 */
export class Numbering {
  count = 0;
  capacity = FIRST_CAPACITY;
  private keys = new Int32Array(FIRST_CAPACITY);
  /** By a key's low bits, which keeps neighbours together in the cache: the latest label with them. */
  private slots = new Int32Array(FIRST_CAPACITY);
  /** By label: the one before it in its slot. */
  private earlier = new Int32Array(FIRST_CAPACITY);

  /** `onResize` lets the owner keep its arrays by label in step. */
  constructor(private readonly onResize: (capacity: number) => void) {}

  clear(): void {
    this.count = 0;
    if (this.capacity > KEPT_CAPACITY) this.resize(KEPT_CAPACITY);
  }

  /** -1 for a key that has not been added. */
  labelOf(key: number): Label {
    let label = this.latestBeside(key);
    while (label >= 0 && this.keys[label] !== key) label = this.earlier[label]!;
    return label;
  }

  keyOf(label: Label): number {
    return this.keys[label]!;
  }

  add(key: number): Label {
    if (this.count === this.capacity) this.resize(2 * this.count);
    const label = this.count;
    this.earlier[label] = this.latestBeside(key);
    this.keys[label] = key;
    this.slots[key & (this.capacity - 1)] = label;
    return this.count++;
  }

  private latestBeside(key: number): Label {
    const mask = this.capacity - 1;
    const label = this.slots[key & mask]!;
    return label < this.count && ((this.keys[label]! ^ key) & mask) === 0 ? label : -1;
  }

  private resize(capacity: number): void {
    const keys = this.keys.subarray(0, this.count);
    this.capacity = capacity;
    this.keys = new Int32Array(capacity);
    this.slots = new Int32Array(capacity);
    this.earlier = new Int32Array(capacity);
    this.count = 0;
    for (const key of keys) this.add(key);
    this.onResize(capacity);
  }
}

/** A copy of another length. */
export function resized<Values extends Uint8Array | Int32Array | Float64Array>(values: Values, length: number): Values {
  const copy = new (values.constructor as new (length: number) => Values)(length);
  copy.set(values.subarray(0, length));
  return copy;
}
