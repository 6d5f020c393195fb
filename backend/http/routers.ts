import { accountRouter } from "../account/account-router";
import type { ServerContext } from "../context";
import type { Handler } from "./handler";
import { healthRouter } from "./health-router";

export const routers: ((context: ServerContext) => Handler[])[] = [healthRouter, accountRouter];
