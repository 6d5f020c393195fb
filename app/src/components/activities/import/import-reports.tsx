import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { GrowingRows } from "@/components/layout/growing-rows";
import { Section } from "@/components/layout/section";
import { isRunning, useImports } from "@/hooks/activities/useImports";
import { ImportReport } from "./import-report";

export function ImportReports(): ReactElement | null {
  const { t } = useTranslation("activities");
  const finished = useImports().filter((each) => !isRunning(each));
  if (finished.length === 0) return null;
  return (
    <Section title={t("report.title")}>
      <GrowingRows items={finished}>{(report) => <ImportReport key={report.id} report={report} />}</GrowingRows>
    </Section>
  );
}
