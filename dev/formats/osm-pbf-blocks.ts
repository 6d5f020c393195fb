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
  const versions = nodes.map(({ version }) => version ?? 0);
  return encodeBlock(2, [nodes], (_, pbf, numberOf) => {
    const keysAndValues: number[] = [];
    for (const { tags } of nodes) {
      if (tags) keysAndValues.push(...entriesOf(tags).flat().map(numberOf));
      keysAndValues.push(0);
    }
    pbf.writePackedSVarint(1, deltasOf(nodes.map(({ id }) => id)));
    if (versions.some(Boolean)) pbf.writeMessage(5, () => pbf.writePackedVarint(1, versions), null);
    pbf.writePackedSVarint(8, deltasOf(nodes.map(({ lat }) => Math.round(lat * UNITS_PER_DEGREE))));
    pbf.writePackedSVarint(9, deltasOf(nodes.map(({ lon }) => Math.round(lon * UNITS_PER_DEGREE))));
    pbf.writePackedVarint(10, keysAndValues);
  });
}

export function encodeWays(ways: WayRecord[]): Uint8Array {
  return encodeBlock(3, ways, (way, pbf, numberOf) => {
    writeSharedFields(way, pbf, numberOf);
    pbf.writePackedSVarint(8, deltasOf(way.nodeIds));
  });
}

export function encodeRelations(relations: RelationRecord[]): Uint8Array {
  return encodeBlock(4, relations, (relation, pbf, numberOf) => {
    const roles = relation.members.map(({ role = "" }) => numberOf(role));
    const types = relation.members.map(({ type }) => MEMBER_TYPES.indexOf(type));
    writeSharedFields(relation, pbf, numberOf);
    pbf.writePackedVarint(8, roles);
    pbf.writePackedSVarint(9, deltasOf(relation.members.map(({ id }) => id)));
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
  const entries = entriesOf(tags);
  const keys = entries.map(([key]) => numberOf(key));
  const values = entries.map(([, value]) => numberOf(value));
  pbf.writeVarintField(1, id);
  pbf.writePackedVarint(2, keys);
  pbf.writePackedVarint(3, values);
  if (version) pbf.writeMessage(4, () => pbf.writeVarintField(1, version), null);
}

function entriesOf(tags: Tags): [string, string][] {
  return Object.entries(tags).filter((entry): entry is [string, string] => entry[1] !== undefined);
}

function deltasOf(values: readonly number[]): number[] {
  return values.map((value, index) => (index === 0 ? value : value - values[index - 1]!));
}
