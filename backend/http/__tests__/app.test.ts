import { once } from "node:events";
import { connect } from "node:net";
import { promisify } from "node:util";
import { gzipSync } from "node:zlib";
import { startTestServer } from "@gratweg/test/support/test-server";
import { afterAll, expect, test } from "vitest";
import { readSettings, serverSettings } from "../../config";

const server = await startTestServer({ settings: { RATE_LIMIT_PER_MINUTE: "20" } });
afterAll(() => server.close());

test("the probes and the API description answer", async () => {
  await server.http.get("/healthz").expect(200);
  await server.http.get("/readyz").expect(200);
  const { body } = await server.http.get("/openapi.json").expect(200);
  expect(body.paths["/readyz"].get.responses).toHaveProperty("200");
});

test("an unknown address is a refusal with a code and a message", async () => {
  const { body } = await server.http.get("/nowhere").expect(404);
  expect(body).toEqual({ code: "not_found", message: "This address was not found." });
});

test("every answer has the security headers", async () => {
  const { headers } = await server.http.get("/nowhere");
  expect(headers).toMatchObject({
    "content-security-policy": expect.stringContaining("default-src 'self'"),
    "strict-transport-security": expect.stringContaining("max-age=31536000"),
    "x-content-type-options": "nosniff",
    "x-frame-options": "SAMEORIGIN",
    "referrer-policy": "no-referrer",
    "cache-control": "no-store",
  });
  expect(headers).not.toHaveProperty("x-powered-by");
});

test("a body over 10 MB is refused, also when it comes compressed", async () => {
  const post = () => server.http.post("/routes/route").type("json");
  const body = " ".repeat(11e6);
  expect((await post().send(body).expect(413)).body.code).toBe("too_large");
  await post()
    .set("Content-Encoding", "gzip")
    .serialize((same) => same)
    .send(gzipSync(body))
    .expect(413);
});

test("a refusal that comes before the body is read reaches the caller, and the connection is not reset", async () => {
  const socket = connect(server.config.PORT, "127.0.0.1");
  socket.write("PUT /routes HTTP/1.1\r\nHost: a\r\nConnection: close\r\nContent-Length: 9000000\r\n\r\n");
  expect(String(await once(socket, "data"))).toMatch(/^HTTP\/1.1 401.*Please sign in/s);
  await promisify(socket.write).call(socket, " ".repeat(9e6));
  expect(await once(socket, "close")).toEqual([false]);
});

test("a worker thread starts, and names a task that is not listed", async () => {
  await expect(server.workers.run({ name: "unlisted", run: () => 1 }, null)).rejects.toThrow(/unlisted is not listed/);
});

test("every missing or wrong setting is named at once", () => {
  expect(() => readSettings(serverSettings, { DATA_DIR: "data", MAIL_FROM: " ", ENCRYPTION_KEY: "c2hvcnQ=" })).toThrow(
    "Check these settings: DATABASE_URL is not set; PUBLIC_URL is not set; SMTP_URL is not set; MAIL_FROM is not set; " +
      "ENCRYPTION_KEY: must be 32 bytes in base64.",
  );
});

test("a caller past the rate limit is told to wait", async () => {
  const answers = await Promise.all(Array.from({ length: 21 }, () => server.http.get("/healthz")));
  const refused = answers.find(({ status }) => status === 429);
  expect(refused.body.code).toBe("too_many_requests");
  expect(Number(refused.headers["retry-after"])).toBeGreaterThan(0);
});
