import { max, sort } from "d3-array";
import { secondsInHour } from "date-fns/constants";
import { MAX_APPROACH_HOURS } from "../contract/car-free";
import type { Journey, Walker } from "../contract/journeys";
import { onceForEach } from "../functions/once-for-each";
import type { Point } from "../geo/point";
import type { PlaceIndex } from "../places/place-index";
import { journeyOn, relationBetween, USUAL_WALK, type WalkedRelation } from "../transit/journey/relation";
import { Walks, type Network, type Walk } from "../transit/journey/walks";
import { bestConnection } from "../transit/search/connection";
import { anyLastConnection } from "../transit/search/ranges";
import { earliestArrivals, latestDepartures } from "../transit/search/reach";
import type { Connection, SharedSearch } from "../transit/search/searcher";
import { BACKWARD, FORWARD } from "../transit/search/sense";
import { fromSharedStart, toSharedEnd } from "../transit/search/shared-searches";
import type { Station, Stop } from "../transit/timetable-data";
import { secondsOf, travelDayOf, travelDayStart, type Day, type Seconds } from "../transit/transit-day";
import { Catchment } from "./catchment";

/** Of the longest approach, tried in turn: each reaches about three times as many stops as the one before. */
const APPROACH_SHARES = [0.3, 0.45, 0.7, 1];

/** A connection whose journey is written out only if it is offered. */
export interface Link extends Connection {
  journey: () => Journey;
}

export interface StationTimes {
  /** The earliest that a ride gets to each station. */
  arrivals: Map<Station, Seconds>;
  /** The latest that one leaves it and gets home before the night ends. */
  departures: Map<Station, Seconds>;
  catchment: Catchment;
}

/** One day's connections between a home and the stations that it reaches, as the journey search finds them. */
export class HomeLinks {
  readonly day: Day;
  readonly stopsAtHome: Walk[];
  private readonly since: Seconds;
  private readonly homeBy: Seconds;
  private readonly relationOut: (station: Station) => WalkedRelation;
  private readonly relationBack: (station: Station) => WalkedRelation;
  private readonly walksHome: Walks;
  /** These three are set by `stationTimes`. */
  private searchFromHome: SharedSearch | undefined;
  private searchToHome: SharedSearch | undefined;
  private latestByStop = new Map<Stop, Seconds>();
  private readonly foundBack = onceForEach((_: Station): { askedFor: Seconds; link: Link }[] => []);

  constructor(
    private readonly network: Network,
    home: Point,
    walker: Walker,
    departAt: Date,
  ) {
    const { timetable } = network;
    const walks = (point: Point, end: "start" | "end"): Walks => new Walks(network, point, end, walker, departAt);
    const walksOut = walks(home, "start");
    this.walksHome = walks(home, "end");
    this.stopsAtHome = walksOut.within(USUAL_WALK.extraMin);
    this.since = secondsOf(departAt);
    this.day = travelDayOf(this.since);
    this.homeBy = travelDayStart(this.day + 1);
    this.relationOut = onceForEach((station) => ({
      ...relationBetween(timetable, walksOut, walks(timetable.stations.pointAt(station), "end")),
      sharedSearch: this.searchFromHome,
    }));
    this.relationBack = onceForEach((station) => ({
      ...relationBetween(timetable, walks(timetable.stations.pointAt(station), "start"), this.walksHome),
      sharedSearch: this.searchToHome,
    }));
  }

  /** Stations that are reached after those round which so many summits stand are left out. */
  stationTimes(places: PlaceIndex, enoughSummits: number): StationTimes {
    const { timetable } = this.network;
    const [catchment, arrivals] = [new Catchment(places, enoughSummits), new Map<Station, Seconds>()];
    for (const share of APPROACH_SHARES) {
      if (catchment.isFull) break;
      const until = this.since + share * MAX_APPROACH_HOURS * secondsInHour;
      const byStop = earliestArrivals(timetable, this.stopsAtHome, this.since, until);
      this.searchFromHome = fromSharedStart(byStop, this.since, until);
      for (const [station, time] of sort(this.byStation(byStop, Math.min), ([, time]) => time)) {
        if (catchment.isFull) break;
        arrivals.set(station, time);
        catchment.add(timetable.stations.pointAt(station));
      }
    }
    const ends = this.walksHome.within(USUAL_WALK.extraMin);
    this.searchToHome = toSharedEnd(timetable, ends, (max(arrivals.values()) ?? this.since) - this.since);
    this.latestByStop = latestDepartures(timetable, ends, this.homeBy, this.since, catchment);
    return { arrivals, departures: this.byStation(this.latestByStop, Math.max), catchment };
  }

  /** The first there, or if that is too early, the last that is not late. */
  out(station: Station, notBefore: Seconds): Link | null {
    const relation = this.relationOut(station);
    const first = bestConnection(relation, FORWARD, this.since, this.homeBy);
    const isEarly = first !== null && first.arrive < notBefore;
    const found = isEarly ? bestConnection(relation, BACKWARD, notBefore, this.since) : first;
    return found && linkOf(relation, found, "out");
  }

  /** The first that sets out from `time` on, unless it gets home after `homeBy`. */
  back(station: Station, time: Seconds, homeBy: Seconds): Link | null {
    // An answer holds from the time that was asked for until it leaves.
    const found = this.foundBack(station);
    const known = found.find(({ askedFor, link }) => askedFor <= time && time <= link.depart);
    if (known) return known.link.arrive <= homeBy ? known.link : null;
    const relation = this.relationBack(station);
    const next = bestConnection(relation, FORWARD, time, Math.min(homeBy, this.homeBy));
    if (!next) return null;
    const link = found.find((other) => other.link.depart === next.depart)?.link ?? linkOf(relation, next, "back");
    found.push({ askedFor: time, link });
    return link;
  }

  readonly last = onceForEach((station: Station): Journey | null => {
    const relation = this.relationBack(station);
    const likely = relation.starts.map(({ stop, seconds }) => (this.latestByStop.get(stop) ?? 0) - seconds);
    const last = anyLastConnection(relation, [this.since, this.homeBy], Math.max(this.since, ...likely));
    return last && linkOf(relation, last, "back").journey();
  });

  /** Leaves out the station at home, to which there is no journey. */
  private byStation(times: Map<Stop, Seconds>, best: (a: Seconds, b: Seconds) => Seconds): Map<Station, Seconds> {
    const { timetable } = this.network;
    const byStation = new Map<Station, Seconds>();
    for (const [stop, time] of times) {
      const station = timetable.stationOf(stop);
      byStation.set(station, best(time, byStation.get(station) ?? time));
    }
    byStation.delete(timetable.stationOf(this.stopsAtHome[0]!.stop));
    return byStation;
  }
}

function linkOf(relation: WalkedRelation, found: Connection, direction: Journey["direction"]): Link {
  return { ...found, journey: () => journeyOn(relation, found, { direction }) };
}
