import type { SegmentDetail } from "@gratweg/core/contract/segments";
import { distancesAlong, pointAlong } from "@gratweg/core/geo/line";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Figure } from "@/components/display/figure";
import { Text } from "@/components/display/text";
import { Card } from "@/components/layout/card";
import { Row } from "@/components/layout/row";
import { MapDot } from "@/components/map/map-dot";
import { ElevationProfile } from "@/components/routes/elevation/elevation-profile";
import { Notice } from "@/components/status/notice";
import { SPACE } from "@/constants/layout";
import { BRAND } from "@/constants/theme";
import { useSegmentWords } from "@/hooks/segments/useSegmentWords";
import { useFormat } from "@/hooks/useFormat";
import { CourseMap } from "../course-map";

interface Props {
  segment: SegmentDetail;
}

export function SegmentOverview({ segment }: Props): ReactElement {
  const { t } = useTranslation(["segments", "planner"]);
  const format = useFormat();
  const words = useSegmentWords();
  const { geometry, lengthM, gainM, lossM } = segment;
  const [cursorM, setCursorM] = useState<number | null>(null);
  const isMapped = geometry.length > 0;

  return (
    <Card rows>
      {isMapped && (
        <CourseMap line={geometry} interactive={false} style={styles.map}>
          <MapDot
            id="cursor"
            point={cursorM === null ? null : pointAlong(geometry, distancesAlong(geometry), cursorM)}
            color={BRAND.yellow}
            rim={BRAND.ink}
          />
        </CourseMap>
      )}
      <View style={styles.facts}>
        <Text role="heading" aria-level={2} variant="titleLarge">
          {words.name(segment)}
        </Text>
        <Row spread wrap>
          <Figure size="small" label={t("planner:figures.distance")} value={format.distance(lengthM)} />
          <Figure size="small" label={t("planner:figures.ascent")} value={format.height(gainM)} />
          <Figure size="small" label={t("planner:figures.descent")} value={format.height(lossM)} />
          <Figure size="small" label={t("gradient")} value={`${format.number((100 * (gainM - lossM)) / lengthM)} %`} />
        </Row>
        {isMapped ? (
          <ElevationProfile line={geometry} height={48} cursorM={cursorM} onScrub={setCursorM} />
        ) : (
          <Notice tone="neutral" message={t("unmapped")} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ map: { height: 190 }, facts: { padding: SPACE.lg, gap: SPACE.md } });
