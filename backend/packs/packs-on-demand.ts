import { packDirectory, readPackFilesSync, unreadable } from "./pack-files";
import type { PackRecord } from "./pack-repository";
import { Packs, type LoadedPack } from "./packs";

/** Reads a pack when it is first asked for, so that the import of a forecast does not pay for the trail graph. */
export class PacksOnDemand extends Packs {
  private readonly unread: Map<string, PackRecord>;

  constructor(
    inForce: PackRecord[],
    private readonly dataDir: string,
    private readonly report: (problem: string) => void,
  ) {
    super();
    this.unread = new Map(inForce.map((record) => [record.name, record]));
  }

  override record({ name }: { name: string }): LoadedPack | undefined {
    const record = this.unread.get(name);
    this.unread.delete(name);
    if (record && !super.record(record)) this.read(record);
    return super.record({ name });
  }

  private read(record: PackRecord): void {
    try {
      const directory = packDirectory(this.dataDir, record);
      this.put({ ...record, directory, ...readPackFilesSync(directory) });
    } catch (error) {
      this.report(unreadable(record, error));
    }
  }
}
