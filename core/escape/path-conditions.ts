import { bisectLeft, cumsum, range } from "d3-array";
import { runsOf } from "../conditions/even-points";
import { GROUND_SPACING } from "../conditions/snow";
import type { RouteConditions } from "../contract/conditions";
import type { Graph } from "../routing/graph/graph";
import { measureStep, type Path } from "../routing/graph/position";
import type { Ground } from "./kit/ground";

/** A kit's conditions along one of its paths, as the server gives them along a route. */
export function conditionsOn(graph: Graph, ground: Ground, path: Path): RouteConditions {
  const endsCm = cumsum(path.arcs, (_, step) => measureStep(graph, path, step).lengthCm);
  const lengthCm = endsCm[endsCm.length - 1]!;
  const steps = Math.max(1, Math.ceil(lengthCm / 100 / GROUND_SPACING.everyM));
  const points = range(steps + 1).map((index) => {
    const atCm = Math.floor((lengthCm * index) / steps);
    const step = bisectLeft(endsCm, atCm);
    const ofEdge = ground.along(path.arcs[step]! >> 1);
    return ofEdge[Math.round(shareOfEdge(graph, path, step, atCm - (endsCm[step - 1] ?? 0)) * (ofEdge.length - 1))]!;
  });
  return {
    forecasts: ground.forecasts,
    pointCount: points.length,
    spacingM: lengthCm / 100 / steps,
    snow: runsOf(points, ({ cell }) => cell).map((run) => ({ ...run, ...points[run.first]!.cell! })),
    avalanche: [...new Set(points.flatMap(({ region }) => region ?? []))].map((met) => ({
      ...met,
      runs: runsOf(points, ({ region }) => region === met || null),
    })),
  };
}

/** Where a path is on a step's edge after so much of that step: from 0 at the edge's start to 1 at its end. */
export function shareOfEdge(graph: Graph, { arcs, from }: Path, step: number, afterCm: number): number {
  const isBackward = arcs[step]! & 1;
  const edgeCm = graph.data.edges.lengthsCm[arcs[step]! >> 1]!;
  const enteredCm = step === 0 ? from.lengthCm : isBackward * edgeCm;
  return (enteredCm + (isBackward ? -afterCm : afterCm)) / (edgeCm || 1);
}
