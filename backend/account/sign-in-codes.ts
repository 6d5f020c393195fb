import { randomInt } from "node:crypto";
import { wrongCode } from "@gratweg/core/account/refusals";
import { CODE_DIGITS, CODE_VALID_MIN, MAX_CODE_TRIES, type Language } from "@gratweg/core/contract/account";
import { Refusal } from "@gratweg/core/contract/refusal";
import { addMinutes } from "date-fns/addMinutes";
import type { ServerContext } from "../context";
import { errorCode } from "../db/database-faults";
import { refundAllowances, spendAllowances } from "./allowances";
import { writeCodeMail } from "./code-mail";
import { hashEmail } from "./user-repository";

// The day's limit keeps a guesser's odds on one address under 1 in 6,000 a day.
const CODES_PER_ADDRESS = [
  { name: "codes in a row", uses: 5, windowMin: 15 },
  { name: "codes a day", uses: 30, windowMin: 24 * 60 },
];

export interface SignInCodeTables {
  signInCodes: { emailHash: Buffer; codeHash: Buffer; tries: number; expiresAt: Date };
}

/** Never looks at the accounts, so neither its answer nor its timing tells whether the address has one. */
export async function mailCode(context: ServerContext, email: string, language: Language): Promise<void> {
  const { db, keys, services, log } = context;
  const emailHash = hashEmail(keys, email);
  const allowances = CODES_PER_ADDRESS.map((limit) => ({ ...limit, subjectHash: emailHash }));
  await spendAllowances(context, allowances);

  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, "0");
  try {
    await services.mailer.send(writeCodeMail(email, code, language));
  } catch (error) {
    // The mail server's own words can quote the address.
    log.error({ code: errorCode(error) }, "A sign-in mail was not sent");
    await refundAllowances(context, allowances);
    throw new Refusal(503, "mail_unavailable", "The email could not be sent. Check the address, or try again shortly.");
  }

  const now = services.clock.now();
  const fresh = { codeHash: keys.lookup.hash(email, code), tries: 0, expiresAt: addMinutes(now, CODE_VALID_MIN) };
  await db.deleteFrom("signInCodes").where("expiresAt", "<=", now).execute();
  await db
    .insertInto("signInCodes")
    .values({ emailHash, ...fresh })
    .onConflict((conflict) => conflict.column("emailHash").doUpdateSet(fresh))
    .execute();
}

/** The try is counted before the code is compared, so parallel guesses get no more tries than serial ones. */
export async function redeemCode({ db, keys, services }: ServerContext, email: string, code: string): Promise<void> {
  const emailHash = hashEmail(keys, email);
  await db
    .updateTable("signInCodes")
    .set((row) => ({ tries: row("tries", "+", 1) }))
    .where("emailHash", "=", emailHash)
    .where("tries", "<", MAX_CODE_TRIES)
    .where("expiresAt", ">", services.clock.now())
    .returning("tries")
    .executeTakeFirstOrThrow(() => wrongCode());
  await db
    .deleteFrom("signInCodes")
    .where((row) => row.and({ emailHash, codeHash: keys.lookup.hash(email, code) }))
    .returning("tries")
    .executeTakeFirstOrThrow(() => wrongCode());
}
