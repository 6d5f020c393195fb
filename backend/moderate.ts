import { writeFile } from "node:fs/promises";
import { resolve } from "node:path";
import { deletePhotoSpot } from "@gratweg/core/contract/discover";
import { notFound, parseInput, Refusal } from "@gratweg/core/contract/refusal";
import { program } from "commander";
import { OperatorError, runCommand } from "./command";
import { encryptionKeySetting, readSettings, storageSettings } from "./config";
import { createDb, createPool } from "./db/database";
import { migrate } from "./db/migrate";
import { approveSpot, selectReports } from "./discover/photo-spot-reports";
import { selectSpots, spotLabel, type SpotStore } from "./discover/photo-spot-repository";
import { takeDownSpot } from "./discover/photo-spot-service";
import { Keyring } from "./encryption/keyring";
import { photoFile } from "./photos/photo-store";

async function withStore(act: (store: SpotStore) => Promise<string>): Promise<void> {
  const config = readSettings(storageSettings.extend({ ENCRYPTION_KEY: encryptionKeySetting }), process.env);
  const db = createDb(createPool(config.DATABASE_URL));
  try {
    await migrate(db);
    console.log(await act({ config, db, keys: await Keyring.open(db, config.ENCRYPTION_KEY) }));
  } catch (error) {
    throw error instanceof Refusal ? new OperatorError(error.message) : error;
  } finally {
    await db.destroy();
  }
}

function spotCommand(name: string, description: string, act: (store: SpotStore, id: string) => Promise<string>): void {
  program
    .command(`${name} <id>`)
    .description(description)
    .action((id: string) => withStore((store) => act(store, parseInput(deletePhotoSpot, { id }).id)));
}

async function listReported(store: SpotStore): Promise<string> {
  const reports = await selectReports(store);
  const reported = store.db.selectFrom("photoSpotReports").select("spotId");
  const spots = await selectSpots(store, null, (row) => row("id", "in", reported));
  const lines = spots.map(({ id, isHidden, name, description, lat, lon }) => {
    const reasons = reports.filter(({ spotId }) => spotId === id).map(({ reason }) => reason);
    // As JSON, so that a user's text cannot steer the terminal.
    return JSON.stringify({ id, isHidden, reasons, name, description, lat, lon });
  });
  return lines.join("\n") || "No photo spot is reported.";
}

async function savePhoto({ db, keys, config }: SpotStore, id: string): Promise<string> {
  const { ownerId, wrappedKey, sealedSpot } = await db
    .selectFrom("photoSpots")
    .innerJoin("users", "users.id", "ownerId")
    .select(["ownerId", "wrappedKey", "sealedSpot"])
    .where("photoSpots.id", "=", id)
    .executeTakeFirstOrThrow(() => notFound("photo spot"));
  const vault = keys.vaultOf(ownerId, wrappedKey);
  const { photoId } = vault.open(spotLabel(id), sealedSpot);
  const path = resolve(process.env.INIT_CWD ?? "", `${id}.jpg`);
  await writeFile(path, photoFile(config, { id: ownerId, vault }, photoId, "full").stream());
  return path;
}

program.name("npm run moderate --").description("Deals with reported photo spots.").showHelpAfterError();
program
  .command("list")
  .description("the reported spots, one a line")
  .action(() => withStore(listReported));
spotCommand("photo", "saves a spot's photo in this folder", savePhoto);
spotCommand("remove", "deletes a spot and its photo", (store, id) =>
  takeDownSpot(store, { id }).then(() => "Removed."),
);
spotCommand("approve", "shows a spot again and drops its reports", (store, id) =>
  approveSpot(store, id).then(() => "Approved."),
);

await runCommand(() => program.parseAsync());
