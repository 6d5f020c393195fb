import { randomUUID } from "node:crypto";
import { buffer } from "node:stream/consumers";
import { refusalFor } from "@gratweg/core/activities/refusals";
import { IMPORT_LIMITS } from "@gratweg/core/contract/imports";
import type { Account } from "../../account/user-repository";
import type { ServerContext } from "../../context";
import type { SealedFile } from "../../encryption/sealed-file";
import { BadZip, withZip, type ZipMember } from "../../files/zip";
import { uploadedFile } from "../../http/upload";
import { MAX_TRACK_BYTES } from "../formats/read-track-file";
import { TRACK_NAME, trackFilesOf } from "./archive-files";
import { CHOSEN_FILE, unreadableFile, type ImportFiles } from "./track-file";

const ZIP_NAME = /\.zip$/i;

/** Hands over the upload itself, or what it holds if it is an archive. Rejects with a `Refusal` past a limit. */
export async function importUpload(
  { config, workers }: ServerContext,
  owner: Account,
  upload: { id: string; name: string },
  importFiles: ImportFiles,
): Promise<void> {
  const seen = { files: 0, tracks: 0, bytes: 0 };

  async function importArchive(archive: SealedFile, prefix: string, depth: number): Promise<void> {
    const importMembers = async (members: ZipMember[]): Promise<void> => {
      const tracks = members.filter(({ name }) => TRACK_NAME.test(name));
      const archives = members.filter(({ name }) => ZIP_NAME.test(name));
      seen.files += members.length;
      seen.tracks += tracks.length;
      seen.bytes += bytesOf(tracks.filter(({ bytes }) => bytes <= MAX_TRACK_BYTES));
      if (seen.files > IMPORT_LIMITS.files) throw refusalFor("too_many_files");
      if (Math.max(seen.bytes, bytesOf(archives)) > IMPORT_LIMITS.archiveGb * 1e9)
        throw refusalFor("archive_too_large");
      await importFiles(await trackFilesOf(members, prefix, workers));
      for (const member of archives) await importInner(member, prefix + member.path, depth + 1);
    };
    await withZip(archive, importMembers, { maxMembers: IMPORT_LIMITS.files + 1 });
  }

  /** A zip is read from its end, so an inner one is first unpacked, into a sealed file. */
  async function importInner(member: ZipMember, path: string, depth: number): Promise<void> {
    const skip = (cause: "nested_too_deep" | "archive_damaged"): Promise<void> => {
      seen.tracks++;
      return importFiles([unreadableFile(path, refusalFor(cause))]);
    };
    if (depth > IMPORT_LIMITS.depth) return skip("nested_too_deep");
    // A name of its own, since a server that was taken for dead may still be reading its copy.
    const unpacked = uploadedFile(config.DATA_DIR, owner, `inner-${randomUUID()}`);
    try {
      await member
        .stream()
        .then((content) => unpacked.write(content))
        .catch(BadZip.rethrow);
      await importArchive(unpacked, `${path}/`, depth);
    } catch (error) {
      if (!(error instanceof BadZip)) throw error;
      await skip("archive_damaged");
    } finally {
      await unpacked.remove();
    }
  }

  const file = uploadedFile(config.DATA_DIR, owner, upload.id);
  if ((await buffer(file.stream(0, 2))).toString("latin1") !== "PK") {
    if ((await file.size()) > MAX_TRACK_BYTES) throw refusalFor("track_too_large");
    return importFiles([{ path: upload.name, origin: CHOSEN_FILE, read: () => file.read() }]);
  }
  await importArchive(file, "", 1).catch((error: unknown) => {
    throw error instanceof BadZip ? refusalFor("archive_damaged") : error;
  });
  if (seen.tracks === 0) throw refusalFor("archive_empty");
}

function bytesOf(members: ZipMember[]): number {
  return members.reduce((sum, { bytes }) => sum + bytes, 0);
}
