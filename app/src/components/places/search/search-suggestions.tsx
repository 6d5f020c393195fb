import { useState, useTransition, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { Button } from "@/components/buttons/button";
import { ListRow } from "@/components/display/list-row";
import { Text } from "@/components/display/text";
import { Card } from "@/components/layout/card";
import { Section } from "@/components/layout/section";
import { Notice } from "@/components/status/notice";
import type { PlaceSearch } from "@/hooks/places/usePlaceSearch";
import { usePosition } from "@/hooks/usePosition";
import { IconPlate } from "../icon-plate";
import { PlaceRow } from "../place-row";

interface Props {
  search: PlaceSearch;
  offersPosition: boolean;
  onUseMap?: () => void;
}

/** What the search shows before anything is typed. */
export function SearchSuggestions({ search, offersPosition, onUseMap }: Props): ReactElement {
  const { t } = useTranslation("places");
  const { locate } = usePosition();
  const [isLocating, startLocating] = useTransition();
  const [hasNoPosition, setNoPosition] = useState(false);

  async function pickPosition(): Promise<void> {
    const position = await locate();
    if (position) search.pickSpot({ lat: position.lat, lon: position.lon, isOwnPosition: true });
    else setNoPosition(true);
  }

  return (
    <>
      {offersPosition && (
        <Card rows>
          <ListRow
            icon={<IconPlate icon="crosshairs-gps" />}
            title={t("search.myPosition")}
            value={isLocating && <ActivityIndicator aria-hidden />}
            chevron={false}
            onPress={() => startLocating(pickPosition)}
          />
          {onUseMap && (
            <ListRow
              icon={<IconPlate icon="map-marker-radius-outline" />}
              title={t("search.onMap")}
              chevron={false}
              onPress={onUseMap}
            />
          )}
        </Card>
      )}
      {hasNoPosition && <Notice tone="caution" message={t("search.noPosition")} />}
      {search.recent.length === 0 ? (
        <Text muted>{t("search.hint")}</Text>
      ) : (
        <Section title={t("search.recent")}>
          <Card rows>
            {search.recent.map((place) => (
              <PlaceRow key={place.id} place={place} onPress={() => search.pickPlace(place)} />
            ))}
          </Card>
          <Button kind="text" label={t("search.forget")} onPress={search.forgetRecent} />
        </Section>
      )}
    </>
  );
}
