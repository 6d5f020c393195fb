import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { OperatorError } from "../command";
import type { ServerConfig } from "../config";

// Past Node's 511, a rush of callers would be dropped instead of being told to wait.
const MAX_CONNECTIONS_WAITING = 4096;

export const TIMEOUTS_MS = {
  headers: 30_000,
  /** Without a byte in either direction. */
  silence: 120_000,
  /** Node's five minutes would cut off a large upload. */
  request: 3_600_000,
  /** Longer than the idle time of common proxies, so that they close first and never reuse a dying connection. */
  keepAlive: 65_000,
  shutdown: 10_000,
};

export interface HttpServer {
  port: number;
  /** Takes no more connections, and lets the calls under way finish. */
  drain(): Promise<void>;
}

export async function startHttpServer(
  app: RequestListener,
  { HOST, PORT }: Pick<ServerConfig, "HOST" | "PORT">,
  timeouts = TIMEOUTS_MS,
): Promise<HttpServer> {
  const http = createServer(
    {
      headersTimeout: timeouts.headers,
      requestTimeout: timeouts.request,
      keepAliveTimeout: timeouts.keepAlive,
      connectionsCheckingInterval: timeouts.headers / 2,
    },
    app,
  ).setTimeout(timeouts.silence);
  await once(http.listen(PORT, HOST, MAX_CONNECTIONS_WAITING), "listening").catch((error: unknown) => {
    throw new OperatorError(`Cannot listen on ${HOST}:${PORT} (${String(error)}). Set another PORT or HOST.`);
  });
  return {
    port: (http.address() as AddressInfo).port,
    async drain() {
      // A proxy would otherwise keep its busy connections in use until they are cut.
      http.prependListener("request", (_request, response) => response.setHeader("Connection", "close"));
      const closeIdle = setInterval(() => http.closeIdleConnections(), 50);
      const giveUp = setTimeout(() => http.closeAllConnections(), timeouts.shutdown);
      await once(http.close(), "close");
      clearInterval(closeIdle);
      clearTimeout(giveUp);
    },
  };
}
