import { fromByteArray, toByteArray } from "base64-js";
import { PbfReader, PbfWriter } from "pbf";

/** Whole numbers as short text. Neighbours are mostly alike, so their differences take a byte or two. */
export function packColumns(columns: readonly ArrayLike<number>[]): string {
  const writer = new PbfWriter();
  for (const column of columns) {
    writer.writeVarint(column.length);
    for (let at = 0; at < column.length; at++) writer.writeSVarint(column[at]! - (at > 0 ? column[at - 1]! : 0));
  }
  return fromByteArray(writer.finish());
}

export function unpackColumns(text: string): number[][] {
  const reader = new PbfReader(toByteArray(text));
  const columns: number[][] = [];
  while (reader.pos < reader.length) {
    let value = 0;
    columns.push(Array.from({ length: reader.readVarint() }, () => (value += reader.readSVarint())));
  }
  return columns;
}
