import type { SummitVisit } from "@gratweg/core/contract/visits";
import { totalsOf } from "@gratweg/core/places/summit-log";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Figure } from "@/components/display/figure";
import { Card } from "@/components/layout/card";
import { Columns } from "@/components/layout/columns";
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
      <Columns minWidth={80}>
        <Figure label={t("log.summits")} value={format.number(summits)} />
        <Figure label={t("log.visits")} value={format.number(visits.length)} />
        {highest && <Figure label={t("log.highest")} value={format.height(highest.ele!)} note={highest.name} />}
      </Columns>
    </Card>
  );
}
