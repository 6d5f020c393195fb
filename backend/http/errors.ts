import { finished } from "node:stream";
import { notFound, Refusal } from "@gratweg/core/contract/refusal";
import type { ErrorRequestHandler } from "express";
import type { Logger } from "pino";
import { isDatabaseUnavailable } from "../db/database-faults";

const PASSING_STATUSES = [429, 503];
const RETRY_AFTER_S = 2;

export function answerErrors(log: Logger): ErrorRequestHandler {
  // Express knows an error handler by its four parameters.
  return (error: unknown, request, response, _next) => {
    const refusal = toRefusal(error);
    if (refusal.status >= 500 && refusal !== error) log.error({ err: error }, "A request failed");
    if (response.headersSent) {
      response.destroy();
      return;
    }
    response.removeHeader("Content-Encoding");
    response.removeHeader("Content-Disposition");
    if (PASSING_STATUSES.includes(refusal.status) && !response.hasHeader("Retry-After")) {
      response.setHeader("Retry-After", 60 * Number(refusal.details.retryAfterMin) || RETRY_AFTER_S);
    }
    response.status(refusal.status).type("json").set("Cache-Control", "no-store");
    const body = JSON.stringify({ code: refusal.code, message: refusal.message, ...refusal.details });
    response.setHeader("Content-Length", Buffer.byteLength(body));
    response.write(body);
    // Closing on a body that is still arriving would reset the connection, and the caller would never read why.
    finished(request.resume(), () => response.end());
  };
}

function toRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (isDatabaseUnavailable(error)) {
    return new Refusal(503, "database_unavailable", "The database is not available. Please try again in a moment.");
  }
  // Express and its body reader mark the caller's faults with a status.
  const status = error instanceof Error && "status" in error ? Number(error.status) : 500;
  if (status === 404) return notFound("address");
  if (status === 413) return new Refusal(413, "too_large", "The request is too large.");
  if (status >= 400 && status < 500) {
    const message = error instanceof SyntaxError ? "The request is not valid JSON." : "The request cannot be read.";
    return new Refusal(status, "unreadable", message);
  }
  return new Refusal(500, "internal", "Something went wrong on the server.");
}
