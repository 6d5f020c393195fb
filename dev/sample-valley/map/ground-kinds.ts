import type { Tags } from "@gratweg/core/map/tags";
import { ramp } from "../chance";
import { LAKE_DEPTH_M } from "../terrain/lakes";

const HIGHEST_MEADOW_M = 1_750;
const TREE_LINE_M = 1_920;
const GRASS_LINE_M = 2_480;

export interface Site {
  ele: number;
  slope: number;
  /** The slope's fall towards the south. */
  sun: number;
  /** How far it lies below its surroundings. */
  hollowM: number;
  ice: number;
  waterDepthM: number;
  /** These three run from 0 to 1. */
  riverside: number;
  cleared: number;
  built: number;
  /** Chance, from about -1 to 1, and alike for near sites. */
  patch: number;
}

interface GroundKind {
  tags: Tags;
  /** Above 0 where it would lie, and 1 or more well inside it. */
  score: (site: Site) => number;
}

/** The height as plants feel it: lower on sunny slopes, and higher in gullies, which avalanches sweep. */
function feltEle({ ele, sun, hollowM, patch }: Site): number {
  return ele - 90 * sun + 9 * hollowM + 80 * patch;
}

/** Each kind takes only what those before it have left. What none takes is alpine pasture. */
export const GROUND_KINDS: GroundKind[] = [
  { tags: { natural: "glacier" }, score: ({ ice }) => ice / 200 },
  { tags: { landuse: "residential" }, score: ({ built }) => 3 * built - 2 },
  {
    tags: { natural: "bare_rock" },
    score: ({ slope, ele, hollowM }) => 2 * (slope - 1.42 + 0.87 * ramp(ele, 1_500, 3_100)) - hollowM / 50,
  },
  {
    tags: { natural: "wood", leaf_type: "broadleaved" },
    score: ({ riverside, patch, cleared, ele, waterDepthM }) =>
      (4 + 5 * patch) * riverside - 0.3 - cleared - waterDepthM - ramp(ele, 900, 1_500) * 2,
  },
  {
    tags: { landuse: "meadow" },
    score: ({ ele, slope, patch, cleared, waterDepthM }) =>
      Math.min(
        (HIGHEST_MEADOW_M - ele) / 200,
        LAKE_DEPTH_M - waterDepthM,
        3 * (0.3 - slope) + 0.6 * patch + 2 * cleared,
      ),
  },
  {
    tags: { landuse: "forest", leaf_type: "needleleaved" },
    score: (site) => (TREE_LINE_M - feltEle(site)) / 200 - 2 * site.cleared,
  },
  {
    tags: { natural: "scrub" },
    score: (site) => Math.min(-site.patch, (TREE_LINE_M + 190 - feltEle(site)) / 200) - 3 * site.cleared,
  },
  { tags: { natural: "scree" }, score: (site) => (feltEle(site) - GRASS_LINE_M) / 300 + 1.2 * (site.slope - 0.55) },
];
