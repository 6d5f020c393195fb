import { notFound } from "@gratweg/core/contract/refusal";
import cors from "cors";
import express, { type Express, type RequestHandler } from "express";
import helmet from "helmet";
import type { ServerContext } from "../context";
import { answerErrors } from "./errors";
import { mountHandlers } from "./mount";
import { describeApi } from "./openapi";
import { logRequests } from "./request-log";
import { routers } from "./routers";
import { serveWebApp } from "./web-app";

const PREFLIGHT_MAX_AGE_S = 86_400;

/** `gates` may refuse a call before it is read. */
export function createApp(context: ServerContext, webAppDirectory?: string, gates: RequestHandler[] = []): Express {
  const { config, log } = context;
  const handlers = routers.flatMap((router) => router(context));
  const app = express();

  app.set("trust proxy", config.TRUST_PROXY);
  app.use(logRequests(log));
  app.use(helmet({ crossOriginResourcePolicy: { policy: "cross-origin" } }));
  // Any origin may call: sign-in is a bearer token, which a browser never sends by itself.
  app.use(cors({ maxAge: PREFLIGHT_MAX_AGE_S }));
  if (webAppDirectory) {
    app.use("/app", serveWebApp(webAppDirectory));
    app.get("/", (_request, response) => response.redirect("/app/"));
  }
  // Their refusals are answered here, which is cheaper than passing every route on the way to the end.
  app.use(...gates, answerErrors(log));

  mountHandlers(app, context, handlers);
  let description: object | undefined;
  app.get("/openapi.json", (_request, response) => {
    const endpoints = handlers.map(({ endpoint }) => endpoint);
    response.json((description ??= describeApi(endpoints, config.PUBLIC_URL)));
  });

  app.use((_request, _response, next) => next(notFound("address")));
  app.use(answerErrors(log));
  return app;
}
