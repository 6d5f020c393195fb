import { hideEnds, type LinePoint } from "@gratweg/core/activities/hidden-ends";
import { partsBetweenPauses } from "@gratweg/core/activities/track";
import type { FeatureCollection } from "geojson";
import { useMemo, type ReactElement } from "react";
import { MapOverlay } from "@/components/map/map-overlay";
import { routeLayers } from "@/components/routes/route-layers";
import { useTheme } from "@/hooks/useTheme";
import { featureCollection, lineFeature } from "@/utils/map/geojson";

interface Props {
  track: LinePoint[];
  /** Shows its owner what others do not see. */
  greysEnds?: boolean;
}

function linesOf(track: LinePoint[]): FeatureCollection {
  return featureCollection(partsBetweenPauses(track).flatMap((part) => (part.length > 1 ? lineFeature(part) : [])));
}

/** A recorded track, with nothing drawn across its pauses. */
export function TrackLine({ track, greysEnds = false }: Props): ReactElement {
  const { colors } = useTheme();
  const [ends, shown] = useMemo(
    () => (greysEnds ? [track, hideEnds(track).shown] : [[], track]).map(linesOf),
    [track, greysEnds],
  );
  const grey = useMemo(() => routeLayers("track-ends", colors.outline, colors.surface), [colors]);
  const red = useMemo(() => routeLayers("track", colors.route, colors.surface), [colors]);
  return (
    <>
      <MapOverlay id="track-ends" level="underLine" data={ends!} layers={grey} />
      <MapOverlay id="track" level="line" data={shown!} layers={red} />
    </>
  );
}
