import { planeDistanceM } from "@gratweg/core/geo/plane";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/display/list-row";
import { Text } from "@/components/display/text";
import { Card } from "@/components/layout/card";
import { QueryState } from "@/components/status/query-state";
import { SkeletonRows } from "@/components/status/skeleton-rows";
import type { PlaceSearch } from "@/hooks/places/usePlaceSearch";
import { useFormat } from "@/hooks/useFormat";
import { coordinatesText } from "@/utils/places/spot";
import { IconPlate } from "../icon-plate";
import { PlaceRow } from "../place-row";

interface Props {
  text: string;
  search: PlaceSearch;
}

export function SearchResults({
  text,
  search: { near, coordinates, found, pickSpot, pickPlace },
}: Props): ReactElement {
  const { t } = useTranslation("places");
  const format = useFormat();

  if (coordinates) {
    return (
      <Card rows>
        <ListRow
          icon={<IconPlate icon="map-marker" />}
          title={coordinatesText(coordinates)}
          subtitle={
            near
              ? t("search.fromCentre", { distance: format.distance(planeDistanceM(near, coordinates)) })
              : t("search.coordinates")
          }
          chevron={false}
          onPress={() => pickSpot(coordinates)}
        />
      </Card>
    );
  }
  return (
    <QueryState query={found} compact skeleton={<SkeletonRows />}>
      {({ items }) =>
        items.length === 0 ? (
          <Text muted>{t("search.nothing", { text })}</Text>
        ) : (
          <>
            {near && (
              <Text variant="bodySmall" muted>
                {t("search.distances")}
              </Text>
            )}
            <Card rows role="group" aria-label={t("search.results")}>
              {items.map((place) => (
                <PlaceRow
                  key={place.id}
                  place={place}
                  value={near && format.distance(planeDistanceM(near, place))}
                  onPress={() => pickPlace(place)}
                />
              ))}
            </Card>
          </>
        )
      }
    </QueryState>
  );
}
