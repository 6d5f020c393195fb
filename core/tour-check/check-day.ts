import { max } from "date-fns/max";
import { millisecondsInMinute } from "date-fns/constants";
import { routeWeather, type RouteWeather } from "../conditions/route-outlook";
import type { RouteSpot } from "../conditions/route-weather";
import type { JourneyOptions } from "../contract/journeys";
import type { LiftDetail } from "../contract/lifts";
import type { HutAlong, Opening } from "../contract/places";
import { planeDistanceM } from "../geo/plane";
import { checkRide, lastRideOn, type RideCheck } from "../lifts/ride-check";
import { ridesIn } from "../lifts/rides";
import { statusAt } from "../places/opening-status";
import { daylightAt, type Daylight } from "../time/daylight";
import { ridesOf } from "../transit/journey/chosen";
import { judgeReturn } from "../transit/way-home";
import { lengthOf, type DayWalk } from "./day-walk";
import { closingAt, doubtAbout, type DayDeadlines, type Deadline, type DeadlineKind } from "./deadline";
import { thunderDeadlines } from "./thunder-deadlines";
import { isRoundTrip, SAME_PLACE_M } from "./turning-point";

/** What the device knows of a day. Whatever it lacks is left out. */
export interface DayFacts {
  /** Measured from the day's start. */
  spots?: readonly RouteSpot[];
  huts?: readonly Pick<HutAlong, "place">[];
  lifts: readonly LiftDetail[];
  /** The answer to `wayHomeRequest`, or null for a day after which one does not go home. */
  wayHome?: JourneyOptions | null;
}

export interface Shelter {
  name: string;
  opening: Opening | null;
}

export interface DayCheck extends DayDeadlines {
  walk: DayWalk;
  daylight: Daylight;
  weather: RouteWeather | undefined;
  rides: RideCheck[];
  /** The hut at which the day ends. */
  shelter: Shelter | null;
  /** On foot from the end of the route to the stop, which needs daylight too. Zero for a short way. */
  toStopMin: number;
}

const LONG_WALK_TO_STOP_MIN = 30;

/** A kind alone stands for a deadline without a known time. */
type Found = Deadline | DeadlineKind;

export function checkDay(walk: DayWalk, facts: DayFacts, now: Date): DayCheck {
  const { plan, timeline } = walk;
  const endM = lengthOf(walk);
  const daylight = daylightAt(plan.geometry.at(-1)!, timeline.startAt);
  const dusk = daylight.dusk.getTime();
  const weather = facts.spots?.length ? routeWeather(facts.spots, timeline, now) : undefined;
  const liftOf = (id: string): LiftDetail | undefined => facts.lifts.find((lift) => lift.id === id);
  const rides = ridesIn(plan.stretches).map((stretch) => checkRide(stretch, liftOf(stretch.ride.liftId), timeline));
  const shelter = shelterOf(walk, facts.huts);

  const found: Found[] = [
    ...rides.map(lastRide),
    ...(shelter ? hutClosing(shelter, walk) : []),
    ...(facts.wayHome === null ? [] : lastConnection(facts.wayHome, walk)),
  ];
  const toStopMin = longWalkToStop(facts.wayHome);
  // Someone who sets out in the dark has no dusk to beat.
  if (timeline.startAt < daylight.dusk)
    found.push({ kind: "dusk", atM: endM, by: dusk - toStopMin * millisecondsInMinute, time: dusk });
  const deadlines = found.filter((each) => typeof each !== "string");
  const until = max([timeline.endAt, ...deadlines.map(({ by }) => by)]);
  if (weather) deadlines.push(...thunderDeadlines(weather, timeline.startAt, until));
  if (weather?.status !== "current") found.push("thunder");

  const uncounted = [...new Set(found.filter((each) => typeof each === "string"))];
  return { walk, daylight, weather, rides, shelter, toStopMin, deadlines, uncounted };
}

function shelterOf({ plan }: DayWalk, huts: DayFacts["huts"] = []): Shelter | null {
  const end = plan.waypoints.at(-1)!;
  const { night } = end;
  const places = huts.map(({ place }) => place);
  if (night) return places.find(({ id }) => id === night.placeId) ?? { name: night.name, opening: null };
  if (isRoundTrip(plan.geometry)) return null;
  return places.find((place) => place.type === "hut" && planeDistanceM(place, end) <= SAME_PLACE_M) ?? null;
}

function lastRide({ stretch, lift, atM, lastRideAt }: RideCheck): Found {
  if (!lastRideAt) return "lift";
  return {
    kind: "lift",
    vehicle: stretch.ride.kind,
    atM,
    ...closingAt(lastRideAt),
    doubt: doubtAbout(lift?.timetables),
  };
}

function hutClosing({ opening }: Shelter, walk: DayWalk): Found[] {
  if (!opening) return ["hut"];
  const closing = lastRideOn(opening, walk.timeline.startAt);
  if (closing) return [{ kind: "hut", atM: lengthOf(walk), ...closingAt(closing) }];
  return statusAt(opening, walk.timeline.endAt).state === "open" ? [] : ["hut"];
}

function longWalkToStop(options: DayFacts["wayHome"]): number {
  const leg = options?.last?.legs[0];
  const minutes = leg?.type === "walk" ? (Date.parse(leg.arrive) - Date.parse(leg.depart)) / millisecondsInMinute : 0;
  return minutes >= LONG_WALK_TO_STOP_MIN ? minutes : 0;
}

function lastConnection(options: JourneyOptions | undefined, walk: DayWalk): Found[] {
  const verdict = options && judgeReturn(options, walk.timeline.endAt);
  if (!verdict || !("last" in verdict)) return verdict?.state === "withinWalk" ? [] : ["connection"];
  const { last, endBy } = verdict;
  const [{ mode: vehicle, depart }] = ridesOf(last);
  const times = { by: endBy.getTime(), time: Date.parse(depart) };
  return [{ kind: "connection", vehicle, atM: lengthOf(walk), ...times, doubt: doubtAbout(last.timetables) }];
}
