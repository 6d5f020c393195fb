import type { PackTables } from "../packs/pack-repository";

export type Tables = PackTables;
