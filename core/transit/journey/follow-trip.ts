import type { Journey, TripRequest } from "../../contract/journeys";
import { notFound } from "../../contract/refusal";
import type { Point } from "../../geo/point";
import { ridesFrom } from "../board/departing";
import { rideOn, type Ride } from "../run";
import { secondsOf } from "../transit-day";
import { journeyOf, type Approach } from "./legs";
import { Walks, type Network } from "./walks";

const MAX_WALK_MIN = { start: 120, end: 20 };

/** One departure of a board as a journey. */
export function followTrip(network: Network, request: TripRequest): Journey {
  const { timetable } = network;
  const station = timetable.findStation(request.stopId);
  const time = secondsOf(request.time);
  const ride = (station === undefined ? [] : ridesFrom(timetable, station, time, time)).find(
    ({ run, from }) => run.lineName === request.line && run.headsignAt(from) === request.headsign,
  );
  if (!ride) throw notFound("departure");

  const approach = (point: Point | undefined, end: "start" | "end"): Approach | undefined => {
    const walks = point && new Walks(network, point, end, request, new Date(request.time));
    return walks && { walks, usable: walks.upTo(MAX_WALK_MIN[end]) };
  };
  const end = approach(request.to, "end");
  const shortened = end && rideTowards(ride, end);
  return journeyOf([shortened ?? ride], approach(request.from, "start"), shortened && end);
}

/** As far as the stop from which the end is reached soonest, unless one could as well walk from the first. */
function rideTowards({ run, from }: Ride, { usable }: Approach): Ride | undefined {
  const walkFrom = (position: number): number =>
    usable.find(({ stop }) => stop === run.stopAt(position))?.seconds ?? Infinity;
  if (walkFrom(from) < Infinity) return undefined;
  const [exit] = run
    .exitsAfter(from)
    .filter((position) => walkFrom(position) < Infinity)
    .sort((a, b) => run.arrivalAt(a) + walkFrom(a) - run.arrivalAt(b) - walkFrom(b));
  return exit === undefined ? undefined : rideOn(run, from, exit);
}
