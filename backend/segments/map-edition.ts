import { v5 as namedUuid } from "uuid";
import type { Packs } from "../packs/packs";
import { graphPack } from "../routing/graph-pack";

export function stableId(name: string): string {
  return namedUuid(name, namedUuid.URL);
}

export function mapIdOf(packs: Packs): string {
  return stableId(`map ${packs.record(graphPack)?.version}`);
}
