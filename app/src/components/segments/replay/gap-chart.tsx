import type { RacePoint } from "@gratweg/core/contract/segments";
import type { Race } from "@gratweg/core/segments/race";
import { extent } from "d3-array";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { PlotKey } from "@/components/charts/plot-key";
import { Text } from "@/components/display/text";
import { Scrubber } from "@/components/form/scrubber";
import { Row } from "@/components/layout/row";
import { SPACE } from "@/constants/layout";
import { useSegmentWords } from "@/hooks/segments/useSegmentWords";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";
import { stopwatch } from "@/utils/format/stopwatch";
import { profileShape } from "@/utils/routes/profile-shape";
import { GapDrawing, LEAD_HEIGHT } from "./gap-drawing";
import { RACER_LOOKS } from "./racer-looks";

const PROFILE_HEIGHT = 52;
const DOT_RADIUS = 6;
const EDGE = DOT_RADIUS + 1;

interface Props {
  race: Race;
  course: RacePoint[];
  seconds: number;
  onSeek: (seconds: number) => void;
}

/** Both racers on the profile, over the lead at each place. The finger moves whoever is behind. */
export function GapChart({ race, course, seconds, onSeek }: Props): ReactElement {
  const { t } = useTranslation("segments");
  const words = useSegmentWords();
  const format = useFormat();
  const { colors, tones } = useTheme();
  const [lowestM = 0, highestM = 0] = useMemo(() => extent(course, ({ ele }) => ele), [course]);
  const [width, setWidth] = useState(0);
  const shape = useMemo(() => {
    const [distancesM, heightsM] = [course.map(({ alongM }) => alongM), course.map(({ ele }) => ele)];
    return profileShape(distancesM, heightsM, width, PROFILE_HEIGHT);
  }, [course, width]);
  const atM = { rival: race.rival.at(seconds).alongM, own: race.own.at(seconds).alongM };
  const canvas = { width: width + 2 * EDGE, height: PROFILE_HEIGHT + LEAD_HEIGHT + 2 * EDGE };

  function scrubTo(alongM: number | null): void {
    if (alongM !== null) onSeek(alongM && Math.max(race.own.secondsAt(alongM), race.rival.secondsAt(alongM)));
  }

  const key = [
    {
      icon: "square",
      color: colors.outline,
      label: t("replay.heights", { from: format.height(lowestM), to: format.height(highestM) }),
    },
    { icon: "square", color: tones.good.text, label: t("replay.whereAhead") },
    { icon: "square", color: tones.danger.text, label: t("replay.whereBehind") },
  ] as const;

  return (
    <View style={styles.labelled}>
      <View style={styles.chart} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <Svg {...canvas} viewBox={`${-EDGE} ${-EDGE} ${canvas.width} ${canvas.height}`} style={styles.canvas}>
            <GapDrawing race={race} shape={shape} />
            {(["rival", "own"] as const).map((who) => (
              <Circle
                key={who}
                cx={shape.x(atM[who])}
                cy={shape.yAt(atM[who])}
                r={DOT_RADIUS}
                fill={RACER_LOOKS[who].color}
                stroke={RACER_LOOKS[who].rim}
                strokeWidth={2}
              />
            ))}
          </Svg>
        )}
        <Scrubber
          label={t("replay.position")}
          width={width}
          length={race.lengthM}
          followsHover={false}
          value={Math.min(atM.own, atM.rival)}
          reading={`${stopwatch(seconds)} · ${words.lead(race.leadAfter(seconds))}`}
          onScrub={scrubTo}
        />
      </View>
      <Row aria-hidden spread>
        {[0, race.lengthM / 2, race.lengthM].map((alongM, index) => (
          <Text key={index} variant="labelSmall" muted>
            {format.distance(alongM)}
          </Text>
        ))}
      </Row>
      <PlotKey entries={key} />
    </View>
  );
}

const styles = StyleSheet.create({
  labelled: { gap: SPACE.xs },
  chart: { height: PROFILE_HEIGHT + LEAD_HEIGHT },
  canvas: { position: "absolute", top: -EDGE, left: -EDGE },
});
