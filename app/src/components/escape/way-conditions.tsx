import { HAZARDS } from "@gratweg/core/conditions/condition";
import type { WayOut } from "@gratweg/core/escape/ways-out";
import { avalancheFinding } from "@gratweg/core/tour-check/route-findings";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/display/text";
import { Notice } from "@/components/status/notice";
import { useConditionWords } from "@/hooks/conditions/useConditionWords";
import { useFormat } from "@/hooks/useFormat";
import { dotted } from "@/utils/tour-check/finding-line";

interface Props {
  way: WayOut;
}

/** Warns of what the way is known to meet, and names what is not known. */
export function WayConditions({ way }: Props): ReactElement {
  const { t } = useTranslation(["conditions", "check"]);
  const format = useFormat();
  const words = useConditionWords();
  const { weather, snow, avalanche } = useMemo(() => way.outlook(), [way]);

  const [worst] = HAZARDS.flatMap((hazard) => weather.changes.find((change) => change.hazard === hazard) ?? []);
  const hasSnow = snow.status === "snow" || (snow.status === "clear" && snow.snowShare > 0);
  const warnings = [
    worst && t("check:weather.from", { what: words.hazard(worst), time: format.clock(worst.time) }),
    hasSnow && words.snow(snow),
    avalanche.level && words.danger(avalanche),
  ].filter(Boolean);
  const isGrave =
    worst?.hazard === "thunder" || worst?.hazard === "gusts" || avalancheFinding(avalanche).level === "danger";
  const doubts = dotted(
    weather.status !== "current" && t(`gap.${weather.status}`),
    !hasSnow && snow.status !== "clear" && words.snow(snow),
    !avalanche.level && snow.snowShare > 0 && words.danger(avalanche),
    [weather.source, snow, avalanche.bulletin].some((source) => source?.isSample) && t("sample"),
  );
  return (
    <>
      {warnings.length > 0 && <Notice tone={isGrave ? "danger" : "caution"} message={warnings.join("\n")} />}
      {doubts ? (
        <Text variant="bodySmall" muted>
          {doubts}
        </Text>
      ) : null}
    </>
  );
}
