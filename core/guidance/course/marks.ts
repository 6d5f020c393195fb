import { least } from "d3-array";
import Flatbush from "flatbush";
import { metresPerDegree } from "../../geo/plane";
import type { Point } from "../../geo/point";
import { pointAt, type MeasuredRoute } from "./manoeuvres";

export const MARK_SPACING_M = 4;

export interface Pass {
  atM: number;
  offRouteM: number;
}

/** Evenly spaced points of a route, on a plane. Looking among them costs the same however long the route is. */
export class Marks {
  readonly count: number;
  private readonly scale: Point;
  private readonly xs: Float64Array;
  private readonly ys: Float64Array;
  private readonly tree: Flatbush;

  constructor(private readonly route: MeasuredRoute) {
    this.count = Math.ceil(route.lengthM / MARK_SPACING_M) + 1;
    this.scale = metresPerDegree(pointAt(route, route.lengthM / 2).lat);
    this.xs = new Float64Array(this.count);
    this.ys = new Float64Array(this.count);
    this.tree = new Flatbush(this.count);
    for (let mark = 0; mark < this.count; mark++) {
      const [x, y] = this.project(pointAt(route, this.alongM(mark)));
      this.tree.add((this.xs[mark] = x), (this.ys[mark] = y));
    }
    this.tree.finish();
  }

  alongM(mark: number): number {
    return Math.min(mark * MARK_SPACING_M, this.route.lengthM);
  }

  distanceM(mark: number, { lat, lon }: Point): number {
    const [eastM, northM] = [lon * this.scale.lon - this.xs[mark]!, lat * this.scale.lat - this.ys[mark]!];
    return Math.sqrt(eastM * eastM + northM * northM);
  }

  nearest(point: Point, upToM: number): Pass {
    const [mark] = this.tree.neighbors(...this.project(point), 1, Infinity, (other) => this.alongM(other) <= upToM);
    return this.passAt(mark!, point);
  }

  /** Each time that the route comes within reach of the point, in order. */
  passes(point: Point, reachM: number): Pass[] {
    const runs: number[][] = [];
    for (const mark of this.tree.neighbors(...this.project(point), Infinity, reachM).sort((a, b) => a - b)) {
      if (runs.at(-1)?.at(-1) === mark - 1) runs.at(-1)!.push(mark);
      else runs.push([mark]);
    }
    return runs.map((run) =>
      this.passAt(
        least(run, (mark) => this.distanceM(mark, point))!,
        point,
      ),
    );
  }

  private passAt(mark: number, point: Point): Pass {
    return { atM: this.alongM(mark), offRouteM: this.distanceM(mark, point) };
  }

  private project({ lat, lon }: Point): [number, number] {
    return [lon * this.scale.lon, lat * this.scale.lat];
  }
}
