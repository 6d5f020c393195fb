import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/display/badge";

export function SampleBadge(): ReactElement {
  const { t } = useTranslation("conditions");
  return <Badge tone="caution" icon="flask-outline" label={t("sample")} />;
}
