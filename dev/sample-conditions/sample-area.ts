import type { Bounds } from "@gratweg/core/geo/bounds";
import type { Terrain } from "@gratweg/core/terrain/terrain";

/** Where and when sample conditions are made up. */
export interface SampleArea {
  bounds: Bounds;
  heightAt: Terrain["heightAt"];
  now: Date;
}
