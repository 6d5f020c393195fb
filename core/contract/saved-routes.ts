import { z } from "zod";
import { fileAnswer, instantSchema, listOf, noAnswer, noInput, pointSchema, visibilitySchema } from "./common";
import { defineEndpoint } from "./endpoint";
import { savedJourneysSchema } from "./journeys";
import { pageRequestSchema } from "./paging";
import { MAX_LINE_POINTS } from "./places";
import { MAX_WAYPOINTS, routePlanSchema } from "./planning";

export const MAX_ROUTE_NAME_LENGTH = 120;
export const MAX_SAVED_ROUTES = 5_000;
export const GPX_MEDIA_TYPE = "application/gpx+xml";

const idSchema = z.guid("Expected a UUID").toLowerCase();

export const routeNameSchema = z
  .string()
  .overwrite((name) => name.replace(/\p{Cc}+/gu, " "))
  .trim()
  .min(1, "A route needs a name")
  .max(MAX_ROUTE_NAME_LENGTH);

/** Before these a route is a draft, which only its device holds. */
export const routeStateSchema = z.enum(["saved", "navigating", "completed"]);
export type RouteState = z.infer<typeof routeStateSchema>;

/** The plan and whatever is tied to its geometry. An edit replaces it whole. */
export const routeContentSchema = routePlanSchema.extend({
  geometry: routePlanSchema.shape.geometry.min(1).max(MAX_LINE_POINTS),
  liftLegIds: routePlanSchema.shape.liftLegIds.max(MAX_WAYPOINTS),
  journeys: savedJourneysSchema.optional(),
});
export type RouteContent = z.infer<typeof routeContentSchema>;

/** The least that makes a route. */
export const routeOutlineSchema = routeContentSchema.pick({
  profile: true,
  waypoints: true,
  geometry: true,
  distanceM: true,
  ascentM: true,
  descentM: true,
  durationMin: true,
  maxGrade: true,
  liftLegIds: true,
});
export type RouteOutline = z.infer<typeof routeOutlineSchema>;

const routeLabelsSchema = z.object({ name: routeNameSchema, visibility: visibilitySchema, state: routeStateSchema });
export type RouteLabels = z.infer<typeof routeLabelsSchema>;

/** What a device saw of a route when the user edited it. */
export const editBaseSchema = routeLabelsSchema.extend({
  /** The id of the edit that brought the content. */
  contentVersion: idSchema,
});
export type EditBase = z.infer<typeof editBaseSchema>;

export const routeHeadSchema = editBaseSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  /** Opens the route while it is public. Making the route private replaces it. */
  shareToken: z.string(),
  revision: z.number().int(),
  /** Set on a copy that holds one side of a conflict, until it is renamed. */
  conflictOf: idSchema.nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type RouteHead = z.infer<typeof routeHeadSchema>;

export const routeSchema = routeHeadSchema.extend(routeContentSchema.shape);
export type Route = z.infer<typeof routeSchema>;

export const routeSummarySchema = routeHeadSchema.extend({
  ...routeOutlineSchema.shape,
  geometry: routePlanSchema.shape.geometry.describe("Thinned for a thumbnail; the single route has every point"),
  ungradedM: routePlanSchema.shape.ungradedM,
});
export type RouteSummary = z.infer<typeof routeSummarySchema>;

/** What others see of a public route. */
export const sharedRouteSchema = routePlanSchema.extend({ name: z.string(), updatedAt: instantSchema });
export type SharedRoute = z.infer<typeof sharedRouteSchema>;

const routeEditSchema = routeLabelsSchema.partial().extend({
  id: idSchema,
  /** Makes the call safe to repeat: an edit with a known id changes nothing. */
  editId: idSchema.optional(),
  /** With it, changes from other devices are merged, or kept beside this one. Without it, this edit wins. */
  base: editBaseSchema.optional(),
});
export type RouteEdit = z.infer<typeof routeEditSchema>;

const byId = z.object({ id: idSchema });

export const saveRoute = defineEndpoint({
  method: "PUT",
  path: "/routes",
  summary: "Create or update a route; after a conflict, the answer is the copy that holds this version",
  access: "user",
  input: routeContentSchema
    .partial()
    .extend({ ...routeOutlineSchema.shape, ...routeEditSchema.shape, name: routeNameSchema }),
  answer: routeSchema,
});

export const changeRoute = defineEndpoint({
  method: "PATCH",
  path: "/routes/:id",
  summary: "Change a route's name, visibility or state",
  access: "user",
  input: routeEditSchema,
  answer: routeSummarySchema,
});

export const listRoutes = defineEndpoint({
  method: "GET",
  path: "/routes",
  summary: "The user's routes, last changed first; a page of very long ones ends before its limit",
  access: "user",
  input: pageRequestSchema,
  answer: listOf(routeSchema),
});

export const listRouteSummaries = defineEndpoint({
  ...listRoutes,
  path: "/routes/summaries",
  summary: "The user's routes with only what a list shows of them, last changed first",
  answer: listOf(routeSummarySchema),
});

export const getRouteRevisions = defineEndpoint({
  method: "GET",
  path: "/routes/revisions",
  summary: "The revision of each of the user's routes by id, from which a device tells what to fetch or drop",
  access: "user",
  input: noInput,
  answer: z.record(z.string(), z.number()),
});

export const getRoute = defineEndpoint({
  method: "GET",
  path: "/routes/:id",
  summary: "One of the user's routes, or what others see of a public one",
  access: "optional",
  input: byId,
  answer: z.union([routeSchema, sharedRouteSchema.extend({ id: idSchema, visibility: visibilitySchema })]),
});

export const getRouteGpx = defineEndpoint({
  ...getRoute,
  path: "/routes/:id/gpx",
  summary: "The same as a GPX 1.1 file",
  answer: fileAnswer,
  produces: GPX_MEDIA_TYPE,
});

export const deleteRoute = defineEndpoint({
  method: "DELETE",
  path: "/routes/:id",
  summary: "Delete a route for good, with all that is saved with it",
  access: "user",
  input: byId,
  answer: noAnswer,
});

export const getSharedRoute = defineEndpoint({
  method: "GET",
  path: "/shared-routes/:token",
  summary: "The route behind a share link",
  access: "public",
  input: z.object({ token: z.string() }),
  answer: sharedRouteSchema,
});

export const findHeights = defineEndpoint({
  method: "POST",
  path: "/routes/heights",
  summary: "The terrain's height at each point, or null outside it, for files that have none",
  access: "public",
  input: z.object({ points: z.array(pointSchema).max(MAX_LINE_POINTS) }),
  answer: z.object({ heights: z.array(z.number().nullable()) }),
});
