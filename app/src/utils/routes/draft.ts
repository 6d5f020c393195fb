import { savedJourneysSchema } from "@gratweg/core/contract/journeys";
import {
  gradeSchema,
  profileSchema,
  routeOptionsSchema,
  routeWaypointSchema,
  type PlanRequest,
  type RouteFix,
} from "@gratweg/core/contract/planning";
import type { RouteContent } from "@gratweg/core/contract/saved-routes";
import type { Grade } from "@gratweg/core/routing/grade";
import { bareWaypoint } from "@gratweg/core/routing/plan/splice";
import { z } from "zod";

const waypointSchema = routeWaypointSchema.extend({ name: z.string().optional() });
export type Waypoint = z.infer<typeof waypointSchema>;

export const draftSchema = z.object({
  profile: profileSchema,
  /** Where the user asked for them. Their snapped places are the plan's, and change with the profile. */
  waypoints: z.array(waypointSchema),
  /** Grade limit and rider level are the user's usual ones until they are chosen for this route. */
  options: routeOptionsSchema.extend({ gradeLimit: gradeSchema.optional() }),
  journeys: savedJourneysSchema.optional(),
  /** The saved route or the file that is being edited. A track has a line that the router would not find again. */
  source: z
    .object({
      name: z.string(),
      routeId: z.string().optional(),
      contentVersion: z.string().optional(),
      isTrack: z.boolean().optional(),
    })
    .optional(),
});
export type Draft = z.infer<typeof draftSchema>;

export const EMPTY_DRAFT: Draft = draftSchema.parse({ profile: "hike", waypoints: [], options: {} });

/** Only the profile carries over: consent to a ferrata or a harder grade holds for one tour. */
export function freshDraft({ profile }: Draft): Draft {
  return { ...EMPTY_DRAFT, profile };
}

export function draftOfPlan({ profile, waypoints, options, journeys }: RouteContent, source: Draft["source"]): Draft {
  return { profile, waypoints, options, journeys, source };
}

export function withOptions(draft: Draft, options: Partial<Draft["options"]>): Draft {
  return { ...draft, options: { ...draft.options, ...options } };
}

export function withFix(draft: Draft, { profile = draft.profile, ...options }: RouteFix): Draft {
  return withOptions({ ...draft, profile }, options);
}

/** Holds only what decides the path. Pace, level and breaks are applied on the device, at once and offline too. */
export function requestOf({ profile, waypoints, options }: Draft, usualLimit: Grade): PlanRequest {
  const { bikeLevel, gradeLimit = usualLimit, ...pathOptions } = options;
  const points = waypoints.map((waypoint) => bareWaypoint(waypoint));
  return { ...pathOptions, profile, gradeLimit, breaksMin: 0, waypoints: points };
}
