import { findOrCreateAccount, type Account } from "@gratweg/backend/account/user-repository";
import type { ServerContext } from "@gratweg/backend/context";
import { seedDemoRoutes } from "./demo-routes";

/** It signs in like any other account: with the code from the local inbox. */
export const DEMO_EMAIL = "demo@gratweg.example";

export async function seedDemoAccount(context: ServerContext): Promise<Account> {
  const account = await findOrCreateAccount(context, DEMO_EMAIL);
  await seedDemoRoutes(context, account);
  return account;
}
