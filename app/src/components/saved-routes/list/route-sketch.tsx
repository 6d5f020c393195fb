import { fillPath } from "@gratweg/core/contract/endpoint";
import { getReliefTile } from "@gratweg/core/contract/map";
import type { Point } from "@gratweg/core/geo/point";
import { Image } from "expo-image";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Polyline } from "react-native-svg";
import { RADIUS } from "@/constants/layout";
import { useServices } from "@/hooks/useServices";
import { useTheme } from "@/hooks/useTheme";
import { thumbnailOf } from "@/utils/saved-routes/thumbnail";

interface Props {
  line: readonly Point[];
  size: number;
  /** Square unless given. */
  width?: number;
}

/** A line on relief; without a connection, on plain ground. */
export const RouteSketch = memo(function RouteSketch({ line, size, width = size }: Props): ReactElement {
  const { colors } = useTheme();
  const { baseUrl } = useServices().api;
  const { pixels, tiles } = thumbnailOf(line, size, width);
  const stroke = { points: pixels.join(" "), fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;
  const weight = 1.5 + size / 90;
  const [startX, startY] = pixels[0]!;

  return (
    <View aria-hidden style={[styles.frame, { width, height: size, backgroundColor: colors.primaryContainer }]}>
      {tiles.map(({ tile, place }) => (
        <Image
          key={`${tile.x} ${tile.y}`}
          source={baseUrl + fillPath(getReliefTile, tile).path}
          // On disk, the tiles would tell where the user walks even after "Delete all data".
          cachePolicy="memory"
          style={[styles.layer, place]}
        />
      ))}
      <Svg width={width} height={size} style={styles.layer}>
        <Polyline {...stroke} stroke={colors.surface} strokeWidth={weight + 2.5} />
        <Polyline {...stroke} stroke={colors.route} strokeWidth={weight} />
        <Circle
          cx={startX}
          cy={startY}
          r={1.5 * weight}
          fill={colors.primary}
          stroke={colors.surface}
          strokeWidth={1.5}
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS - 2, overflow: "hidden" },
  layer: { position: "absolute" },
});
