import type { Tags } from "../../map/tags";
import type { Access, EdgeFacts } from "../edge-facts";
import { readAccess } from "./access";
import { byValue } from "./values";

export type Barrier = Pick<EdgeFacts, "foot" | "bike">;

const STOPS = byValue({
  everyone: "wall retaining_wall",
  bikes: "stile turnstile full-height_turnstile kissing_gate fence",
});

/** Undefined for a node that stops nobody, such as a plain gate or a ford. */
export function readBarrier(tags: Tags): Barrier | undefined {
  if (tags.barrier === undefined) return undefined;
  const stops = STOPS.get(tags.barrier);
  const locked: Access["ban"] = tags.locked === "yes" ? "private" : undefined;
  const foot = readAccess(tags, "foot", stops === "everyone" ? "banned" : locked);
  const bike = readAccess(tags, "bike", stops ? "banned" : locked);
  return [foot, bike].some(({ ban, conditions }) => ban ?? conditions) ? { foot, bike } : undefined;
}
