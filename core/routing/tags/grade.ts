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

/** The mapped grade: the hardest of a list or range, and null for junk. */
export function readGrade(tags: Tags): Grade | null {
  const words = tags.sac_scale?.toLowerCase().replaceAll(" ", "_").match(GRADE_WORD);
  return words ? gradeOfRank(Math.max(...words.map((word) => RANKS.get(word) ?? Number(word)))) : null;
}

export function isFerrata(tags: Tags): boolean {
  return tags.highway === "via_ferrata" || tags.via_ferrata_scale !== undefined;
}
