export function lerp(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** The last index whose value is at most `value`, or -1. */
export function lastIndexAtMost(ascending: ArrayLike<number>, value: number): number {
  let low = 0;
  let high = ascending.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (ascending[middle]! <= value) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

/** Reads a piecewise linear curve, which is level beyond its ends. */
export function interpolate(xs: ArrayLike<number>, ys: ArrayLike<number>, x: number): number {
  const index = lastIndexAtMost(xs, x);
  if (index < 0) return ys[0]!;
  if (index === xs.length - 1) return ys[index]!;
  return lerp(ys[index]!, ys[index + 1]!, (x - xs[index]!) / (xs[index + 1]! - xs[index]!));
}
