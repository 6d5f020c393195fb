import { Unreachable } from "@gratweg/core/contract/client";
import { getHealth } from "@gratweg/core/contract/health";

export const TEST_NOW = new Date("2027-07-31T08:00:00+02:00");

/** Answers the listed `[endpoint, (input, options) => answer]` pairs; any other call finds no server. */
export function answering(answers = []) {
  const byEndpoint = new Map([[getHealth, () => ({ ok: true })], ...answers]);
  let sessionToken = null;
  return {
    baseUrl: "https://gratweg.test",
    setToken: (token) => (sessionToken = token),
    call: jest.fn(async (endpoint, input, options) => {
      if (!byEndpoint.has(endpoint)) throw new Unreachable();
      return byEndpoint.get(endpoint)(input, { ...options, token: options?.token ?? sessionToken });
    }),
  };
}

export function memoryStorage() {
  const texts = new Map();
  return {
    read: async (key) => texts.get(key) ?? null,
    write: async (key, text) => void texts.set(key, text),
    append: async (key, entry) => void texts.set(key, [...(texts.get(key) ?? []), entry]),
    readLog: async (key) => texts.get(key) ?? [],
    clear: async () => texts.clear(),
    remove: async (key) => void texts.delete(key),
    keys: async (prefix) => [...texts.keys()].filter((key) => key.startsWith(prefix)),
  };
}

export function testServices(overrides = {}) {
  return {
    api: answering(),
    clock: { now: () => TEST_NOW },
    files: { pick: jest.fn(async () => []), clearCopies: jest.fn() },
    haptics: { play: jest.fn() },
    location: {
      isPermitted: async () => false,
      locate: async () => null,
      watch: () => () => {},
      watchHeading: () => () => {},
    },
    sharing: { shareFile: jest.fn(async () => {}), shareLink: jest.fn(async () => "offered") },
    network: { onChange: () => () => {} },
    offlineMap: Object.fromEntries(
      ["start", "download", "removeAllBut", "clear"].map((name) => [name, jest.fn(async () => {})]),
    ),
    photos: { pick: jest.fn(async () => []) },
    secrets: memoryStorage(),
    speech: { say: jest.fn(), stop: jest.fn() },
    storage: memoryStorage(),
    tracking: Object.fromEntries(
      ["deliverTo", "askPermission", "start", "stop"].map((name) => [name, jest.fn(async () => null)]),
    ),
    ...overrides,
  };
}
