import { least } from "d3-array";
import { millisecondsInDay } from "date-fns/constants";
import type { Rival } from "../contract/segments";

const SAME_FROM_SHARE = 0.85;
const YEAR_AGO_DAYS = { ideal: 365, slack: 90 };

type Outing = Pick<Rival, "startedAt" | "distanceM" | "elapsedSeconds">;

export interface Rivalry {
  /** By total time, among the `count` outings on this tour, itself and later ones included. */
  rank: number;
  count: number;
  /** Each outing once, under the first reason that fits it. */
  picks: { reason: "fastest" | "runnerUp" | "yearBefore" | "previous"; rival: Rival }[];
}

/** A longer tour can hold the whole way too, and its time says nothing about this one. */
export function isSameTour(own: Pick<Outing, "distanceM">, { share, distanceM }: Rival): boolean {
  return Math.min(share, distanceM / own.distanceM, own.distanceM / distanceM) >= SAME_FROM_SHARE;
}

/** How an outing stands among the others on the same tour, and which of them are worth racing. */
export function rivalryOf(own: Outing, rivals: readonly Rival[]): Rivalry {
  const same = rivals.filter((rival) => isSameTour(own, rival));
  const rank = 1 + same.filter(({ elapsedSeconds }) => elapsedSeconds < own.elapsedSeconds).length;
  const daysBefore = ({ startedAt }: Rival): number =>
    (Date.parse(own.startedAt) - Date.parse(startedAt)) / millisecondsInDay;
  const daysOffYear = (rival: Rival): number => Math.abs(daysBefore(rival) - YEAR_AGO_DAYS.ideal);

  const candidates = [
    { reason: rank === 1 ? "runnerUp" : "fastest", rival: least(same, ({ elapsedSeconds }) => elapsedSeconds) },
    {
      reason: "yearBefore",
      rival: least(
        same.filter((rival) => daysOffYear(rival) <= YEAR_AGO_DAYS.slack),
        daysOffYear,
      ),
    },
    {
      reason: "previous",
      rival: least(
        same.filter((rival) => daysBefore(rival) > 0),
        daysBefore,
      ),
    },
  ] as const;
  const picks = candidates.flatMap(({ reason, rival }, index) =>
    rival && candidates.findIndex((other) => other.rival === rival) === index ? { reason, rival } : [],
  );
  return { rank, count: same.length + 1, picks };
}
