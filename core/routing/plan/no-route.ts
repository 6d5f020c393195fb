import { MAX_ROUTE_KM, NO_ROUTE_CODE, NO_ROUTE_MESSAGE, type NoRoute } from "../../contract/planning";
import { Refusal } from "../../contract/refusal";
import type { Grade } from "../grade";
import { MAX_SNAP_M } from "./snap";

type Facts = Omit<NoRoute, "reason">;

const OBSTACLES = {
  limit: "is beyond your limits",
  unpaved: "is not known to be paved",
  unrideable: "is not known to be rideable on this bike",
  bikeBan: "is closed to bikes",
  footBan: "is closed to walkers",
  private: "is private",
  closed: "is closed on that date",
  oneway: "is one-way in the other direction",
};

export function noRoute(facts: Facts, gradeLimit: Grade): Refusal {
  const details: NoRoute = { reason: reasonFor(facts, gradeLimit), ...facts };
  return new Refusal(422, NO_ROUTE_CODE, NO_ROUTE_MESSAGE, details);
}

function reasonFor({ cause, waypointIdx, legIdx, fix }: Facts, gradeLimit: Grade): string {
  if (cause === "limit" && fix) {
    const needs = [
      fix.gradeLimit && `Needs ${fix.gradeLimit}, your limit is ${gradeLimit}.`,
      fix.allowFerrata && "Needs a via ferrata, which you have not allowed.",
      fix.allowGlacier && "Needs a glacier crossing, which you have not allowed.",
    ];
    return needs.filter(Boolean).join(" ");
  }
  const number = (waypointIdx ?? legIdx ?? 0) + 1;
  const leg = `waypoints ${number} and ${number + 1}`;
  switch (cause) {
    case "tooLong":
      return `The waypoints lie over ${MAX_ROUTE_KM} km apart in all. Plan the tour in parts.`;
    case "outsideRegion":
      return `Waypoint ${number} lies outside the mapped region: there is no way within ${MAX_SNAP_M} m.`;
    case "noWay":
      return `There is no usable way within ${MAX_SNAP_M} m of waypoint ${number}.`;
    case "noTerrain":
      return `No terrain has been imported around waypoint ${number}, so its heights are unknown.`;
    case "disconnected":
      return `No open way connects ${leg}.`;
    case "noLift":
      return `The map has no such lift between ${leg}.`;
    case "liftOneway":
      return `The lift between ${leg} carries nobody in that direction.`;
    case "liftBikeBan":
      return `The lift between ${leg} carries no bikes.`;
    default:
      return `The way ${legIdx === null ? `at waypoint ${number}` : `between ${leg}`} ${OBSTACLES[cause]}.`;
  }
}
