import { once } from "node:events";
import { connect } from "node:net";
import { text } from "node:stream/consumers";
import { expect, test } from "vitest";
import { startHttpServer, TIMEOUTS_MS } from "../http-server";

const LOOPBACK = { HOST: "127.0.0.1", PORT: 0 };
const HALF_A_CALL = "PUT / HTTP/1.1\r\nHost: a\r\nContent-Length: 4\r\n\r\nha";

/** A server that answers a call with its body, and a connection to it that has sent `begun`. */
async function calling(begun, timeouts = {}) {
  let arrive;
  const arrived = new Promise((resolve) => (arrive = resolve));
  const echo = (request, response) => {
    arrive();
    text(request).then(
      (body) => response.end(body),
      () => undefined,
    );
  };
  const server = await startHttpServer(echo, LOOPBACK, { ...TIMEOUTS_MS, ...timeouts });
  const socket = connect(server.port, LOOPBACK.HOST);
  socket.write(begun);
  return { server, socket, arrived, answer: text(socket) };
}

test("headers that never end are cut off", async () => {
  const { server, answer } = await calling("GET / HTTP/1.1\r\nHo", { headers: 50 });
  expect(await answer).toContain("408 Request Timeout");
  await server.drain();
});

test("a body that stalls is cut off", async () => {
  const { server, answer } = await calling(HALF_A_CALL, { silence: 50 });
  expect(await answer).toBe("");
  await server.drain();
});

test("a stopping server takes no new connection, and answers the call under way", async () => {
  const { server, socket, arrived, answer } = await calling(HALF_A_CALL);
  await arrived;
  const drained = server.drain();
  await expect(once(connect(server.port, LOOPBACK.HOST), "connect")).rejects.toThrow("ECONNREFUSED");
  socket.write("lf");
  expect(await answer).toMatch(/^HTTP\/1.1 200.*half$/s);
  await drained;
});

test("a stopping server does not wait for good", async () => {
  const { server, arrived, answer } = await calling(HALF_A_CALL, { shutdown: 50 });
  await arrived;
  await server.drain();
  expect(await answer).toBe("");
});
