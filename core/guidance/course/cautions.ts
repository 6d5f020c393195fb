import { max } from "d3-array";
import type { RoutePlan } from "../../contract/planning";
import { pointAlong } from "../../geo/line";
import type { Timeline } from "../../pace/timeline";
import { gradeRank } from "../../routing/grade";
import type { Caution } from "./cue";

export const STEEP = { percent: 25, overM: 50 };
const SAMPLE_M = 5;
/** Heights are stored in decimetres, so a slope right at the limit can read this much higher. */
const ROUNDING_M = 0.1;
/** Sections of one kind with less than this between them are announced as one. */
const MERGE_GAP_M = 150;
/** A grade is news when nothing as hard lies this far behind. */
const GRADE_MEMORY_M = 1000;

export function findCautions(plan: RoutePlan, timeline: Timeline): Caution[] {
  const { distancesM } = timeline;
  const hazards = plan.warnings.map(({ kind, fromIdx, toIdx }): Caution => {
    return { kind: "hazard", hazard: kind, atM: distancesM[fromIdx]!, toM: distancesM[toIdx]! };
  });
  const found = [...harderGrades(plan, distancesM), ...hazards, ...steepWindows(plan, timeline)];
  return mergeNear(found.sort((a, b) => a.atM - b.atM));
}

function steepWindows({ geometry }: RoutePlan, { distancesM, rides }: Timeline): Caution[] {
  const heightAt = (atM: number): number => pointAlong(geometry, distancesM, atM).ele;
  const windows: Caution[] = [];
  for (let atM = 0; atM + STEEP.overM <= distancesM[distancesM.length - 1]!; atM += SAMPLE_M) {
    const toM = atM + STEEP.overM;
    const riseM = heightAt(toM) - heightAt(atM);
    if (((Math.abs(riseM) - ROUNDING_M) / STEEP.overM) * 100 <= STEEP.percent) continue;
    if (rides.some((ride) => ride.fromM < toM && atM < ride.toM)) continue;
    const percent = Math.round((Math.abs(riseM) / STEEP.overM) * 100);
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
