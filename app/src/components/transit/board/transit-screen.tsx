import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/layout/card";
import { Screen } from "@/components/layout/screen";
import { OriginRow } from "@/components/places/origin-row";
import { useOrigin } from "@/hooks/places/useOrigin";
import { KeptStops } from "./kept-stops";
import { NearbyStops } from "./nearby-stops";

export function TransitScreen(): ReactElement {
  const { t } = useTranslation("transit");
  const origin = useOrigin();
  return (
    <Screen title={t("board.title")}>
      <Card rows>
        <OriginRow origin={origin} subtitle={t("board.nearest")} />
      </Card>
      {origin && <NearbyStops lat={origin.waypoint.lat} lon={origin.waypoint.lon} />}
      <KeptStops />
    </Screen>
  );
}
