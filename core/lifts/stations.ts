import type { Lift } from "../contract/lifts";
import type { Profile, Station } from "../contract/planning";
import type { Point3 } from "../geo/point";
import { isOnFoot } from "../pace/pace";

export function stationOf({ line }: Lift, station: Station): Point3 {
  return line[station === "bottom" ? 0 : line.length - 1]!;
}

export function otherStation(station: Station): Station {
  return station === "bottom" ? "top" : "bottom";
}

export function takes({ carriesBikes }: Lift, profile: Profile): boolean {
  return isOnFoot(profile) || carriesBikes !== false;
}
