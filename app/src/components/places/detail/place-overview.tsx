import { isDestination } from "@gratweg/core/places/place-kinds";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/display/badge";
import { Figure } from "@/components/display/figure";
import { GradeBadge } from "@/components/display/grade-badge";
import { Text } from "@/components/display/text";
import { Card } from "@/components/layout/card";
import { Row } from "@/components/layout/row";
import { MapDot } from "@/components/map/map-dot";
import { AlpineMap } from "@/components/map/alpine-map";
import { SPACE } from "@/constants/layout";
import { usePlaceWords } from "@/hooks/places/usePlaceWords";
import { useFormat } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";
import { coordinatesText } from "@/utils/places/spot";
import type { PlaceProps } from "./place-props";

const SURROUNDINGS_ZOOM = 13;

export function PlaceOverview({ place }: PlaceProps): ReactElement {
  const { t } = useTranslation("places");
  const { colors } = useTheme();
  const format = useFormat();
  const words = usePlaceWords();
  const { ele, beds, locality } = place;
  const saysMore = place.descriptionSource === "map" || isDestination(place.type) || place.untested;

  return (
    <Card rows>
      <AlpineMap
        key={place.id}
        interactive={false}
        openingView={{ center: place, zoom: SURROUNDINGS_ZOOM }}
        style={styles.map}
      >
        <MapDot id="place" point={place} color={colors.primary} />
      </AlpineMap>
      <View style={styles.facts}>
        <View>
          <Text role="heading" aria-level={2} variant="headlineSmall">
            {words.title(place)}
          </Text>
          <Text variant="bodySmall" muted selectable>
            {[locality && t("near", { locality }), coordinatesText(place)].filter(Boolean).join(" · ")}
          </Text>
        </View>
        <Row wrap gap={SPACE.xxl} style={styles.figures}>
          {ele !== null && <Figure label={t("detail.height")} value={format.height(ele)} />}
          {isDestination(place.type) && (
            <Figure
              label={t("detail.grade")}
              value={<GradeBadge grade={place.grade} atLeast={place.gradeIsMinimum} />}
            />
          )}
          {beds !== null && <Figure label={t("detail.beds")} value={format.number(beds)} />}
          {place.untested && <Figure label={t("along.water")} value={<Badge label={t("untested")} tone="caution" />} />}
        </Row>
        {saysMore && <Text>{words.description(place)}</Text>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 160 },
  facts: { gap: SPACE.md, padding: SPACE.lg },
  figures: { alignItems: "flex-start", rowGap: SPACE.md },
});
