import { buildPlaceIndex } from "@gratweg/core/places/place-index";
import { buildNameIndex } from "@gratweg/core/places/search/name-index";
import { sql } from "kysely";
import { copyRecords } from "../../importers/copy-records";
import type { ImportRun } from "../../importers/importer";
import { placeNamesPack } from "../place-names-pack";
import { namesOfRow } from "../place-repository";
import { placesPack } from "../places-pack";
import type { MergedPlaces } from "./merge-twins";

/** Replaces every place. It deletes and does not truncate, which would lock out the servers until the import ends. */
export async function storePlaces(run: ImportRun, { places, twins }: MergedPlaces): Promise<void> {
  const rows = places.map(({ row }) => row);
  await run.db.deleteFrom("places").execute();
  await run.db.deleteFrom("placeTwins").execute();
  await copyRecords(run, "places", rows);
  await copyRecords(run, "placeTwins", twins);
  await sql`analyze places`.execute(run.db);
  await run.writePack(placesPack, () => buildPlaceIndex(rows));
  await run.writePack(placeNamesPack, () =>
    buildNameIndex(places.map(({ row, fame }) => ({ lat: row.lat, lon: row.lon, names: namesOfRow(row), fame }))),
  );
}
