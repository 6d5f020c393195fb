const GROUPED = /^\d{1,3}([.,'’\s]\d{3})+$/;
const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Reads "4,5" like "4.5". Where no decimals are expected, "1,200" and "1.200" are both twelve hundred. NaN for anything else. */
export function readTypedNumber(typed: string, decimals: number): number {
  const text = typed.trim();
  if (decimals === 0 && GROUPED.test(text)) return Number(text.replace(/\D/g, ""));
  return DECIMAL.test(text) ? Number(text.replace(",", ".")) : NaN;
}
