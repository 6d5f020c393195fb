import { findHeights } from "@gratweg/core/contract/saved-routes";
import { Unreachable } from "@gratweg/core/contract/client";
import { readGpxRoutes } from "@gratweg/core/gpx/gpx-routes";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import type { PickedFile } from "@/services/files";
import { usePace } from "../routes/usePace";
import { useServices } from "../useServices";
import { useSnackbar } from "../useSnackbar";
import { useSaveFoundRoutes } from "./useSaveFoundRoutes";

/** Lets the user pick a GPX file, and saves each of its lines as a route. */
export function useOpenGpx(): { open: () => void; isBusy: boolean } {
  const { t } = useTranslation("routes");
  const { api, files } = useServices();
  const snackbar = useSnackbar();
  const pace = usePace();
  const saveRoutes = useSaveFoundRoutes();

  async function read(file: PickedFile): Promise<void> {
    const found = await readGpxRoutes(file, pace, async (points) => (await api.call(findHeights, { points })).heights);
    await saveRoutes(found);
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
