import { distancesAlong } from "@gratweg/core/geo/line";
import type { Point3 } from "@gratweg/core/geo/point";
import { distanceWithoutRides, type DistanceSpan } from "@gratweg/core/lifts/rides";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/display/text";
import { Scrubber } from "@/components/form/scrubber";
import { Row } from "@/components/layout/row";
import { SPACE } from "@/constants/layout";
import { useFormat } from "@/hooks/useFormat";
import { profileShape } from "@/utils/routes/profile-shape";
import { whileShown } from "@/utils/while-shown";
import { AXIS_WIDTH, axisLabel, LABEL_HEIGHT, LevelLabel } from "./level-label";
import { ProfileCursor } from "./profile-cursor";
import { ProfileDrawing, STRIP_HEIGHT } from "./profile-drawing";
import { ProfileMarks } from "./profile-marks";
import type { ProfileMark, ProfileSpan, ProfileTint } from "./profile-parts";

interface Props {
  line: readonly Point3[];
  /** To each point, where that is not simply along the line. */
  distancesM?: ArrayLike<number>;
  height?: number;
  marks?: readonly ProfileMark[];
  strip?: readonly ProfileSpan[];
  tints?: readonly ProfileTint[];
  rides?: readonly DistanceSpan[];
  /** Where the cursor stands: under the finger, or at the user's position. */
  cursorM?: number | null;
  /** Makes it scrubbable. */
  onScrub?: (distanceM: number | null) => void;
  /** What to say at the cursor after distance, height and slope. */
  describe?: (distanceM: number) => string[];
  /** A further chart beneath, over the same distances. */
  children?: (width: number) => ReactNode;
}

export function ElevationProfile(props: Props): ReactElement {
  const {
    line,
    distancesM,
    height = 72,
    marks,
    strip,
    tints,
    rides,
    cursorM = null,
    onScrub,
    describe,
    children,
  } = props;
  const { t } = useTranslation("planner");
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const shape = useMemo(() => {
    const heightsM = line.map(({ ele }) => ele);
    return profileShape(distancesM ?? distancesAlong(line), heightsM, width, height, rides);
  }, [line, distancesM, width, height, rides]);

  const { lowestM, highestM, lengthM, y } = shape;
  const levelsM = y(lowestM) - y(highestM) < LABEL_HEIGHT ? [highestM] : [highestM, lowestM];
  const atM = cursorM ?? 0;
  const distanceTo = (alongM: number): string => format.distance(distanceWithoutRides(alongM, rides ?? []));
  const reading = [
    distanceTo(atM),
    format.height(shape.heightAt(atM)),
    `${format.number(shape.slopeAt(atM) * 100)} %`,
    ...(describe?.(atM) ?? []),
  ].join(" · ");

  return (
    <View role="group" aria-label={t("elevation.title")} style={styles.profile}>
      <View
        style={[styles.besideAxis, { minHeight: height + STRIP_HEIGHT }]}
        onLayout={whileShown((layout) => setWidth(layout.width))}
      >
        {width > 0 && <ProfileDrawing shape={shape} tints={tints} strip={strip} />}
        {levelsM.map((levelM) => (
          <LevelLabel key={levelM} top={y(levelM)} text={format.height(levelM)} />
        ))}
        {width > 0 && children?.(width)}
        {width > 0 && marks && <ProfileMarks shape={shape} marks={marks} />}
        {cursorM !== null && <ProfileCursor shape={shape} atM={cursorM} />}
        {onScrub && (
          <Scrubber
            label={t("elevation.position")}
            width={width}
            length={lengthM}
            value={cursorM}
            reading={reading}
            onScrub={onScrub}
          />
        )}
      </View>
      {onScrub && cursorM !== null ? (
        <Text variant="labelMedium" numberOfLines={1} style={styles.reading}>
          {reading}
        </Text>
      ) : (
        <Row aria-hidden spread style={styles.besideAxis}>
          {["0", distanceTo(lengthM / 2), distanceTo(lengthM)].map((text, index) => (
            <Text key={index} muted allowFontScaling={false} style={axisLabel}>
              {text}
            </Text>
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { gap: SPACE.xs },
  besideAxis: { marginRight: AXIS_WIDTH },
  reading: { textAlign: "center", fontVariant: ["tabular-nums"] },
});
