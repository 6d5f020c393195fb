import type { Panorama } from "@gratweg/core/contract/panorama";
import type { Point } from "@gratweg/core/geo/point";
import { useMemo, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View, type LayoutRectangle } from "react-native";
import { FONT_SCALE } from "@/constants/typography";
import type { Heading } from "@/hooks/discover/useHeading";
import { useSunTrack } from "@/hooks/discover/useSunTrack";
import { hasRoomForFigures, LABEL, nearestPeak, placeLabels, type PeakLabel } from "@/utils/panorama/labels";
import { project, STRIP_WIDTH, stripsInView } from "@/utils/panorama/projection";
import { CompassRuler } from "./compass-ruler";
import { GroundStrip } from "./ground-strip";
import { PeakFlag, type FlagWords } from "./peak-flag";
import { SceneGestures } from "./scene-gestures";
import { Sky } from "./sky";

interface Props {
  point: Point;
  panorama: Panorama;
  size: LayoutRectangle;
  scale: number;
  heading: Heading;
  onZoom: (step: number) => void;
}

/** Each strip and label is drawn once. Turning only moves them. */
export function Scene({ point, panorama, size, scale, heading, onZoom }: Props): ReactElement {
  const labelHeight = LABEL.height * Math.min(useWindowDimensions().fontScale, FONT_SCALE.tight);
  const projection = useMemo(() => project(panorama.skyline, scale, size), [panorama, scale, size]);
  const labels = useMemo(
    () => placeLabels(panorama.peaks, projection, labelHeight),
    [panorama, projection, labelHeight],
  );
  const sun = useSunTrack(point, labels, projection);
  const chosen = nearestPeak(panorama.peaks, heading.targetDeg);
  // The chosen peak is marked even where its label found no room.
  const bare = chosen &&
    !labels.some(({ id }) => id === chosen.id) && { ...chosen, y: projection.yOf(chosen.altitudeDeg) };
  const wordsOf = (label: PeakLabel): FlagWords =>
    label === bare ? "nothing" : hasRoomForFigures(label, heading.shownDeg, scale, size.width) ? "all" : "name";
  const translateY = -projection.viewTopAt(heading.shownDeg);

  const inEachStrip = (render: (index: number) => ReactElement | ReactElement[]): ReactElement[] =>
    stripsInView(heading.shownDeg, scale, size.width).map(({ key, index, x }) => (
      <View key={key} style={[styles.strip, { transform: [{ translateX: x }, { translateY }] }]}>
        {render(index)}
      </View>
    ));

  return (
    <>
      <Sky />
      {inEachStrip((index) => (
        <GroundStrip panorama={panorama} projection={projection} index={index} sun={sun} />
      ))}
      {inEachStrip((index) =>
        (bare ? [...labels, bare] : labels)
          .filter(({ azimuthDeg }) => Math.floor((azimuthDeg * scale) / STRIP_WIDTH) === index)
          .map((label) => (
            <PeakFlag
              key={label.id}
              label={label}
              projection={projection}
              height={labelHeight}
              isChosen={label.id === chosen?.id}
              shows={wordsOf(label)}
            />
          )),
      )}
      <CompassRuler headingDeg={heading.shownDeg} scale={scale} width={size.width} />
      <SceneGestures heading={heading} projection={projection} labels={labels} width={size.width} onZoom={onZoom} />
    </>
  );
}

const styles = StyleSheet.create({ strip: { position: "absolute", left: 0, top: 0, width: STRIP_WIDTH } });
