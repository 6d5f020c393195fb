import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";
import { useMapInfo } from "@/hooks/map/useMapInfo";
import { DataSource } from "./data-source";

export function MapSources(): ReactElement {
  const { t } = useTranslation("profile");
  const info = useMapInfo().data;
  const isSample = info?.region?.isSample;

  return (
    <>
      <DataSource
        icon="map-outline"
        title={t("about.map")}
        credit={t("about.mapCredit")}
        dataAt={info?.region?.dataAt ?? null}
        isSample={isSample}
        url="https://www.openstreetmap.org/copyright"
      />
      <Divider />
      <DataSource icon="terrain" title={t("about.terrain")} credit={t("about.terrainCredit")} isSample={isSample} />
      {info?.hasGoogleBase && (
        <>
          <Divider />
          <DataSource icon="layers-outline" title={t("about.base")} credit="Google Maps" />
        </>
      )}
    </>
  );
}
