import type { InputOf } from "@gratweg/core/contract/endpoint";
import { CREDIT_LIMITS, getGoogleCredit, type GoogleLanguage } from "@gratweg/core/contract/map";
import type { Bounds } from "@gratweg/core/geo/bounds";
import { GOOGLE_ZOOMS } from "@gratweg/core/map/tile";
import { clamp } from "@gratweg/core/math/interpolate";
import { keepPreviousData } from "@tanstack/react-query";
import { useApiQuery } from "../api/useApiQuery";

export interface CreditedView {
  bounds: Bounds;
  zoom: number;
}

/** The view is widened to this grid, so that small moves ask nothing new and no address holds an exact position. */
const STEPS_PER_DEGREE = 20;

export function useGoogleCredit(language?: GoogleLanguage, view?: CreditedView | null): string | undefined {
  const input = language && view ? creditInput(language, view) : null;
  return useApiQuery(getGoogleCredit, input, { placeholderData: keepPreviousData }).data?.copyright;
}

function creditInput(language: GoogleLanguage, { bounds, zoom }: CreditedView): InputOf<typeof getGoogleCredit> {
  const [west, south, east, north] = bounds;
  const up = (degrees: number, limit: number): number =>
    clamp(Math.ceil(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE, -limit, limit);
  return {
    language,
    // Google's tiles are half as wide as MapLibre's, so its zoom is one higher.
    zoom: clamp(Math.round(zoom + 1), GOOGLE_ZOOMS.minzoom, GOOGLE_ZOOMS.maxzoom),
    west: -up(-west, CREDIT_LIMITS.lon),
    south: -up(-south, CREDIT_LIMITS.lat),
    east: up(east, CREDIT_LIMITS.lon),
    north: up(north, CREDIT_LIMITS.lat),
  };
}
