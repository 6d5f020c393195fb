import type { GpxSource } from "@gratweg/core/gpx/write-gpx";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/display/list-row";
import { useExportGpx } from "@/hooks/saved-routes/useExportGpx";

interface Props {
  route: GpxSource;
}

export function GpxRow({ route }: Props): ReactElement {
  const { t } = useTranslation("routes");
  const exportGpx = useExportGpx();
  return (
    <ListRow
      icon="file-export-outline"
      title={t("gpx.export")}
      subtitle={t("gpx.hint")}
      chevron={false}
      onPress={() => exportGpx(route)}
    />
  );
}
