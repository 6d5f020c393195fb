import { UNITS_PER_DEGREE } from "@gratweg/backend/importers/osm/pbf-block";
import { MEMBER_TYPES } from "@gratweg/backend/importers/osm/pbf-elements";
import type { Point } from "@gratweg/core/geo/point";
import type { Tags } from "@gratweg/core/map/tags";
import { PbfWriter } from "pbf";

interface ElementRecord {
  id: number;
  tags?: Tags;
  version?: number;
}

export interface NodeRecord extends ElementRecord, Point {}

export interface WayRecord extends ElementRecord {
  nodeIds: readonly number[];
}

export interface RelationRecord extends ElementRecord {
  members: readonly { type: (typeof MEMBER_TYPES)[number]; id: number; role?: string }[];
}

/** Gives a text's number in the block's table of strings. */
type NumberOf = (text: string) => number;

export function encodeMessage(write: (pbf: PbfWriter) => void): Uint8Array {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

export function encodeNodes(nodes: NodeRecord[]): Uint8Array {
  return encodeBlock(2, [nodes], (_, pbf, numberOf) => {
    writeDeltas(pbf, 1, nodes, ({ id }) => id);
    if (nodes.some(({ version }) => version)) {
      const versions = nodes.map(({ version }) => version ?? 0);
      pbf.writeMessage(5, () => pbf.writePackedVarint(1, versions), null);
    }
    writeDeltas(pbf, 8, nodes, ({ lat }) => Math.round(lat * UNITS_PER_DEGREE));
    writeDeltas(pbf, 9, nodes, ({ lon }) => Math.round(lon * UNITS_PER_DEGREE));
    const writeKeysAndValues = (): void => {
      for (const { tags } of nodes) {
        if (tags) for (const text of textsOf(tags)) pbf.writeVarint(numberOf(text));
        pbf.writeVarint(0);
      }
    };
    pbf.writeMessage(10, writeKeysAndValues, null);
  });
}

export function encodeWays(ways: WayRecord[]): Uint8Array {
  return encodeBlock(3, ways, (way, pbf, numberOf) => {
    writeSharedFields(way, pbf, numberOf);
    writeDeltas(pbf, 8, way.nodeIds, (id) => id);
  });
}

export function encodeRelations(relations: RelationRecord[]): Uint8Array {
  return encodeBlock(4, relations, (relation, pbf, numberOf) => {
    const roles = relation.members.map(({ role = "" }) => numberOf(role));
    const types = relation.members.map(({ type }) => MEMBER_TYPES.indexOf(type));
    writeSharedFields(relation, pbf, numberOf);
    pbf.writePackedVarint(8, roles);
    writeDeltas(pbf, 9, relation.members, ({ id }) => id);
    pbf.writePackedVarint(10, types);
  });
}

function encodeBlock<Item>(
  groupField: number,
  items: Item[],
  write: (item: Item, pbf: PbfWriter, numberOf: NumberOf) => void,
): Uint8Array {
  // Number 0 ends a node's tags, so no text has it.
  const numbers = new Map<string, number>();
  const numberOf: NumberOf = (text) => numbers.get(text) ?? numbers.set(text, numbers.size + 1).size;
  const group = encodeMessage((pbf) => {
    for (const item of items) pbf.writeMessage(groupField, () => write(item, pbf, numberOf), null);
  });
  return encodeMessage((pbf) => {
    pbf.writeMessage(1, (texts) => texts.forEach((text) => pbf.writeStringField(1, text)), ["", ...numbers.keys()]);
    pbf.writeBytesField(2, group);
  });
}

function writeSharedFields({ id, tags = {}, version }: ElementRecord, pbf: PbfWriter, numberOf: NumberOf): void {
  const [keys, values]: [number[], number[]] = [[], []];
  textsOf(tags).forEach((text, index) => (index % 2 === 0 ? keys : values).push(numberOf(text)));
  pbf.writeVarintField(1, id);
  pbf.writePackedVarint(2, keys);
  pbf.writePackedVarint(3, values);
  if (version) pbf.writeMessage(4, () => pbf.writeVarintField(1, version), null);
}

/** Key, value, key, value, … */
function textsOf(tags: Tags): string[] {
  const texts: string[] = [];
  for (const key in tags) if (tags[key] !== undefined) texts.push(key, tags[key]);
  return texts;
}

function writeDeltas<Item>(
  pbf: PbfWriter,
  field: number,
  items: readonly Item[],
  valueOf: (item: Item) => number,
): void {
  const write = (): void => {
    for (let index = 0, before = 0; index < items.length; index++) {
      const value = valueOf(items[index]!);
      pbf.writeSVarint(value - before);
      before = value;
    }
  };
  if (items.length > 0) pbf.writeMessage(field, write, null);
}
