import type { RouteWaypoint } from "@gratweg/core/contract/planning";
import { Refusal } from "@gratweg/core/contract/refusal";
import { MAX_SNAP_M } from "@gratweg/core/routing/plan/snap";
import type { Packs } from "../packs/packs";
import { placesPack } from "../places/places-pack";

/** Refuses a night that is not at its hut. Those of `saved` stand, so that a new map cannot block an old tour. */
export function requireHuts(packs: Packs, waypoints: RouteWaypoint[], saved: RouteWaypoint[] = []): void {
  const places = packs.find(placesPack);
  for (const { night, ...point } of waypoints) {
    if (!night || saved.some((before) => before.night?.placeId === night.placeId)) continue;
    const huts = places?.near(point, MAX_SNAP_M, { types: ["hut"] }) ?? [];
    if (huts.some(({ id }) => id === night.placeId)) continue;
    const name = night.name || night.placeId;
    const message = `A stage must end at a hut, and the map has no hut "${name}" there. Move or remove that waypoint.`;
    throw new Refusal(422, "stage_needs_hut", message, { name });
  }
}
