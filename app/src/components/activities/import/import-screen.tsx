import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SignInGate } from "@/components/account/sign-in-gate";
import { Screen } from "@/components/layout/screen";
import { ExportGuides } from "./export-guides";
import { FilesCard } from "./files-card";
import { ImportReports } from "./import-reports";
import { ImportStatus } from "./import-status";
import { SourcesSection } from "./sources-section";

export function ImportScreen(): ReactElement {
  const { t } = useTranslation("activities");
  return (
    <Screen title={t("import.title")}>
      <SignInGate icon="tray-arrow-down" reason={t("import.signIn")}>
        <FilesCard />
        <ImportStatus />
        <SourcesSection />
        <ImportReports />
        <ExportGuides />
      </SignInGate>
    </Screen>
  );
}
