import type { PbfReader } from "pbf";

// The field numbers are those of OpenStreetMap's osmformat.proto.

export const MEMBER_TYPES = ["node", "way", "relation"] as const;

/** A group of nodes, as columns. */
export interface PbfNodes {
  ids: number[];
  lats: number[];
  lons: number[];
  /** Empty in a file without metadata. */
  versions: number[];
  /** For each node its pairs of string numbers and then a 0. Empty if none of them has tags. */
  keysAndValues: number[];
}

/** A way or a relation. Keys, values and roles are numbers of the block's strings. */
export interface PbfElement {
  id: number;
  /** 0 in a file without metadata. */
  version: number;
  keys: number[];
  values: number[];
  /** The ids of a way's nodes, or of a relation's members. */
  refs: number[];
}

export interface PbfRelation extends PbfElement {
  roles: number[];
  /** Indexes of `MEMBER_TYPES`. */
  types: number[];
}

export function emptyNodes(): PbfNodes {
  return { ids: [], lats: [], lons: [], versions: [], keysAndValues: [] };
}

export function messageEnd(pbf: PbfReader): number {
  const end = pbf.readVarint() + pbf.pos;
  if (end > pbf.length) throw new Error("an element is longer than its block");
  return end;
}

export function decodeDenseNodes(pbf: PbfReader): PbfNodes {
  const nodes = emptyNodes();
  for (let end = messageEnd(pbf), field; (field = pbf.nextField(end));) {
    if (field === 1) readDeltas(pbf, nodes.ids);
    else if (field === 5) nodes.versions = readVersions(pbf);
    else if (field === 8) readDeltas(pbf, nodes.lats);
    else if (field === 9) readDeltas(pbf, nodes.lons);
    else if (field === 10) pbf.readPackedVarint(nodes.keysAndValues);
  }
  return nodes;
}

export function appendPlainNode(pbf: PbfReader, nodes: PbfNodes): void {
  const node = emptyElement();
  for (let end = messageEnd(pbf), field; (field = pbf.nextField(end));) {
    if (field === 1) nodes.ids.push(pbf.readSVarint());
    else if (field === 8) nodes.lats.push(pbf.readSVarint());
    else if (field === 9) nodes.lons.push(pbf.readSVarint());
    else readSharedField(pbf, field, node);
  }
  nodes.versions.push(node.version);
  node.keys.forEach((key, index) => nodes.keysAndValues.push(key, node.values[index]!));
  nodes.keysAndValues.push(0);
}

export function decodeWay(pbf: PbfReader): PbfElement {
  const way = emptyElement();
  for (let end = messageEnd(pbf), field; (field = pbf.nextField(end));) {
    if (field === 8) readDeltas(pbf, way.refs);
    else readSharedField(pbf, field, way);
  }
  return way;
}

export function decodeRelation(pbf: PbfReader): PbfRelation {
  const relation: PbfRelation = { ...emptyElement(), roles: [], types: [] };
  for (let end = messageEnd(pbf), field; (field = pbf.nextField(end));) {
    if (field === 8) pbf.readPackedVarint(relation.roles);
    else if (field === 9) readDeltas(pbf, relation.refs);
    else if (field === 10) pbf.readPackedVarint(relation.types);
    else readSharedField(pbf, field, relation);
  }
  return relation;
}

function emptyElement(): PbfElement {
  return { id: 0, version: 0, keys: [], values: [], refs: [] };
}

function readSharedField(pbf: PbfReader, field: number, element: PbfElement): void {
  if (field === 1) element.id = pbf.readVarint(true);
  else if (field === 2) pbf.readPackedVarint(element.keys);
  else if (field === 3) pbf.readPackedVarint(element.values);
  else if (field === 4) element.version = readVersions(pbf)[0] ?? 0;
}

/** From one element's Info or from a group's DenseInfo, which number the field alike. */
function readVersions(pbf: PbfReader): number[] {
  const versions: number[] = [];
  for (let end = messageEnd(pbf), field; (field = pbf.nextField(end));) {
    if (field === 1) pbf.readPackedVarint(versions, true);
  }
  return versions;
}

function readDeltas(pbf: PbfReader, values: number[]): void {
  let value = values.at(-1) ?? 0;
  for (const end = pbf.readPackedEnd(); pbf.pos < end;) values.push((value += pbf.readSVarint()));
}
