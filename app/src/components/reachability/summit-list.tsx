import type { ReachableSummit } from "@gratweg/core/contract/reachability";
import { sort } from "d3-array";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/display/badge";
import { ChipChoice } from "@/components/form/chip-choice";
import { GrowingRows } from "@/components/layout/growing-rows";
import { Row } from "@/components/layout/row";
import { Section } from "@/components/layout/section";
import { useConditionSources } from "@/hooks/conditions/useConditionSources";

const ORDERS = ["time", "height"] as const;

interface Props<Summit> {
  title: string;
  /** The quickest first. */
  summits: Summit[];
  children: (summit: Summit) => ReactElement;
}

export function SummitList<Summit extends Pick<ReachableSummit, "place">>({
  title,
  summits,
  children,
}: Props<Summit>): ReactElement {
  const { t } = useTranslation("tours");
  const [order, setOrder] = useState<(typeof ORDERS)[number]>("time");
  const hasSampleSnow = useConditionSources().data?.items.some(({ kind, isSample }) => kind === "snow" && isSample);
  const choices = ORDERS.map((value) => ({ value, label: t(`reach.order.${value}`) }));
  return (
    <Section title={title}>
      {summits.length > 1 && (
        <ChipChoice wrap label={t("reach.order.label")} choices={choices} value={order} onChange={setOrder} />
      )}
      {hasSampleSnow && (
        <Row>
          <Badge tone="caution" icon="flask-outline" label={t("reach.sampleSnow")} />
        </Row>
      )}
      <GrowingRows items={order === "time" ? summits : sort(summits, ({ place }) => -(place.ele ?? 0))}>
        {children}
      </GrowingRows>
    </Section>
  );
}
