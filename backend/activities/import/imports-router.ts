import {
  connectImportSources,
  disconnectImportSource,
  getImport,
  getOfferedRoutes,
  listImports,
  listImportSources,
  startImport,
} from "@gratweg/core/contract/imports";
import type { ServerContext } from "../../context";
import { handle, type Handler } from "../../http/handler";
import { beginImport } from "./import-job";
import { pageOfImports, requireImport } from "./import-repository";
import { readOfferedRoutes } from "./offered-routes";
import { connectSources, describeSources, forgetGrant } from "./source-grants";

export function importsRouter(context: ServerContext): Handler[] {
  const { db } = context;
  return [
    handle(startImport, async ({ user, upload }) => ({ id: await beginImport(context, user, upload) })),
    handle(getImport, ({ input, user }) => requireImport(db, user, input.id)),
    handle(listImports, ({ input, user }) => pageOfImports(db, user, input)),
    handle(getOfferedRoutes, ({ input, user }) => readOfferedRoutes(context, user, input.id)),
    handle(listImportSources, async ({ user }) => ({ items: await describeSources(context, user) })),
    handle(connectImportSources, async ({ input: { providers }, user }) => {
      await connectSources(context, user, providers);
      const sources = await describeSources(context, user);
      const isGranted = sources.some(
        ({ provider, isConnected }) => isConnected && providers?.includes(provider) !== false,
      );
      return { sources, importId: isGranted ? await beginImport(context, user) : null };
    }),
    handle(disconnectImportSource, ({ input, user }) => forgetGrant(db, user, input.provider)),
  ];
}
