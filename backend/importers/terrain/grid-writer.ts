import { rmSync, writeFileSync } from "node:fs";
import { copyFile, link, open } from "node:fs/promises";
import { join } from "node:path";
import { emptyPixels, overlapOf, paintPixels, type Pixels, type PixelWindow } from "../../files/raster";
import { encodeTile, heightsOf, readTile, tilesOver, windowOfTile } from "../../terrain/height-tile";
import { tileFileName, type GridData } from "../../terrain/terrain-data";

/** Changes one grid's tiles in the directory of a pack that is being built. It holds no heights in memory. */
export class GridWriter {
  readonly changedKeys = new Set<number>();
  private readonly keys = new Set<number>();

  constructor(
    readonly grid: GridData,
    private readonly directory: string,
  ) {}

  /** Takes the grid's tiles over from the pack before, and returns how many of them were damaged and left out. */
  async inherit(oldDirectory: string): Promise<number> {
    for (const key of this.grid.tileKeys) {
      const oldPath = this.pathOf(key, oldDirectory);
      if (!isReadable(oldPath)) continue;
      // Not every file system has hard links.
      await link(oldPath, this.pathOf(key)).catch(() => copyFile(oldPath, this.pathOf(key)));
      this.keys.add(key);
    }
    return this.grid.tileKeys.length - this.keys.size;
  }

  /** The tile's heights, or those of them within a window. */
  readTile(key: number, within?: PixelWindow): Pixels | undefined {
    const whole = windowOfTile(key);
    const part = overlapOf(whole, within ?? whole);
    if (!part || !this.keys.has(key)) return undefined;
    const inTile = { ...part, left: part.left - whole.left, top: part.top - whole.top };
    return { ...part, values: heightsOf(readTile(this.pathOf(key)), inTile) };
  }

  readWindow(window: PixelWindow): Pixels {
    const pixels = emptyPixels(window);
    for (const key of tilesOver(window)) {
      const tile = this.readTile(key, window);
      if (tile) paintPixels(tile, pixels);
    }
    return pixels;
  }

  /** Keeps the old heights where the new ones are void. Returns whether there was any height. */
  paint(pixels: Pixels): boolean {
    let anyPainted = false;
    for (const key of tilesOver(pixels)) {
      const tile = this.readTile(key) ?? emptyPixels(windowOfTile(key));
      if (paintPixels(pixels, tile) === 0) continue;
      this.writeTile(key, tile.values);
      anyPainted = true;
    }
    return anyPainted;
  }

  writeTile(key: number, heights: Float32Array): void {
    // The old file may be a hard link into the pack that servers are reading.
    this.removeTile(key);
    const file = encodeTile(heights);
    if (!file) return;
    writeFileSync(this.pathOf(key), file);
    this.keys.add(key);
    this.changedKeys.add(key);
  }

  removeTile(key: number): void {
    if (this.keys.delete(key)) rmSync(this.pathOf(key));
    this.changedKeys.delete(key);
  }

  /** Waits until the changes are on the disk, so that a power cut after the commit loses none. */
  async finish(): Promise<GridData> {
    for (const key of this.changedKeys) {
      const file = await open(this.pathOf(key), "r+");
      await file.datasync().finally(() => file.close());
    }
    return { ...this.grid, tileKeys: [...this.keys] };
  }

  private pathOf(key: number, directory = this.directory): string {
    return join(directory, tileFileName(this.grid.name, key));
  }
}

function isReadable(path: string): boolean {
  try {
    readTile(path);
    return true;
  } catch {
    return false;
  }
}
