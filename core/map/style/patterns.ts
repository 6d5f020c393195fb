import { fillShape, mapImage, strokePath, type MapImage } from "./icons";
import type { MapPalette } from "./palette";

export type MapPattern = "scree" | "rock" | "wetland" | "cliff";

const PATTERN_SIZE = 64;

/** Halton's sequence: evenly spread from 0 to 1, with no rows for the eye to find. */
function spread(index: number, base: number): number {
  return index === 0 ? 0 : ((index % base) + spread(Math.floor(index / base), base)) / base;
}

/** Repeats a mark all over a pattern. `mark` takes a number from 0 to 1 to vary by. */
function scatter(from: number, to: number, mark: (variety: number) => string): string {
  const place = (index: number, base: number): string => (spread(index, base) * PATTERN_SIZE).toFixed(1);
  const indexes = Array.from({ length: to - from }, (_, step) => from + step);
  return indexes.map((index) => `M${place(index, 2)} ${place(index, 3)}${mark(spread(index, 7))}`).join("");
}

function crack(variety: number): string {
  const fall = (1.5 + variety * 2.5).toFixed(1);
  return variety < 0.5 ? `m1-2l-1.4 ${fall}` : `m0-3l1.2 1.3-1.8 ${fall}`;
}

export function mapPatterns({ stone, waterLine }: MapPalette): Record<MapPattern, MapImage> {
  const faint = (content: string): MapImage => mapImage(PATTERN_SIZE, `<g opacity="0.6">${content}</g>`);
  const stones = (from: number, to: number, size: number): string =>
    strokePath(
      scatter(from, to, () => "h.1"),
      stone,
      size,
    );
  return {
    scree: faint(stones(1, 40, 1.4) + stones(40, 200, 0.9)),
    rock: faint(strokePath(scatter(1, 150, crack), stone, 0.7)),
    wetland: faint(
      strokePath(
        scatter(1, 40, () => "m-2.5 0h5"),
        waterLine,
        0.9,
      ),
    ),
    // The lower side of a cliff is on the right of its way, which is the lower half of a line's pattern.
    cliff: mapImage(8, strokePath("M0 4h8", stone, 0.9) + fillShape("M.8 4h2.4L2 7.8ZM4.8 4h2.4L6 6.8Z", stone)),
  };
}
