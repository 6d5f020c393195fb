import { planeDistanceM } from "../geo/plane";
import type { Point } from "../geo/point";
import { distancesTravelled } from "./track";

export const HIDDEN_END_M = 200;
// Ways of measuring on the globe differ by half a percent, and none should find a point inside.
const HIDDEN_WITH_MARGIN_M = HIDDEN_END_M * 1.01;

/** A point of a track, or of any line with gaps. */
export type LinePoint = Point & { resumes?: boolean };

export interface HiddenEnds<Item> {
  /** What may be shown. The first fix after each hidden part resumes. */
  shown: Item[];
  hides(point: Point): boolean;
}

/** Hides what lies within 200 m of the start or the end, along the track or as the crow flies. */
export function hideEnds<Item extends LinePoint>(track: readonly Item[]): HiddenEnds<Item> {
  return hide(track, true);
}

/** The same for the start alone, as of a tour that is still under way. */
export function hideStart<Item extends LinePoint>(track: readonly Item[]): HiddenEnds<Item> {
  return hide(track, false);
}

function hide<Item extends LinePoint>(track: readonly Item[], hasEnd: boolean): HiddenEnds<Item> {
  const distances = distancesTravelled(track);
  const lengthM = hasEnd ? (distances[track.length - 1] ?? 0) : Infinity;
  const isAtEnd = (index: number): boolean =>
    Math.min(distances[index]!, lengthM - distances[index]!) <= HIDDEN_WITH_MARGIN_M;

  const ends: Point[] = [];
  const hides = (point: Point): boolean => ends.some((end) => planeDistanceM(end, point) <= HIDDEN_WITH_MARGIN_M);
  ends.push(...track.slice(0, 1), ...(hasEnd ? track.slice(-1) : []));
  // A receiver often begins with a few fixes from where it was last used. The true start is then after the jump.
  track.forEach((fix, index) => {
    if ((fix.resumes || track[index + 1]?.resumes) && isAtEnd(index) && !hides(fix)) ends.push(fix);
  });

  const shown: Item[] = [];
  let wasHidden = false;
  track.forEach((fix, index) => {
    const isHidden = isAtEnd(index) || hides(fix);
    if (!isHidden) shown.push(wasHidden ? { ...fix, resumes: shown.length > 0 || undefined } : fix);
    wasHidden = isHidden;
  });
  return { shown, hides };
}
