import { landmarkKind } from "./landmark";
import { PASSES } from "./summits";
import { VILLAGES } from "./villages";

const station = landmarkKind({ railway: "station", public_transport: "station", train: "yes" });
const busStop = landmarkKind({ highway: "bus_stop", public_transport: "platform", bus: "yes" });
const liftStation = landmarkKind({ aerialway: "station" });

const KERB_M = 8;
const { sarnbruck, valdrun, valdrunAmSee, hintervaldrun, tschirl } = VILLAGES;

/** From west to east. */
export const RAILWAY_STATIONS = {
  obersarn: station("Obersarn Bahnhof", 2_400, 18_275),
  sarnbruck: station("Sarnbruck Bahnhof", 8_500, 17_500),
  untersarn: station("Untersarn Bahnhof", 12_600, 18_200),
};

/** Up the valley, and then from Valdrun up the pass road. */
export const BUS_STOPS = {
  sarnbruckStation: busStop("Sarnbruck Bahnhofplatz", 8_500, 17_450),
  sarnbruck: busStop("Sarnbruck Stadtplatz", sarnbruck.x + KERB_M, sarnbruck.y - KERB_M),
  valdrun: busStop("Valdrun Dorfplatz", valdrun.x + KERB_M, valdrun.y),
  valdrunAmSee: busStop("Valdrun Seewirt", valdrunAmSee.x + KERB_M, valdrunAmSee.y),
  hintervaldrun: busStop("Hintervaldrun Kirche", hintervaldrun.x + KERB_M, hintervaldrun.y),
  tschirl: busStop("Tschirl Ort", tschirl.x, tschirl.y + KERB_M),
  tschirljoch: busStop("Tschirljoch Passhöhe", PASSES.tschirljoch.x, PASSES.tschirljoch.y + KERB_M),
};

export const LIFT_STATIONS = {
  cableCarBottom: liftStation("Sonnwartbahn Talstation", 7_850, 12_400),
  cableCarTop: liftStation("Sonnwartbahn Bergstation", 9_225, 11_750),
  chairBottom: liftStation("Gipfellift Talstation", 9_850, 12_150),
  chairTop: liftStation("Gipfellift Bergstation", 10_150, 11_150),
};
