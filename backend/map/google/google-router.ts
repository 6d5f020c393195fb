import { getGoogleCredit, getGoogleStatus, getGoogleTile } from "@gratweg/core/contract/map";
import { Refusal } from "@gratweg/core/contract/refusal";
import type { ServerContext } from "../../context";
import { handle, type Handler } from "../../http/handler";
import { GoogleApi } from "./google-api";
import { GoogleBase } from "./google-base";

const CACHE_HEADERS = ["Cache-Control", "ETag", "Expires"];

/** Passes Google's tiles through without keeping them, so that the key stays here and Google sees no user. */
export function googleRouter({ config, services, log }: ServerContext): Handler[] {
  const key = config.GOOGLE_MAPS_API_KEY;
  const base = key ? new GoogleBase(new GoogleApi(services.googleTilesUrl, key), services.clock, log) : undefined;

  function requireBase(): GoogleBase {
    if (!base) throw new Refusal(404, "google_not_set_up", "This server does not use Google's map.");
    return base;
  }

  return [
    handle(getGoogleStatus, async ({ input }) => ({ isWorking: (await base?.isWorking(input.language)) ?? false })),
    handle(getGoogleTile, async ({ input: { language, z, x, y }, response }) => {
      const { body, headers } = await requireBase().get(language, `/v1/2dtiles/${z}/${x}/${y}`);
      for (const name of CACHE_HEADERS) if (headers.has(name)) response.setHeader(name, headers.get(name)!);
      return body;
    }),
    handle(getGoogleCredit, async ({ input: { language, ...viewport } }) => {
      const { body } = await requireBase().get(language, "/tile/v1/viewport", viewport);
      return getGoogleCredit.answer.parse(JSON.parse(body.toString()));
    }),
  ];
}
