import type { DistanceSpan } from "@gratweg/core/lifts/rides";
import { interpolate } from "@gratweg/core/math/interpolate";

/** A flat walk must look flat, however little its heights differ. */
const MIN_HEIGHT_SPAN_M = 120;
const HEADROOM = 0.08;
const SLOPE_OVER_M = 100;

export interface ProfileShape {
  width: number;
  height: number;
  lengthM: number;
  lowestM: number;
  highestM: number;
  x: (distanceM: number) => number;
  y: (heightM: number) => number;
  yAt: (distanceM: number) => number;
  heightAt: (distanceM: number) => number;
  slopeAt: (distanceM: number) => number;
  /** SVG paths. */
  line: string;
  area: string;
  /** The lift rides, which line and area leave out. */
  cables: string;
}

/** The lowest and highest point of each column of pixels, in order, so that a long tour loses no summit. */
function indexesToDraw(heightsM: readonly number[], columnOf: (index: number) => number): number[] {
  const indexes = new Set([0]);
  for (let index = 0; index < heightsM.length;) {
    const column = columnOf(index);
    let lowest = index;
    let highest = index;
    for (index++; index < heightsM.length && columnOf(index) === column; index++) {
      if (heightsM[index]! < heightsM[lowest]!) lowest = index;
      if (heightsM[index]! > heightsM[highest]!) highest = index;
    }
    indexes.add(Math.min(lowest, highest)).add(Math.max(lowest, highest));
  }
  return [...indexes.add(heightsM.length - 1)];
}

export function profileShape(
  distancesM: ArrayLike<number>,
  heightsM: readonly number[],
  width: number,
  height: number,
  rides: readonly DistanceSpan[] = [],
): ProfileShape {
  const lengthM = distancesM[distancesM.length - 1]!;
  const lowestM = heightsM.reduce((a, b) => Math.min(a, b));
  const highestM = heightsM.reduce((a, b) => Math.max(a, b));
  const spanM = Math.max(MIN_HEIGHT_SPAN_M, highestM - lowestM);
  const x = (distanceM: number): number => (distanceM / (lengthM || 1)) * width;
  const y = (heightM: number): number => height * (1 - HEADROOM - ((heightM - lowestM) / spanM) * (1 - 2 * HEADROOM));
  const heightAt = (distanceM: number): number => interpolate(distancesM, heightsM, distanceM);
  const yAt = (distanceM: number): number => y(heightAt(distanceM));

  const through = (atMs: number[]): string =>
    `M${atMs.map((atM) => `${x(atM).toFixed(1)} ${yAt(atM).toFixed(1)}`).join("L")}`;
  const cornersM = indexesToDraw(heightsM, (index) => Math.floor(x(distancesM[index]!))).map(
    (index) => distancesM[index]!,
  );
  const parts = [0, ...rides.map(({ toM }) => toM)].map((fromM, part) => {
    const toM = rides[part]?.fromM ?? lengthM;
    return [fromM, ...cornersM.filter((atM) => fromM < atM && atM < toM), toM];
  });
  const line = parts.map(through).join("");
  const area = parts.map((part) => `${through(part)}V${height}H${x(part[0]!).toFixed(1)}Z`).join("");
  const cables = rides.map(({ fromM, toM }) => through([fromM, toM])).join("");

  function slopeAt(distanceM: number): number {
    const fromM = Math.max(0, distanceM - SLOPE_OVER_M / 2);
    const toM = Math.min(lengthM, distanceM + SLOPE_OVER_M / 2);
    return toM > fromM ? (heightAt(toM) - heightAt(fromM)) / (toM - fromM) : 0;
  }

  return { width, height, lengthM, lowestM, highestM, x, y, yAt, heightAt, slopeAt, line, area, cables };
}
