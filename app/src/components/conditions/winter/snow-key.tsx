import { oldestFreshDay } from "@gratweg/core/conditions/snow";
import { SNOW_COLORS } from "@gratweg/core/conditions/snow-colors";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { SPACE } from "@/constants/layout";
import { useConditionSources } from "@/hooks/conditions/useConditionSources";
import { useIsConnected } from "@/hooks/offline/useIsConnected";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { SampleBadge } from "../sample-badge";
import { Swatch } from "../swatch";

export function SnowKey(): ReactElement {
  const { t } = useTranslation("conditions");
  const format = useFormat();
  const now = useNow();
  const isOnline = useIsConnected();
  const { data, isError } = useConditionSources();
  const source = data?.items.find(({ kind }) => kind === "snow");

  function title(): string {
    // Tiles that fail to load leave the map clear, which would read as no snow.
    if (!isOnline || isError) return t("key.snowOffline");
    if (!source) return data ? t("snow.noData") : t("sources.snow");
    return t(source.dataAt < oldestFreshDay(now) ? "key.snowOutdated" : "key.snowOf", {
      date: format.date(source.dataAt),
    });
  }

  return (
    <View role="group" aria-label={t("sources.snow")} style={{ gap: SPACE.xs }}>
      <Row wrap gap={6}>
        <Text variant="labelMedium">{title()}</Text>
        {source?.isSample && <SampleBadge />}
      </Row>
      <Row wrap>
        <Swatch color={SNOW_COLORS.snow} opacity={0.5} label={t("key.snow")} />
        <Swatch color={SNOW_COLORS.snow} opacity={0.16} isHatched label={t("key.oldSnow")} />
        <Swatch color={SNOW_COLORS.unseen} opacity={0} isHatched label={t("key.unseen")} />
      </Row>
    </View>
  );
}
