import type { Replay } from "@gratweg/core/contract/segments";
import { raceOf } from "@gratweg/core/segments/race";
import { useMemo, type ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FontScaleLimit } from "@/components/display/text";
import { screenContent } from "@/components/layout/screen";
import { MapDot } from "@/components/map/map-dot";
import { MapMarker } from "@/components/map/map-marker";
import { AlpineMap } from "@/components/map/alpine-map";
import { Icon } from "@/components/display/icon";
import { RouteLine } from "@/components/routes/route-line";
import { SPACE } from "@/constants/layout";
import { FONT_SCALE } from "@/constants/typography";
import { usePlayback } from "@/hooks/segments/usePlayback";
import { useTheme } from "@/hooks/useTheme";
import { boundsAround } from "@/utils/map/camera";
import { GapChart } from "./gap-chart";
import { PlaybackControls } from "./playback-controls";
import { RACER_LOOKS } from "./racer-looks";
import { Scoreboard } from "./scoreboard";

interface Props {
  replay: Replay;
}

export function ReplayView({ replay }: Props): ReactElement {
  const { colors, tones } = useTheme();
  const insets = useSafeAreaInsets();
  const { own, rival } = replay;
  const race = useMemo(() => raceOf(own.points, rival.points), [own, rival]);
  const bounds = useMemo(() => boundsAround([...own.points, ...rival.points]), [own, rival]);
  const playback = usePlayback(race.seconds);
  const { seconds } = playback;

  return (
    <>
      <AlpineMap openingView={{ bounds }}>
        <RouteLine id="rival-way" line={rival.points} color={tones.info.text} />
        <RouteLine id="own-way" line={own.points} />
        <MapMarker point={own.points.at(-1)!} anchor="bottom">
          <Icon name="flag-checkered" size={28} color={colors.onSurface} />
        </MapMarker>
        <MapDot id="rival" point={race.rival.at(seconds)} {...RACER_LOOKS.rival} />
        <MapDot id="own" point={race.own.at(seconds)} {...RACER_LOOKS.own} />
      </AlpineMap>
      <ScrollView
        style={[styles.panel, { backgroundColor: colors.surface }]}
        contentContainerStyle={[screenContent, styles.content, { paddingBottom: SPACE.lg + insets.bottom }]}
      >
        <FontScaleLimit value={FONT_SCALE.tight}>
          <Scoreboard replay={replay} race={race} seconds={seconds} />
          <GapChart race={race} course={own.points} seconds={seconds} onSeek={playback.seek} />
          <PlaybackControls playback={playback} isOver={seconds >= race.seconds} />
        </FontScaleLimit>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, maxHeight: "60%" },
  content: { gap: SPACE.md, paddingTop: SPACE.md },
});
