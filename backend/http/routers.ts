import { accountRouter } from "../account/account-router";
import type { ServerContext } from "../context";
import { placesRouter } from "../places/places-router";
import { routingRouter } from "../routing/routing-router";
import type { Handler } from "./handler";
import { healthRouter } from "./health-router";

export const routers: ((context: ServerContext) => Handler[])[] = [
  healthRouter,
  accountRouter,
  placesRouter,
  routingRouter,
];
