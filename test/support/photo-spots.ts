import { setPhotosVisibility } from "@gratweg/backend/photos/photo-store";
import sharp from "sharp";

/** As a phone stores it: lying on its side, with the turn, the position and the camera in its metadata. Upright, red is on top. */
export function cameraPhoto() {
  return sharp({ create: { width: 60, height: 80, channels: 3, background: "red" } })
    .extend({ right: 60, background: "blue" })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Make: "Telltale" }, IFD3: { GPSLatitudeRef: "N", GPSLatitude: "47/1 6/1 0/1" } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Telltale</x:xmpmeta>')
    .jpeg()
    .toBuffer();
}

export function postSpot({ http }, photo, fields = {}) {
  return http
    .post("/photo-spots")
    .field({ name: "Lake view", lat: 47.1, lon: 9.55, ...fields })
    .attach("file", photo, "photo.jpg");
}

export async function photoSpotRecords(owner, { db }) {
  const fields = { name: "Ibex ledge", lat: 47.123321 };
  const { id, photoId } = (await postSpot(owner, await cameraPhoto(), fields).expect(200)).body;
  await owner.http.post(`/photo-spots/${id}/reports`).send({ reason: "misplaced" }).expect(204);
  await setPhotosVisibility(db, { ownerId: owner.user.id, subjectId: id }, "private");
  return {
    secrets: [fields.name, String(fields.lat)],
    calls: { "DELETE /photo-spots/:id": { id }, "GET /photos/:id/:size": { id: photoId, size: "full" } },
  };
}
