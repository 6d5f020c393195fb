import type { Point } from "../../geo/point";
import { xmlText } from "../../gpx/write-gpx";
import { oneLine } from "../../text/one-line";
import { secondsOf, type DeviceCourse, type PointKind, type TimedPoint } from "./device-course";

export const TCX_MEDIA_TYPE = "application/vnd.garmin.tcx+xml";
const SCHEMA = "http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2";
const MAX_LENGTH = { courseName: 15, pointName: 10 };

const POINT_TYPES: Record<PointKind, string> = {
  straight: "Straight",
  middleFork: "Straight",
  slightLeft: "Left",
  left: "Left",
  sharpLeft: "Left",
  leftFork: "Left",
  slightRight: "Right",
  right: "Right",
  sharpRight: "Right",
  rightFork: "Right",
  turnAround: "Generic",
  lift: "Generic",
  summit: "Summit",
  pass: "Summit",
  hut: "Food",
  water: "Water",
};

export function writeTcxCourse(course: DeviceCourse): string {
  const { name, track, points } = course;
  const trackPoints = track.map(
    (point) => `<Trackpoint>${writePlace(point)}<DistanceMeters>${point.atM.toFixed(1)}</DistanceMeters></Trackpoint>`,
  );
  const coursePoints = points.map((point) => {
    const about = `<PointType>${POINT_TYPES[point.kind]}</PointType><Notes>${xmlText(point.notes)}</Notes>`;
    return `<CoursePoint>${writeName(point.name, MAX_LENGTH.pointName)}${writePlace(point)}${about}</CoursePoint>`;
  });
  return `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns="${SCHEMA}">
  <Courses>
    <Course>
      ${writeName(name, MAX_LENGTH.courseName)}
      <Lap>
        <TotalTimeSeconds>${secondsOf(course)}</TotalTimeSeconds>
        <DistanceMeters>${track.at(-1)!.atM.toFixed(1)}</DistanceMeters>
        <BeginPosition>${writeDegrees(track[0]!)}</BeginPosition>
        <EndPosition>${writeDegrees(track.at(-1)!)}</EndPosition>
        <Intensity>Active</Intensity>
      </Lap>
      <Track>
        ${trackPoints.join("\n        ")}
      </Track>
      <Notes>${xmlText(name)}</Notes>
      ${coursePoints.join("\n      ")}
    </Course>
  </Courses>
</TrainingCenterDatabase>
`;
}

/** The schema takes no empty name. */
function writeName(text: string, maxLength: number): string {
  return `<Name>${xmlText(oneLine(text, maxLength)) || "-"}</Name>`;
}

function writePlace(point: TimedPoint): string {
  const position = `<Position>${writeDegrees(point)}</Position>`;
  return `<Time>${point.time.toISOString()}</Time>${position}<AltitudeMeters>${point.ele.toFixed(1)}</AltitudeMeters>`;
}

function writeDegrees({ lat, lon }: Point): string {
  return `<LatitudeDegrees>${lat.toFixed(7)}</LatitudeDegrees><LongitudeDegrees>${lon.toFixed(7)}</LongitudeDegrees>`;
}
