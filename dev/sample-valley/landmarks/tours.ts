import { HUTS, INNS } from "./huts";
import { LIFT_STATIONS } from "./stops";
import { VILLAGES } from "./villages";

/** Four days within T3: the start, each night's hut, and the end. */
export const HUT_TOUR = [
  VILLAGES.valdrun,
  HUTS.gafreinerHuette,
  HUTS.malfinerHuette,
  HUTS.sulzeinerHuette,
  VILLAGES.tschirl,
];

/** Both have paved streets, and only gravel joins them. */
export const GRAVEL_ONLY = { from: VILLAGES.valdrun, to: VILLAGES.gafrein };
/** A single trail is the short way, and a forest road the long one. */
export const MTB_TRAIL = { from: LIFT_STATIONS.chairBottom, to: INNS.gafreinalm };
/** The only track is closed to bikes. */
export const BIKE_BAN = { from: VILLAGES.hintervaldrun, to: INNS.sulzeinalm };
