import { getPanorama } from "@gratweg/core/contract/panorama";
import type { StaticScreenProps } from "@react-navigation/native";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/layout/screen";
import { QueryState } from "@/components/status/query-state";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { PanoramaView } from "./panorama-view";

const KEPT_PANORAMAS = 12;
const FRESH_FOR_MS = 3_600_000;

/** From a link, the coordinates arrive as text. */
type Props = StaticScreenProps<{ lat: number | string; lon: number | string; name?: string }>;

export function PanoramaScreen({ route: { params } }: Props): ReactElement {
  const { t } = useTranslation("panorama");
  const { lat, lon, name } = params;
  const point = useMemo(() => ({ lat: Number(lat), lon: Number(lon) }), [lat, lon]);
  const query = useApiQuery(getPanorama, point, { keep: KEPT_PANORAMAS, staleTime: FRESH_FOR_MS });

  return (
    <Screen title={name ? t("from", { name }) : t("title")} scroll={!query.data}>
      <QueryState query={query}>{(panorama) => <PanoramaView point={point} panorama={panorama} />}</QueryState>
    </Screen>
  );
}
