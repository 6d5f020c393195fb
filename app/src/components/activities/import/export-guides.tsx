import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/display/list-row";
import { Card } from "@/components/layout/card";
import { Section } from "@/components/layout/section";

const SERVICES = ["Strava", "Garmin Connect", "Apple Health"] as const;

export function ExportGuides(): ReactElement {
  const { t } = useTranslation("activities");
  return (
    <Section title={t("import.guides")}>
      <Card rows>
        {SERVICES.map((service) => (
          <ListRow key={service} icon="folder-zip-outline" title={service} subtitle={t(`import.guide.${service}`)} />
        ))}
      </Card>
    </Section>
  );
}
