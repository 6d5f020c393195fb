import type { PlaceDetail } from "@gratweg/core/contract/places";
import type { RoutePlan } from "@gratweg/core/contract/planning";
import type { Timeline } from "@gratweg/core/pace/timeline";
import type { CurrentStatus } from "@gratweg/core/places/opening-status";
import { closureOn } from "@gratweg/core/stages/season";
import { useTranslation } from "react-i18next";
import { usePlacesAlong } from "@/hooks/places/usePlacesAlong";

export interface Night {
  placeId: string;
  name: string;
  arrival: Date;
  /** Undefined while the device has not heard of the huts along this route. */
  place: PlaceDetail | undefined;
  /** Set where the hut is known to be shut that night. */
  closure: CurrentStatus | null;
}

/** One for each stage but the last, checked against its hut's season. */
export function useNights(plan: RoutePlan, { days }: Timeline): Night[] {
  const { t } = useTranslation("places");
  const huts = usePlacesAlong(plan).data?.huts;
  return plan.stages.flatMap(({ dayIndex, hutPlaceId: placeId, hutName }) => {
    if (placeId === null) return [];
    const place = huts?.find((hut) => hut.place.id === placeId)?.place;
    const { startAt, endAt: arrival } = days[dayIndex]!;
    const closure = closureOn(place?.opening ?? null, startAt);
    return { placeId, name: hutName || t("kinds.hut"), arrival, place, closure };
  });
}
