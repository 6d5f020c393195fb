import { randomUUID } from "node:crypto";
import { activityRecords } from "./activity-records";
import { effortRecords } from "./effort-records";
import { liveRecords } from "./live-shares";
import { madeRoute } from "./made-routes";
import { writeTinyRegion } from "./tiny-region";
import { watchRecords } from "./watches";
import { photoSpotRecords } from "./photo-spots";

/**
 * Each kind of private record, made through the API by a signed-in user. The privacy tests fail until every user table
 * gets a row here, and every private call that names a record gets an input.
 *
 * `secrets` must be in the user's export and nowhere else. `calls` must be refused to everyone but the user.
 */
export const userRecords = {
  async account({ http, user }) {
    await http
      .patch("/me")
      .send({ flatSpeedKmh: 3.718281, home: { name: "Lindenhof", lat: 47.314159, lon: 9.5 } })
      .expect(200);
    await http.post("/auth/request").send({ email: user.email }).expect(204);
    return { secrets: [user.email, "3.718281", "Lindenhof", "47.314159"], calls: {} };
  },

  async summitVisits({ http }, server) {
    const nodes = { top: [500, 0, { natural: "peak", name: "Stillspitze" }] };
    await server.import(
      await writeTinyRegion({ nodes, ways: [{ nodes: [[0, 0], "top"], tags: { highway: "path" } }] }),
    );
    const [summit] = (await http.get("/places").query({ q: "Stillspitze" })).body.items;
    const visit = { id: randomUUID(), placeId: summit.id, date: "2019-08-17", note: "Proposed at the cross" };
    await http.put("/visits").send(visit).expect(200);
    return {
      secrets: [visit.date, visit.note],
      calls: { "PUT /visits": visit, "DELETE /visits/:id": { id: visit.id } },
    };
  },

  async routes({ http }) {
    const [route, deleted] = [madeRoute({ name: "Chanterelle patch" }), madeRoute()];
    for (const each of [route, deleted]) await http.put("/routes").send(each).expect(200);
    await http.delete(`/routes/${deleted.id}`).expect(204);
    const { id } = route;
    return {
      secrets: [route.name, ...Object.values(route.waypoints[0]).map(String)],
      calls: {
        "PUT /routes": { ...route, visibility: "public" },
        "PATCH /routes/:id": { id, visibility: "public" },
        "GET /routes/:id": { id },
        "GET /routes/:id/gpx": { id },
        "DELETE /routes/:id": { id },
      },
    };
  },

  watches: watchRecords,
  live: liveRecords,
  photoSpots: photoSpotRecords,
  efforts: effortRecords,
  activities: activityRecords,
};

/** Calls that know the user, and whose ids name only what everyone may see, such as a place or a stop. */
export const callsOnPublicData: string[] = [
  "POST /photo-spots",
  "POST /photo-spots/:id/reports",
  "POST /journeys/search",
  "POST /journeys/trip",
];
