import { z } from "zod";
import { queryNumber, type List } from "./common";

export const PAGE_SIZE = { default: 20, max: 200 } as const;

// The time and id of the last item, so that a page stays right while items come and go.
const CURSOR = /^\d{1,14}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const pageRequestSchema = z.object({
  cursor: z.string().regex(CURSOR, "Expected the nextCursor of the page before").optional(),
  limit: queryNumber(z.number().int().min(1).max(PAGE_SIZE.max)).default(PAGE_SIZE.default),
});
export type PageRequest = z.infer<typeof pageRequestSchema>;

export function readCursor(cursor: string): { time: Date; id: string } {
  const [time, id = ""] = cursor.split("_");
  return { time: new Date(Number(time)), id };
}

/** The first `limit` items, with a cursor if there are more. */
export function toPage<Item extends { id: string }>(
  items: Item[],
  limit: number,
  timeOf: (item: Item) => Date,
): List<Item> {
  const last = items.length > limit ? items[limit - 1] : undefined;
  return last ? { items: items.slice(0, limit), nextCursor: `${timeOf(last).getTime()}_${last.id}` } : { items };
}
