import { Refusal } from "@gratweg/core/contract/refusal";
import { addMinutes } from "date-fns/addMinutes";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import type { Request } from "express";
import { ipKeyGenerator } from "express-rate-limit";
import { sql } from "kysely";
import type { ServerContext } from "../context";
import type { Db } from "../db/database";

const CALLER_WINDOW_MIN = 15;
const MIN_CALLER_USES = 10;

interface Uses {
  subjectHash: Buffer;
  used: number;
  expiresAt: Date;
}

export interface AllowanceTables {
  allowances: Uses & { name: string };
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

/** Adds to each subject's running count or begins one, and resolves to the totals in the same order. */
export async function addUses(db: Db, name: string, uses: Uses[], now: Date): Promise<Uses[]> {
  // Servers that count at the same time must not wait for each other in a circle: hence `skip locked` and `order by`.
  await sql`
    delete from allowances where (subject_hash, name) in (
      select subject_hash, name from allowances where expires_at <= ${now} for update skip locked
    )
  `.execute(db);
  const column = (key: keyof Uses): unknown[] => uses.map((each) => each[key]);
  const { rows } = await sql<Uses>`
    insert into allowances (name, subject_hash, used, expires_at)
    select ${name}, * from unnest(
      ${column("subjectHash")}::bytea[], ${column("used")}::int[], ${column("expiresAt")}::timestamptz[]
    ) order by 2
    on conflict (subject_hash, name) do update set used = allowances.used + excluded.used
    returning *
  `.execute(db);
  const totals = new Map(rows.map((row) => [row.subjectHash.toString("hex"), row]));
  return uses.map(({ subjectHash }) => totals.get(subjectHash.toString("hex"))!);
}

/** Counts one use of each in turn, and refuses at the first that is used up. */
export async function spendAllowances({ db, services }: ServerContext, allowances: Allowance[]): Promise<void> {
  const now = services.clock.now();
  for (const { name, subjectHash, uses, windowMin } of allowances) {
    const [total] = await addUses(db, name, [{ subjectHash, used: 1, expiresAt: addMinutes(now, windowMin) }], now);
    const { used, expiresAt } = total!;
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
