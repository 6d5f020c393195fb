import { partsBetweenPauses } from "@gratweg/core/activities/track";
import type { KeptPoint } from "@gratweg/core/guidance/recording/stay";
import type { FeatureCollection } from "geojson";
import { useMemo, type ReactElement } from "react";
import { MapOverlay } from "@/components/map/map-overlay";
import type { OverlayLayer } from "@/components/map/map-props";
import { POSITION_BLUE } from "@/components/map/own-position";
import { featureCollection, lineFeature } from "@/utils/map/geojson";
import type { TourProps } from "../tour-props";

/** Only this many points at most go to the map with each fix. The older ones go once in as many. */
const RECENT_POINTS = 200;

function layersOf(id: string): OverlayLayer[] {
  const layout = { "line-cap": "round", "line-join": "round" } as const;
  return [{ id, type: "line", layout, paint: { "line-color": POSITION_BLUE, "line-width": 4 } }];
}

const LAYERS = { older: layersOf("walked-older"), recent: layersOf("walked-recent") };

function linesOf(points: readonly KeptPoint[]): FeatureCollection {
  return featureCollection(partsBetweenPauses(points).flatMap((part) => (part.length > 1 ? lineFeature(part) : [])));
}

export function WalkedLine({ tour: { track, state } }: TourProps): ReactElement {
  const olderCount = track.length - (track.length % RECENT_POINTS);
  const held = state.recorder.stay?.points;
  const older = useMemo(() => linesOf(track.slice(0, olderCount)), [track, olderCount]);
  const recent = useMemo(
    () => linesOf([...track.slice(Math.max(0, olderCount - 1)), ...(held ?? [])]),
    [track, olderCount, held],
  );
  return (
    <>
      <MapOverlay id="walked-older" level="overLine" data={older} layers={LAYERS.older} />
      <MapOverlay id="walked-recent" level="overLine" data={recent} layers={LAYERS.recent} />
    </>
  );
}
