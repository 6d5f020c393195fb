import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";
import { useMapInfo } from "@/hooks/map/useMapInfo";
import { DataSource } from "./data-source";

/** Terrain files do not name their publisher. The last credit is worded by its licence. */
const USUAL_TERRAIN_CREDITS = [
  "Sonny's LiDAR terrain models (sonny.4lima.de), CC BY 4.0",
  "NASA SRTM",
  "Produced using Copernicus WorldDEM-30 © DLR e.V. 2010-2014 and © Airbus Defence and Space GmbH 2014-2018 " +
    "provided under COPERNICUS by the European Union and ESA; all rights reserved",
];

export function MapSources(): ReactElement {
  const { t } = useTranslation("profile");
  const info = useMapInfo().data;
  const isSample = info?.region?.isSample;
  const publishers = info?.terrainCredit
    ? [info.terrainCredit]
    : [t("about.usualTerrain"), ...USUAL_TERRAIN_CREDITS.map((credit) => `• ${credit}`)];
  const terrainCredit = [t("about.terrainCredit"), ...(isSample ? [] : publishers)].join("\n");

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
      <DataSource icon="terrain" title={t("about.terrain")} credit={terrainCredit} isSample={isSample} />
      {info?.hasGoogleBase && (
        <>
          <Divider />
          <DataSource icon="layers-outline" title={t("about.base")} credit="Google Maps" />
        </>
      )}
    </>
  );
}
