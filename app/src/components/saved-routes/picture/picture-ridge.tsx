import { distancesAlong } from "@gratweg/core/geo/line";
import type { Point3 } from "@gratweg/core/geo/point";
import { clamp } from "@gratweg/core/math/interpolate";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { BRAND } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { profileShape } from "@/utils/routes/profile-shape";
import { PICTURE, points, RIDGE_HEIGHT } from "./picture-layout";
import { PictureText } from "./picture-text";

const SIGN_WIDTH = 58;
const SIGN_MARGIN = 8;

interface Props {
  line: readonly Point3[];
}

/** The elevation profile, with a signpost on its highest point. */
export function PictureRidge({ line }: Props): ReactElement {
  const format = useFormat();
  const distancesM = distancesAlong(line);
  const heightsM = line.map(({ ele }) => ele);
  const shape = profileShape(distancesM, heightsM, PICTURE.width, RIDGE_HEIGHT);
  const topX = shape.x(distancesM[heightsM.indexOf(shape.highestM)]!);
  const signPlace = {
    left: points(clamp(topX - SIGN_WIDTH / 2, SIGN_MARGIN, PICTURE.width - SIGN_WIDTH - SIGN_MARGIN)),
    bottom: points(RIDGE_HEIGHT - shape.y(shape.highestM) + 5),
  };

  return (
    <View style={styles.ridge}>
      <Svg width={points(PICTURE.width)} height={points(RIDGE_HEIGHT)} viewBox={`0 0 ${PICTURE.width} ${RIDGE_HEIGHT}`}>
        <Path d={shape.area} fill={BRAND.spruce} />
        <Path d={shape.line} fill="none" stroke={BRAND.yellow} strokeWidth={2} strokeLinejoin="round" />
      </Svg>
      <View style={[styles.sign, signPlace]}>
        <PictureText size={10} color={BRAND.ink}>
          {format.height(shape.highestM)}
        </PictureText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // It overlaps the panel a little, so that rounding leaves no seam.
  ridge: { marginTop: points(1 - RIDGE_HEIGHT) },
  sign: {
    position: "absolute",
    alignItems: "center",
    width: points(SIGN_WIDTH),
    paddingVertical: points(2),
    borderRadius: points(3),
    backgroundColor: BRAND.yellow,
  },
});
