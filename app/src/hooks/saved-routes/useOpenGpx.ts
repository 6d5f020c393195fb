import { findHeights } from "@gratweg/core/contract/saved-routes";
import { Unreachable } from "@gratweg/core/contract/client";
import { readGpxRoutes } from "@gratweg/core/gpx/gpx-routes";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import type { PickedFile } from "@/services/files";
import { usePace } from "../routes/usePace";
import { useServices } from "../useServices";
import { useSnackbar } from "../useSnackbar";
import { useRouteChanges } from "./useRouteChanges";

/** Lets the user pick a GPX file, and saves each of its lines as a route. */
export function useOpenGpx(): { open: () => void; isBusy: boolean } {
  const { t } = useTranslation("routes");
  const { api, files } = useServices();
  const navigation = useNavigation();
  const snackbar = useSnackbar();
  const pace = usePace();
  const { save } = useRouteChanges();

  async function read(file: PickedFile): Promise<void> {
    const found = await readGpxRoutes(file, pace, async (points) => (await api.call(findHeights, { points })).heights);
    for (const { plan, name } of found) {
      const route = await save(plan, name);
      if (!route) return;
      if (found.length === 1) navigation.navigate("SavedRoute", { id: route.id });
    }
    snackbar.show(t("gpx.added", { count: found.length }));
  }

  const { mutate, isPending } = useMutation({
    mutationFn: read,
    onError: (error) =>
      error instanceof Unreachable ? snackbar.show(t("gpx.needsHeights")) : snackbar.showError(error),
  });
  return {
    open: () => void files.pick().then(([file]) => file && mutate(file), snackbar.showError),
    isBusy: isPending,
  };
}
