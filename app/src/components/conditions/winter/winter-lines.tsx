import { winterStatus } from "@gratweg/core/conditions/winter-status";
import type { WinterFeature } from "@gratweg/core/contract/winter";
import { nearestOnLine } from "@gratweg/core/geo/line";
import { WINTER_STROKES, winterLookOf } from "@gratweg/core/map/style/winter-strokes";
import type { Feature } from "geojson";
import { useAtomValue } from "jotai";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { winterPickAtom } from "@/atoms/conditions-atom";
import { MapOverlay } from "@/components/map/map-overlay";
import type { OverlayLayer } from "@/components/map/map-props";
import { ROUND_LINE, routeWidth } from "@/components/routes/route-layers";
import { BRAND } from "@/constants/theme";
import { useWinterFeatures } from "@/hooks/conditions/useWinterMap";
import { useNow } from "@/hooks/useNow";
import { featureCollection, lineFeature, pointFeature, toLngLat } from "@/utils/map/geojson";
import type { MapTap } from "@/utils/map/map-types";
import { useWinterTap } from "./useWinterTap";
import { WINTER_LAYERS } from "./winter-layers";

const PICKED_LAYERS: OverlayLayer[] = [
  {
    id: "winter-picked",
    type: "line",
    layout: ROUND_LINE,
    paint: { "line-color": BRAND.yellow, "line-width": routeWidth(8) },
  },
];

function drawn(feature: WinterFeature, now: Date, closedWord: string): Feature[] {
  const { id, kind, geometry, ref, name, lengthM } = feature;
  const look = winterLookOf(feature, now);
  const own = { id, color: WINTER_STROKES[look].color };
  if (lengthM === null) {
    return [
      {
        type: "Feature",
        properties: { ...own, isSlope: true },
        geometry: { type: "Polygon", coordinates: [geometry.map(toLngLat)] },
      },
    ];
  }
  const label = [ref, name, winterStatus(feature, now) === "closed" && `(${closedWord})`].filter(Boolean).join(" ");
  const stations = kind === "lift" ? [geometry[0]!, geometry.at(-1)!] : [];
  return [
    lineFeature(geometry, { ...own, look, label }),
    ...stations.map((point) => pointFeature(point, { ...own, isStation: true })),
  ];
}

export function WinterLines(): ReactElement {
  const { t } = useTranslation("conditions");
  const now = useNow();
  const items = useWinterFeatures().data?.items;
  const pickedId = useAtomValue(winterPickAtom)?.id;
  const onTap = useWinterTap();
  const data = useMemo(
    () => featureCollection(items?.flatMap((item) => drawn(item, now, t("status.closed"))) ?? []),
    [items, now, t],
  );
  const picked = useMemo(
    () =>
      featureCollection(items?.filter(({ id }) => id === pickedId).map(({ geometry }) => lineFeature(geometry)) ?? []),
    [items, pickedId],
  );

  /** Runs lie close beside their lifts, so the nearest line takes the tap, and not the topmost. */
  function nearestFirst({ point, features }: MapTap): MapTap {
    const gapM = ({ properties }: Feature): number => {
      const item = items?.find(({ id }) => id === properties?.id);
      return item?.lengthM ? nearestOnLine(item.geometry, point).offLineM : Number.MAX_VALUE;
    };
    return { point, features: [...features].sort((a, b) => gapM(a) - gapM(b)) };
  }

  return (
    <>
      <MapOverlay id="winter-picked" level="underLine" data={picked} layers={PICKED_LAYERS} />
      <MapOverlay
        id="winter"
        level="underLine"
        data={data}
        layers={WINTER_LAYERS}
        onPress={onTap && ((tap) => onTap(nearestFirst(tap)))}
      />
    </>
  );
}
