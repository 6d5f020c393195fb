import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/buttons/button";
import { GrowingRows } from "@/components/layout/growing-rows";
import { Section } from "@/components/layout/section";
import { isRunning, useImports } from "@/hooks/activities/useImports";
import { ImportReport } from "./import-report";

export function ImportReports(): ReactElement | null {
  const { t } = useTranslation("activities");
  const navigation = useNavigation();
  const finished = useImports().filter((each) => !isRunning(each));
  if (finished.length === 0) return null;
  return (
    <Section title={t("report.title")}>
      {finished.some(({ imported }) => imported > 0) && (
        <Button
          kind="secondary"
          icon="view-agenda-outline"
          label={t("report.toFeed")}
          onPress={() => navigation.navigate("Tabs", { screen: "Feed" }, { pop: true })}
        />
      )}
      <GrowingRows items={finished}>{(report) => <ImportReport key={report.id} report={report} />}</GrowingRows>
    </Section>
  );
}
