import { planRoute, type RoutePlan } from "@gratweg/core/contract/planning";
import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useStore } from "jotai";
import { changeDraftAtom, draftAtom, lastAnswerAtom } from "@/atoms/draft-atom";
import { mapFocusAtom } from "@/atoms/home-map-atom";
import { cacheKeys } from "@/constants/cache-keys";
import { draftOfPlan, freshDraft, requestOf, withOptions, type Draft, type Waypoint } from "@/utils/routes/draft";

interface OpenPlanner {
  withWaypoints: (
    waypoints: Waypoint[],
    choices?: Partial<Pick<Draft, "profile" | "journeys"> & Draft["options"]>,
  ) => void;
  /** Shows the plan at once, also offline. With a source, its line stays as it is until it is edited. */
  withPlan: (plan: RoutePlan, source?: Draft["source"]) => void;
}

/** Goes to the planner from any screen. Undo brings back the draft that was there. */
export function useOpenPlanner(): OpenPlanner {
  const navigation = useNavigation();
  const store = useStore();
  const queryClient = useQueryClient();

  function open(draft: Draft): void {
    store.set(changeDraftAtom, () => draft);
    store.set(mapFocusAtom, { draft });
    navigation.navigate("Tabs", { screen: "Map" }, { pop: true });
  }

  return {
    withWaypoints: (waypoints, { profile, journeys, ...options } = {}) => {
      const fresh = freshDraft(store.get(draftAtom));
      open(withOptions({ ...fresh, waypoints, journeys, profile: profile ?? fresh.profile }, options));
    },
    withPlan: (plan, source) => {
      const draft = draftOfPlan(plan, source);
      const request = requestOf(draft, plan.options.gradeLimit);
      queryClient.setQueryData(cacheKeys.call(planRoute, request), plan);
      store.set(lastAnswerAtom, { request, plan });
      open(draft);
    },
  };
}
