import { z } from "zod";
import { listOf, noAnswer, noInput, textSchema } from "./common";
import { defineEndpoint } from "./endpoint";
import { placeIdSchema } from "./places";
import { routeHeadSchema } from "./saved-routes";

export const MAX_NOTE_LENGTH = 1_000;
export const MAX_VISITS = 10_000;
const FIRST_VISIT_DATE = "1900-01-01";
export const VISIT_DELETED_CODE = "visit_deleted";

const idSchema = routeHeadSchema.shape.id;

/** What the user writes. */
export const visitEntrySchema = z.object({
  date: z.iso
    .date("Expected a day such as 2027-07-31")
    .refine((date) => date >= FIRST_VISIT_DATE, `Expected a day from ${FIRST_VISIT_DATE} on`),
  note: textSchema(MAX_NOTE_LENGTH),
});
export type VisitEntry = z.infer<typeof visitEntrySchema>;

export const summitVisitSchema = visitEntrySchema.extend({
  id: idSchema,
  ownerId: idSchema,
  placeId: placeIdSchema,
  /** As the summit was mapped when it was logged, so that the log needs neither a connection nor that map. */
  name: z.string(),
  ele: z.number().nullable(),
});
export type SummitVisit = z.infer<typeof summitVisitSchema>;

export const visitEditSchema = summitVisitSchema.pick({ id: true, placeId: true, date: true }).extend({
  note: visitEntrySchema.shape.note.default(""),
  /** What the device saw. If another has changed that since, this version is kept beside it under `copyId`. */
  base: visitEntrySchema.extend({ copyId: idSchema }).optional(),
});
export type VisitEdit = z.infer<typeof visitEditSchema>;

export const listVisits = defineEndpoint({
  method: "GET",
  path: "/visits",
  summary: "The user's whole summit log, latest first",
  access: "user",
  input: noInput,
  answer: listOf(summitVisitSchema),
});

export const saveVisit = defineEndpoint({
  method: "PUT",
  path: "/visits",
  summary: "Log a summit visit, or change its date and note",
  access: "user",
  input: visitEditSchema,
  answer: summitVisitSchema,
});

export const deleteVisit = defineEndpoint({
  method: "DELETE",
  path: "/visits/:id",
  summary: "Delete a summit visit for good",
  access: "user",
  input: z.object({ id: idSchema }),
  answer: noAnswer,
});
