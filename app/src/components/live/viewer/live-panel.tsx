import { HIDDEN_END_M } from "@gratweg/core/activities/hidden-ends";
import type { Live } from "@gratweg/core/contract/live";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Badge } from "@/components/display/badge";
import { Figure } from "@/components/display/figure";
import { Columns } from "@/components/layout/columns";
import { Row } from "@/components/layout/row";
import { screenContent } from "@/components/layout/screen";
import { Notice } from "@/components/status/notice";
import { SPACE } from "@/constants/layout";
import type { Tone } from "@/constants/theme";
import { useFixAge } from "@/hooks/live/useFixAge";
import { useSegmentWords } from "@/hooks/segments/useSegmentWords";
import { useTransitWords } from "@/hooks/transit/useTransitWords";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";
import { coordinatesText } from "@/utils/places/spot";

const OLD_AFTER_MIN = 10;

const TONES: Record<Live["state"], Tone> = {
  locating: "neutral",
  hidden: "neutral",
  moving: "good",
  offRoute: "caution",
  paused: "neutral",
  arrived: "good",
};

interface Props {
  live: Live;
  isUnreachable: boolean;
}

export function LivePanel({ live, isUnreachable }: Props): ReactElement {
  const { t } = useTranslation("live");
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [format, words, segmentWords] = [useFormat(), useTransitWords(), useSegmentWords()];
  const { state, fixAt, position, remaining, segment, climbEfficiency } = live;
  const ageMin = useFixAge(live) ?? 0;
  const isOld = ageMin >= OLD_AFTER_MIN;
  const when = (time: string): string => words.dayAndClock(time, new Date(live.at));
  const age = ageMin < 1 ? t("justNow") : t("ago", { time: words.minutes(ageMin) });

  return (
    <ScrollView
      tabIndex={0}
      style={[styles.panel, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
      contentContainerStyle={[screenContent, { gap: SPACE.md, paddingTop: SPACE.md, paddingBottom: SPACE.lg + bottom }]}
    >
      <Row>
        <Badge icon="access-point" label={t(`state.${state}`)} tone={isOld ? "neutral" : TONES[state]} />
      </Row>
      {isUnreachable && <Notice tone="caution" message={t("unreachable")} />}
      {isOld && !isUnreachable && state !== "arrived" && (
        <Notice tone="caution" title={t("noNews")} message={t("noNewsHint")} />
      )}
      <Columns>
        <Figure label={t("lastFix")} value={fixAt ? age : t("unknown")} note={fixAt ? when(fixAt) : undefined} />
        <Figure
          label={t("arrival")}
          value={remaining ? when(remaining.arriveAt) : t(state === "arrived" ? "state.arrived" : "unknown")}
          note={remaining ? t("remaining", { distance: format.distance(remaining.distanceM) }) : undefined}
        />
      </Columns>
      {segment && (
        <Columns>
          <Figure
            size="small"
            label={t("segment")}
            value={segmentWords.name(segment)}
            note={segmentWords.extent(segment)}
          />
          {climbEfficiency !== null && (
            <Figure
              size="small"
              label={t("efficiency")}
              value={format.number(climbEfficiency, 2)}
              note={t("efficiencyNote")}
            />
          )}
        </Columns>
      )}
      {fixAt && !position && (
        <Figure
          size="small"
          label={t("position")}
          value={t("withheld")}
          note={t("nearStart", { distance: format.distance(HIDDEN_END_M) })}
        />
      )}
      {position && (
        <Figure
          size="small"
          label={t("position")}
          value={coordinatesText(position)}
          note={t("accuracy", { distance: format.distance(position.accuracyM) })}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, borderTopWidth: StyleSheet.hairlineWidth },
});
