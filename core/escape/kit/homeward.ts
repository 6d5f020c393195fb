import type { Point } from "../../geo/point";
import { USUAL_WALK } from "../../transit/journey/relation";
import { Walks, type Network } from "../../transit/journey/walks";
import type { Ride } from "../../transit/run";
import { Corridor } from "../../transit/search/corridor";
import { reachAll } from "../../transit/search/reach";
import { BACKWARD } from "../../transit/search/sense";
import type { Access } from "../../transit/search/sweep";
import type { Station } from "../../transit/timetable-data";
import { travelDayStart, type Day } from "../../transit/transit-day";

/** Tells the departures around a route that get someone home before the night ends. */
export class Homeward {
  private readonly stopsAtHome: Access[];
  private readonly corridor: Corridor;

  constructor(
    private readonly network: Network,
    route: Point,
    home: Point,
    now: Date,
  ) {
    this.stopsAtHome = new Walks(network, home, "end", {}, now).within(USUAL_WALK.extraMin);
    this.corridor = new Corridor(home, route);
  }

  /** Not where the home lies outside the timetables, nor for a station from which one walks there. */
  canJudge(station: Station): boolean {
    const { stopsAtHome, network } = this;
    return stopsAtHome.length > 0 && stopsAtHome.every(({ stop }) => network.timetable.stationOf(stop) !== station);
  }

  /** Of each station's rides of a day, by one search for all. */
  among(ridesByStation: readonly Ride[][], day: Day): Ride[] {
    const { stopsAtHome: sources, corridor } = this;
    const { ready } = reachAll(
      this.network.timetable,
      BACKWARD,
      sources,
      travelDayStart(day + 1),
      travelDayStart(day),
      corridor,
    ).labels;
    /** How late one may be at the best stop that the ride reaches in time. */
    const latestBeyond = ({ run, from }: Ride): number =>
      run.exitsAfter(from).reduce((best, exit) => {
        const latest = BACKWARD * ready[run.stopAt(exit)]!;
        return run.arrivalAt(exit) <= latest ? Math.max(best, latest) : best;
      }, -Infinity);

    return ridesByStation.flatMap((rides) => {
      const inTime = rides.filter((ride) => latestBeyond(ride) > -Infinity);
      // A bus up the valley gets one home too, by coming back. Its stops must be left sooner than this one.
      return inTime.filter((ride) => latestBeyond(ride) >= inTime.at(-1)!.depart);
    });
  }
}
