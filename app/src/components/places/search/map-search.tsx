import { useAtomValue, useStore } from "jotai";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { draftAtom, isPlanningAtom } from "@/atoms/draft-atom";
import { Tappable } from "@/components/buttons/tappable";
import { Icon } from "@/components/display/icon";
import { Text } from "@/components/display/text";
import { FloatingCard } from "@/components/map/floating-card";
import { SPACE } from "@/constants/layout";
import { useShowOnMap } from "@/hooks/map/useShowOnMap";
import { usePickOnMap } from "@/hooks/places/usePickOnMap";
import { TRAIL_ZOOM } from "@/utils/map/camera";
import type { Spot } from "@/utils/places/spot";
import { PlacePicker } from "./place-picker";

/** The Map tab's search field. While a route is being planned, what it finds becomes a waypoint. */
export function MapSearch(): ReactElement {
  const { t } = useTranslation("places");
  const store = useStore();
  const isPlanning = useAtomValue(isPlanningAtom);
  const pickOnMap = usePickOnMap();
  const showOnMap = useShowOnMap();
  const [isOpen, setOpen] = useState(false);
  const label = t(isPlanning ? "search.addWaypoint" : "search.label");

  function pick(spot: Spot): void {
    pickOnMap(spot);
    const draft = store.get(draftAtom);
    showOnMap(draft.waypoints.length > 1 ? { draft } : { center: spot, zoom: TRAIL_ZOOM });
  }

  return (
    <FloatingCard>
      <Tappable aria-label={label} onPress={() => setOpen(true)} style={styles.field}>
        <Icon name="magnify" />
        <Text variant="bodyLarge" muted numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </Tappable>
      {isOpen && <PlacePicker label={label} offersPosition={isPlanning} onPick={pick} onClose={() => setOpen(false)} />}
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: "row", alignItems: "center", gap: SPACE.sm, paddingHorizontal: SPACE.md },
  label: { flex: 1 },
});
