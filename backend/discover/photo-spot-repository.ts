import type { Circle, PhotoSpot, ReportReason } from "@gratweg/core/contract/discover";
import { boundsOf, growBounds } from "@gratweg/core/geo/bounds";
import { planeDistanceM } from "@gratweg/core/geo/plane";
import type { Point } from "@gratweg/core/geo/point";
import { sql, type ExpressionOrFactory, type SqlBool } from "kysely";
import type { StorageConfig } from "../config";
import type { Db } from "../db/database";
import type { Tables } from "../db/tables";
import type { Keyring } from "../encryption/keyring";
import type { Sealed } from "../encryption/vault";

// A spot says where its owner has been, so the table knows its place only as the keyed hash of a grid cell.
const CELLS_PER_DEGREE = 10;
const MAX_CELLS = 1_000;
const MAX_OPENED = 1_000;

export type SpotContent = Omit<PhotoSpot, "id" | "isOwn" | "isHidden">;

export interface PhotoSpotTables {
  photoSpots: {
    id: string;
    ownerId: string;
    /** Reports no longer hide a spot that the operator has approved. */
    state: "shown" | "hidden" | "approved";
    cellHash: Buffer;
    sealedSpot: Sealed<SpotContent>;
    createdAt: Date;
  };
  photoSpotReports: { spotId: string; ownerId: string; sealedReason: Sealed<ReportReason> };
}

/** What the server and the operator's command both have. */
export interface SpotStore {
  config: StorageConfig;
  db: Db;
  keys: Keyring;
}

export const spotLabel = (id: string): string => `photo spot ${id}`;

const cellOf = (degrees: number): number => Math.floor(degrees * CELLS_PER_DEGREE);
const hashCell = (keys: Keyring, row: number, column: number): Buffer => keys.lookup.hash("cell", `${row} ${column}`);

export function cellHashAt(keys: Keyring, { lat, lon }: Point): Buffer {
  return hashCell(keys, cellOf(lat), cellOf(lon));
}

/** Undefined for a circle so wide that its cells would narrow nothing down. */
function cellHashesOver(keys: Keyring, circle: Circle): Buffer[] | undefined {
  const [west, south, east, north] = growBounds(boundsOf([circle]), circle.radiusM);
  const columns = cellOf(east) - cellOf(west) + 1;
  const length = columns * (cellOf(north) - cellOf(south) + 1);
  if (length > MAX_CELLS) return undefined;
  return Array.from({ length }, (_, cell) =>
    hashCell(keys, cellOf(south) + Math.floor(cell / columns), cellOf(west) + (cell % columns)),
  );
}

/** Newest first, whatever their state. */
export async function selectSpots(
  { db, keys }: SpotStore,
  viewerId: string | null,
  filter: ExpressionOrFactory<Tables, "photoSpots", SqlBool>,
): Promise<PhotoSpot[]> {
  const newest = db.selectFrom("photoSpots").selectAll().where(filter).orderBy("createdAt", "desc").limit(MAX_OPENED);
  const rows = await db
    .selectFrom(newest.as("spots"))
    .innerJoin("users", "users.id", "spots.ownerId")
    .select(["spots.id", "ownerId", "state", "sealedSpot", "wrappedKey"])
    .orderBy("spots.createdAt", "desc")
    .orderBy("spots.id")
    .execute();
  return rows.map(({ id, ownerId, state, sealedSpot, wrappedKey }) => ({
    id,
    ...keys.vaultOf(ownerId, wrappedKey).open(spotLabel(id), sealedSpot),
    isOwn: ownerId === viewerId,
    isHidden: state === "hidden",
  }));
}

/** The spots that this viewer is shown: nearest first within a circle, and newest first without one. */
export async function visibleSpots(
  store: SpotStore,
  viewerId: string | null,
  circle?: Circle,
): Promise<{ items: PhotoSpot[]; isComplete: boolean }> {
  const cells = circle && cellHashesOver(store.keys, circle);
  const reported = store.db.selectFrom("photoSpotReports").select("spotId").where("ownerId", "=", viewerId);
  const spots = await selectSpots(store, viewerId, (row) =>
    row.and([
      row.or([row("ownerId", "=", viewerId), row("state", "!=", "hidden").and("id", "not in", reported)]),
      cells ? row("cellHash", "=", sql<Buffer>`any(${cells})`) : row.lit(true),
    ]),
  );
  const isComplete = spots.length < MAX_OPENED;
  if (!circle) return { items: spots, isComplete };
  const distanceM = (spot: PhotoSpot): number => planeDistanceM(circle, spot);
  const items = spots.filter((spot) => distanceM(spot) <= circle.radiusM).sort((a, b) => distanceM(a) - distanceM(b));
  return { items, isComplete };
}
