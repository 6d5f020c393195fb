import type { Stretch } from "../../contract/planning";
import { textAt } from "../../places/text-column";
import { measureStep, type Path } from "../graph/position";
import { COST_TABLES } from "../profiles/profiles";
import { spend } from "../search/allowance";
import { describerFor, type Description } from "./describe";
import type { Query } from "./find-legs";
import { traceRide, type LiftLeg } from "./lift-legs";
import type { PlanLegs } from "./summarise";

/** The points and stretches of paths that follow one another. */
export function tracePaths(
  { graph, traveller, allowance }: Omit<Query, "waypoints">,
  paths: readonly Path[],
  liftLegs?: ReadonlyMap<number, LiftLeg>,
): Pick<PlanLegs, "waypointIdx" | "geometry" | "stretches"> {
  const { edges, names } = graph.data;
  const describe = describerFor(graph, traveller);
  const nameSlot = COST_TABLES[traveller.profile].mode === "foot" ? 0 : 1;
  const geometry = [paths[0]!.from.point];
  const waypointIdx = [0];
  const stretches: Stretch[] = [];

  for (const path of paths) {
    const liftLeg = liftLegs?.get(waypointIdx.length - 1);
    if (liftLeg) {
      const { points, stretch } = traceRide(liftLeg, path, geometry.length - 1);
      geometry.push(...points);
      stretches.push(stretch);
    }
    const { arcs, from, to } = path;
    let open: { stretch: Stretch; description: Description; name: number; lengthCm: number } | undefined;
    for (let step = 0; step < arcs.length; step++) {
      const arc = arcs[step]!;
      const isLast = step === arcs.length - 1;
      const { lengthCm } = measureStep(graph, path, step);
      const description = describe(arc >> 1);
      // Of the edges with no length, only a gate that may be shut is worth a stretch.
      if (lengthCm === 0 && !(step > 0 && !isLast && description.warnings.includes("restricted"))) continue;

      const name = edges.names[(arc & ~1) + nameSlot]!;
      if (open?.description !== description || open.name !== name) {
        const stretch = startStretch(geometry.length - 1, description, textAt(names, name) || null);
        open = { stretch, description, name, lengthCm: 0 };
        stretches.push(stretch);
      }
      if (lengthCm === 0) continue;

      const start = step === 0 ? from.order : edges.points[arc]!;
      const end = isLast ? to.order : edges.points[arc ^ 1]!;
      spend(allowance, Math.ceil(Math.abs(end - start)));
      if (arc & 1) for (let index = Math.ceil(start) - 1; index >= end; index--) geometry.push(graph.pointAt(index));
      else for (let index = Math.floor(start) + 1; index <= end; index++) geometry.push(graph.pointAt(index));
      if (!Number.isInteger(end)) geometry.push(to.point);
      open.lengthCm += lengthCm;
      open.stretch.toIdx = geometry.length - 1;
      open.stretch.lengthM = open.lengthCm / 100;
    }
    waypointIdx.push(geometry.length - 1);
  }
  return { waypointIdx, geometry, stretches };
}

function startStretch(fromIdx: number, description: Description, name: string | null): Stretch {
  const { grade, surface, wayType, marked, warnings } = description;
  return { fromIdx, toIdx: fromIdx, lengthM: 0, grade, surface, wayType, marked, name, warnings };
}
