import { VEHICLES, type Vehicle } from "@gratweg/core/contract/transit";
import type { FeedData } from "@gratweg/core/transit/timetable-data";
import type { Publisher } from "./publisher";
import type { Tables } from "./tables";
import type { Texts } from "./values";

/** By the reference's route types, and by the first of each hundred of the extended ones. Flights are left out. */
export const ROUTE_TYPES: Record<Vehicle, number[]> = {
  train: [2, 100, 300],
  metro: [1, 12, 400, 500, 600],
  tram: [0, 5, 900],
  bus: [3, 11, 200, 700, 800, 1500, 1700],
  boat: [4, 1000, 1200],
  cableCar: [6, 1300],
  funicular: [7, 1400],
};
const DEMAND_BUS = 715;
const TAXI = 1500;

export interface Lines {
  numbers: Map<string, number>;
  /** Those that run only when booked. */
  onDemand: Set<number>;
  data: FeedData["lines"];
}

export async function readLines(tables: Tables, { agencies }: Publisher, texts: Texts): Promise<Lines> {
  const numbers = new Map<string, number>();
  const onDemand = new Set<number>();
  const lines: { name: number; vehicle: number; operator: number; phone: number }[] = [];
  const [onlyAgency] = agencies.size === 1 ? agencies.values() : [];
  const optional = ["route_short_name", "route_long_name", "agency_id"] as const;
  await tables.read("routes.txt", { needed: ["route_id", "route_type"], optional }, (row) => {
    const type = parseInt(row.route_type);
    const family = type < 100 ? type : type - (type % 100);
    const vehicle = VEHICLES.findIndex((name) => ROUTE_TYPES[name].includes(family));
    if (vehicle < 0) return "a flight, or an unknown route type";
    if (numbers.has(row.route_id)) return "repeated id";
    if (type === DEMAND_BUS || family === TAXI) onDemand.add(lines.length);
    numbers.set(row.route_id, lines.length);
    const { name = "", phone = "" } = agencies.get(row.agency_id) ?? onlyAgency ?? {};
    const lineName = texts.add(row.route_short_name || row.route_long_name);
    lines.push({ name: lineName, vehicle, operator: texts.add(name), phone: texts.add(phone) });
  });
  const data = {
    names: Uint32Array.from(lines, ({ name }) => name),
    vehicles: Uint8Array.from(lines, ({ vehicle }) => vehicle),
    operators: Uint32Array.from(lines, ({ operator }) => operator),
    phones: Uint32Array.from(lines, ({ phone }) => phone),
  };
  return { numbers, onDemand, data };
}
