import { execFile } from "node:child_process";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { createDb, createPool } from "@gratweg/backend/db/database";
import { startInbox } from "@gratweg/dev/server/inbox/inbox";
import { startListeningProcess } from "@gratweg/dev/server/listening-process";
import { localSettings } from "@gratweg/dev/server/local-settings";
import { createScratchStorage } from "@gratweg/dev/server/scratch-storage";
import getPort from "get-port";
import supertest from "supertest";
import { signIn } from "../support/sign-in";

export const BACKEND_FOLDER = fileURLToPath(new URL("../../backend", import.meta.url));
export const CALLS_PER_MINUTE = 60;
export const TEST_CONNECTIONS = "fault tests";

/** A database and a data folder, on which servers of the production build run as processes of their own. */
export async function openSite() {
  const [{ config, remove }, inbox] = await Promise.all([
    createScratchStorage(),
    startInbox(),
    promisify(execFile)(process.execPath, ["--import", "tsx", "build.ts"], { cwd: BACKEND_FOLDER }),
  ]);
  const db = createDb(createPool(config.DATABASE_URL, { application_name: TEST_CONNECTIONS }));
  const settings = {
    ...localSettings(config, 443),
    SMTP_URL: inbox.smtpUrl,
    RATE_LIMIT_PER_MINUTE: String(CALLS_PER_MINUTE),
    TRUST_PROXY: "1",
    LOG_LEVEL: "silent",
  };
  const running = new Set();
  let calls = 0;

  async function start(moreSettings = {}) {
    const PORT = String(await getPort());
    const url = `http://127.0.0.1:${PORT}`;
    const { pid, ready, exited } = startListeningProcess({
      title: "The server",
      args: ["dist/main.js"],
      readyUrl: `${url}/healthz`,
      cwd: BACKEND_FOLDER,
      env: { ...settings, PORT, ...moreSettings },
    });
    const server = {
      url,
      inbox,
      /** Each call claims another address, and so stays under the rate limit. */
      as({ token } = {}) {
        const http = supertest.agent(url).use((call) => call.set("X-Forwarded-For", `198.51.100.${calls++ % 256}`));
        return { http: token ? http.auth(token, { type: "bearer" }) : http };
      },
      /** Resolves to the exit code. */
      async signal(name) {
        running.delete(server);
        process.kill(pid, name);
        return (await exited)[0];
      },
    };
    await ready;
    running.add(server);
    return server;
  }

  return {
    config,
    db,
    start,
    /** So many running servers. Those of earlier tests are used again. */
    async servers(count) {
      await Promise.all(Array.from({ length: count - running.size }, () => start()));
      return [...running].slice(0, count);
    },
    newAccount: () => signIn([...running][0]),
    async close() {
      await Promise.allSettled([...running].map((server) => server.signal("SIGKILL")));
      await Promise.all([inbox.close(), db.destroy()]);
      await remove();
    },
  };
}
