import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { LineBadge } from "@/components/transit/line-badge";
import { SPACE } from "@/constants/layout";
import { useFormat } from "@/hooks/useFormat";
import { useGlance, type NearestStop } from "../hooks/useGlance";
import { useGlanceWords } from "../hooks/useGlanceWords";
import { useHere } from "../hooks/useHere";
import { Line } from "../kit/line";
import { COLORS } from "../kit/look";
import { NoPosition } from "../kit/no-position";
import { Page } from "../kit/page";
import { Plate } from "../kit/plate";
import { Waiting } from "../kit/waiting";

export function TransitScreen(): ReactElement {
  const { t } = useTranslation("watch");
  const here = useHere();
  const query = useGlance(here.position);
  return (
    <Page title={t("menu.transit")}>
      {query.data && <Departures {...query.data} />}
      {here.position && query.data === null && <Line>{t("face.noStop")}</Line>}
      {here.position ? query.data === undefined && <Waiting query={query} /> : <NoPosition {...here} />}
    </Page>
  );
}

function Departures(glance: NearestStop): ReactElement {
  const format = useFormat();
  const words = useGlanceWords();
  const [doubt, ...furtherDoubts] = words.doubts(glance);
  return (
    <>
      <Line variant="titleSmall">{`${glance.stop.name} · ${format.distance(glance.awayM)}`}</Line>
      {doubt && <Plate tone="caution" title={doubt} details={furtherDoubts} />}
      <Line muted>{words.state(glance)}</Line>
      {glance.rows.map((row, index) => (
        <View key={index} style={styles.card}>
          <Row spread wrap gap={SPACE.xs}>
            <LineBadge service={row.next} />
            <Text variant="titleMedium">{words.next(row)}</Text>
          </Row>
          <Row spread wrap gap={SPACE.xs}>
            <Text variant="bodySmall">{row.next.headsign}</Text>
            <Text variant="labelMedium" color={COLORS.accent}>
              {words.note(row)}
            </Text>
          </Row>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: SPACE.sm, borderRadius: SPACE.md, backgroundColor: COLORS.surfaceVariant },
});
