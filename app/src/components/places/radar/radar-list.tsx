import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/display/badge";
import { ChipChoice } from "@/components/form/chip-choice";
import { Row } from "@/components/layout/row";
import { HutRows } from "@/components/places/hut-rows";
import { EmptyNotice } from "@/components/status/empty-notice";
import type { HutRowProps } from "../hut-row";

const FILTERS = {
  all: () => true,
  huts: ({ place }) => place.type === "hut",
  inns: ({ place }) => place.type === "inn",
  open: ({ reach }) => reach?.status.state === "open",
} satisfies Record<string, (row: HutRowProps) => boolean>;

type Filter = keyof typeof FILTERS;

interface Props {
  rows: HutRowProps[];
  /** What to do when there are none at all. */
  whenEmpty: string;
}

export function RadarList({ rows, whenEmpty }: Props): ReactElement {
  const { t } = useTranslation("places");
  const [filter, setFilter] = useState<Filter>("all");
  if (rows.length === 0)
    return <EmptyNotice icon="home-search-outline" title={t("radar.emptyTitle")} message={whenEmpty} />;

  const choices = (Object.keys(FILTERS) as Filter[]).map((value) => ({ value, label: t(`radar.${value}`) }));
  const shown = rows.filter(FILTERS[filter]);
  return (
    <>
      <ChipChoice wrap label={t("radar.filter")} choices={choices} value={filter} onChange={setFilter} />
      {rows.some(({ place }) => place.isSample) && (
        <Row>
          <Badge label={t("sample")} tone="caution" icon="flask-outline" />
        </Row>
      )}
      {shown.length === 0 ? (
        <EmptyNotice icon="filter-outline" title={t("radar.emptyTitle")} message={t("radar.emptyFiltered")} />
      ) : (
        <HutRows rows={shown} />
      )}
    </>
  );
}
