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
): ProfileShape {
  const lengthM = distancesM[distancesM.length - 1]!;
  const lowestM = heightsM.reduce((a, b) => Math.min(a, b));
  const highestM = heightsM.reduce((a, b) => Math.max(a, b));
  const spanM = Math.max(MIN_HEIGHT_SPAN_M, highestM - lowestM);
  const x = (distanceM: number): number => (distanceM / (lengthM || 1)) * width;
  const y = (heightM: number): number => height * (1 - HEADROOM - ((heightM - lowestM) / spanM) * (1 - 2 * HEADROOM));
  const corners = indexesToDraw(heightsM, (index) => Math.floor(x(distancesM[index]!))).map(
    (index) => `${x(distancesM[index]!).toFixed(1)} ${y(heightsM[index]!).toFixed(1)}`,
  );
  const line = `M${corners.join("L")}`;
  const area = `${line}V${height}H0Z`;
  const heightAt = (distanceM: number): number => interpolate(distancesM, heightsM, distanceM);
  const yAt = (distanceM: number): number => y(heightAt(distanceM));

  function slopeAt(distanceM: number): number {
    const fromM = Math.max(0, distanceM - SLOPE_OVER_M / 2);
    const toM = Math.min(lengthM, distanceM + SLOPE_OVER_M / 2);
    return toM > fromM ? (heightAt(toM) - heightAt(fromM)) / (toM - fromM) : 0;
  }

  return { width, height, lengthM, lowestM, highestM, x, y, yAt, heightAt, slopeAt, line, area };
}
