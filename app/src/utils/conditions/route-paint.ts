import { runsOf } from "@gratweg/core/conditions/even-points";
import type { Passing } from "@gratweg/core/conditions/route-weather";
import { pointAlong } from "@gratweg/core/geo/line";
import type { Point3 } from "@gratweg/core/geo/point";
import type { DistanceSpan } from "@gratweg/core/lifts/rides";
import { lastIndexAtMost } from "@gratweg/core/math/interpolate";
import type { Timeline } from "@gratweg/core/pace/timeline";
import { UNKNOWN_COLOR } from "@/constants/condition-colors";
import { temperatureColor } from "./temperature-color";

export interface ColoredSpan extends DistanceSpan {
  color: string;
}

/** One span for each whole degree, and grey where the forecast ends. Without any forecast there are none. */
export function temperatureSpans(passings: readonly Passing[]): ColoredSpan[] {
  if (passings.every(({ weather }) => !weather)) return [];
  const colors = passings.map(({ weather }) => (weather ? temperatureColor(Math.round(weather.tempC)) : UNKNOWN_COLOR));
  return runsOf(colors, (color) => color).map(({ first, last }) => ({
    fromM: passings[first]!.spot.atM,
    toM: (passings[last + 1] ?? passings[last]!).spot.atM,
    color: colors[first]!,
  }));
}

/** The parts of the line within a span that are not ridden by lift. */
export function walkedLines(line: readonly Point3[], { distancesM, rides }: Timeline, span: DistanceSpan): Point3[][] {
  return [0, ...rides.map(({ toM }) => toM)].flatMap((walkFromM, index) => {
    const [fromM, toM] = [Math.max(span.fromM, walkFromM), Math.min(span.toM, rides[index]?.fromM ?? Infinity)];
    if (fromM >= toM) return [];
    const between = line.slice(lastIndexAtMost(distancesM, fromM) + 1, lastIndexAtMost(distancesM, toM) + 1);
    return [[pointAlong(line, distancesM, fromM), ...between, pointAlong(line, distancesM, toM)]];
  });
}
