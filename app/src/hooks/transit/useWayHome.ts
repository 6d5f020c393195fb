import { searchJourneys, type JourneyOptions, type JourneyRequest } from "@gratweg/core/contract/journeys";
import type { Point } from "@gratweg/core/geo/point";
import type { Day } from "@gratweg/core/transit/transit-day";
import { wayHomeRequest } from "@gratweg/core/transit/way-home";
import { hashKey } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { walkerAtom } from "@/atoms/transit/walker-atom";
import { useApiQuery } from "../api/useApiQuery";
import { usePreferences } from "../usePreferences";
import { useOrSnapshot, type TransitQuery } from "./useOrSnapshot";

/** A day's last journey home and the next day's first, offline too. Asks nothing while the user has no home. */
export function useWayHome(from: Point, day: Day): TransitQuery<JourneyOptions> {
  const { home } = usePreferences();
  const walker = useAtomValue(walkerAtom);
  const asked = home && wayHomeRequest(from, home, day, walker);
  const isAsked = (request: JourneyRequest): boolean => hashKey([request]) === hashKey([asked]);
  return useOrSnapshot(useApiQuery(searchJourneys, asked, { keep: true }), ({ waysHome }) =>
    waysHome.flatMap(({ request, options }) => (isAsked(request) ? options : [])),
  );
}
