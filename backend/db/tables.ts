import type { AccountTables } from "../account/account-tables";
import type { PackTables } from "../packs/pack-repository";

export type Tables = PackTables & AccountTables;
