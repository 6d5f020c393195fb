import type { Tags } from "@gratweg/core/map/tags";
import { HUTS, INNS } from "../landmarks/huts";
import { BUS_STOPS, LIFT_STATIONS, RAILWAY_STATIONS } from "../landmarks/stops";
import { PASSES } from "../landmarks/summits";
import { VILLAGES } from "../landmarks/villages";
import { ROAD, STREET, TRACK, type Course, type WayPlan } from "./way";
import { TOBOGGAN_RUN } from "./winter";

const { sarnbruck, obersarn, untersarn, valdrun, valdrunAmSee, hintervaldrun, tschirl, gafrein } = VILLAGES;

const CYCLE_ROUTE = { route: "bicycle", network: "rcn", name: "Sarnach-Radweg", ref: "R7" };
export const MTB_ROUTE = { route: "mtb", network: "lcn", name: "Gafrein-Trail", ref: "541" };
const OPEN_TO_BIKES = { bicycle: "yes" };
const ROUGH = { tracktype: "grade4", surface: "ground" };

function road(highway: string, name: string, course: Course, tags?: Tags): WayPlan {
  return { build: ROAD, course, tags: { highway, name, surface: "asphalt", ...tags } };
}

function track(name: string | undefined, course: Course, tags?: Tags, routes?: Tags[]): WayPlan {
  const gravel = { tracktype: "grade2", surface: "compacted", motor_vehicle: "forestry" };
  return { build: TRACK, course, routes, tags: { highway: "track", name, ...gravel, ...tags } };
}

// prettier-ignore
export const ROADS: WayPlan[] = [
  road("primary", "Sarnachstraße", [[0, 17_450], obersarn, [5_000, 17_300], [7_400, 16_850], sarnbruck, [10_600, 17_150], untersarn, [15_000, 17_550]], { ref: "B 290" }),
  road("secondary", "Valdruner Straße", [sarnbruck, [8_450, 15_900], [8_700, 14_700], [8_200, 13_700], valdrun], { ref: "L 410" }),
  road("secondary", "Tschirljochstraße", [valdrun, [7_000, 12_950], [6_100, 13_050], tschirl, [4_300, 12_650], [3_500, 12_900], PASSES.tschirljoch, [1_600, 12_900], [0, 12_450]], { ref: "L 410" }),
  road("tertiary", "Seestraße", [valdrun, [7_550, 11_700], valdrunAmSee, [8_500, 10_400], [8_600, 9_400], [7_900, 8_500], hintervaldrun]),
  road("tertiary", "Bahnhofstraße", [sarnbruck, BUS_STOPS.sarnbruckStation], { sidewalk: "both" }),
  road("residential", "Bahnweg", [obersarn, RAILWAY_STATIONS.obersarn]),
  road("residential", "Bahnweg", [untersarn, RAILWAY_STATIONS.untersarn]),
  road("residential", "Seilbahnweg", [valdrun, LIFT_STATIONS.cableCarBottom]),
  { ...road("unclassified", "Gafreiner Gasse", [gafrein, INNS.gafreinalm]), build: { ...STREET, gradient: 0.15 } },
  {
    build: STREET,
    tags: { highway: "cycleway", name: "Sarnach-Radweg", surface: "asphalt", foot: "designated" },
    course: [obersarn, [3_500, 17_800], [4_700, 17_500], [6_300, 17_300], [7_700, 17_030], { x: 8_400, y: 17_000 }, [9_500, 17_200], [10_700, 17_400], [11_600, 17_750], untersarn],
    routes: [CYCLE_ROUTE],
  },
];

// prettier-ignore
export const TRACKS: WayPlan[] = [
  track("Gafreiner Weg", [[8_000, 13_300], [9_300, 13_100], gafrein], OPEN_TO_BIKES),
  track("Köpflalmweg", [tschirl, [5_500, 13_300], INNS.koepflalm], { ...OPEN_TO_BIKES, ...TOBOGGAN_RUN }),
  track("Fernerweg", [hintervaldrun, [7_400, 6_600], [7_550, 5_700], HUTS.fernerhaus], OPEN_TO_BIKES),
  track("Malfinalmweg", [[7_900, 8_450], [8_700, 7_700], INNS.malfinalm], OPEN_TO_BIKES),
  track("Sulzeinalmweg", [hintervaldrun, [6_700, 7_750], [5_800, 7_750], INNS.sulzeinalm], { bicycle: "no" }),
  track("Sonnalmweg", [BUS_STOPS.sarnbruckStation, [8_000, 17_900], [7_700, 18_700], INNS.sonnalm], OPEN_TO_BIKES),
  track("Auweg", [[2_400, 18_200], [4_800, 17_800], [7_000, 17_480], [8_500, 17_400]], OPEN_TO_BIKES),
  track("Feldweg", [[8_400, 17_650], [10_000, 17_900], [11_400, 18_300], RAILWAY_STATIONS.untersarn], OPEN_TO_BIKES),
  track("Liftweg", [[9_300, 13_100], LIFT_STATIONS.chairBottom], OPEN_TO_BIKES, [MTB_ROUTE]),
  track("Zirmwaldweg", [untersarn, [12_700, 16_600], [12_900, 15_600]], OPEN_TO_BIKES),
  track("Hornwaldweg", [obersarn, [2_400, 16_900], [2_200, 16_200]]),
  track("Schattwaldweg", [[7_000, 16_900], [6_300, 16_300], [5_200, 16_300], [4_500, 15_900]]),
  track(undefined, [[9_500, 16_950], [9_600, 16_200], [10_800, 16_100], [12_700, 16_400]], OPEN_TO_BIKES),
  track(undefined, [[2_400, 16_800], [3_600, 16_650], [5_200, 16_300]], ROUGH),
  track(undefined, [[7_700, 18_500], [9_200, 18_700], [10_700, 18_800], RAILWAY_STATIONS.untersarn], ROUGH),
  track(undefined, [RAILWAY_STATIONS.obersarn, [3_500, 18_800], [5_500, 18_600], [7_600, 18_400]]),
  track(undefined, [tschirl, [5_900, 12_300], [6_600, 11_900], [6_700, 11_300]], ROUGH),
];
