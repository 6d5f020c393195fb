import type { Lift } from "../contract/lifts";
import { MAX_RIDE_MIN, type LiftKind, type Station } from "../contract/planning";
import { distancesAlong } from "../geo/line";
import type { Point3 } from "../geo/point";
import { MAX_TAG_LENGTH, type Tags } from "../map/tags";
import { clamp } from "../math/interpolate";
import { readAccess } from "../routing/tags/access";
import { byValue, isSet } from "../routing/tags/values";
import { otherStation } from "./stations";

const KINDS = byValue<LiftKind>({ cableCar: "cable_car", gondola: "gondola mixed_lift", chair: "chair_lift" });
/** On the slow side, as lifts run in summer. */
const USUAL_M_PER_MIN: Record<LiftKind, number> = { cableCar: 330, gondola: 240, chair: 130 };
const PLAUSIBLE_M_PER_MIN = { min: 30, max: 900 };

/** Null for a way that is no lift for walkers, such as a drag, goods or private one. `line` runs as the way is drawn. */
export function readLift(wayId: number, tags: Tags, line: Point3[]): Lift | null {
  const kind = KINDS.get(tags.aerialway);
  const isOutOfUse = isSet(tags.disused) || isSet(tags.abandoned) || tags.usage === "freight";
  const lengthM = distancesAlong(line).at(-1)!;
  if (!kind || isOutOfUse || readAccess(tags, "foot").ban || lengthM === 0) return null;

  const drawnFrom: Station = line[0]!.ele <= line.at(-1)!.ele ? "bottom" : "top";
  const mappedMin = readRideMinutes(tags["aerialway:duration"] ?? tags.duration, lengthM);
  const bikes = tags["aerialway:bicycle"] ?? tags.bicycle;
  return {
    id: `w${wayId}`,
    name: tags.name?.trim().slice(0, MAX_TAG_LENGTH) || null,
    kind,
    line: drawnFrom === "bottom" ? line : [...line].reverse(),
    boardsAt: boardingStations(kind, tags.oneway, drawnFrom),
    durationMin: mappedMin ?? clamp(Math.ceil(lengthM / USUAL_M_PER_MIN[kind]), 1, MAX_RIDE_MIN),
    isEstimated: mappedMin === undefined,
    carriesBikes: bikes === undefined ? null : isSet(bikes),
    openingHours: tags.opening_hours ?? null,
  };
}

function boardingStations(kind: LiftKind, oneway: string | undefined, drawnFrom: Station): Station[] {
  if (oneway === "yes") return [drawnFrom];
  if (oneway === "-1") return [otherStation(drawnFrom)];
  return kind === "chair" && oneway !== "no" ? ["bottom"] : ["bottom", "top"];
}

/** "7", "7,5", "7:30" or "00:07". Mappers mean either minutes or hours before a colon, so the speed decides. */
function readRideMinutes(tag: string | undefined, lengthM: number): number | undefined {
  const parts = tag?.split(":").map((part) => parseFloat(part.replace(",", "."))) ?? [];
  const minutes = parts.reduce((sum, part, position) => sum + part / 60 ** position, 0);
  return [minutes, ...(parts.length > 1 ? [minutes * 60] : [])].find(
    (reading) =>
      reading <= MAX_RIDE_MIN &&
      lengthM / reading >= PLAUSIBLE_M_PER_MIN.min &&
      lengthM / reading <= PLAUSIBLE_M_PER_MIN.max,
  );
}
