import { Refusal } from "@gratweg/core/contract/refusal";
import { snowPack } from "../conditions/snow/snow-pack";
import { liftsPack } from "../lifts/lifts-pack";
import { regionPack } from "../map/region-pack";
import { terrainPack } from "../map/terrain-pack";
import { placeNamesPack } from "../places/place-names-pack";
import { placesPack } from "../places/places-pack";
import { graphPack } from "../routing/graph-pack";
import { timetablePack } from "../transit/timetable-pack";
import type { PackRecord } from "./pack-repository";
import { otherFormat, type LoadedPack, type PackKind, type Packs } from "./packs";

/** All that servers read. */
const SERVED_KINDS: PackKind<unknown, unknown>[] = [
  terrainPack,
  graphPack,
  placesPack,
  placeNamesPack,
  regionPack,
  liftsPack,
  timetablePack,
  snowPack,
];

export function assertServable(packs: Packs, inForce: PackRecord[]): void {
  for (const record of inForce) {
    const pack = packs.record(record);
    const refusal = pack
      ? formatRefusal(pack)
      : new Refusal(503, "pack_unreadable", `The ${record.name} pack is not loaded.`);
    if (refusal) throw refusal;
  }
}

/** Says so if this version of the server cannot open the pack. */
export function formatRefusal(pack: LoadedPack): Refusal | undefined {
  const kind = SERVED_KINDS.find(({ name }) => name === pack.name);
  return kind && kind.format !== pack.format ? otherFormat(pack, kind) : undefined;
}
