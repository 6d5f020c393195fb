import type { Panorama } from "@gratweg/core/contract/panorama";
import { lerp } from "@gratweg/core/math/interpolate";
import { memo, useId, useMemo, type ReactElement } from "react";
import Svg, { Defs, Path, Pattern } from "react-native-svg";
import { useScenery } from "@/hooks/discover/useScenery";
import type { SunTrack } from "@/hooks/discover/useSunTrack";
import { STRIP_WIDTH, type Projection } from "@/utils/panorama/projection";
import { hazeColor, shapesOfStrip } from "@/utils/panorama/shapes";
import { SunArc } from "./sun-arc";

/** Strips overlap by this much, or a seam would show where a point is not a whole number of pixels. */
const OVERLAP = 1;

interface Props {
  panorama: Panorama;
  projection: Projection;
  index: number;
  sun: SunTrack;
}

export const GroundStrip = memo(function GroundStrip({ panorama, projection, index, sun }: Props): ReactElement {
  const scenery = useScenery();
  const hatch = useId();
  const { layers, ridges, unknown } = useMemo(
    () => shapesOfStrip(panorama, projection, index),
    [panorama, projection, index],
  );

  return (
    <Svg aria-hidden width={STRIP_WIDTH + OVERLAP} height={projection.height}>
      <Defs>
        <Pattern id={hatch} patternUnits="userSpaceOnUse" width={6} height={6}>
          <Path d="M-1 5l2 2M0 0l6 6M5-1l2 2" stroke={scenery.hatch} strokeOpacity={0.3} strokeWidth={0.8} />
        </Pattern>
      </Defs>
      <Path d={unknown} fill={`url(#${hatch})`} />
      <SunArc sun={sun} projection={projection} left={index * STRIP_WIDTH} />
      {layers.map(({ path, depth }, key) => (
        <Path key={key} d={path} fill={hazeColor(scenery, depth)} />
      ))}
      {ridges.map(({ path, depth }, key) => (
        <Path
          key={key}
          d={path}
          fill="none"
          stroke={scenery.crest}
          strokeWidth={lerp(1.4, 0.6, depth)}
          strokeOpacity={lerp(0.6, 0.25, depth)}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
});
