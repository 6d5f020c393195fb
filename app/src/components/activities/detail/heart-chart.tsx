import { splitsOf } from "@gratweg/core/activities/splits";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LevelLabel } from "@/components/routes/elevation/level-label";
import { ProfileCursor } from "@/components/routes/elevation/profile-cursor";
import { ProfileDrawing } from "@/components/routes/elevation/profile-drawing";
import { SPACE } from "@/constants/layout";
import type { Course } from "@/hooks/activities/useCourse";
import { profileShape } from "@/utils/routes/profile-shape";

const HEIGHT = 56;
const AVERAGES = 100;
// It is drawn as a height profile, whose scale is never finer than 120 m. That makes 40 beats.
const METRES_PER_BEAT = 3;
const MIN_LABELLED_SPAN = 14;

interface Props {
  course: Course;
  width: number;
  cursorM: number | null;
}

/** Heart rate over distance, dotted where the sensor gave none. */
export function HeartChart({ course: { track, distancesM }, width, cursorM }: Props): ReactElement | null {
  const { t } = useTranslation("activities");
  const shape = useMemo(() => {
    const splits = splitsOf(track, distancesM, distancesM[track.length - 1]! / AVERAGES);
    let held = splits.find(({ avgHr }) => avgHr !== null)?.avgHr;
    if (!held) return null;
    const levels = splits.map(({ avgHr }) => (held = avgHr ?? held!) * METRES_PER_BEAT);
    const gaps = splits.filter(({ avgHr }) => avgHr === null);
    return profileShape(
      splits.map(({ toM }) => toM),
      levels,
      width,
      HEIGHT,
      gaps,
    );
  }, [track, distancesM, width]);
  if (!shape) return null;

  const [highest, lowest] = [shape.highestM / METRES_PER_BEAT, shape.lowestM / METRES_PER_BEAT];
  return (
    <View accessible role="img" aria-label={t("detail.heartRate", { lowest, highest })} style={styles.chart}>
      <ProfileDrawing shape={shape} />
      {(highest - lowest < MIN_LABELLED_SPAN ? [highest] : [highest, lowest]).map((rate) => (
        <LevelLabel key={rate} top={shape.y(rate * METRES_PER_BEAT)} text={t("bpm", { rate })} />
      ))}
      {cursorM !== null && <ProfileCursor shape={shape} atM={cursorM} />}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { marginTop: SPACE.md } });
