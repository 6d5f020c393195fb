import type { Journey } from "@gratweg/core/contract/journeys";
import type { RouteContent } from "@gratweg/core/contract/saved-routes";
import type { Point } from "@gratweg/core/geo/point";
import type { ReactNode } from "react";
import type { Origin } from "@/hooks/places/useOrigin";
import type { When } from "@/hooks/transit/useJourneys";

export interface NamedPoint extends Point {
  name: string;
}

/** Where and when one of an outing's two journeys meets it. */
export interface Meeting {
  point: NamedPoint;
  when: When;
  /** Why at that time. */
  reason?: string;
}

/** What the Journey screen travels to and from: a route or a place. */
export interface Outing {
  out: Meeting;
  back: Meeting;
  /** Where the way there begins, if not at home. */
  origin?: Origin;
  plan?: RouteContent;
  /** Beneath an open journey. */
  renderFooter: (journey: Journey) => ReactNode;
}
