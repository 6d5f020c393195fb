import { listPlaces } from "@gratweg/core/contract/places";
import { planRoute } from "@gratweg/core/contract/planning";
import { planeDistanceM } from "@gratweg/core/geo/plane";
import { buildNameIndex } from "@gratweg/core/places/search/name-index";
import { searchNames } from "@gratweg/core/places/search/search-names";
import { planOnGraph } from "@gratweg/core/routing/plan/plan-route";

export function fakePlanning({ graph, clock }) {
  return [[planRoute, ({ input, user }) => planOnGraph(graph, { ...user, ...input }, { now: clock.now() })]];
}

/** Gives all that match as one page. */
export function fakePlaces({ places }) {
  const names = buildNameIndex(places.map((place) => ({ ...place, names: [place.name], fame: 0 })));

  function find({ input: { q, type, lat, lon, radiusM = Infinity, limit } }) {
    const near = lat === undefined ? undefined : { lat, lon };
    const distanceM = (place) => (near ? planeDistanceM(near, place) : 0);
    const ranked = q
      ? searchNames(names, { text: q, near, limit: places.length }).map(({ entry }) => places[entry])
      : [...places].sort((a, b) => distanceM(a) - distanceM(b));
    const items = ranked.filter((place) => (!type || place.type === type) && distanceM(place) <= radiusM);
    return { items: items.slice(0, limit) };
  }

  return [[listPlaces, find]];
}
