import type { Activity, PublicActivity } from "@gratweg/core/contract/activities";
import type { Course } from "@/hooks/activities/useCourse";

export interface ActivityProps {
  activity: Activity | PublicActivity;
  course: Course;
}

export function isOwn(activity: Activity | PublicActivity): activity is Activity {
  return "ownerId" in activity;
}
