import { MAX_ROUTE_NAME_LENGTH } from "../contract/saved-routes";

/** A valid route name made from any text, which is shortened where it and the suffix would not fit. */
export function nameWithSuffix(text: string, suffix: string): string {
  const words = text.replace(/[\s\p{Cc}]+/gu, " ").trim() || "Route";
  // Cutting can leave half of an emoji.
  const start = words.slice(0, MAX_ROUTE_NAME_LENGTH - suffix.length - 1).replace(/[\uD800-\uDBFF]$/, "");
  return `${start} ${suffix}`.trim();
}
