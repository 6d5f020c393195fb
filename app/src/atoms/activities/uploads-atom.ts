import { refusalFor } from "@gratweg/core/activities/refusals";
import { listImports, startImport } from "@gratweg/core/contract/imports";
import { atom } from "jotai";
import { cacheKeys } from "@/constants/cache-keys";
import type { PickedFile } from "@/services/files";
import { tokenAtom } from "../account/session-atom";
import { queryClientAtom, servicesAtom } from "../services-atom";

export interface Upload {
  file: PickedFile;
  /** Of the session that picked it. */
  token: string | null;
  error?: unknown;
}

const allUploadsAtom = atom<Upload[]>([]);

/** The files that the server does not have yet. Writing sends some, one at a time, also once their screen is left. */
export const uploadsAtom = atom(
  (get) => get(allUploadsAtom).filter(({ token }) => token === get(tokenAtom)),
  async (get, set, files: PickedFile[]) => {
    const token = get(tokenAtom);
    const replace = (old: PickedFile[], uploads: Upload[]): void =>
      set(allUploadsAtom, (all) => [...all.filter(({ file }) => !old.includes(file)), ...uploads]);

    replace(
      files,
      files.map((file) => ({ file, token })),
    );
    for (const file of files) {
      if (get(tokenAtom) !== token) return replace(files, []);
      try {
        if (file.size > startImport.maxUploadBytes!) throw refusalFor("archive_too_large");
        await get(servicesAtom).api.call(startImport, {}, { file });
        await get(queryClientAtom).invalidateQueries({ queryKey: cacheKeys.endpoint(listImports) });
        replace([file], []);
      } catch (error) {
        replace([file], [{ file, token, error }]);
      }
    }
  },
);
