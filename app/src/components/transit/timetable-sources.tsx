import { listTimetables } from "@gratweg/core/contract/transit";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";
import { DataSource } from "@/components/profile/about/data-source";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useFormat } from "@/hooks/useFormat";

export function TimetableSources(): ReactElement | ReactElement[] {
  const { t } = useTranslation("transit");
  const format = useFormat();
  const timetables = useApiQuery(listTimetables, {}, { keep: true }).data?.items;
  if (!timetables) return <DataSource icon="bus-clock" title={t("kind.published")} credit="" dataAt={null} />;
  if (timetables.length === 0)
    return <DataSource icon="bus-clock" title={t("kind.published")} credit={t("noSource")} />;
  return timetables.map(({ id, name, kind, validFrom, validUntil, importedAt }, index) => (
    <Fragment key={id + validFrom}>
      {index > 0 && <Divider />}
      <DataSource
        icon="bus-clock"
        title={t(`kind.${kind}`)}
        credit={t("credit", { name, from: format.date(validFrom), until: format.date(validUntil) })}
        dataAt={importedAt}
      />
    </Fragment>
  ));
}
