import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Tappable } from "@/components/buttons/tappable";
import { Icon } from "@/components/display/icon";
import { SegmentedChoice } from "@/components/form/segmented-choice";
import { Row } from "@/components/layout/row";
import { RADIUS, SPACE } from "@/constants/layout";
import { SPEEDS, type Playback } from "@/hooks/segments/usePlayback";
import { useTheme } from "@/hooks/useTheme";

const CHOICES = SPEEDS.map((value) => ({ value, label: `${value}×` }));

interface Props {
  playback: Playback;
  isOver: boolean;
}

export function PlaybackControls({ playback: { isPlaying, toggle, speed, setSpeed }, isOver }: Props): ReactElement {
  const { t } = useTranslation("segments");
  const { colors } = useTheme();
  const action = isOver ? "replay" : isPlaying ? "pause" : "play";

  return (
    <Row gap={SPACE.md}>
      <Tappable
        aria-label={t(`replay.${action}`)}
        onPress={toggle}
        style={[styles.play, { backgroundColor: colors.primary }]}
      >
        <Icon name={action} size={28} color={colors.onPrimary} />
      </Tappable>
      <View style={styles.speeds}>
        <SegmentedChoice label={t("replay.speed")} choices={CHOICES} value={speed} onChange={setSpeed} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  play: { width: 64, alignItems: "center", borderRadius: RADIUS },
  speeds: { flex: 1 },
});
