import { setTimeout as sleep } from "node:timers/promises";
import type { Db } from "../db/database";
import { packDirectory, readPackFiles, unreadable } from "./pack-files";
import { formatRefusal } from "./pack-kinds";
import { listPackRecords, type PackRecord } from "./pack-repository";
import { Packs, type LoadedPack } from "./packs";

const REFRESH_INTERVAL_MS = 500;
const RETRY_UNREADABLE_MS = 60_000;

/** Keeps `packs` in step with the database. A pack that cannot be read is reported, and its forerunner stays. */
export class PackLoader {
  readonly packs = new Packs();
  private readonly retryAt = new Map<string, number>();
  private refreshing: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly db: Db,
    private readonly dataDir: string,
    private readonly report: (problem: string) => void,
  ) {}

  refresh(): Promise<void> {
    const refreshed = this.refreshing.then(() => this.loadChanged());
    this.refreshing = refreshed.catch(() => undefined);
    return refreshed;
  }

  async follow(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      // While the database is down the loaded packs keep serving, and /readyz tells of it.
      await sleep(REFRESH_INTERVAL_MS, undefined, { signal })
        .then(() => this.refresh())
        .catch(() => undefined);
    }
  }

  private async loadChanged(): Promise<void> {
    const changed = (await listPackRecords(this.db)).filter((record) => this.needsLoading(record));
    const loaded = await Promise.all(changed.map((record) => this.load(record)));
    // All at once, since the packs of one import belong together.
    for (const pack of loaded) if (pack) this.packs.put(pack);
  }

  private async load(record: PackRecord): Promise<LoadedPack | undefined> {
    try {
      const directory = packDirectory(this.dataDir, record);
      const pack = { ...record, directory, ...(await readPackFiles(directory)) };
      const refusal = formatRefusal(pack);
      if (refusal) this.report(refusal.message);
      return pack;
    } catch (error) {
      this.retryAt.set(record.version, performance.now() + RETRY_UNREADABLE_MS);
      this.report(unreadable(record, error));
      return undefined;
    }
  }

  private needsLoading(record: PackRecord): boolean {
    const isCurrent = this.packs.record(record)?.version === record.version;
    return !isCurrent && performance.now() >= (this.retryAt.get(record.version) ?? 0);
  }
}
