import type { ForecastSource as Source } from "@gratweg/core/contract/weather";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/display/text";
import { useFormat } from "@/hooks/useFormat";

interface Props {
  source: Source;
}

export function ForecastSource({ source: { publishers, issuedAt, nearest } }: Props): ReactElement {
  const { t } = useTranslation("conditions");
  const format = useFormat();
  const point = [nearest.name, format.height(nearest.ele)].filter(Boolean).join(", ");
  return (
    <Text variant="bodySmall" muted>
      {t("issued", { publisher: publishers.join(", "), time: format.dayAndClock(issuedAt) })}{" "}
      {t("forecast.basis", { point, distance: format.distance(nearest.distanceM) })}
    </Text>
  );
}
