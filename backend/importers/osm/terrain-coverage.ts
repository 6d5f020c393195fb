import { boundsContain, type Bounds } from "@gratweg/core/geo/bounds";
import type { Terrain } from "@gratweg/core/terrain/terrain";
import { hgtTileName } from "../terrain/hgt";
import { UNITS_PER_DEGREE } from "./pbf-block";
import type { PbfNodes } from "./pbf-elements";

const SAMPLES_PER_GROUP = 100;
const MAX_TILES_NAMED = 100;

interface Tally {
  sampled: number;
  missing: number;
  tiles: Set<string>;
}

/** Estimates how much of an extract has no terrain under it. */
export class TerrainCoverage {
  private readonly inside: Tally = { sampled: 0, missing: 0, tiles: new Set() };
  private readonly outside: Tally = { sampled: 0, missing: 0, tiles: new Set() };

  constructor(
    private readonly terrain: Terrain,
    private readonly bounds: Bounds | undefined,
  ) {}

  sample({ lats, lons }: PbfNodes): void {
    const stride = Math.ceil(lats.length / SAMPLES_PER_GROUP);
    for (let index = 0; index < lats.length; index += stride) {
      const point = { lat: lats[index]! / UNITS_PER_DEGREE, lon: lons[index]! / UNITS_PER_DEGREE };
      const tally = this.bounds && boundsContain(this.bounds, point) ? this.inside : this.outside;
      tally.sampled++;
      if (!Number.isNaN(this.terrain.heightAt(point.lat, point.lon))) continue;
      tally.missing++;
      tally.tiles.add(hgtTileName(point));
    }
  }

  get missingShare(): number {
    return this.tally.missing / Math.max(1, this.tally.sampled);
  }

  /** Such as "N46E009, N47E009". */
  get missingTiles(): string {
    const names = [...this.tally.tiles].sort();
    return names.slice(0, MAX_TILES_NAMED).join(", ") + (names.length > MAX_TILES_NAMED ? " and more" : "");
  }

  /** Power lines and borders reach far beyond an extract's stated bounds, and need no terrain there. */
  private get tally(): Tally {
    return this.inside.sampled > 0 ? this.inside : this.outside;
  }
}
