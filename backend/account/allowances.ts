import { Refusal } from "@gratweg/core/contract/refusal";
import { addMinutes } from "date-fns/addMinutes";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import type { Request } from "express";
import { ipKeyGenerator } from "express-rate-limit";
import type { ServerContext } from "../context";

const CALLER_WINDOW_MIN = 15;
const MIN_CALLER_USES = 10;

export interface AllowanceTables {
  allowances: { subjectHash: Buffer; name: string; used: number; expiresAt: Date };
}

/** How often someone may do something. It is counted in the database, so that it holds across servers. */
export interface Allowance {
  name: string;
  subjectHash: Buffer;
  uses: number;
  windowMin: number;
}

/** An allowance by IP address. It follows RATE_LIMIT_PER_MINUTE, which operators raise where many share an address. */
export function callerAllowance(
  { config, keys }: ServerContext,
  request: Request,
  name: string,
  shareOfRateLimit: number,
): Allowance {
  return {
    name,
    subjectHash: keys.lookup.hash("ip", ipKeyGenerator(request.ip ?? "")),
    uses: Math.max(MIN_CALLER_USES, (config.RATE_LIMIT_PER_MINUTE || Infinity) * shareOfRateLimit),
    windowMin: CALLER_WINDOW_MIN,
  };
}

/** Counts one use of each in turn, and refuses at the first that is used up. */
export async function spendAllowances({ db, services }: ServerContext, allowances: Allowance[]): Promise<void> {
  const now = services.clock.now();
  await db.deleteFrom("allowances").where("expiresAt", "<=", now).execute();
  for (const { name, subjectHash, uses, windowMin } of allowances) {
    const { used, expiresAt } = await db
      .insertInto("allowances")
      .values({ name, subjectHash, used: 1, expiresAt: addMinutes(now, windowMin) })
      .onConflict((conflict) =>
        conflict.columns(["subjectHash", "name"]).doUpdateSet((row) => ({ used: row("allowances.used", "+", 1) })),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    if (used > uses) {
      const retryAfterMin = differenceInMinutes(expiresAt, now, { roundingMethod: "ceil" });
      const message = `Too many attempts. Please try again in ${retryAfterMin} min.`;
      throw new Refusal(429, "too_many_codes", message, { retryAfterMin });
    }
  }
}

/** Takes back a use that failed through no fault of the user. */
export async function refundAllowances({ db }: ServerContext, allowances: Allowance[]): Promise<void> {
  for (const { name, subjectHash } of allowances) {
    await db
      .updateTable("allowances")
      .set((row) => ({ used: row("used", "-", 1) }))
      .where((row) => row.and({ name, subjectHash }))
      .execute();
  }
}
