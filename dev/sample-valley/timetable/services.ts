import { landmarkKind, type Landmark } from "../landmarks/landmark";
import { BUS_STOPS, LIFT_STATIONS, RAILWAY_STATIONS } from "../landmarks/stops";

/** Far off the map, as most people's homes are. */
export const CITY_STATION = landmarkKind({})("Weiherstadt Hauptbahnhof", -28_000, 24_000);

export interface SampleLine {
  name: string;
  routeType: number;
  days: "daily" | "weekend nights";
  /** Each stop with the minutes from the first. */
  calls: [Landmark, number][];
  /** Departures from the first stop and from the last, in minutes of the day. */
  out: number[];
  back: number[];
  bookAhead?: true;
}

function at(hour: number, minute: number): number {
  return hour * 60 + minute;
}

function every(minutes: number, first: number, last: number): number[] {
  return Array.from({ length: (last - first) / minutes + 1 }, (_, index) => first + index * minutes);
}

const [TRAIN, BUS, CABLE_CAR] = [2, 3, 6];

const UP_THE_VALLEY: SampleLine["calls"] = [
  [BUS_STOPS.sarnbruckStation, 0],
  [BUS_STOPS.sarnbruck, 2],
  [BUS_STOPS.valdrun, 13],
  [BUS_STOPS.valdrunAmSee, 20],
  [BUS_STOPS.hintervaldrun, 29],
];
const UP_THE_PASS: SampleLine["calls"] = [
  [BUS_STOPS.valdrun, 0],
  [BUS_STOPS.tschirl, 9],
  [BUS_STOPS.tschirljoch, 24],
];

export const SAMPLE_LINES: SampleLine[] = [
  {
    name: "S1",
    routeType: TRAIN,
    days: "daily",
    calls: [
      [CITY_STATION, 0],
      [RAILWAY_STATIONS.obersarn, 24],
      [RAILWAY_STATIONS.sarnbruck, 31],
      [RAILWAY_STATIONS.untersarn, 36],
    ],
    out: every(30, at(5, 32), at(24, 2)),
    back: every(30, at(5, 22), at(22, 52)),
  },
  {
    name: "41",
    routeType: BUS,
    days: "daily",
    calls: UP_THE_VALLEY,
    out: every(60, at(6, 10), at(19, 10)),
    back: every(60, at(5, 50), at(19, 50)),
  },
  {
    name: "N41",
    routeType: BUS,
    days: "weekend nights",
    calls: UP_THE_VALLEY.slice(0, 3),
    out: [at(24, 40)],
    back: [],
  },
  {
    name: "42",
    routeType: BUS,
    days: "daily",
    calls: UP_THE_PASS,
    out: every(120, at(8, 28), at(16, 28)),
    back: every(120, at(9, 37), at(17, 37)),
  },
  { name: "R42", routeType: BUS, days: "daily", calls: UP_THE_PASS, out: [], back: [at(19, 37)], bookAhead: true },
  {
    name: "Sonnwartbahn",
    routeType: CABLE_CAR,
    days: "daily",
    calls: [
      [LIFT_STATIONS.cableCarBottom, 0],
      [LIFT_STATIONS.cableCarTop, 7],
    ],
    out: every(20, at(8, 30), at(16, 30)),
    back: every(20, at(8, 30), at(16, 30)),
  },
];
