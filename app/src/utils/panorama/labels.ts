import type { Peak } from "@gratweg/core/contract/panorama";
import { RADIANS_PER_DEGREE } from "@gratweg/core/geo/point";
import { turnDegrees } from "@gratweg/core/terrain/sight";
import { TOUCH_TARGET } from "@/constants/layout";
import type { Projection } from "./projection";

export const LABEL = { slantDeg: 60, height: 22, maxLength: 280 };
const LABEL_GAP = 3;
const ABOVE_SKYLINE = 28;
/** A label starts above the highest ground this far to either side, which lines neighbours up. */
const LEVEL_WITHIN = 110;

/** A label with a usual name and its figures leans this far to the right. */
const USUAL_LEAN = 110;

const SINE = Math.sin(LABEL.slantDeg * RADIANS_PER_DEGREE);
const COSINE = Math.cos(LABEL.slantDeg * RADIANS_PER_DEGREE);

interface Anchor {
  azimuthDeg: number;
  y: number;
}

export type PeakLabel = Peak & Anchor;

/** Where a point lies from a label's foot: to its right, across its slant, and along it. */
function offsetFrom(label: Anchor, point: Anchor, scale: number): Record<"right" | "across" | "along", number> {
  const [right, down] = [turnDegrees(label.azimuthDeg, point.azimuthDeg) * scale, point.y - label.y];
  return { right, across: right * SINE + down * COSINE, along: right * COSINE - down * SINE };
}

/**
 * Labels as many peaks as fit, in the order given. All lean alike, so two cannot touch, whatever their texts, once they
 * are a label's height apart across the slant. The whole circle is laid out at once, so none jumps as the view turns.
 */
export function placeLabels(peaks: readonly Peak[], projection: Projection, labelHeight: number): PeakLabel[] {
  const labels: PeakLabel[] = [];
  for (const peak of peaks) {
    const skylineDeg = Math.max(...projection.skylineAround(peak.azimuthDeg, LEVEL_WITHIN));
    const label = { ...peak, y: projection.yOf(skylineDeg) - ABOVE_SKYLINE };
    const hasRoom = labels.every((other) => {
      const { right, across } = offsetFrom(other, label, projection.scale);
      return (
        Math.abs(right) > LABEL.maxLength * COSINE + labelHeight || Math.sign(right) * across >= labelHeight + LABEL_GAP
      );
    });
    if (hasRoom) labels.push(label);
  }
  return labels;
}

/** Nearer to the view's right edge a label gives only its name, so that no figure is cut in two. */
export function hasRoomForFigures({ azimuthDeg }: Anchor, headingDeg: number, scale: number, width: number): boolean {
  return turnDegrees(headingDeg, azimuthDeg) * scale + USUAL_LEAN <= width / 2;
}

export function isClearOfLabels(point: Anchor, labels: readonly PeakLabel[], scale: number, margin: number): boolean {
  return labels.every((label) => {
    const { across, along } = offsetFrom(label, point, scale);
    return Math.abs(across) > margin || along < -margin || along > LABEL.maxLength + margin;
  });
}

/** The peak nearest to a direction, on either side or only to the right (1) or left (-1) of it. */
export function nearestPeak(peaks: readonly Peak[], azimuthDeg: number, side?: 1 | -1): Peak | undefined {
  const gapTo = (peak: Peak): number => {
    const turn = turnDegrees(azimuthDeg, peak.azimuthDeg);
    return !side ? Math.abs(turn) : turn * side > 0.005 ? turn * side : turn * side + 360;
  };
  return peaks.reduce<Peak | undefined>((best, peak) => (best && gapTo(best) <= gapTo(peak) ? best : peak), undefined);
}

/** The label that a tap means: the nearest by its text, or beneath that by its pole. */
export function labelNearest(tap: Anchor, labels: readonly PeakLabel[], scale: number): PeakLabel | undefined {
  const missOf = (label: PeakLabel): number => {
    const { right, across } = offsetFrom(label, tap, scale);
    return Math.abs(tap.y < label.y ? across : right);
  };
  return labels.filter((label) => missOf(label) < TOUCH_TARGET / 2).sort((a, b) => missOf(a) - missOf(b))[0];
}
