import { remainingOf } from "@gratweg/core/guidance/engine/progress";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { turnBackAtom } from "@/atoms/tour-check/turn-back-atom";
import type { TourProps } from "@/components/guidance/tour-props";
import { useCheckWording } from "@/hooks/tour-check/useCheckWording";
import { URGENCY_TONES } from "@/hooks/tour-check/useMarginLines";
import { useFormat } from "@/hooks/useFormat";
import { coveredM } from "@/services/guidance/covered-distance";
import { marginWords } from "@/utils/tour-check/turn-back-words";
import { Plate } from "../../kit/plate";

/** What is left of the way, unless time is running out. */
export function TourGist({ tour: { course, state } }: TourProps): ReactElement {
  const format = useFormat();
  const wording = useCheckWording();
  const turn = useAtomValue(turnBackAtom)?.turn;
  if (turn && turn.urgency !== "ample") {
    return (
      <Plate tone={URGENCY_TONES[turn.urgency]} title={marginWords(wording, turn.marginMin)} style={styles.gist} />
    );
  }
  const left = course && state.guidance.status !== "arrived" && remainingOf(course, state.guidance);
  const title = left
    ? `${format.distance(left.distanceM)} · ${format.duration(left.minutes)}`
    : format.distance(coveredM(state));
  return <Plate tone="neutral" title={title} style={styles.gist} />;
}

const styles = StyleSheet.create({
  gist: { position: "absolute", alignSelf: "center", maxWidth: 146, bottom: 25, paddingVertical: 2 },
});
