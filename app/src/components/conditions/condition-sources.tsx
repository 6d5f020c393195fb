import { CONDITION_KINDS } from "@gratweg/core/contract/conditions";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";
import { DataSource } from "@/components/profile/about/data-source";
import { useConditionSources } from "@/hooks/conditions/useConditionSources";

const ICONS = {
  weather: "weather-partly-cloudy",
  snow: "snowflake",
  avalanche: "landslide-outline",
  lifts: "gondola",
} as const;

export function ConditionSources(): ReactElement[] {
  const { t } = useTranslation("conditions");
  const sources = useConditionSources().data?.items;
  return CONDITION_KINDS.map((kind, index) => {
    const source = sources?.find((each) => each.kind === kind);
    const credit = source
      ? [t(`sources.credit.${kind}`), ...source.publishers].join(" · ")
      : t(`sources.credit.${kind}`);
    const isMissing = sources && !source;
    return (
      <Fragment key={kind}>
        {index > 0 && <Divider />}
        <DataSource
          icon={ICONS[kind]}
          title={t(`sources.${kind}`)}
          credit={isMissing ? t("sources.none") : credit}
          dataAt={isMissing ? undefined : (source?.dataAt ?? null)}
          isSample={source?.isSample}
        />
      </Fragment>
    );
  });
}
