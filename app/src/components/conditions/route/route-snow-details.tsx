import type { RouteSnow } from "@gratweg/core/conditions/snow";
import { SNOW_COLORS } from "@gratweg/core/conditions/snow-colors";
import { distanceWithoutRides } from "@gratweg/core/lifts/rides";
import type { Timeline } from "@gratweg/core/pace/timeline";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Figure } from "@/components/display/figure";
import { Text } from "@/components/display/text";
import { Card } from "@/components/layout/card";
import { Row } from "@/components/layout/row";
import { useConditionWords } from "@/hooks/conditions/useConditionWords";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";
import { SampleBadge } from "../sample-badge";

interface Props {
  snow: RouteSnow;
  timeline: Timeline;
}

export function RouteSnowDetails({ snow, timeline: { distancesM, rides } }: Props): ReactElement {
  const { t } = useTranslation("conditions");
  const { colors } = useTheme();
  const format = useFormat();
  const words = useConditionWords();
  const { status, stretches, seenOn, isSample } = snow;
  // Where old and current sightings meet, one stretch has two parts.
  const count = stretches.filter(({ fromM }, index) => fromM !== stretches[index - 1]?.toM).length;
  const share = (metres: number): `${number}%` => `${(100 * metres) / (distancesM[distancesM.length - 1] || 1)}%`;
  const walked = (atM: number): string => format.distance(distanceWithoutRides(atM, rides));

  return (
    <Card>
      <Row wrap spread>
        <Figure label={t("sources.snow")} value={words.snow(snow)} />
        {isSample && <SampleBadge />}
      </Row>
      {stretches.length > 0 && (
        <>
          <View aria-hidden style={[styles.route, { backgroundColor: colors.surfaceVariant }]}>
            {stretches.map(({ fromM, toM, isOutdated }) => (
              <View
                key={fromM}
                style={[
                  styles.stretch,
                  { left: share(fromM), width: share(toM - fromM), opacity: isOutdated ? 0.4 : 1 },
                ]}
              />
            ))}
          </View>
          <Text>
            {t("snow.stretches", { count, from: walked(stretches[0]!.fromM), to: walked(stretches.at(-1)!.toM) })}
          </Text>
        </>
      )}
      <Text variant="bodySmall" muted>
        {t(`snow.why.${status}`, { date: seenOn && format.date(seenOn) })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  route: { height: 8, borderRadius: 4, overflow: "hidden" },
  stretch: { position: "absolute", height: 8, backgroundColor: SNOW_COLORS.snow },
});
