import { coverageSchema, type Coverage, type TimetableNote } from "../contract/transit";
import { dateOf, type Day } from "./transit-day";

/** The timetables that say nothing of a day, unless another edition of the same feed does. */
export function lapsedOn(timetables: readonly TimetableNote[], day: Day): TimetableNote[] {
  const date = dateOf(day);
  const valid = timetables.filter(({ validFrom, validUntil }) => validFrom <= date && date <= validUntil);
  return timetables.filter(({ id }) => !valid.some((edition) => edition.id === id));
}

export function coverageOn(timetables: readonly TimetableNote[], day: Day): Coverage {
  if (timetables.length === 0) return "missing";
  const lapsed = lapsedOn(timetables, day);
  if (lapsed.length === 0) return "covered";
  if (lapsed.length < timetables.length) return "partial";
  return lapsed.some(({ validUntil }) => validUntil < dateOf(day)) ? "expired" : "notYetValid";
}

export function worseCoverage(a: Coverage, b: Coverage): Coverage {
  return coverageSchema.options.indexOf(a) > coverageSchema.options.indexOf(b) ? a : b;
}
