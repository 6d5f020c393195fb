import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/buttons/icon-button";
import { renderEach } from "@/components/layout/render-each";
import { Screen } from "@/components/layout/screen";
import { QueryState } from "@/components/status/query-state";
import { SkeletonRows } from "@/components/status/skeleton-rows";
import { usePlace } from "@/hooks/places/usePlace";
import { usePlaceWords } from "@/hooks/places/usePlaceWords";
import { useShowSpot } from "@/hooks/places/useShowSpot";
import { spotOfPlace } from "@/utils/places/spot";
import { RouteHereButton } from "../route-here-button";
import { PLACE_SECTIONS } from "./place-sections";

export function PlaceScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const { t } = useTranslation("places");
  const words = usePlaceWords();
  const showSpot = useShowSpot();
  const query = usePlace(route.params.id);
  const spot = query.data && spotOfPlace(query.data);

  return (
    <Screen
      title={query.data ? words.kind(query.data) : t("detail.title")}
      actions={spot && <IconButton icon="map-outline" label={t("detail.showOnMap")} onPress={() => showSpot(spot)} />}
      footer={spot && <RouteHereButton label={t("detail.plan")} destination={spot} />}
    >
      <QueryState query={query} skeleton={<SkeletonRows />}>
        {(place) => renderEach(PLACE_SECTIONS, { place })}
      </QueryState>
    </Screen>
  );
}
