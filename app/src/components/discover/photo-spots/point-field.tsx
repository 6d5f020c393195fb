import type { Point } from "@gratweg/core/geo/point";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ListRow } from "@/components/display/list-row";
import { Field } from "@/components/form/field";
import { Card } from "@/components/layout/card";
import { MapDot } from "@/components/map/map-dot";
import { AlpineMap } from "@/components/map/alpine-map";
import { PlacePicker } from "@/components/places/search/place-picker";
import { useTheme } from "@/hooks/useTheme";
import { TRAIL_ZOOM } from "@/utils/map/camera";
import type { MapCamera } from "@/utils/map/map-types";
import { coordinatesText } from "@/utils/places/spot";

interface Props {
  /** Where the map opens. */
  near: Point;
  value?: Point;
  onChange: (point: Point) => void;
}

export function PointField({ near, value, onChange }: Props): ReactElement {
  const { t } = useTranslation("discover");
  const { colors } = useTheme();
  const camera = useRef<MapCamera>(null);
  const [isSearching, setSearching] = useState(false);

  function goTo({ lat, lon }: Point): void {
    onChange({ lat, lon });
    camera.current?.easeTo({ center: { lat, lon } });
  }

  return (
    <Field label={t("add.where")} hint={t("add.whereHint")}>
      <Card rows>
        <AlpineMap ref={camera} openingView={{ center: near, zoom: TRAIL_ZOOM }} onPress={onChange} style={styles.map}>
          <MapDot id="photo-spot" point={value ?? null} color={colors.route} />
        </AlpineMap>
        <ListRow
          icon="magnify"
          title={t("add.search")}
          subtitle={value && coordinatesText(value)}
          onPress={() => setSearching(true)}
        />
      </Card>
      {isSearching && (
        <PlacePicker label={t("add.search")} offersPosition onPick={goTo} onClose={() => setSearching(false)} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ map: { height: 200 } });
