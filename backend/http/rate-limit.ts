import { Refusal } from "@gratweg/core/contract/refusal";
import type { Request, RequestHandler } from "express";
import { ipKeyGenerator, rateLimit } from "express-rate-limit";
import { CALL_WINDOW_MS, type CallCounts } from "./call-counts";

// One map view or offline download takes hundreds of tiles, so they have an allowance of their own.
const MAP_ALLOWANCE_FACTOR = 10;

export function limitRate(perMinute: number, store: CallCounts): RequestHandler {
  const isMap = (request: Request): boolean => request.path.startsWith("/map/");
  return rateLimit({
    store,
    windowMs: CALL_WINDOW_MS,
    limit: (request) => (isMap(request) ? perMinute * MAP_ALLOWANCE_FACTOR : perMinute),
    keyGenerator: (request) => `${isMap(request) ? "map" : "api"} ${ipKeyGenerator(request.ip ?? "")}`,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) => {
      next(new Refusal(429, "too_many_requests", "Too many requests. Please wait a minute."));
    },
  });
}
