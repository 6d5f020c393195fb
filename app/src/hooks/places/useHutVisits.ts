import type { PlacesAlong } from "@gratweg/core/contract/places";
import { distanceWithoutRides } from "@gratweg/core/lifts/rides";
import type { Timeline } from "@gratweg/core/pace/timeline";
import { hutVisits, type HutVisit } from "@gratweg/core/places/hut-visits";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/hooks/useFormat";

/** Each passing of a hut or inn, judged at its time, with the words for where it lies. */
export function useHutVisits(along: PlacesAlong | undefined, timeline: Timeline): (HutVisit & { way: string[] })[] {
  const { t } = useTranslation("places");
  const format = useFormat();
  return useMemo(
    () =>
      hutVisits(along?.huts ?? [], timeline).map((visit) => {
        const { access, atM, offLineM } = visit;
        const way = [t("along.at", { distance: format.distance(distanceWithoutRides(atM, timeline.rides)) })];
        if (!access) way.push(t("along.aside", { amount: format.distance(offLineM) }));
        else if (access.durationMin >= 1) way.push(t("along.aside", { amount: format.duration(access.durationMin) }));
        return { ...visit, way };
      }),
    [along, timeline, format, t],
  );
}
