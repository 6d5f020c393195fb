import type { RoutePlan } from "@gratweg/core/contract/planning";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSnackbar } from "../useSnackbar";
import { useMatchWays } from "./useMatchWays";
import { useRouteChanges } from "./useRouteChanges";

/** The function saves the routes of a file, and opens a single one. */
export function useSaveFoundRoutes(): (found: { name: string; plan: RoutePlan }[]) => Promise<void> {
  const { t } = useTranslation("routes");
  const navigation = useNavigation();
  const snackbar = useSnackbar();
  const { save } = useRouteChanges();
  const matchWays = useMatchWays();
  return async (found) => {
    for (const { plan, name } of found) {
      const route = await save(await matchWays(plan), name);
      if (!route) return;
      if (found.length === 1) navigation.navigate("SavedRoute", { id: route.id });
    }
    snackbar.show(t("gpx.added", { count: found.length }));
  };
}
