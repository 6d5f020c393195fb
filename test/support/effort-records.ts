import { madeRecording, TRAILHEAD } from "./made-activities";
import { writeTinyRegion } from "./tiny-region";

export async function effortRecords({ http }, server) {
  const path = {
    nodes: [
      [0, 0],
      [600, 0],
      [600, 800],
    ],
    tags: { highway: "path" },
  };
  await server.import(await writeTinyRegion({ origin: TRAILHEAD, ways: [path] }));
  const { id, sport } = (await http.put("/activities").send(madeRecording({ startAt: "2021-09-12T06:00:00Z" }))).body;
  const [effort] = (await http.get(`/activities/${id}`)).body.efforts;
  return {
    secrets: [effort.id, effort.startedAt],
    calls: {
      "GET /segments/:id": { id: effort.segmentId, sport },
      "GET /segments/:id/efforts": { id: effort.segmentId, sport },
      "GET /activities/:id/rivals": { id },
      "GET /activities/:id/replay": { id, rivalId: id },
    },
  };
}
