import type { PlanRequest } from "../../contract/planning";
import { tourDayOf } from "../conditions";
import { DEFAULT_GRADE_LIMIT } from "../grade";
import type { Traveller } from "../profiles/exclusion";

/** A request without its waypoints. What it leaves open takes the default. */
export type Wishes = Pick<PlanRequest, "profile"> & Partial<Omit<PlanRequest, "waypoints">>;

export function travellerOf(wishes: Wishes, now: Date): Traveller {
  const { profile, gradeLimit = DEFAULT_GRADE_LIMIT, allowFerrata = false, allowGlacier = false, startAt } = wishes;
  return { profile, gradeLimit, allowFerrata, allowGlacier, day: tourDayOf(startAt ? new Date(startAt) : now) };
}
