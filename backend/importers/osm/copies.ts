import { Column } from "@gratweg/core/routing/build/column";
import { millisecondsInMinute } from "date-fns/constants";
import type { Extract } from "./extract";
import type { IdIndex } from "./id-index";
import { IdRoll } from "./id-roll";
import type { PbfElement } from "./pbf-elements";

const SUPERSEDED = 1;
/** In the same state as the winner but with other members: some tools drop those that lie outside an extract. */
const TWIN = 2;

/** The ways or the relations of all extracts, of which several may hold the same one. */
export interface Copies {
  index: IdIndex;
  /** For each copy, in the order of reading. */
  standings: Uint8Array;
}

export class CopyRoll {
  private readonly ids = new IdRoll();
  private readonly editions = new Column(Int32Array);
  private readonly checksums = new Column(Int32Array);

  add(element: PbfElement, extract: Extract): void {
    this.ids.add(element.id, element.version);
    this.editions.push(editionOf(element, extract));
    this.checksums.push(checksumOf(element.refs));
  }

  sorted(): Copies {
    const [editions, checksums] = [this.editions.values(), this.checksums.values()];
    const standings = new Uint8Array(editions.length);
    const index = this.ids.sorted((loser, winner) => {
      const isTwin = editions[loser] === editions[winner] && checksums[loser] !== checksums[winner];
      standings[loser] = isTwin ? TWIN : SUPERSEDED;
    });
    return { index, standings };
  }
}

/** One reading of all copies, in the order of the survey. */
export class CopyReading<Part> {
  private copy = 0;
  private readonly twinsById = new Map<number, Part[]>();

  constructor(private readonly copies: Copies) {}

  /** For the copy that counts, its part and then those of its twins. For the others, none. */
  next(id: number, part: Part): Part[] {
    const standing = this.copies.standings[this.copy++];
    if (standing === SUPERSEDED) return [];
    const parts = [part, ...(this.twinsById.get(id) ?? [])];
    if (standing === TWIN) this.twinsById.set(id, parts);
    else if (parts.length > 1) this.twinsById.delete(id);
    return standing === TWIN ? [] : parts;
  }
}

/** Equal for two copies of an element in the same state: its version, or else the date of its file, as a negative. */
function editionOf({ version }: PbfElement, { header }: Extract): number {
  return version > 0 ? version : -((header.dataAt?.getTime() ?? 0) / millisecondsInMinute) | 0;
}

function checksumOf(ids: number[]): number {
  let checksum = ids.length;
  for (let index = 0; index < ids.length; index++) checksum = Math.imul(checksum, 0x01000193) ^ ids[index]!;
  return checksum;
}
