import { useNavigation } from "@react-navigation/native";
import { useAtom, useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { isPlanningAtom } from "@/atoms/draft-atom";
import { selectedSpotAtom } from "@/atoms/places-atom";
import { Button } from "@/components/buttons/button";
import { IconButton } from "@/components/buttons/icon-button";
import { GradeBadge } from "@/components/display/grade-badge";
import { ListRow } from "@/components/display/list-row";
import { Row } from "@/components/layout/row";
import { FloatingCard } from "@/components/map/floating-card";
import { OfflineLabel } from "@/components/status/offline-label";
import { StopPreview } from "@/components/transit/board/stop-preview";
import { SPACE } from "@/constants/layout";
import { usePlace } from "@/hooks/places/usePlace";
import { usePlaceWords } from "@/hooks/places/usePlaceWords";
import { useDraftEdits } from "@/hooks/routes/useDraftEdits";
import { coordinatesText, spotOfPlace, waypointAt } from "@/utils/places/spot";
import { IconPlate } from "./icon-plate";
import { OpeningNow } from "./opening-now";
import { PlaceIcon } from "./place-icon";
import { RouteHereButton } from "./route-here-button";
import { StatusLine } from "./status-line";

/** The Map tab's card for the place that was tapped or found. */
export function PlaceCard(): ReactElement | null {
  const { t } = useTranslation(["places", "common"]);
  const navigation = useNavigation();
  const words = usePlaceWords();
  const { add } = useDraftEdits();
  const isPlanning = useAtomValue(isPlanningAtom);
  const [selected, select] = useAtom(selectedSpotAtom);
  const query = usePlace(selected?.placeId);

  if (!selected) return null;
  const place = query.data;
  const spot = place ? spotOfPlace(place) : selected;
  const { placeId } = spot;

  function addWaypoint(): void {
    add(waypointAt(spot));
    select(null);
  }

  return (
    <FloatingCard role="region" aria-label={t("detail.title")}>
      <ListRow
        icon={place ? <PlaceIcon place={place} /> : <IconPlate icon="map-marker" />}
        title={place ? words.title(place) : (spot.name ?? coordinatesText(spot))}
        subtitle={place && words.facts(place)}
        value={place?.grade && <GradeBadge grade={place.grade} atLeast={place.gradeIsMinimum} />}
        chevron
        onPress={
          placeId ? () => navigation.navigate(place?.type === "stop" ? "Stop" : "Place", { id: placeId }) : undefined
        }
        action={<IconButton icon="close" label={t("common:close")} onPress={() => select(null)} />}
      />
      <View style={styles.body}>
        {place?.untested && <StatusLine verdict="unknown" label={t("untested")} note={t("description.untested")} />}
        {place?.type === "stop" && <StopPreview id={place.id} />}
        {place?.opening && <OpeningNow opening={place.opening} />}
        {place?.opening && <OfflineLabel query={query} />}
        {isPlanning ? (
          <Button icon="plus" label={t("detail.addToRoute")} onPress={addWaypoint} />
        ) : (
          <Row wrap>
            <Button kind="secondary" label={t("detail.startHere")} onPress={addWaypoint} style={styles.button} />
            <RouteHereButton label={t("detail.routeHere")} destination={spot} style={styles.button} />
          </Row>
        )}
      </View>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  button: { flexGrow: 1 },
});
