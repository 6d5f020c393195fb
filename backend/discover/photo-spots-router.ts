import { addPhotoSpot, deletePhotoSpot, listPhotoSpots, reportPhotoSpot } from "@gratweg/core/contract/discover";
import type { ServerContext } from "../context";
import { handle, type Handler } from "../http/handler";
import { reportSpot } from "./photo-spot-reports";
import { visibleSpots } from "./photo-spot-repository";
import { publishSpot, takeDownSpot } from "./photo-spot-service";

export function photoSpotsRouter(context: ServerContext): Handler[] {
  return [
    handle(listPhotoSpots, ({ input, user }) => visibleSpots(context, user?.id ?? null, input)),
    handle(addPhotoSpot, async ({ input, user, upload }) =>
      publishSpot(context, user, input, await upload!.file.read()),
    ),
    handle(deletePhotoSpot, ({ input: { id }, user }) => takeDownSpot(context, { id, ownerId: user.id })),
    handle(reportPhotoSpot, ({ input: { id, reason }, user }) => reportSpot(context, user, id, reason)),
  ];
}
