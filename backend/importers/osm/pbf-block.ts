import type { Tags } from "@gratweg/core/map/tags";
import { PbfReader } from "pbf";
import {
  appendPlainNode,
  decodeDenseNodes,
  decodeRelation,
  decodeWay,
  emptyNodes,
  messageEnd,
  type PbfElement,
  type PbfNodes,
  type PbfRelation,
} from "./pbf-elements";
import { NANODEGREES } from "./pbf-header";

/** OpenStreetMap's own precision, at which a coordinate fits in 32 bits. */
export const UNITS_PER_DEGREE = 1e7;
const NANODEGREES_PER_UNIT = NANODEGREES / UNITS_PER_DEGREE;

/** A few thousand elements. The nodes' coordinates are in units. */
export class PbfBlock {
  readonly nodeGroups: PbfNodes[] = [];
  readonly ways: PbfElement[] = [];
  readonly relations: PbfRelation[] = [];
  private readonly strings: string[] = [];

  constructor(bytes: Uint8Array) {
    const pbf = new PbfReader(bytes);
    let [granularity, latOffset, lonOffset] = [NANODEGREES_PER_UNIT, 0, 0];
    for (let field; (field = pbf.nextField());) {
      if (field === 1) this.readStrings(pbf);
      else if (field === 2) this.readGroup(pbf);
      else if (field === 17) granularity = pbf.readVarint();
      else if (field === 19) latOffset = pbf.readVarint(true);
      else if (field === 20) lonOffset = pbf.readVarint(true);
    }
    if (pbf.pos !== bytes.length) throw new Error("a block does not end where it should");
    for (const { ids, lats, lons } of this.nodeGroups) {
      if (lats.length !== ids.length || lons.length !== ids.length) throw new Error("a node has no position");
      convertToUnits(lats, granularity, latOffset, 90);
      convertToUnits(lons, granularity, lonOffset, 180);
    }
  }

  text(number: number | undefined): string {
    return this.strings[number ?? 0] ?? "";
  }

  tagsOf({ keys, values }: Pick<PbfElement, "keys" | "values">): Tags {
    const tags = emptyTags();
    for (let index = 0; index < keys.length; index++) tags[this.text(keys[index])] = this.text(values[index]);
    return tags;
  }

  forEachNode(visit: (id: number, lat: number, lon: number, tags: Tags | undefined) => void): void {
    for (const { ids, lats, lons, keysAndValues } of this.nodeGroups) {
      for (let index = 0, cursor = 0; index < ids.length; index++, cursor++) {
        let tags: Record<string, string> | undefined;
        for (; cursor < keysAndValues.length && keysAndValues[cursor] !== 0; cursor += 2) {
          (tags ??= emptyTags())[this.text(keysAndValues[cursor])] = this.text(keysAndValues[cursor + 1]);
        }
        visit(ids[index]!, lats[index]!, lons[index]!, tags);
      }
    }
  }

  private readStrings(pbf: PbfReader): void {
    for (const end = messageEnd(pbf); pbf.nextField(end);) this.strings.push(pbf.readString());
  }

  private readGroup(pbf: PbfReader): void {
    const plainNodes = emptyNodes();
    for (let end = messageEnd(pbf), field; (field = pbf.nextField(end));) {
      if (field === 1) appendPlainNode(pbf, plainNodes);
      else if (field === 2) this.nodeGroups.push(decodeDenseNodes(pbf));
      else if (field === 3) this.ways.push(decodeWay(pbf));
      else if (field === 4) this.relations.push(decodeRelation(pbf));
    }
    if (plainNodes.ids.length > 0) this.nodeGroups.push(plainNodes);
  }
}

/** Without a prototype, since anyone can map a key such as "constructor". */
function emptyTags(): Record<string, string> {
  return Object.create(null);
}

function convertToUnits(values: number[], granularity: number, offset: number, maxDegrees: number): void {
  const isInUnits = granularity === NANODEGREES_PER_UNIT && offset === 0;
  for (let index = 0; index < values.length; index++) {
    if (!isInUnits) values[index] = Math.round((offset + granularity * values[index]!) / NANODEGREES_PER_UNIT);
    if (Math.abs(values[index]!) > maxDegrees * UNITS_PER_DEGREE) throw new Error("a node is not on the earth");
  }
}
