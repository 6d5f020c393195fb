import type { Lift } from "@gratweg/core/contract/lifts";
import type { PackKind } from "../packs/packs";

export interface MappedLift extends Lift {
  /** For the holidays in its hours. */
  country: string | null;
}

interface LiftsData {
  /** The Alps have a few thousand, so they need no index by place. */
  all: MappedLift[];
  dataAt: string | null;
}

export const liftsPack: PackKind<LiftsData, LiftsData & { byId: Map<string, MappedLift> }> = {
  name: "lifts",
  title: "map",
  format: 1,
  open: (data) => ({ ...data, byId: new Map(data.all.map((lift) => [lift.id, lift])) }),
};
