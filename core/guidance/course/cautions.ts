import { max } from "d3-array";
import type { RoutePlan } from "../../contract/planning";
import { pointAlong } from "../../geo/line";
import type { Point3 } from "../../geo/point";
import { clamp } from "../../math/interpolate";
import type { Timeline } from "../../pace/timeline";
import { HEIGHT_SLACK_M } from "../../routing/build/taut-string";
import { gradeRank } from "../../routing/grade";
import type { Caution } from "./cue";
import type { MeasuredRoute } from "./manoeuvres";

const STEEP = { percent: 25, overM: 50 };
/** A road is cut into its slope, so over a shorter run the bare terrain shows ramps that the road does not have. */
const BESIDE_ROADS_OVER_M = 100;
const SAMPLE_M = 5;
/** Heights are stored in decimetres, so a slope right at the limit can read this much higher. */
const ROUNDING_M = 0.1;
/** Sections of one kind with less than this between them are announced as one. */
const MERGE_GAP_M = 150;
/** A grade is news when nothing as hard lies this far behind. */
const GRADE_MEMORY_M = 1000;

type Ground = readonly (number | null)[];

export function findCautions({ plan, guide, timeline }: MeasuredRoute): Caution[] {
  const { distancesM } = timeline;
  const hazards = plan.warnings.map(({ kind, fromIdx, toIdx }): Caution => {
    return { kind: "hazard", hazard: kind, atM: distancesM[fromIdx]!, toM: distancesM[toIdx]! };
  });
  // The height filter takes metres off both ends of a short ramp, which the bare terrain keeps.
  const onBareGround = (groundM: Ground): Caution[] => [
    ...steepWindows(unfiltered(plan.geometry, offRoads(plan, groundM)), STEEP.overM, timeline),
    ...steepWindows(unfiltered(plan.geometry, groundM), BESIDE_ROADS_OVER_M, timeline),
  ];
  const found = [
    ...harderGrades(plan, distancesM),
    ...hazards,
    ...steepWindows(plan.geometry, STEEP.overM, timeline),
    ...(guide?.groundM ? onBareGround(guide.groundM) : []),
  ];
  return mergeNear(found.sort((a, b) => a.atM - b.atM));
}

function offRoads({ stretches }: RoutePlan, groundM: Ground): Ground {
  const kept = [...groundM];
  for (const { wayType, fromIdx, toIdx } of stretches) {
    if (wayType === "road" || wayType === "street") kept.fill(null, fromIdx, toIdx + 1);
  }
  return kept;
}

/** No further from the line than the filter can have moved it: any more is a tunnel or a bridge. */
function unfiltered(line: readonly Point3[], groundM: Ground): Point3[] {
  return line.map(({ lat, lon, ele }, idx) => {
    return { lat, lon, ele: clamp(groundM[idx] ?? ele, ele - HEIGHT_SLACK_M, ele + HEIGHT_SLACK_M) };
  });
}

function steepWindows(geometry: readonly Point3[], overM: number, { distancesM, rides }: Timeline): Caution[] {
  const heightAt = (atM: number): number => pointAlong(geometry, distancesM, atM).ele;
  const windows: Caution[] = [];
  for (let atM = 0; atM + overM <= distancesM[distancesM.length - 1]!; atM += SAMPLE_M) {
    const toM = atM + overM;
    const riseM = heightAt(toM) - heightAt(atM);
    if (((Math.abs(riseM) - ROUNDING_M) / overM) * 100 <= STEEP.percent) continue;
    if (rides.some((ride) => ride.fromM < toM && atM < ride.toM)) continue;
    const percent = Math.round((Math.abs(riseM) / overM) * 100);
    windows.push({ kind: "steep", slope: riseM > 0 ? "up" : "down", percent, atM, toM });
  }
  return windows;
}

function harderGrades({ stretches }: RoutePlan, distancesM: Float64Array): Caution[] {
  const lastMetAtM = new Map<number, number>();
  return stretches.flatMap(({ grade, fromIdx, toIdx }): Caution[] => {
    if (grade === null || grade === "T1") return [];
    const [atM, toM] = [distancesM[fromIdx]!, distancesM[toIdx]!];
    const asHardAtM = max(lastMetAtM, ([rank, metAtM]) => (rank >= gradeRank(grade) ? metAtM : undefined));
    lastMetAtM.set(gradeRank(grade), toM);
    return asHardAtM !== undefined && atM - asHardAtM < GRADE_MEMORY_M ? [] : [{ kind: "harder", grade, atM, toM }];
  });
}

function topicOf(caution: Caution): string {
  if (caution.kind === "steep") return caution.slope;
  return caution.kind === "harder" ? caution.grade : caution.hazard;
}

function mergeNear(inOrder: readonly Caution[]): Caution[] {
  const latest = new Map<string, Caution>();
  return inOrder.filter((caution) => {
    const open = latest.get(topicOf(caution));
    if (!open || caution.atM - open.toM >= MERGE_GAP_M) return latest.set(topicOf(caution), caution);
    open.toM = Math.max(open.toM, caution.toM);
    if (open.kind === "steep" && caution.kind === "steep") open.percent = Math.max(open.percent, caution.percent);
    return false;
  });
}
