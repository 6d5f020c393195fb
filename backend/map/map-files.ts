import { hash } from "node:crypto";
import { promisify } from "node:util";
import { gunzip, gzip } from "node:zlib";
import type { Endpoint, ParsedInputOf } from "@gratweg/core/contract/endpoint";
import { LRUCache } from "lru-cache";
import type { Handler } from "../http/handler";
import type { Packs } from "../packs/packs";
import { SharedCallers, type Caller } from "../workers/callers";

const CACHE_BYTES = 128 * 1024 * 1024;
/** What an entry costs beside its content, so that empty tiles cannot pile up for free. */
const ENTRY_BYTES = 512;

interface MapFile {
  bytes: Uint8Array;
  etag: string;
}

/** Content that was compressed when it was stored. */
export class Gzipped {
  constructor(readonly bytes: Uint8Array) {}
}

type Make<Input> = (input: Input, caller: Caller) => Uint8Array | object | Promise<Uint8Array | Gzipped>;

/**
 * Serves what the map loads by address. Each file is made once, compressed and kept in memory. Addresses never
 * change, so clients ask again each time, and a hash of the content spares them what a re-import has left alone.
 */
export class MapFiles {
  private readonly cache = new LRUCache<string, MapFile, () => Promise<MapFile>>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ bytes }) => bytes.length + ENTRY_BYTES,
    fetchMethod: (_key, _stale, { context: make }) => make(),
    ignoreFetchAbort: true,
  });

  private readonly callers = new SharedCallers();

  constructor(private readonly packs: Packs) {}

  /**
   * `make` gives bytes, or an object for JSON. It runs again once an import has replaced the `source` pack, or
   * `edition` has changed.
   */
  handle<E extends Endpoint>(
    endpoint: E,
    make: Make<ParsedInputOf<E>>,
    source?: { name: string },
    edition?: () => string,
  ): Handler {
    const isGzipped = !endpoint.produces?.startsWith("image/");
    const makeFile = async (input: ParsedInputOf<E>, caller: Caller): Promise<MapFile> => {
      const made = await make(input, caller);
      if (made instanceof Gzipped) return fileOf(made.bytes);
      const content = made instanceof Uint8Array ? made : Buffer.from(JSON.stringify(made));
      // A copy, since a small Buffer is a view that would keep a far larger one alive.
      return fileOf(new Uint8Array(isGzipped ? await promisify(gzip)(content) : content));
    };
    return {
      endpoint,
      respond: async ({ input, request, response }) => {
        const key = JSON.stringify([endpoint.path, input, source && this.packs.record(source)?.version, edition?.()]);
        const file = await this.callers.waitFor(key, response, (all) =>
          this.cache.forceFetch(key, { context: () => makeFile(input as ParsedInputOf<E>, all) }),
        );
        response.set({ "Cache-Control": "public, no-cache", ETag: file.etag });
        if (!isGzipped) return file.bytes;
        response.vary("Accept-Encoding");
        if (!request.acceptsEncodings("gzip")) return promisify(gunzip)(file.bytes);
        response.set("Content-Encoding", "gzip");
        return file.bytes;
      },
    };
  }
}

function fileOf(bytes: Uint8Array): MapFile {
  return { bytes, etag: `W/"${hash("sha1", bytes, "base64url")}"` };
}
