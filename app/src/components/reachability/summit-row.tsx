import type { ReachableSummit, TripSnow } from "@gratweg/core/contract/reachability";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Badge } from "@/components/display/badge";
import { GradeBadge } from "@/components/display/grade-badge";
import { ListRow } from "@/components/display/list-row";
import { Row } from "@/components/layout/row";
import { SPACE } from "@/constants/layout";
import type { Tone } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";

const SNOW_TONES: Record<TripSnow, Tone> = {
  "no snow": "good",
  snow: "caution",
  "snow data outdated": "neutral",
  "no snow data": "neutral",
};

interface Props {
  summit: Omit<ReachableSummit, "returnAt">;
  /** When one is back. */
  children: ReactNode;
  badges?: ReactNode;
  onPress: () => void;
}

export function SummitRow({ summit, children, badges, onPress }: Props): ReactElement {
  const { t } = useTranslation(["tours", "places"]);
  const format = useFormat();
  const { place, snow, afterDusk } = summit;
  const facts = [
    place.ele !== null && format.height(place.ele),
    format.distance(summit.distanceM),
    t("reach.ascent", { height: format.height(summit.ascentM) }),
  ];
  return (
    <ListRow title={place.name} subtitle={facts.filter(Boolean).join(" · ")} onPress={onPress}>
      {children}
      <Row wrap gap={6} style={styles.badges}>
        <GradeBadge grade={summit.maxGrade} atLeast={summit.ungradedM > 0} />
        <Badge icon="snowflake" tone={SNOW_TONES[snow]} label={t(`reach.snow.${snow}`)} />
        {afterDusk && <Badge icon="weather-night" tone="caution" label={t("reach.afterDusk")} />}
        {badges}
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({ badges: { marginTop: SPACE.xs } });
