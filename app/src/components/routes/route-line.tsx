import type { Stretch } from "@gratweg/core/contract/planning";
import type { Point } from "@gratweg/core/geo/point";
import { useMemo, type ReactElement } from "react";
import { MapOverlay } from "@/components/map/map-overlay";
import { useTheme } from "@/hooks/useTheme";
import type { MapTap } from "@/utils/map/map-types";
import { rideLayers, routeFeatures, routeLayers } from "./route-layers";

interface Props {
  /** Needed only where a map shows several lines. */
  id?: string;
  line: readonly Point[];
  /** Of a planned line: they tell where it rides a lift. */
  stretches?: readonly Stretch[];
  color?: string;
  onPress?: (tap: MapTap) => void;
}

export function RouteLine({ id = "route", line, stretches, color, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  const data = useMemo(() => routeFeatures(line, stretches), [line, stretches]);
  const layers = useMemo(
    () => [...rideLayers(id), ...routeLayers(id, color ?? colors.route, colors.surface)],
    [id, color, colors],
  );
  return <MapOverlay id={id} level="line" data={data} layers={layers} onPress={onPress} />;
}
