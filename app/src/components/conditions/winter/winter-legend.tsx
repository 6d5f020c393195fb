import { DANGER_LEVELS } from "@gratweg/core/contract/avalanche";
import { WINTER_PALETTES } from "@gratweg/core/map/style/winter-palette";
import { WINTER_CASING, WINTER_STROKES, type WinterLook } from "@gratweg/core/map/style/winter-strokes";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { seasonAtom } from "@/atoms/conditions-atom";
import { Text } from "@/components/display/text";
import { Row } from "@/components/layout/row";
import { Section } from "@/components/layout/section";
import { LegendSample } from "@/components/map/legend-sample";
import { SPACE } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";
import { LevelPlate } from "../avalanche/level-plate";

export function WinterLegend(): ReactElement | null {
  const { t } = useTranslation("conditions");
  const { paper } = WINTER_PALETTES[useTheme().dark ? "dark" : "light"];
  if (useAtomValue(seasonAtom) !== "winter") return null;

  const entry = (sample: ReactElement, text: string): ReactElement => (
    <Row key={text} gap={SPACE.md}>
      {sample}
      <Text style={{ flex: 1 }}>{text}</Text>
    </Row>
  );
  const stroke = (look: WinterLook, text: string): ReactElement =>
    entry(<LegendSample sample={{ strokes: [WINTER_CASING, WINTER_STROKES[look]] }} paper={paper} />, text);

  return (
    <>
      <Section title={t("winter.runs")}>
        {(["easy", "intermediate", "advanced", "freeride", "unrated"] as const).map((look) =>
          stroke(look, t(`difficulty.${look}`)),
        )}
      </Section>
      <Section title={t("winter.lifts")}>
        {(["open", "closed", "unknown"] as const).map((look) => stroke(look, t(`status.${look}`)))}
      </Section>
      <Section title={t("winter.trails")}>
        {(["xc", "toboggan", "snowshoe"] as const).map((look) => stroke(look, t(`winter.${look}`)))}
        <Text variant="bodySmall" muted>
          {t("winter.fadedPaths")}
        </Text>
      </Section>
      <Section title={t("key.danger")}>
        {[...DANGER_LEVELS, null].map((level) =>
          entry(<LevelPlate level={level} size={28} />, t(level ? `level.${level}` : "unknown")),
        )}
      </Section>
    </>
  );
}
