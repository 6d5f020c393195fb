import type { RacePoint } from "../contract/segments";
import { pointAlong } from "../geo/line";
import { interpolate, lastIndexAtMost } from "../math/interpolate";

export interface Run {
  seconds: number;
  /** Stays at the finish once there. */
  at(seconds: number): RacePoint;
  secondsAt(alongM: number): number;
}

export interface Race {
  own: Run;
  rival: Run;
  /** Until both have finished. */
  seconds: number;
  lengthM: number;
  /** How many seconds before the rival the own racer was at a place. */
  leadAt(alongM: number): number;
  /** The lead where whoever is behind is at that time, as a timekeeper beside the path would give it. */
  leadAfter(seconds: number): number;
}

export function raceOf(ownPoints: readonly RacePoint[], rivalPoints: readonly RacePoint[]): Race {
  const [own, rival] = [runOf(ownPoints), runOf(rivalPoints)];
  const leadAt = (alongM: number): number => (alongM > 0 ? rival.secondsAt(alongM) - own.secondsAt(alongM) : 0);
  return {
    own,
    rival,
    seconds: Math.max(own.seconds, rival.seconds),
    lengthM: ownPoints.at(-1)!.alongM,
    leadAt,
    leadAfter: (seconds) => leadAt(Math.min(own.at(seconds).alongM, rival.at(seconds).alongM)),
  };
}

function runOf(points: readonly RacePoint[]): Run {
  const times = points.map(({ seconds }) => seconds);
  const distancesM = points.map(({ alongM }) => alongM);
  return {
    seconds: times.at(-1)!,
    at: (seconds) => ({
      ...pointAlong(points, times, seconds),
      seconds: Math.min(seconds, times.at(-1)!),
      alongM: interpolate(times, distancesM, seconds),
      hr: points[Math.max(0, lastIndexAtMost(times, seconds))]!.hr,
    }),
    secondsAt: (alongM) => interpolate(distancesM, times, alongM),
  };
}
