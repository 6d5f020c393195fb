import { START_AT } from "@gratweg/bench/suites/guidance/seeded-tours";
import { routeAlong, simulateWalk } from "@gratweg/dev/simulator/walk";
import { ridesIn } from "../../lifts/rides";
import { buildPlaceIndex, PlaceIndex } from "../../places/place-index";
import { at, line, network } from "../../routing/__tests__/tiny-network";
import { buildCourse } from "../course/course";
import { guideAlong } from "../guide/route-guide";

/** `places` are `[type, name, "east,north"]`. */
export function courseOn(ways, points, { places = [], wishes, context, ...landscape } = {}) {
  const { graph, plan: route } = network(ways, landscape);
  const plan = route(points, wishes, context);
  const summaries = places.map(([type, name, point]) => ({ id: name, type, name, grade: null, ...at(line(point)[0]) }));
  const region = { graph, places: new PlaceIndex(buildPlaceIndex(summaries)) };
  return { ...buildCourse({ plan, guide: guideAlong(region, { ...plan, rides: ridesIn(plan.stretches) }) }), region };
}

export const walk = (route, options) =>
  simulateWalk(route, { seed: 1, startAt: START_AT, everyS: 2, heart: null, ...options });

/** Along any line, whatever the route. */
export const walkAlong = (points, options) =>
  walk(routeAlong(line(points).map((point) => ({ ...at(point), ele: 1000 }))), options);
