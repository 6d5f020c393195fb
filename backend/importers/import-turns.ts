import type pg from "pg";

/** Imports take turns within a lane. Conditions have their own, since a bulletin must not wait an hour for a map. */
export type ImportLane = "map" | "conditions";

/** In the order in which they are waited for. */
export const IMPORT_LANES: readonly ImportLane[] = ["map", "conditions"];

const LOCK_NAMES: Record<ImportLane, string> = { map: "gratweg import", conditions: "gratweg conditions" };

/** A connection's hold on the lanes, which ends with it. */
export class ImportTurns {
  constructor(
    private readonly client: pg.PoolClient,
    private readonly onWait: () => void,
  ) {}

  /** Takes `lanes`, and tells `start` whether no other import runs meanwhile. A map waits for that; conditions do not. */
  async take<Result>(lanes: readonly ImportLane[], start: (isAlone: boolean) => Promise<Result>): Promise<Result> {
    const awaited = lanes.includes("map") ? IMPORT_LANES : lanes;
    for (const lane of awaited) await this.waitFor(lane);
    const isAlone = awaited.includes("map") || (await this.tryFor("map"));
    const result = await start(isAlone);
    const borrowed = isAlone ? IMPORT_LANES.filter((lane) => !lanes.includes(lane)) : [];
    for (const lane of borrowed) await this.client.query("select pg_advisory_unlock(hashtext($1))", [LOCK_NAMES[lane]]);
    return result;
  }

  private async waitFor(lane: ImportLane): Promise<void> {
    if (await this.tryFor(lane)) return;
    this.onWait();
    await this.client.query("select pg_advisory_lock(hashtext($1))", [LOCK_NAMES[lane]]);
  }

  private async tryFor(lane: ImportLane): Promise<boolean> {
    const statement = "select pg_try_advisory_lock(hashtext($1)) as locked";
    return (await this.client.query<{ locked: boolean }>(statement, [LOCK_NAMES[lane]])).rows[0]!.locked;
  }
}
