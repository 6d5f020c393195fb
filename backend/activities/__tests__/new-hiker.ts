import { importFile } from "@gratweg/test/support/made-activities";
import { newEmail } from "@gratweg/test/support/sign-in";
import supertest from "supertest";
import { startSession } from "../../account/sessions";
import { findOrCreateAccount } from "../../account/user-repository";

export async function newHiker(server) {
  const account = await findOrCreateAccount(server, newEmail());
  const http = supertest.agent(server.url).auth(await startSession(server, account.id), { type: "bearer" });
  return {
    account,
    http,
    upload: (name, content) => importFile({ http }, name, content),
    record: async (recording) => (await http.put("/activities").send(recording).expect(200)).body,
    feed: async (query = {}) => (await http.get("/activities").query(query).expect(200)).body.items,
    open: async (id) => (await http.get(`/activities/${id}`).expect(200)).body,
  };
}
