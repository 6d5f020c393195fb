import type { Sport } from "@gratweg/core/contract/activities";
import type { Segment } from "@gratweg/core/contract/efforts";
import type { SplitAttempt } from "@gratweg/core/contract/segments";
import type { Digest, Quarter } from "@gratweg/core/segments/history";
import { sql } from "kysely";
import type { Account } from "../account/user-repository";
import type { Db } from "../db/database";

export interface SegmentHistory {
  segment: Segment;
  sports: Partial<Record<Sport, Digest>>;
}

declare const holds: unique symbol;
type FileName<Value> = string & { [holds]?: Value };

export function historyFile(segmentId: string): FileName<SegmentHistory> {
  return `segment ${segmentId}`;
}

export function quarterFile(segmentId: string, sport: Sport, quarter: Quarter): FileName<SplitAttempt[]> {
  return `segment ${segmentId} ${sport} ${quarter}`;
}

/**
 * A user's efforts by segment. Each file is sealed and found by a keyed hash of its name, so the database learns neither
 * where nor when. Files are loaded and saved many at a time.
 */
export class SegmentFiles {
  private readonly loaded = new Map<string, { nameHash: Buffer; value?: unknown; isChanged?: boolean }>();

  constructor(
    private readonly db: Db,
    private readonly owner: Account,
  ) {}

  async load(names: readonly string[]): Promise<this> {
    const { id, vault } = this.owner;
    const wanted = [...new Set(names)].filter((name) => !this.loaded.has(name));
    if (wanted.length === 0) return this;
    const hashes = wanted.map((name) => vault.hash("segment file", name));
    const rows = await this.db
      .selectFrom("segmentFiles")
      .select(["nameHash", "sealedFile"])
      .where("ownerId", "=", id)
      .where("nameHash", "=", sql<Buffer>`any(${hashes})`)
      .execute();
    const byHash = new Map(rows.map(({ nameHash, sealedFile }) => [nameHash.toString("base64"), sealedFile]));
    wanted.forEach((name, index) => {
      const sealed = byHash.get(hashes[index]!.toString("base64"));
      this.loaded.set(name, { nameHash: hashes[index]!, value: sealed && vault.open(name, sealed) });
    });
    return this;
  }

  get<Value>(name: FileName<Value>): Value | undefined {
    return this.loaded.get(name)!.value as Value | undefined;
  }

  /** Undefined removes the file. */
  set<Value>(name: FileName<Value>, value: Value | undefined): void {
    Object.assign(this.loaded.get(name)!, { value, isChanged: true });
  }

  async save(): Promise<void> {
    const { id, vault } = this.owner;
    const changed = [...this.loaded].filter(([, { isChanged }]) => isChanged);
    if (changed.length === 0) return;
    const hashes = changed.map(([, { nameHash }]) => nameHash);
    const sealed = changed.map(([name, { value }]) => (value === undefined ? null : vault.seal(name, value)));
    await sql`
      with changed as (select * from unnest(${hashes}::bytea[], ${sealed}::bytea[]) as file (hash, sealed)),
      removed as (
        delete from segment_files using changed where owner_id = ${id} and name_hash = hash and sealed is null
      )
      insert into segment_files select ${id}, hash, sealed from changed where sealed is not null
      on conflict (owner_id, name_hash) do update set sealed_file = excluded.sealed_file
    `.execute(this.db);
  }
}
