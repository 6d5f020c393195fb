import { Refusal } from "@gratweg/core/contract/refusal";
import type { PackRecord } from "./pack-repository";

/** An immutable data set under DATA_DIR, such as the trail graph. */
export interface PackKind<Data, View> {
  name: string;
  /** As it reads in "No … has been imported yet". */
  title: string;
  /** Raised when `Data` changes shape. */
  format: number;
  /** Runs once per version and thread. `directory` also holds any files that the importer put there itself. */
  open(data: Data, directory: string): View;
}

export interface LoadedPack extends PackRecord {
  directory: string;
  format: number;
  data: unknown;
}

export function otherFormat({ name, format }: LoadedPack, kind: PackKind<unknown, unknown>): Refusal {
  const cause =
    format < kind.format
      ? `an outdated format. The operator must import the ${kind.title} again`
      : "a newer format. Update the server";
  return new Refusal(503, "pack_format", `The ${name} pack has ${cause}.`);
}

/** The packs that are in force. Ask anew for each request: an import replaces them under a running server. */
export class Packs {
  private loaded = new Map<string, LoadedPack>();
  private readonly views = new WeakMap<LoadedPack, unknown>();

  find<Data, View>(kind: PackKind<Data, View>): View | undefined {
    const pack = this.record(kind);
    if (pack?.format !== kind.format) return undefined;
    if (!this.views.has(pack)) this.views.set(pack, kind.open(pack.data as Data, pack.directory));
    return this.views.get(pack) as View;
  }

  require<Data, View>(kind: PackKind<Data, View>): View {
    const view = this.find(kind);
    if (view !== undefined) return view;
    const pack = this.record(kind);
    throw pack ? otherFormat(pack, kind) : new Refusal(409, "not_imported", `No ${kind.title} has been imported yet.`);
  }

  record({ name }: { name: string }): LoadedPack | undefined {
    return this.loaded.get(name);
  }

  list(): LoadedPack[] {
    return [...this.loaded.values()];
  }

  /** Keeps the open view of a pack whose version has not changed. */
  put(pack: LoadedPack): void {
    if (this.loaded.get(pack.name)?.version !== pack.version) this.loaded.set(pack.name, pack);
  }
}
