import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { hasBody, type Endpoint } from "@gratweg/core/contract/endpoint";
import { parseInput } from "@gratweg/core/contract/refusal";
import express, { type Express, type Response } from "express";
import type { Handler } from "./handler";

const readJson = express.json({ limit: "10mb" });

export function mountHandlers(app: Express, handlers: Handler[]): void {
  // Express takes the first match, so /stops/nearby must come before /stops/:id.
  const parameterCount = ({ endpoint }: Handler): number => endpoint.path.split(":").length;
  for (const handler of handlers.toSorted((a, b) => parameterCount(a) - parameterCount(b))) {
    const { endpoint } = handler;
    const method = endpoint.method.toLowerCase() as Lowercase<Endpoint["method"]>;
    app[method](endpoint.path, readJson, async (request, response) => {
      const fields = (hasBody(endpoint) ? request.body : request.query) as object;
      const input = parseInput(endpoint, { ...fields, ...request.params });
      await send(response, endpoint, await handler.respond({ input, request, response }));
    });
  }
}

async function send(response: Response, endpoint: Endpoint, answer: unknown): Promise<void> {
  if (answer === undefined) {
    response.status(204).end();
    return;
  }
  response.status(endpoint.status ?? 200);
  response.setHeader("Content-Type", endpoint.produces ?? "application/json; charset=utf-8");
  if (!response.hasHeader("Cache-Control")) response.setHeader("Cache-Control", "no-store");
  if (answer instanceof Readable) await pipeline(answer, response);
  else response.end(endpoint.produces ? answer : JSON.stringify(answer));
}
