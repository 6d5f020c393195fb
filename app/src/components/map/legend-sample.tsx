import type { MapImage } from "@gratweg/core/map/style/icons";
import type { Stroke } from "@gratweg/core/map/style/layer-makers";
import type { Sample } from "@gratweg/core/map/style/legend";
import { interpolate } from "@gratweg/core/math/interpolate";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Line, Svg, SvgXml } from "react-native-svg";

const WIDTH = 52;
const HEIGHT = 28;
const SHOWN_ZOOM = 15;

interface Props {
  sample: Sample;
  paper: string;
}

export function LegendSample({ sample: { ground, pattern, border, strokes, icon }, paper }: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.sample, { backgroundColor: ground ?? paper }]}>
      {pattern && drawImage(pattern)}
      {icon && drawImage(icon)}
      {border && Array.from({ length: WIDTH / border.size }, (_, index) => drawImage(border, index))}
      {strokes && (
        <Svg width={WIDTH} height={HEIGHT}>
          {strokes.map(drawStroke)}
        </Svg>
      )}
    </View>
  );
}

function drawImage({ svg, size }: MapImage, key?: number): ReactElement {
  return <SvgXml key={key} xml={svg} width={size} height={size} />;
}

function drawStroke({ color, width, dash, opacity }: Stroke, key: number): ReactElement {
  const strokeWidth = interpolate(Object.keys(width).map(Number), Object.values(width), SHOWN_ZOOM);
  return (
    <Line
      key={key}
      x2={WIDTH}
      y1={HEIGHT / 2}
      y2={HEIGHT / 2}
      stroke={color}
      strokeWidth={strokeWidth}
      strokeOpacity={opacity}
      strokeDasharray={dash?.map((length) => length * strokeWidth)}
    />
  );
}

const styles = StyleSheet.create({
  sample: {
    width: WIDTH,
    height: HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: 4,
  },
});
