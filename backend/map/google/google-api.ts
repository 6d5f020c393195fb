import type { GoogleLanguage } from "@gratweg/core/contract/map";
import { z } from "zod";

export const GOOGLE_TILES_URL = "https://tile.googleapis.com";

const TIMEOUT_MS = 5_000;

const SESSION_OPTIONS = {
  mapType: "terrain",
  layerTypes: ["layerRoadmap"],
  region: "CH",
  imageFormat: "jpeg",
  scale: "scaleFactor2x",
  highDpi: true,
};

/** `expiry` is in seconds since 1970. */
const sessionSchema = z.object({ session: z.string(), expiry: z.coerce.number() });
export type GoogleSession = z.infer<typeof sessionSchema>;

export interface GoogleAnswer {
  body: Buffer;
  headers: Headers;
}

export class GoogleRefusal extends Error {
  constructor(
    readonly status: number,
    body: string,
  ) {
    super(`Google answered ${status}: ${body}`);
  }
}

/** The calls of Google's Map Tiles API. */
export class GoogleApi {
  constructor(
    private readonly baseUrl: string,
    private readonly key: string,
  ) {}

  async createSession(language: GoogleLanguage): Promise<GoogleSession> {
    const body = JSON.stringify({ ...SESSION_OPTIONS, language });
    const headers = { "Content-Type": "application/json" };
    const answer = await this.call("/v1/createSession", {}, { method: "POST", headers, body });
    return sessionSchema.parse(JSON.parse(answer.body.toString()));
  }

  async call(path: string, query: object, request?: RequestInit): Promise<GoogleAnswer> {
    const address = `${this.baseUrl}${path}?${new URLSearchParams({ ...query, key: this.key })}`;
    const response = await fetch(address, { ...request, signal: AbortSignal.timeout(TIMEOUT_MS) });
    const body = Buffer.from(await response.arrayBuffer());
    if (!response.ok) throw new GoogleRefusal(response.status, body.toString().replaceAll(this.key, "…"));
    return { body, headers: response.headers };
  }
}
