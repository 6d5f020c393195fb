import type { Tags } from "../../map/tags";
import { gradeOfRank, type Grade } from "../grade";

const RANKS = new Map([
  ["strolling", 1],
  ["hiking", 1],
  ["mountain_hiking", 2],
  ["demanding_mountain_hiking", 3],
  ["alpine_hiking", 4],
  ["demanding_alpine_hiking", 5],
  ["difficult_alpine_hiking", 6],
]);

// A bare digit counts too, for ranges such as "T3-4".
const GRADE_WORD = /(?:(?:demanding_|difficult_)?alpine_|(?:demanding_)?mountain_)?hiking|strolling|\d+/g;

// Only at the start, since "Zustieg Klettersteig" is the path to one.
const FERRATA_NAME = /^((v[ií]a[ -])?ferra[td]a|(?!zustieg|abstieg)\S*klettersteig)(?![ -](zustieg|abstieg))\b/i;

/** The mapped grade: the hardest of a list or range, and null for junk. */
export function readGrade(tags: Tags): Grade | null {
  const words = tags.sac_scale?.toLowerCase().replaceAll(" ", "_").match(GRADE_WORD);
  return words ? gradeOfRank(Math.max(...words.map((word) => RANKS.get(word) ?? Number(word)))) : null;
}

export function isFerrata(tags: Tags): boolean {
  const { highway, sport, name = "" } = tags;
  if (highway === "via_ferrata" || sport === "via_ferrata" || tags.via_ferrata_scale !== undefined) return true;
  // Some are mapped as plain steps or an ungraded path, and only their name tells.
  return (highway === "steps" || highway === "path") && FERRATA_NAME.test(name) && readGrade(tags) === null;
}
