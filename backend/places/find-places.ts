import type { List } from "@gratweg/core/contract/common";
import type { ParsedInputOf } from "@gratweg/core/contract/endpoint";
import type { listPlaces, Place, PlaceDetail } from "@gratweg/core/contract/places";
import { notFound } from "@gratweg/core/contract/refusal";
import type { ServerContext } from "../context";
import { loadPlaceDetails } from "./load-places";
import { resolvePlaceIds } from "./place-repository";
import { placeSources } from "./place-sources";

const SEARCH_PAGE = 20;
const LIST_PAGE = 200;
const DEFAULT_RADIUS_M = 10_000;
// Each page finds those before it again.
const MAX_SEARCH_RESULTS = 1_000;
const MAX_LIST_RESULTS = 100_000;

export async function findPlaces(
  context: ServerContext,
  { q, type, lat, lon, radiusM, limit = q ? SEARCH_PAGE : LIST_PAGE, cursor }: ParsedInputOf<typeof listPlaces>,
): Promise<List<Place>> {
  const start = Number(cursor ?? 0);
  const end = start + limit;
  const near = lat === undefined || lon === undefined ? undefined : { lat, lon };
  const query = {
    text: q,
    type,
    near,
    radiusM: radiusM ?? (near && !q ? DEFAULT_RADIUS_M : undefined),
    limit: Math.min(end + 1, q ? MAX_SEARCH_RESULTS : MAX_LIST_RESULTS),
  };
  const hitsBySource = await Promise.all(
    placeSources.map(async (source) => (await source.find(context, query)).map((hit) => ({ ...hit, source }))),
  );
  const hits = hitsBySource.flat().sort((a, b) => a.rank - b.rank);
  const page = hits.slice(start, end);
  const loaded = await Promise.all(
    placeSources.map(async (source) => {
      const ids = page.filter((hit) => hit.source === source).map(({ id }) => id);
      return ids.length > 0 ? source.load(context, ids) : [];
    }),
  );
  const byId = new Map(loaded.flat().map((place) => [place.id, place]));
  return {
    items: page.flatMap(({ id }) => byId.get(id) ?? []),
    nextCursor: hits.length > end ? String(end) : undefined,
  };
}

export async function findPlace(context: ServerContext, id: string, at: Date): Promise<PlaceDetail> {
  const placeIds = await resolvePlaceIds(context.db, [id]);
  const [mapped] = await loadPlaceDetails(context.db, [...placeIds.values()], at);
  if (mapped) return mapped;
  for (const source of placeSources) {
    const [place] = await source.load(context, [id]);
    if (place) return { ...place, opening: null };
  }
  throw notFound("place");
}
