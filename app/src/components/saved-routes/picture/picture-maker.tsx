import type { SharedRoute } from "@gratweg/core/contract/saved-routes";
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { captureRef } from "react-native-view-shot";
import { takeMapPicture } from "@/components/map/map-picture";
import { useMapInfo } from "@/hooks/map/useMapInfo";
import { usePreferences } from "@/hooks/usePreferences";
import { useServices } from "@/hooks/useServices";
import { UNITS } from "@/utils/format/units";
import { pictureMap } from "./picture-map";
import { TourPicture } from "./tour-picture";

const JPEG_QUALITY = 0.92;

interface Props {
  route: SharedRoute;
  /** A JPEG in base64. */
  onMade: (picture: string) => void;
  onError: (error: unknown) => void;
}

/** Lays the tour's picture out beside the screen, at its full size, and copies it. */
export function PictureMaker({ route, onMade, onError }: Props): ReactElement | null {
  const { baseUrl } = useServices().api;
  const perMetre = UNITS[usePreferences().units].short.perMetric;
  const mapInfo = useMapInfo();
  const picture = useRef<View>(null);
  const [mapUri, setMapUri] = useState<string | null>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    takeMapPicture(pictureMap(baseUrl, route.geometry, route.stretches, perMetre)).then(setMapUri, (error) =>
      reportError(error),
    );
  }, [baseUrl, route.geometry, route.stretches, perMetre]);

  function copy(): void {
    captureRef(picture, { format: "jpg", quality: JPEG_QUALITY, result: "base64" }).then(onMade, onError);
  }

  if (!mapUri || mapInfo.isPending) return null;
  return (
    <View aria-hidden style={styles.offScreen}>
      <TourPicture
        ref={picture}
        route={route}
        mapUri={mapUri}
        isSample={mapInfo.data?.region?.isSample ?? false}
        onMapShown={() => requestAnimationFrame(copy)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ offScreen: { position: "absolute", top: 0, left: -5000 } });
