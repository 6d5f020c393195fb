// A cost in 16 bits: 12 for its leading digits, and 4 for how far they are shifted. It loses under 0.05 %.
const DIGIT_BITS = 12;
const MAX_DIGITS = (1 << DIGIT_BITS) - 1;
const NO_WAY = 0xffff;
const MAX_COST = fromShortCost(NO_WAY - 1);

/** Rounds down, so that a lower bound stays one. */
export function toShortCost(cost: number): number {
  if (cost === Infinity) return NO_WAY;
  const whole = Math.min(cost, MAX_COST);
  const shift = Math.max(0, 32 - DIGIT_BITS - Math.clz32(whole));
  return (shift << DIGIT_BITS) | (whole >> shift);
}

export function fromShortCost(short: number): number {
  return short === NO_WAY ? Infinity : (short & MAX_DIGITS) << (short >> DIGIT_BITS);
}
