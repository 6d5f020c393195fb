import type { Point } from "@gratweg/core/geo/point";
import { useMemo, type ReactElement } from "react";
import { MapOverlay } from "@/components/map/map-overlay";
import { useTheme } from "@/hooks/useTheme";
import { lineFeature } from "@/utils/map/geojson";
import type { MapTap } from "@/utils/map/map-types";
import { routeLayers } from "./route-layers";

interface Props {
  /** Needed only where a map shows several lines. */
  id?: string;
  line: readonly Point[];
  color?: string;
  onPress?: (tap: MapTap) => void;
}

export function RouteLine({ id = "route", line, color, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  const data = useMemo(() => lineFeature(line), [line]);
  const layers = useMemo(() => routeLayers(id, color ?? colors.route, colors.surface), [id, color, colors]);
  return <MapOverlay id={id} level="line" data={data} layers={layers} onPress={onPress} />;
}
