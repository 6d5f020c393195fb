import { MAX_ACTIVITY_NAME_LENGTH, type ActivitySummary, type PassedSummit } from "../contract/activities";
import { oneLine } from "../text/one-line";
import { SPORT_TITLES } from "./sports";

const SUMMITS_NAMED = 2;

type NameParts = Pick<ActivitySummary, "summits" | "locality" | "sport"> & { givenName: string | null };

export function highestSummits(summits: readonly PassedSummit[]): PassedSummit[] {
  return [...summits].sort((a, b) => (b.ele ?? 0) - (a.ele ?? 0)).slice(0, SUMMITS_NAMED);
}

/** The name that the user or the file gave, else its highest summits, else its place. */
export function nameOf({
  givenName,
  summits,
  locality,
  sport,
}: NameParts): Pick<ActivitySummary, "name" | "isUnnamed"> {
  const name =
    givenName ||
    highestSummits(summits)
      .map((summit) => summit.name)
      .join(" & ") ||
    locality;
  return { name: oneLine(name || SPORT_TITLES[sport], MAX_ACTIVITY_NAME_LENGTH), isUnnamed: !name };
}
