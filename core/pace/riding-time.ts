import type { BikeLevel, Surface } from "../contract/planning";
import type { Extent } from "./climb";
import type { BikeProfile } from "./pace";

const LEVEL_FACTORS: Record<BikeLevel, number> = { amateur: 1.3, hobby: 1, pro: 0.8 };

/** A hobby rider's values. Climbing adds to the time for the distance, and the speeds allow for the descents. */
const BIKES: Record<BikeProfile, { climbRateMh: number; speedKmh: Record<Surface, number> }> = {
  road: { climbRateMh: 950, speedKmh: { paved: 27, gravel: 15, ground: 10, rock: 6, ice: 5, unknown: 15 } },
  gravel: { climbRateMh: 850, speedKmh: { paved: 23, gravel: 18, ground: 13, rock: 7, ice: 5, unknown: 16 } },
  mtb: { climbRateMh: 750, speedKmh: { paved: 20, gravel: 16, ground: 12, rock: 8, ice: 5, unknown: 13 } },
  ebike: { climbRateMh: 1800, speedKmh: { paved: 23, gravel: 19, ground: 14, rock: 8, ice: 5, unknown: 17 } },
};

export function ridingMinutes(extent: Extent, surface: Surface, bike: BikeProfile, level: BikeLevel): number {
  const { speedKmh, climbRateMh } = BIKES[bike];
  return 60 * (extent.distanceM / 1000 / speedKmh[surface] + extent.ascentM / climbRateMh) * LEVEL_FACTORS[level];
}
