import { exportMyData } from "@gratweg/core/contract/account";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/hooks/useServices";
import { useSnackbar } from "@/hooks/useSnackbar";
import { ListRow } from "../display/list-row";
import { Loading } from "../status/loading";

export function ExportRow(): ReactElement {
  const { t } = useTranslation("profile");
  const { api, sharing } = useServices();
  const { showError } = useSnackbar();
  const exporting = useMutation({ mutationFn: () => api.call(exportMyData, {}) });

  // Given to `mutate`, the callbacks run for the latest try alone, so a retry opens one share sheet.
  const start = (): void =>
    exporting.mutate(undefined, {
      onSuccess: (content) =>
        void sharing.shareFile({ name: "gratweg-data.zip", type: "application/zip", content }).catch(showError),
      onError: showError,
    });

  return (
    <>
      <ListRow
        icon="tray-arrow-down"
        title={t("export.title")}
        subtitle={t("export.hint")}
        chevron={false}
        disabled={exporting.isPending}
        onPress={start}
      />
      {exporting.isPending && <Loading onRetry={start} />}
    </>
  );
}
