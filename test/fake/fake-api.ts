import { Unreachable, type ApiClient } from "@gratweg/core/contract/client";
import { notFound, parseInput, signInNeeded } from "@gratweg/core/contract/refusal";
import { fakeAccounts } from "./fake-accounts";
import { fakeActivities } from "./fake-activities";
import { fakePlaces, fakePlanning } from "./fake-region";
import { fakeSavedRoutes } from "./fake-saved-routes";
import { fakeTransit } from "./fake-transit";
import { fakeWeather } from "./fake-weather";

/** Each takes the world, and gives pairs of an endpoint and the function that answers it. */
const DOMAINS = [fakeAccounts, fakeActivities, fakeSavedRoutes, fakePlanning, fakePlaces, fakeTransit, fakeWeather];

const overTheWire = (value) => (value === undefined ? undefined : JSON.parse(JSON.stringify(value)));

/** The API's main calls in memory, with every rule taken from core. `given` holds a clock, a graph and places. */
export function createFakeApi(given = {}) {
  const world = { clock: { now: () => new Date() }, places: [], codes: new Map(), sessions: new Map(), ...given };
  const answers = new Map(DOMAINS.flatMap((domain) => domain(world)));

  const api = {
    isReachable: true,
    mailedCode: (email: string) => world.codes.get(email)?.code,
    /** One for each device. */
    createClient(): ApiClient {
      let sessionToken = null;
      return {
        baseUrl: "https://gratweg.example",
        setToken: (token) => void (sessionToken = token),
        async call(endpoint, input, { token = sessionToken, file } = {}) {
          if (!api.isReachable) throw new Unreachable();
          const answer = answers.get(endpoint);
          if (!answer) throw notFound("address");
          const user = world.sessions.get(token);
          if (!user && (endpoint.access === "user" || (endpoint.access === "optional" && token))) throw signInNeeded();
          return overTheWire(await answer({ input: parseInput(endpoint, overTheWire(input)), user, token, file }));
        },
      };
    },
  };
  return api;
}
