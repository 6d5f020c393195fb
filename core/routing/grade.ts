/** The Alpine hiking scale of the Swiss Alpine Club, easiest first. */
export const GRADES = ["T1", "T2", "T3", "T4", "T5", "T6"] as const;
export type Grade = (typeof GRADES)[number];

export const DEFAULT_GRADE_LIMIT: Grade = "T3";

/** 1 to 6, and 0 for ungraded: the form in which packs and tiles hold a grade. */
export function gradeRank(grade: Grade | null): number {
  return grade === null ? 0 : GRADES.indexOf(grade) + 1;
}

export function gradeOfRank(rank: number): Grade | null {
  return GRADES[rank - 1] ?? null;
}
