import { randomUUID } from "node:crypto";
import { forecastsFor } from "@gratweg/backend/conditions/weather/weather-service";
import { graphPack } from "@gratweg/backend/routing/graph-pack";
import { timetablePack } from "@gratweg/backend/transit/timetable-pack";
import { requestCode, verifyCode } from "@gratweg/core/contract/account";
import { listPlaces } from "@gratweg/core/contract/places";
import { findHeights } from "@gratweg/core/contract/saved-routes";
import { afterAll, describe, expect, test, vi } from "vitest";
import { createHttpClient } from "@/api/http-client";
import { createFakeApi } from "../fake/fake-api";
import { forecastFile } from "../support/condition-files";
import { madeRoute } from "../support/made-routes";
import { mailedCode, newEmail, signIn as signInByHttp } from "../support/sign-in";
import { startTestServer } from "../support/test-server";
import { writeTinyFeed } from "../support/tiny-feed";
import { at, writeTinyRegion } from "../support/tiny-region";
import { accountCases } from "./account-cases";
import { activityCases } from "./activity-cases";
import { REGION, regionCases } from "./region-cases";
import { savedRouteCases } from "./saved-route-cases";
import { syncCases } from "./sync-cases";
import { FEED, transitCases } from "./transit-cases";
import { STATION, weatherCases } from "./weather-cases";

// Node's FormData is that of a browser.
vi.mock("@/api/file-part", () => import("@/api/file-part.web"));

/** Each runs against the server, through the app's own client, and against the fake. */
const CASES = [accountCases, activityCases, regionCases, savedRouteCases, syncCases, transitCases, weatherCases];

const server = await startTestServer();
afterAll(() => server.close());
await server.import(await writeTinyRegion(REGION), await writeTinyFeed(FEED), await forecastFile([STATION]));

const real = { createClient: () => createHttpClient(server.url), mailedCode: (email) => mailedCode(server, email) };
const fake = createFakeApi({
  clock: server.clock,
  forecasts: await forecastsFor(server.db, [STATION], server.clock.now()),
  graph: server.packs.require(graphPack),
  timetable: server.packs.require(timetablePack),
  places: (await real.createClient().call(listPlaces, {})).items,
});

describe.each([
  ["the server", real],
  ["the fake", fake],
])("%s", (_, api) => {
  /** A function that makes calls, and holds each answer to the contract. */
  function caller(token = null) {
    const client = api.createClient();
    client.setToken(token);
    return async (endpoint, input = {}, options = {}) => {
      const answer = await client.call(endpoint, input, options);
      expect(endpoint.answer.parse(answer)).toEqual(answer);
      return answer;
    };
  }
  const visitor = caller();

  async function signIn(email = newEmail()) {
    await visitor(requestCode, { email });
    return caller((await visitor(verifyCode, { email, code: await api.mailedCode(email) })).token);
  }

  const refusalOf = (call) =>
    call.then(
      () => "answered",
      ({ status, code }) => `${status} ${code}`,
    );
  for (const cases of CASES) cases({ visitor, signIn, refusalOf, mailedCode: api.mailedCode, clock: server.clock });
});

test("the server gives heights inside its terrain, and none outside", async () => {
  const { heights } = await real.createClient().call(findHeights, { points: [at(500, 0), { lat: 48.9, lon: 2.3 }] });
  expect(heights).toEqual([expect.closeTo(1050, 0), null]);
});

test("the server keeps each of many edits that arrive at once, and twice, exactly once", async () => {
  const { http } = await signInByHttp(server);
  const { body: seen } = await http.put("/routes").send(madeRoute());
  const edits = [2, 3, 4, 5].map((points) => madeRoute({ id: seen.id, editId: randomUUID(), base: seen, points }));
  await Promise.all([...edits, ...edits].map((edit) => http.put("/routes").send(edit).expect(200)));
  const { items } = (await http.get("/routes")).body;
  expect(items.map(({ geometry }) => geometry.length).sort()).toEqual([2, 3, 4, 5]);
});
