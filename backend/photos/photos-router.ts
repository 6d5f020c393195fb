import { getPhoto } from "@gratweg/core/contract/photos";
import { notFound } from "@gratweg/core/contract/refusal";
import { findAccount } from "../account/user-repository";
import type { ServerContext } from "../context";
import { handle, type Handler } from "../http/handler";
import { photoFile } from "./photo-store";

export function photosRouter(context: ServerContext): Handler[] {
  const { db, config } = context;
  return [
    handle(getPhoto, async ({ input: { id, size }, user, request, response }) => {
      const photo = await db.selectFrom("photos").selectAll().where("id", "=", id).executeTakeFirst();
      const isShown = photo && (photo.visibility === "public" || photo.ownerId === user?.id);
      const owner = isShown && (await findAccount(context, photo.ownerId));
      if (!owner) throw notFound("photo");
      // A photo never changes, but who may see it does, so every use of a copy asks first.
      response.set({ ETag: `"${photo.id}"`, "Cache-Control": "private, no-cache" });
      return request.fresh ? new Uint8Array() : photoFile(config, owner, photo.id, size).read();
    }),
  ];
}
