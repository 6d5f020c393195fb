import type { ExportPart } from "../account/data-export";
import { photoFile } from "./photo-store";

export const exportPhotos: ExportPart = async ({ db, config }, user) => {
  const photos = await db.selectFrom("photos").selectAll().where("ownerId", "=", user.id).execute();
  return photos.map(({ id, subjectId }) => ({
    path: `photos/${subjectId}/${id}.jpg`,
    read: () => photoFile(config, user, id, "full").read(),
  }));
};
