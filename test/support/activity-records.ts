import { finishedImport, importFile, madeGpx, madeRecording } from "./made-activities";
import { cameraPhoto } from "./photo-spots";

export async function activityRecords(owner, { services }) {
  const { http } = owner;
  const [kept, deleted] = [
    madeRecording({ name: "Marmot meadow" }),
    madeRecording({ startAt: "2025-06-01T06:00:00Z" }),
  ];
  for (const recording of [kept, deleted]) await http.put("/activities").send(recording).expect(200);
  await http.delete(`/activities/${deleted.id}`).expect(204);
  const { id } = kept;
  const { photoId } = (await http.post(`/activities/${id}/photos`).attach("file", await cameraPhoto(), "a.jpg")).body;
  const report = await importFile(owner, "plan.gpx", madeGpx({ name: kept.name }).replace(/<time>.*?<\/time>/g, ""));

  const source = { provider: "club", name: "Club", source: "import-service" };
  services.fitnessSources.push({ ...source, connect: async () => "grant", listActivities: async () => [] });
  await finishedImport(owner, (await http.post("/import-sources/connect").expect(200)).body.importId);
  services.fitnessSources.pop();

  return {
    secrets: [kept.name, String(kept.track[0].lat), kept.track[0].t],
    calls: {
      "PUT /activities": kept,
      "GET /activities/:id": { id },
      "GET /activities/:id/gpx": { id },
      "PATCH /activities/:id": { id, visibility: "public" },
      "DELETE /activities/:id": { id },
      "POST /activities/:id/separate": { id },
      "POST /activities/:id/photos": { id, file: await cameraPhoto() },
      "DELETE /activities/:id/photos/:photoId": { id, photoId },
      "GET /imports/:id": { id: report.id },
      "GET /imports/routes/:id": { id: report.skipped[0].routeId },
    },
  };
}
