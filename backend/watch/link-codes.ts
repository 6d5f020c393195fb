import { randomInt } from "node:crypto";
import type { AnswerOf } from "@gratweg/core/contract/endpoint";
import { Refusal } from "@gratweg/core/contract/refusal";
import {
  LINK_CODE_LENGTH,
  LINK_CODE_SIGNS,
  LINK_CODE_VALID_MIN,
  type requestLinkCode,
  type Watch,
} from "@gratweg/core/contract/watch";
import { addMinutes } from "date-fns/addMinutes";
import { withAccountLock, type Account } from "../account/user-repository";
import type { ServerContext } from "../context";
import { hashToken, newToken } from "../encryption/tokens";
import { addWatch } from "./watch-repository";

const CODE_LABEL = "watch code";

export interface LinkCodeTables {
  watchCodes: { codeHash: Buffer; tokenHash: Buffer; name: string; expiresAt: Date };
}

/** The watch gets its token now, so no later answer carries a secret that a weak signal could lose. */
export async function issueLinkCode(context: ServerContext, name: string): Promise<AnswerOf<typeof requestLinkCode>> {
  const { db, keys, services } = context;
  const now = services.clock.now();
  const [token, expiresAt] = [newToken(), addMinutes(now, LINK_CODE_VALID_MIN)];
  const code = Array.from({ length: LINK_CODE_LENGTH }, () => LINK_CODE_SIGNS[randomInt(LINK_CODE_SIGNS.length)]).join(
    "",
  );
  await db.deleteFrom("watchCodes").where("expiresAt", "<=", now).execute();
  const stored = await db
    .insertInto("watchCodes")
    .values({ codeHash: keys.lookup.hash(CODE_LABEL, code), tokenHash: hashToken(token), name, expiresAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning("codeHash")
    .executeTakeFirst();
  // Another watch may be showing the same code.
  return stored ? { code, token, expiresAt: expiresAt.toISOString() } : issueLinkCode(context, name);
}

export function redeemLinkCode({ db, keys, services }: ServerContext, owner: Account, code: string): Promise<Watch> {
  const now = services.clock.now();
  return withAccountLock(db, owner.id, async (transaction) => {
    const waiting = await transaction
      .deleteFrom("watchCodes")
      .where("codeHash", "=", keys.lookup.hash(CODE_LABEL, code))
      .where("expiresAt", ">", now)
      .returning(["tokenHash", "name"])
      .executeTakeFirstOrThrow(
        () => new Refusal(400, "wrong_link_code", "This code is wrong or has expired. Check the one on your watch."),
      );
    return addWatch(transaction, owner, waiting, now);
  });
}
