import type { List } from "@gratweg/core/contract/common";
import { listPlaces, MAX_QUERY_LENGTH, type Place, type PlaceType } from "@gratweg/core/contract/places";
import type { Point } from "@gratweg/core/geo/point";
import { readCoordinates } from "@gratweg/core/places/search/coordinates";
import { keepPreviousData, type UseQueryResult } from "@tanstack/react-query";
import { useAtom, useAtomValue } from "jotai";
import { viewportAtom } from "@/atoms/home-map-atom";
import { recentPlacesAtom } from "@/atoms/places-atom";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useDebounced } from "@/hooks/useDebounced";
import { spotOfPlace, type Spot } from "@/utils/places/spot";

const TYPING_PAUSE_MS = 120;
const RECENT_KEPT = 8;

export interface PlaceSearch {
  /** The map's centre, whose neighbours come first. */
  near?: Point;
  coordinates: Point | null;
  found: UseQueryResult<List<Place>>;
  recent: Place[];
  forgetRecent: () => void;
  pickSpot: (spot: Spot) => void;
  pickPlace: (place: Place) => void;
  /** Does nothing while the results are still those of fewer letters. */
  pickBest: () => void;
}

export function usePlaceSearch(text: string, type: PlaceType | undefined, pickSpot: (spot: Spot) => void): PlaceSearch {
  const near = useAtomValue(viewportAtom)?.center;
  const [recent, setRecent] = useAtom(recentPlacesAtom);
  const coordinates = type ? null : readCoordinates(text);
  const typed = coordinates ? "" : text.trim().slice(0, MAX_QUERY_LENGTH);
  const q = useDebounced(typed, TYPING_PAUSE_MS);
  const found = useApiQuery(listPlaces, q ? { q, type, ...near } : null, { placeholderData: keepPreviousData });

  function pickPlace(place: Place): void {
    setRecent([place, ...recent.filter(({ id }) => id !== place.id)].slice(0, RECENT_KEPT));
    pickSpot(spotOfPlace(place));
  }

  function pickBest(): void {
    const best = q === typed && !found.isPlaceholderData && found.data?.items[0];
    if (coordinates) pickSpot(coordinates);
    else if (best) pickPlace(best);
  }

  return {
    ...{ near, coordinates, found, pickSpot, pickPlace, pickBest },
    recent: recent.filter((place) => !type || place.type === type),
    forgetRecent: () => setRecent([]),
  };
}
