import { randomUUID } from "node:crypto";
import { readdir, rm, stat } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import type { Endpoint } from "@gratweg/core/contract/endpoint";
import { Refusal, signInNeeded } from "@gratweg/core/contract/refusal";
import type { Request, Response } from "express";
import multer, { MulterError, type StorageEngine } from "multer";
import type { ServerContext } from "../context";
import { SealedFile, userPath, type FileOwner } from "../encryption/sealed-file";

const FOLDER = "uploads";
const FORM_LIMITS = { files: 1, fields: 16, fieldSize: 16_384, fieldNestingDepth: 0 };
const MAX_FORM_BYTES = 2 * FORM_LIMITS.fields * FORM_LIMITS.fieldSize;
const ABANDONED_AFTER_MS = 7 * 24 * 3_600_000;

export interface Upload {
  /** For `uploadedFile`, and fit for a job's payload. */
  id: string;
  /** As the user named it. */
  name: string;
  file: SealedFile;
  /** An upload is removed once its call is answered. A handler that leaves it to a job sets this. */
  keep: boolean;
}

export function uploadedFile(dataDir: string, owner: FileOwner, id: string): SealedFile {
  return new SealedFile(dataDir, owner, `${FOLDER}/${id}`);
}

/** Answers a call, with its upload if the endpoint takes one. Only a user can upload, since their key seals it. */
export async function withUpload(
  { config }: ServerContext,
  { maxUploadBytes }: Endpoint,
  { user, request, response }: { user: FileOwner | null; request: Request; response: Response },
  respond: (upload?: Upload) => unknown,
): Promise<unknown> {
  if (!maxUploadBytes) return respond();
  if (!user) throw signInNeeded();
  const upload = await receiveUpload(config.DATA_DIR, user, maxUploadBytes, request, response);
  try {
    return await respond(upload);
  } finally {
    if (!upload.keep) await upload.file.remove();
  }
}

/** Seals the field `file` as it arrives, and leaves the other fields in `request.body`. */
async function receiveUpload(
  dataDir: string,
  owner: FileOwner,
  maxBytes: number,
  request: Request,
  response: Response,
): Promise<Upload> {
  if (Number(request.headers["content-length"]) > maxBytes + MAX_FORM_BYTES) throw tooLarge(maxBytes);
  const id = randomUUID();
  const file = uploadedFile(dataDir, owner, id);
  let writing: Promise<void> | undefined;
  const storage: StorageEngine = {
    _handleFile: (_request, { stream }, done) => void (writing = file.write(stream).then(() => done(null, {}), done)),
    _removeFile: (_request, _file, done) => done(null),
  };
  const readForm = multer({ storage, limits: { ...FORM_LIMITS, fileSize: maxBytes }, defParamCharset: "utf8" });
  try {
    await promisify(readForm.single("file"))(request, response);
  } catch (error) {
    await writing;
    await file.remove();
    if (error instanceof MulterError && error.code === "LIMIT_FILE_SIZE") throw tooLarge(maxBytes);
    // Only a fault of the disk is ours.
    throw error instanceof Error && "syscall" in error ? error : fileNeeded();
  }
  if (!request.file) throw fileNeeded();
  return { id, name: decodedName(request.file.originalname), file, keep: false };
}

/** What a killed server left behind. File times are the machine's, so this reads its clock. */
export async function removeAbandonedUploads(dataDir: string): Promise<void> {
  const namesIn = (folder: string): Promise<string[]> => readdir(folder).catch(() => []);
  for (const ownerId of await namesIn(userPath(dataDir, ""))) {
    const folder = userPath(dataDir, ownerId, FOLDER);
    const paths = (await namesIn(folder)).map((name) => join(folder, name));
    await Promise.allSettled(
      paths.map(async (path) => Date.now() - (await stat(path)).mtimeMs > ABANDONED_AFTER_MS && rm(path)),
    );
  }
}

/** React Native percent-encodes a file's name, and browsers do not. */
function decodedName(name: string): string {
  try {
    return decodeURIComponent(name);
  } catch {
    return name;
  }
}

function tooLarge(maxBytes: number): Refusal {
  const limitMb = Math.floor(maxBytes / 1e6);
  return new Refusal(413, "file_too_large", `The file is larger than ${limitMb} MB.`, { limitMb });
}

function fileNeeded(): Refusal {
  return new Refusal(400, "file_needed", 'Send one file as multipart/form-data, in the field "file".');
}
