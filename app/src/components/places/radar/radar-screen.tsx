import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SegmentedChoice } from "@/components/form/segmented-choice";
import { Screen } from "@/components/layout/screen";
import { EmptyNotice } from "@/components/status/empty-notice";
import { useCurrentPlan } from "@/hooks/routes/useCurrentPlan";
import { RadarAlong } from "./radar-along";
import { RadarNear } from "./radar-near";

const SCOPES = ["near", "along"] as const;

export function RadarScreen(): ReactElement {
  const { t } = useTranslation("places");
  const { plan } = useCurrentPlan();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>(plan ? "along" : "near");

  return (
    <Screen title={t("radar.title")}>
      <SegmentedChoice
        label={t("radar.scope")}
        choices={SCOPES.map((value) => ({ value, label: t(`radar.${value}`) }))}
        value={scope}
        onChange={setScope}
      />
      {scope === "near" ? (
        <RadarNear />
      ) : plan ? (
        <RadarAlong plan={plan} />
      ) : (
        <EmptyNotice icon="map-marker-path" title={t("radar.noRouteTitle")} message={t("radar.noRouteMessage")} />
      )}
    </Screen>
  );
}
