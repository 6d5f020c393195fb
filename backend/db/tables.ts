import type { AccountTables } from "../account/account-tables";
import type { PackTables } from "../packs/pack-repository";
import type { PlaceTables } from "../places/place-repository";
import type { RouteTables } from "../saved-routes/route-repository";

export type Tables = PackTables & PlaceTables & AccountTables & RouteTables;
