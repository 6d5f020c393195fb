import type { Surface, WayType } from "@gratweg/core/contract/planning";
import type { Grade } from "@gratweg/core/routing/grade";
import { GRADE_COLORS } from "@/constants/theme";

/** The trail marks' colours, darker with each grade, so that neighbours in a bar can be told apart. */
export const GRADE_SHADES: Record<Grade | "ungraded", string> = {
  T1: GRADE_COLORS.T1.fill,
  T2: "#E8605A",
  T3: GRADE_COLORS.T3.fill,
  T4: "#5A9BE8",
  T5: GRADE_COLORS.T5.fill,
  T6: "#3B3F9E",
  ungraded: "#A5ABA6",
};

export const SURFACE_COLORS: Record<Surface, string> = {
  paved: "#5B6870",
  gravel: "#D1B074",
  ground: "#6F9A54",
  rock: "#96705B",
  ice: "#8CCBE6",
  unknown: GRADE_SHADES.ungraded,
};

export const WAY_COLORS: Record<WayType, string> = {
  road: SURFACE_COLORS.paved,
  street: "#93A3AD",
  cycleway: "#3F9C9A",
  track: SURFACE_COLORS.gravel,
  footway: "#B3C98A",
  path: SURFACE_COLORS.ground,
  steps: SURFACE_COLORS.rock,
  ferrata: "#8A56B0",
  lift: "transparent",
  unknown: SURFACE_COLORS.unknown,
};
