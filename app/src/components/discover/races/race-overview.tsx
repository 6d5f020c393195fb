import type { Race } from "@gratweg/core/contract/discover";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Figure } from "@/components/display/figure";
import { Text } from "@/components/display/text";
import { Card } from "@/components/layout/card";
import { Row } from "@/components/layout/row";
import { MapDot } from "@/components/map/map-dot";
import { AlpineMap } from "@/components/map/alpine-map";
import { SPACE } from "@/constants/layout";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";
import { RaceBadges } from "./race-row";

const VENUE_ZOOM = 12.5;

interface Props {
  race: Race;
}

export function RaceOverview({ race }: Props): ReactElement {
  const { t } = useTranslation("discover");
  const format = useFormat();
  const { primary } = useTheme().colors;
  const { name, date, locality, distanceM, ascentM } = race;

  return (
    <>
      <Card>
        <View>
          <Text role="heading" aria-level={2} variant="headlineSmall">
            {name}
          </Text>
          {locality ? <Text muted>{locality}</Text> : null}
          <RaceBadges race={race} />
        </View>
        <Row wrap gap={SPACE.xl}>
          <Figure label={t("races.date")} value={format.date(date)} />
          {distanceM !== null && <Figure label={t("races.distance")} value={format.distance(distanceM)} />}
          {ascentM !== null && <Figure label={t("races.ascent")} value={format.height(ascentM)} />}
        </Row>
      </Card>
      <Card rows>
        <AlpineMap interactive={false} openingView={{ center: race, zoom: VENUE_ZOOM }} style={styles.map}>
          <MapDot id="race" point={race} color={primary} />
        </AlpineMap>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ map: { height: 300 } });
