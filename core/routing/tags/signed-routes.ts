import { MAX_TAG_LENGTH, type Tags } from "../../map/tags";
import type { Mode } from "./access";
import { byValue, valuesOf } from "./values";

const MODES = byValue<Mode>({ foot: "hiking foot walking", bike: "bicycle mtb" });

/** Those of a way's route relations that are signed on the ground for this mode. */
export function signedRoutes(routes: readonly Tags[], mode: Mode): Tags[] {
  return routes.filter(
    ({ route, state, signposted }) =>
      state !== "proposed" && signposted !== "no" && valuesOf(route).some((value) => MODES.get(value) === mode),
  );
}

/** The way's own name or number, or else that of a signed route along it. Empty for none. */
export function readName(tags: Tags, routes: readonly Tags[], mode: Mode): string {
  const named = [tags, ...signedRoutes(routes, mode)].find(({ name, ref }) => name ?? ref);
  return (named?.name ?? named?.ref ?? "").replaceAll("\0", "").slice(0, MAX_TAG_LENGTH).trim();
}
