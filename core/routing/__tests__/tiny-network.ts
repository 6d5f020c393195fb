import { Refusal } from "../../contract/refusal";
import { offsetPoint } from "../../geo/plane";
import { buildGraph } from "../build/build-graph";
import { WayStore } from "../build/way-store";
import { Graph } from "../graph/graph";
import { planOnGraph } from "../plan/plan-route";

export const NOW = new Date("2027-07-14T08:00:00+02:00");
export const HIKING_ROUTE = { type: "route", route: "hiking" };
export const BIKE_ROUTE = { type: "route", route: "bicycle" };

/** Metres east and north. */
export const at = ([eastM, northM]) => offsetPoint({ lat: 47, lon: 9.5 }, eastM, northM);

const ORIGIN = at([0, 0]);
const METRE = { lat: at([0, 1]).lat - ORIGIN.lat, lon: at([1, 0]).lon - ORIGIN.lon };
export const metresOf = ({ lat, lon }) => [(lon - ORIGIN.lon) / METRE.lon, (lat - ORIGIN.lat) / METRE.lat];

/** "0,0 100,50" */
export const line = (text) => text.split(" ").map((pair) => pair.split(",").map(Number));

/** A path unless the tags say otherwise. Ways meet where they share a point. */
export const way = (points, tags = {}, routes = []) => ({ points, tags: { highway: "path", ...tags }, routes });

const coordinatesOf = (text) => line(text).flatMap((point) => [at(point).lon, at(point).lat]);

export function network(ways, { height = () => 1000, nodes = {}, glaciers = [], austria = false } = {}) {
  const names = [...new Set(ways.flatMap(({ points }) => points.split(" ")))];
  const indexes = new Map(names.map((name, index) => [name, index]));
  const store = new WayStore(names.length, () => austria);
  for (const [name, tags] of Object.entries(nodes)) store.addNode(indexes.get(name) + 1, tags);
  ways.forEach(({ points, tags, routes }, index) => {
    const nodeIndexes = points.split(" ").map((name) => indexes.get(name));
    const nodeIds = nodeIndexes.map((node) => node + 1);
    store.addWay({ id: index + 1, tags, routes, nodeIndexes, nodeIds, coordinates: coordinatesOf(points) });
  });
  const terrain = { heightAt: (lat, lon) => height(...metresOf({ lat, lon })) };
  const outlines = glaciers.map((rings) => rings.map(coordinatesOf));
  return routerOver(new Graph(buildGraph(store, { terrain, glaciers: outlines })));
}

function routerOver(graph) {
  const plan = (points, wishes = {}, context = {}) =>
    planOnGraph(graph, { profile: "hike", waypoints: line(points).map(at), ...wishes }, { now: NOW, ...context });
  /** The details of the refusal, or null where there is a route. */
  const refusal = (points, wishes = {}) => {
    try {
      plan(points, wishes);
      return null;
    } catch (error) {
      if (error instanceof Refusal) return error.details;
      throw error;
    }
  };
  return { graph, plan, refusal };
}

export const ACROSS = "-900,0 1900,0";
export const BACK = "1900,0 -900,0";
const STREET = { highway: "residential" };

/** Two streets, with the given ways as their only link from 0,0 to 1000,0. */
export const linkedBy = (ways, landscape = {}) =>
  network([way("-1000,0 0,0", STREET), ...ways, way("1000,0 2000,0", STREET)], landscape);

/** What stops a traveller on a link with these tags, or "passes". */
export function outcome(tags, wishes = {}, { routes = [], points = ACROSS, ...landscape } = {}) {
  return linkedBy([way("0,0 500,0 1000,0", tags, routes)], landscape).refusal(points, wishes)?.cause ?? "passes";
}

export const namesOf = (plan) => plan.stretches.map(({ name }) => name).filter(Boolean);
export const warningsOf = (plan) => plan.warnings.map(({ kind }) => kind);
