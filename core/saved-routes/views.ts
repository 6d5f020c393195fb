import type { z } from "zod";
import {
  editBaseSchema,
  routeContentSchema,
  routeSummarySchema,
  sharedRouteSchema,
  type EditBase,
  type Route,
  type RouteContent,
  type RouteSummary,
  type SharedRoute,
} from "../contract/saved-routes";
import { thinLine } from "../geo/thin-line";
import { stagesTiedTo } from "../stages/stages";

const THUMBNAIL_POINTS = 48;

/** The schema's fields in its order. Unlike parsing, this does not walk the geometry. */
function fieldsOf<Schema extends z.ZodObject>(schema: Schema, source: z.infer<Schema>): z.infer<Schema> {
  return Object.fromEntries(Object.keys(schema.shape).map((key) => [key, source[key]])) as z.infer<Schema>;
}

export function contentOf(route: RouteContent): RouteContent {
  return fieldsOf(routeContentSchema, route);
}

export function baseOf(route: EditBase): EditBase {
  return fieldsOf(editBaseSchema, route);
}

export function summaryOf(route: Route): RouteSummary {
  return fieldsOf(routeSummarySchema, { ...route, geometry: thinLine(route.geometry, THUMBNAIL_POINTS) });
}

/** Holds no id, which would outlive a revoked link, and does not say who will be on the route or when. */
export function sharedViewOf(route: Route): SharedRoute {
  const { startAt, ...options } = route.options;
  return fieldsOf(sharedRouteSchema, { ...route, options, stages: stagesTiedTo(null, route.stages) });
}
