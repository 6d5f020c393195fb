import { guidedDay } from "@gratweg/core/guidance/course/guided-route";
import { isOnFoot } from "@gratweg/core/pace/pace";
import { retime } from "@gratweg/core/pace/route-time";
import type { RoutePlan } from "@gratweg/core/contract/planning";
import { contentOf } from "@gratweg/core/saved-routes/views";
import { useMutation } from "@tanstack/react-query";
import { useStore } from "jotai";
import { useTranslation } from "react-i18next";
import { nameWithSuffix } from "@gratweg/core/saved-routes/names";
import { loadGuide, storedGuide, type MaybeSaved } from "@/atoms/guidance/route-guides";
import { beginTour } from "@/atoms/guidance/tour-actions";
import { usePace } from "../routes/usePace";
import { usePreferences } from "../usePreferences";
import { useSnackbar } from "../useSnackbar";

/** On a weak signal the tour starts without its junctions, which are added as soon as they come. */
const GUIDE_WAIT_MS = 3000;

export type StartableRoute = MaybeSaved & { id?: string; name?: string };

interface TourStarter {
  start: (route: StartableRoute, dayIndex: number) => void;
  isStarting: boolean;
}

export function useStartTour({ options }: RoutePlan, onStarted: () => void): TourStarter {
  const { t } = useTranslation("guidance");
  const store = useStore();
  const { showError } = useSnackbar();
  const pace = usePace(options.bikeLevel);
  const { curves } = usePreferences().lessons;

  async function begin([route, dayIndex]: [StartableRoute, number]): Promise<void> {
    const guide =
      (await storedGuide(store, route)) ??
      (await Promise.race([
        loadGuide(store, route).catch(() => null),
        new Promise<null>((resolve) => setTimeout(() => resolve(null), GUIDE_WAIT_MS)),
      ]));
    const { id, contentVersion, name, profile, stages } = route;
    const curve = isOnFoot(profile) ? curves[profile] : undefined;
    const suffix = stages.length > 0 ? `– ${t("start.day", { day: dayIndex + 1 })}` : "";
    await beginTour(store, profile, {
      ...guidedDay({ plan: retime(contentOf(route), pace), guide, curve }, dayIndex),
      name: name ? nameWithSuffix(name, suffix) : null,
      saved: id && contentVersion ? { id, contentVersion, dayIndex, dayCount: stages.length || 1 } : undefined,
    });
  }

  const { mutate, isPending } = useMutation({
    mutationFn: begin,
    onSuccess: onStarted,
    onError: (error) => showError(error),
  });
  return { start: (route, dayIndex) => mutate([route, dayIndex]), isStarting: isPending };
}
