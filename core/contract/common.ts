import { z } from "zod";

export const latSchema = z.number().min(-90).max(90);
export const lonSchema = z.number().min(-180).max(180);
export const pointSchema = z.object({ lat: latSchema, lon: lonSchema });
export const point3Schema = pointSchema.extend({ ele: z.number() });

export const instantSchema = z.iso.datetime({
  offset: true,
  error: "Expected a time with an offset, such as 2027-07-31T08:00:00+02:00",
});

export const visibilitySchema = z.enum(["private", "public"]);
export type Visibility = z.infer<typeof visibilitySchema>;

/** A number that may arrive as text in an address. Unlike `z.coerce`, it does not read "" as 0. */
export function queryNumber(schema: z.ZodNumber): z.ZodType<number, number> {
  const readNumber = (value: unknown): unknown => (typeof value === "string" && value.trim() ? Number(value) : value);
  return z.preprocess(readNumber, schema) as z.ZodType<number, number>;
}

export const pointQuerySchema = z.object({ lat: queryNumber(latSchema), lon: queryNumber(lonSchema) });

export const boundsQuerySchema = z.object({
  west: queryNumber(lonSchema),
  south: queryNumber(latSchema),
  east: queryNumber(lonSchema),
  north: queryNumber(latSchema),
});
export type BoundsQuery = z.infer<typeof boundsQuerySchema>;

/** Text from a user. PostgreSQL cannot hold the NUL character. */
export function textSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !text.includes("\0"), "Must not contain the NUL character");
}

export interface List<Item> {
  items: Item[];
  nextCursor?: string;
}

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodOptional<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().optional() });
}

export const noInput = z.object({});
export const noAnswer = z.void();
export const fileAnswer = z.custom<Uint8Array>((value) => value instanceof Uint8Array);
