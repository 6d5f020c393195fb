import { addHours } from "date-fns/addHours";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Path } from "react-native-svg";
import { useConditionWords } from "@/hooks/conditions/useConditionWords";
import { useTheme } from "@/hooks/useTheme";
import type { ChartProps } from "@/utils/conditions/chart-shape";
import { ChartPanel } from "./chart-panel";
import { HourBars } from "./hour-bars";

const HEIGHT = 22;
const BOLT = "m0 4-4 8h3l-1 7 6-9h-3l2-6z";

/** Its reading is for all the hours shown: "none forecast" for a picked morning hour would be taken for the day. */
export function ThunderPanel({ hours, columnWidth }: ChartProps): ReactElement {
  const { t } = useTranslation("conditions");
  const { danger } = useTheme().tones;
  const words = useConditionWords();
  const bars = hours.map(({ condition }) => ({ share: Number(condition === "thunder"), color: danger.fill }));
  const bolts = bars.map(({ share }, column) => (share ? `M${(column + 0.5) * columnWidth} 0${BOLT}` : "")).join("");

  function reading(): string {
    const thundery = hours.filter(({ condition }) => condition === "thunder");
    const [first, last] = [thundery[0], thundery.at(-1)];
    if (first && last) return words.window({ start: first.time, end: addHours(last.time, 1).toISOString() });
    return t(hours.some(({ condition }) => condition === "unknown") ? "unknown" : "forecast.noThunder");
  }

  return (
    <ChartPanel title={t("hazard.thunder")} reading={reading()} height={HEIGHT}>
      {bolts && (
        <>
          <HourBars bars={bars} columnWidth={columnWidth} height={HEIGHT} />
          <Path d={bolts} fill={danger.text} />
        </>
      )}
    </ChartPanel>
  );
}
