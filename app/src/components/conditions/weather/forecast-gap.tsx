import { FORECAST_REACH_M } from "@gratweg/core/conditions/neighbours";
import type { ForecastStatus } from "@gratweg/core/conditions/route-outlook";
import type { ForecastSource } from "@gratweg/core/contract/weather";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/status/notice";
import { useFormat } from "@/hooks/useFormat";

interface Props {
  status: ForecastStatus;
  source: ForecastSource | null;
}

/** Says what a forecast lacks, and how old it is. */
export function ForecastGap({ status, source }: Props): ReactElement | null {
  const { t } = useTranslation("conditions");
  const format = useFormat();
  if (status === "current") return null;
  const issued = source && `${format.date(source.issuedAt)}, ${format.clock(source.issuedAt)}`;
  return (
    <Notice
      tone={status === "outdated" ? "caution" : "neutral"}
      title={t(`gap.${status}`)}
      message={t(`gap.why.${status}`, { issued, reach: format.distance(FORECAST_REACH_M) })}
    />
  );
}
