import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import sharp from "sharp";

export const GOOGLE_KEY = "key-for-the-mock";
export const GOOGLE_COPYRIGHT = "Map data ©2027 Mock";
const SESSION_SECONDS = 14 * 24 * 3600;

/** Google's Map Tiles API as its documentation describes it, on loopback. */
export async function startGoogleMock(now = () => new Date()) {
  const tile = await sharp({ create: { width: 512, height: 512, channels: 3, background: "#d8e8d0" } })
    .jpeg()
    .toBuffer();
  const mock = {
    tile,
    sessions: [] as { session: string; expiry: string; language: string }[],
    tilesServed: 0,
    isOverQuota: false,
  };

  const server = createServer(async (request, response) => {
    const { pathname, searchParams: query } = new URL(request.url, "http://mock");
    const answer = (body, status = 200) =>
      response.writeHead(status, { "Content-Type": "application/json" }).end(JSON.stringify(body));
    const refuse = (code, reason) => answer({ error: { code, message: reason, errors: [{ reason }] } }, code);

    if (query.get("key") !== GOOGLE_KEY) return refuse(403, "forbidden");
    if (request.method === "POST" && pathname === "/v1/createSession") {
      const { mapType, layerTypes, language, region } = await json(request);
      const lacksRoads = mapType === "terrain" && !layerTypes?.includes("layerRoadmap");
      if (!mapType || !language || !region || lacksRoads) return refuse(400, "badRequest");
      const session = `session-${mock.sessions.length}`;
      const expiry = String(Math.floor(now().getTime() / 1000) + SESSION_SECONDS);
      mock.sessions.push({ session, expiry, language });
      return answer({ session, expiry });
    }

    const session = mock.sessions.find(({ session }) => session === query.get("session"));
    if (!session) return refuse(400, "required");
    if (Number(session.expiry) * 1000 <= now().getTime()) return refuse(400, "expired");
    if (pathname === "/tile/v1/viewport") {
      const isComplete = ["zoom", "north", "south", "east", "west"].every((name) => query.has(name));
      return isComplete ? answer({ copyright: GOOGLE_COPYRIGHT, maxZoomRects: [] }) : refuse(400, "required");
    }
    // This map ends at zoom 18.
    if (!(Number(pathname.match(/^\/v1\/2dtiles\/(\d+)\/\d+\/\d+$/)?.[1]) <= 18)) return refuse(404, "notFound");
    if (mock.isOverQuota) return refuse(429, "quotaExceeded");
    mock.tilesServed++;
    response.writeHead(200, { "Content-Type": "image/jpeg", "Cache-Control": "private, max-age=3600" }).end(tile);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return Object.assign(mock, {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  });
}
