import type { Fork, Landmark, Turn } from "../../contract/guidance";
import type { Profile } from "../../contract/planning";
import type { Point3 } from "../../geo/point";
import { plannedMinutes, type Course } from "../course/course";
import type { Manoeuvre } from "../course/cue";
import { pointAt } from "../course/manoeuvres";

export type PlaceKind = "summit" | "pass" | "hut" | "water";
export type PointKind = Turn | `${Fork}Fork` | "turnAround" | "lift" | PlaceKind;

export interface PointLabel {
  name: string;
  /** The whole instruction, for a format whose names are short. */
  notes: string;
}

export interface TimedPoint extends Point3 {
  atM: number;
  time: Date;
}

/** A route as a bike computer or a sports watch takes it. */
export interface DeviceCourse {
  name: string;
  profile: Profile;
  ascentM: number;
  descentM: number;
  /** Whole seconds that rise strictly. Devices tie a course point to the track by its time. */
  track: TimedPoint[];
  /** Each is also a point of the track. */
  points: (TimedPoint & PointLabel & { kind: PointKind })[];
}

export interface CourseLabels {
  name: string;
  ofManoeuvre(manoeuvre: Manoeuvre): PointLabel;
  ofPlace(place: Landmark & { type: PlaceKind }): PointLabel;
}

const PLACE_KINDS: readonly string[] = ["summit", "pass", "hut", "water"] satisfies PlaceKind[];

export function toDeviceCourse(course: Course, labels: CourseLabels, startAt: Date): DeviceCourse {
  const { plan, guide, manoeuvres, timeline, lengthM } = course;
  const places = (guide?.landmarks ?? []).filter((place): place is Landmark & { type: PlaceKind } =>
    PLACE_KINDS.includes(place.type),
  );
  const points = [
    ...manoeuvres.slice(0, -1).map((cue) => ({ atM: cue.atM, kind: kindOf(cue), ...labels.ofManoeuvre(cue) })),
    ...places.map((place) => ({ atM: Math.min(place.atM, lengthM), kind: place.type, ...labels.ofPlace(place) })),
  ].sort((a, b) => a.atM - b.atM);

  const track = new Map<number, TimedPoint>();
  const startS = Math.floor(startAt.getTime() / 1000);
  let seconds = -1;
  for (const atM of [...new Set([...timeline.distancesM, ...points.map(({ atM }) => atM)])].sort((a, b) => a - b)) {
    seconds = Math.max(seconds + 1, Math.round(plannedMinutes(course, 0, atM) * 60));
    track.set(atM, { ...pointAt(course, atM), atM, time: new Date((startS + seconds) * 1000) });
  }
  const { profile, ascentM, descentM } = plan;
  return {
    name: labels.name,
    profile,
    ascentM,
    descentM,
    track: [...track.values()],
    points: points.map((point) => ({ ...track.get(point.atM)!, ...point })),
  };
}

export function secondsOf({ track }: DeviceCourse): number {
  return (track.at(-1)!.time.getTime() - track[0]!.time.getTime()) / 1000;
}

function kindOf(cue: Manoeuvre): PointKind {
  if (cue.kind === "turn") return cue.fork && cue.turn === "straight" ? `${cue.fork}Fork` : cue.turn;
  return cue.kind === "turnAround" ? "turnAround" : "lift";
}
