import type { Stretch } from "@gratweg/core/contract/planning";
import { distancesAlong } from "@gratweg/core/geo/line";
import type { Point3 } from "@gratweg/core/geo/point";
import { distanceSpans, ridesIn } from "@gratweg/core/lifts/rides";
import { clamp } from "@gratweg/core/math/interpolate";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { BRAND } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { profileShape } from "@/utils/routes/profile-shape";
import { PICTURE, points, RIDGE_HEIGHT } from "./picture-layout";
import { PictureText } from "./picture-text";

const SIGN_WIDTH = 48;
const SIGN_MARGIN = 4;

interface Props {
  line: readonly Point3[];
  stretches: readonly Stretch[];
}

/** The elevation profile, with the height of its highest point. */
export function PictureRidge({ line, stretches }: Props): ReactElement {
  const format = useFormat();
  const distancesM = distancesAlong(line);
  const heightsM = line.map(({ ele }) => ele);
  const shape = profileShape(distancesM, heightsM, PICTURE.width, RIDGE_HEIGHT);
  const rides = distanceSpans(ridesIn(stretches), distancesM);
  const walked = profileShape(distancesM, heightsM, PICTURE.width, RIDGE_HEIGHT, rides);
  const topX = shape.x(distancesM[heightsM.indexOf(shape.highestM)]!);
  const signX = clamp(topX - SIGN_WIDTH / 2, SIGN_MARGIN, PICTURE.width - SIGN_WIDTH - SIGN_MARGIN);
  // Inside the ridge, where nobody takes it for one of the map's heights.
  const skylineOverSign = Array.from({ length: SIGN_WIDTH }, (_, step) =>
    shape.yAt(((signX + step) / PICTURE.width) * shape.lengthM),
  );
  const signPlace = {
    left: points(signX),
    top: points(Math.max(...skylineOverSign) + 2),
  };

  return (
    <View style={styles.ridge}>
      <Svg width={points(PICTURE.width)} height={points(RIDGE_HEIGHT)} viewBox={`0 0 ${PICTURE.width} ${RIDGE_HEIGHT}`}>
        <Path d={shape.area} fill={BRAND.spruce} />
        <Path d={walked.line} fill="none" stroke={BRAND.yellow} strokeWidth={2} strokeLinejoin="round" />
        <Circle
          cx={topX}
          cy={shape.y(shape.highestM)}
          r={3.5}
          fill={BRAND.yellow}
          stroke={BRAND.spruce}
          strokeWidth={1.5}
        />
      </Svg>
      <View style={[styles.sign, signPlace]}>
        <PictureText size={9} color={BRAND.yellow}>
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
  },
});
