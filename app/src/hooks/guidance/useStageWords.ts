import type { Route } from "@gratweg/core/contract/saved-routes";
import { useTranslation } from "react-i18next";
import { useFormat } from "../useFormat";

/** For choosing the day to start. */
export function useStageWords(): (stage: Omit<Route["stages"][number], "id" | "routeId">) => {
  title: string;
  subtitle: string;
} {
  const { t } = useTranslation("guidance");
  const format = useFormat();
  return ({ dayIndex, hutName, distanceM, ascentM }) => ({
    title: hutName ? t("start.dayTo", { day: dayIndex + 1, hut: hutName }) : t("start.day", { day: dayIndex + 1 }),
    subtitle: `${format.distance(distanceM)} · ↑ ${format.height(ascentM)}`,
  });
}
