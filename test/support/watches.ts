import supertest from "supertest";
import { madeRoute } from "./made-routes";

export async function askForLinkCode(server, name = "Pixel Watch") {
  const { body } = await supertest(server.url).post("/watches/codes").send({ name }).expect(200);
  return { ...body, http: supertest.agent(server.url).auth(body.token, { type: "bearer" }) };
}

/** Its `http` calls with the watch's token. */
export async function linkedWatch(user, server, name?) {
  const watch = await askForLinkCode(server, name);
  const { body } = await user.http.post("/watches").send({ code: watch.code }).expect(200);
  return { ...watch, ...body };
}

export async function watchRecords(user, server) {
  const [watch, route] = [await linkedWatch(user, server, "Grandfather's chronometer"), madeRoute()];
  await user.http.put("/routes").send(route).expect(200);
  await user.http.put(`/watch-routes/${route.id}`).expect(204);
  return {
    secrets: [watch.name],
    calls: {
      "DELETE /watches/:id": { id: watch.id },
      "PUT /watch-routes/:id": { id: route.id },
      "DELETE /watch-routes/:id": { id: route.id },
    },
  };
}
