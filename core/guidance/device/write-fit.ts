import { FitBaseType, FitEncoder, type FitEncoderField } from "fit-file-parser/encoder";
import { getFitCoursePointId, getFitSportId } from "fit-file-parser/profile";
import type { Profile } from "../../contract/planning";
import type { Point } from "../../geo/point";
import { secondsOf, type DeviceCourse, type PointKind } from "./device-course";

export const FIT_MEDIA_TYPE = "application/vnd.ant.fit";

// The numbers of messages and of their fields, and the scales, are those of the FIT profile.
export const MESSAGES = { fileId: 0, lap: 19, record: 20, event: 21, course: 31, coursePoint: 32 };
const COURSE_FILE = 6;
const UNREGISTERED_MAKER = 255;
export const TIMER = { event: 0, start: 0, stopAll: 9 };
const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;
/** A field holds 255 bytes, and a character takes up to four. */
const MAX_NAME_CHARACTERS = 60;
const MAX_UINT16 = 0xfffe;

const SPORTS: Record<Profile, string> = {
  hike: "hiking",
  run: "running",
  road: "cycling",
  gravel: "cycling",
  mtb: "cycling",
  ebike: "cycling",
};

/** The other kinds have FIT's own names. */
const POINT_TYPES: Partial<Record<PointKind, string>> = {
  turnAround: "u_turn",
  lift: "generic",
  pass: "summit",
  hut: "shelter",
};

type Field = FitEncoderField;

export const byte = (number: number, value: number): Field => ({ number, size: 1, baseType: FitBaseType.Enum, value });

function uint16(number: number, value: number): Field {
  return { number, size: 2, baseType: FitBaseType.Uint16, value: Math.min(MAX_UINT16, Math.round(value)) };
}

function uint32(number: number, value: number): Field {
  return { number, size: 4, baseType: FitBaseType.Uint32, value: Math.round(value) };
}

export const instant = (number: number, time: Date): Field => uint32(number, FitEncoder.toFitTimestamp(time));
const distance = (number: number, metres: number): Field => uint32(number, metres * 100);
const duration = (number: number, seconds: number): Field => uint32(number, seconds * 1000);
export const height = (number: number, metres: number): Field => uint16(number, (metres + 500) * 5);

/** The longitude always has the number after the latitude's. */
export function position(number: number, { lat, lon }: Point): Field[] {
  return [lat, lon].map((degrees, offset) => {
    const value = Math.round(degrees * SEMICIRCLES_PER_DEGREE);
    return { number: number + offset, size: 4, baseType: FitBaseType.Sint32, value };
  });
}

function text(number: number, name: string): Field {
  const value = FitEncoder.string([...name].slice(0, MAX_NAME_CHARACTERS).join(""));
  return { number, size: value.byteLength, baseType: FitBaseType.String, value };
}

export function writeFitCourse(course: DeviceCourse): Uint8Array {
  const encoder = new FitEncoder();
  const write = (message: keyof typeof MESSAGES, ...fields: (Field | Field[])[]): void =>
    void encoder.writeMessage(MESSAGES[message], fields.flat());
  const [first, last] = [course.track[0]!, course.track.at(-1)!];

  write("fileId", byte(0, COURSE_FILE), uint16(1, UNREGISTERED_MAKER), uint16(2, 0), instant(4, first.time));
  write("course", byte(4, getFitSportId(SPORTS[course.profile])!), text(5, course.name));
  write(
    "lap",
    [instant(253, last.time), instant(2, first.time), ...position(3, first), ...position(5, last)],
    [duration(7, secondsOf(course)), duration(8, secondsOf(course))],
    [distance(9, last.atM), uint16(21, course.ascentM), uint16(22, course.descentM)],
  );
  write("event", instant(253, first.time), byte(0, TIMER.event), byte(1, TIMER.start));
  for (const point of course.track) {
    write("record", instant(253, point.time), position(0, point), height(2, point.ele), distance(5, point.atM));
  }
  write("event", instant(253, last.time), byte(0, TIMER.event), byte(1, TIMER.stopAll));
  for (const point of course.points) {
    const type = byte(5, getFitCoursePointId(POINT_TYPES[point.kind] ?? point.kind)!);
    write("coursePoint", instant(1, point.time), position(2, point), distance(4, point.atM), type, text(6, point.name));
  }
  return encoder.close();
}
