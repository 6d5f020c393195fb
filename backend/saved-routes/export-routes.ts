import { PAGE_SIZE } from "@gratweg/core/contract/paging";
import { writeGpx } from "@gratweg/core/gpx/write-gpx";
import { fileNameFor } from "@gratweg/core/text/file-name";
import { jsonFile, type ExportFile, type ExportPart } from "../account/data-export";
import { findOwnRoute, listSummaries } from "./route-repository";

export const exportRoutes: ExportPart = async ({ db }, user) => {
  const files: ExportFile[] = [];
  let cursor: string | undefined;
  do {
    const page = await listSummaries(db, user, { cursor, limit: PAGE_SIZE.max });
    for (const { id, name } of page.items) {
      const path = (extension: string): string => `routes/${fileNameFor(name, `${id}.${extension}`)}`;
      files.push(
        jsonFile(path("json"), () => findOwnRoute(db, user, id)),
        { path: path("gpx"), read: () => findOwnRoute(db, user, id).then((route) => (route ? writeGpx(route) : "")) },
      );
    }
    cursor = page.nextCursor;
  } while (cursor);
  return files;
};
