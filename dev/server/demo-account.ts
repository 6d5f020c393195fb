import { findOrCreateAccount, type Account } from "@gratweg/backend/account/user-repository";
import type { ServerContext } from "@gratweg/backend/context";

/** It signs in like any other account: with the code from the local inbox. */
export const DEMO_EMAIL = "demo@gratweg.example";

export function seedDemoAccount(context: ServerContext): Promise<Account> {
  return findOrCreateAccount(context, DEMO_EMAIL);
}
