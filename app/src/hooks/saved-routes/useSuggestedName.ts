import { listPlaces, type PlaceType } from "@gratweg/core/contract/places";
import type { RoutePlan } from "@gratweg/core/contract/planning";
import { planeDistanceM } from "@gratweg/core/geo/plane";
import { nameWithSuffix } from "@gratweg/core/saved-routes/names";
import { useQueries } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { apiQuery } from "@/api/api-query";
import { useFormat } from "../useFormat";
import { useServices } from "../useServices";

const VILLAGE_M = 700;
/** A place lends its name to a point this near. */
const NAMES_WITHIN_M: Partial<Record<PlaceType, number>> = { summit: 80, pass: 120, hut: 120, village: VILLAGE_M };

/** Start, highest point and finish, such as "Malbun – Augstenberg – Steg"; without a connection, sport and length. */
export function useSuggestedName({ geometry, profile, distanceM }: RoutePlan): string {
  const { t } = useTranslation("planner");
  const { api } = useServices();
  const format = useFormat();
  const spots = [
    ...new Set([geometry[0]!, geometry.reduce((top, point) => (point.ele > top.ele ? point : top)), geometry.at(-1)!]),
  ];
  const nearby = useQueries({
    queries: spots.map(({ lat, lon }) => apiQuery(api, listPlaces, { lat, lon, radiusM: VILLAGE_M })),
  });

  const names = nearby.flatMap(({ data }, index) => {
    const near = data?.items.filter(
      (place) => place.name && planeDistanceM(place, spots[index]!) < (NAMES_WITHIN_M[place.type] ?? 0),
    );
    return (near?.find(({ type }) => type === "hut") ?? near?.[0])?.name ?? [];
  });
  const fallback = `${t(`profile.${profile}`)}, ${format.distance(distanceM)}`;
  return nameWithSuffix([...new Set(names)].join(" – ") || fallback, "");
}
