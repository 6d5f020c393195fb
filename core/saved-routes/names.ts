import { MAX_ROUTE_NAME_LENGTH } from "../contract/saved-routes";
import { oneLine } from "../text/one-line";

/** A valid route name made from any text, which is shortened where it and the suffix would not fit. */
export function nameWithSuffix(text: string, suffix: string): string {
  const start = oneLine(text, MAX_ROUTE_NAME_LENGTH - suffix.length - 1) || "Route";
  return `${start} ${suffix}`.trim();
}
