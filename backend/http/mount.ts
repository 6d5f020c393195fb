import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { hasBody, type Endpoint } from "@gratweg/core/contract/endpoint";
import { parseInput, signInNeeded } from "@gratweg/core/contract/refusal";
import type { Express, Request, Response } from "express";
import { resumeSession, type SignedInUser } from "../account/sessions";
import type { ServerContext } from "../context";
import { requireWatchCall, requireWatchInput } from "../watch/watch-scope";
import { WrittenJson, type Handler } from "./handler";
import { readJsonBody } from "./json-body";
import { withUpload } from "./upload";

const BEARER = /^Bearer +(\S+)$/i;

export function mountHandlers(app: Express, context: ServerContext, handlers: Handler[]): void {
  // Express takes the first match, so /stops/nearby must come before /stops/:id.
  const parameterCount = ({ endpoint }: Handler): number => endpoint.path.split(":").length;
  for (const handler of handlers.toSorted((a, b) => parameterCount(a) - parameterCount(b))) {
    const { endpoint } = handler;
    const method = endpoint.method.toLowerCase() as Lowercase<Endpoint["method"]>;
    app[method](endpoint.path, async (request, response) => {
      const user = await identify(context, endpoint, request);
      if (user?.watchId) requireWatchCall(endpoint);
      if (hasBody(endpoint)) await readJsonBody(request, response);
      try {
        const answer = await withUpload(context, endpoint, { user, request, response }, async (upload) => {
          const fields = (hasBody(endpoint) ? request.body : request.query) as object;
          const input = parseInput(endpoint, { ...fields, ...request.params });
          if (user?.watchId) await requireWatchInput(context.db, user, endpoint, input);
          return handler.respond({ input, user, upload, request, response });
        });
        await send(response, endpoint, answer);
      } catch (error) {
        throw isOwnerGone(error) ? signInNeeded() : error;
      }
    });
  }
}

/** A dead token is refused even where visitors are served: the user would otherwise get a stranger's pace unawares. */
async function identify(context: ServerContext, { access }: Endpoint, request: Request): Promise<SignedInUser | null> {
  if (access === "public") return null;
  const token = request.headers.authorization?.match(BEARER)?.[1];
  if (token) return resumeSession(context, token);
  if (access === "user") throw signInNeeded();
  return null;
}

/** The account was deleted while the call was being answered. */
function isOwnerGone(error: unknown): boolean {
  return error instanceof Error && "constraint" in error && String(error.constraint).endsWith("_owner_id_fkey");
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
  else if (response.hasHeader("ETag") && response.req.fresh) response.status(304).end();
  else if (answer instanceof WrittenJson) response.end(answer.text);
  else response.end(endpoint.produces ? answer : JSON.stringify(answer));
}
