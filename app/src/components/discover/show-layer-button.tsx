import { boundsOf, growBounds } from "@gratweg/core/geo/bounds";
import type { Point } from "@gratweg/core/geo/point";
import { useNavigation } from "@react-navigation/native";
import { useAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { shownLayersAtom } from "@/atoms/map-layers-atom";
import { Button } from "@/components/buttons/button";
import type { MapLayer } from "@/components/places/layers/map-layer";
import { useShowOnMap } from "@/hooks/map/useShowOnMap";

const SURROUNDINGS_M = 800;

interface Props {
  layer: MapLayer;
  /** The map moves to hold them. */
  points: readonly Point[];
  style?: StyleProp<ViewStyle>;
}

export function ShowLayerButton({ layer, points, style }: Props): ReactElement {
  const { t } = useTranslation("places");
  const navigation = useNavigation();
  const showOnMap = useShowOnMap();
  const [shown, setShown] = useAtom(shownLayersAtom);

  function show(): void {
    if (!shown.includes(layer.id)) setShown([...shown, layer.id]);
    if (points.length > 0) showOnMap({ bounds: growBounds(boundsOf(points), SURROUNDINGS_M) });
    navigation.navigate("Tabs", { screen: "Map" }, { pop: true });
  }

  return <Button kind="secondary" icon="map-outline" label={t("detail.showOnMap")} onPress={show} style={style} />;
}
