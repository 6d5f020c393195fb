import type { SummitVisit } from "@gratweg/core/contract/visits";
import { totalsOf } from "@gratweg/core/places/summit-log";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Figure } from "@/components/display/figure";
import { Card } from "@/components/layout/card";
import { Row } from "@/components/layout/row";
import { useFormat } from "@/hooks/useFormat";

interface Props {
  visits: SummitVisit[];
}

export function LogTotals({ visits }: Props): ReactElement {
  const { t } = useTranslation("tours");
  const format = useFormat();
  const { summits, highest } = totalsOf(visits);
  return (
    <Card>
      <Row style={styles.figures}>
        <Figure label={t("log.summits")} value={format.number(summits)} style={styles.count} />
        <Figure label={t("log.visits")} value={format.number(visits.length)} style={styles.count} />
        {highest && (
          <Figure
            label={t("log.highest")}
            value={format.height(highest.ele!)}
            note={highest.name}
            style={styles.highest}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ figures: { alignItems: "flex-start" }, count: { flex: 3 }, highest: { flex: 4 } });
