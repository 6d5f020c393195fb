import type { Place, PlaceType } from "@gratweg/core/contract/places";
import type { Point } from "@gratweg/core/geo/point";
import type { ServerContext } from "../context";

export interface PlaceQuery {
  text?: string;
  type?: PlaceType;
  near?: Point;
  /** Given only with `near`, and always when that comes without `text`. */
  radiusM?: number;
  limit: number;
}

export interface PlaceHit {
  id: string;
  /** Lowest first: a name's score, else the distance from `near`, else 0. */
  rank: number;
}

/** One store of things that `GET /places` lists. */
export interface PlaceSource {
  find(context: ServerContext, query: PlaceQuery): PlaceHit[] | Promise<PlaceHit[]>;
  load(context: ServerContext, ids: string[]): Place[] | Promise<Place[]>;
}
