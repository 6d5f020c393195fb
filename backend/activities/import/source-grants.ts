import type { ImportSource } from "@gratweg/core/contract/imports";
import type { Account } from "../../account/user-repository";
import type { ServerContext } from "../../context";
import type { Db } from "../../db/database";
import type { Sealed } from "../../encryption/vault";

export interface SourceGrantRow {
  ownerId: string;
  providerHash: Buffer;
  sealedGrant: Sealed<string>;
}

const grantLabel = (provider: string): string => `source grant ${provider}`;

function keyOf({ id, vault }: Account, provider: string): Omit<SourceGrantRow, "sealedGrant"> {
  return { ownerId: id, providerHash: vault.hash("provider", provider) };
}

export async function findGrant(db: Db, owner: Account, provider: string): Promise<string | undefined> {
  const grants = db.selectFrom("sourceGrants").select("sealedGrant");
  const row = await grants.where((grant) => grant.and(keyOf(owner, provider))).executeTakeFirst();
  return row && owner.vault.open(grantLabel(provider), row.sealedGrant);
}

export async function forgetGrant(db: Db, owner: Account, provider: string): Promise<void> {
  await db
    .deleteFrom("sourceGrants")
    .where((grant) => grant.and(keyOf(owner, provider)))
    .execute();
}

export function describeSources({ db, services }: ServerContext, owner: Account): Promise<ImportSource[]> {
  return Promise.all(
    services.fitnessSources.map(async ({ provider, name, source }) => {
      return { provider, name, source, isConnected: (await findGrant(db, owner, provider)) !== undefined };
    }),
  );
}

/** A source that refuses or fails stays as it was, and holds up no other. */
export async function connectSources(
  { db, services, log }: ServerContext,
  owner: Account,
  providers?: string[],
): Promise<void> {
  for (const source of services.fitnessSources) {
    const { provider } = source;
    if (providers?.includes(provider) === false || (await findGrant(db, owner, provider))) continue;
    const grant = await source
      .connect(owner.id)
      .catch((err: unknown) => log.warn({ err, provider }, "A source failed"));
    if (!grant) continue;
    await db
      .insertInto("sourceGrants")
      .values({ ...keyOf(owner, provider), sealedGrant: owner.vault.seal(grantLabel(provider), grant) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}
