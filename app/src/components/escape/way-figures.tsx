import type { WayOut } from "@gratweg/core/escape/ways-out";
import { lengthOf } from "@gratweg/core/routing/plan/extent";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Figure } from "@/components/display/figure";
import { GradeBadge } from "@/components/display/grade-badge";
import { Row } from "@/components/layout/row";
import { Notice } from "@/components/status/notice";
import { useFormat } from "@/hooks/useFormat";

interface Props {
  way: WayOut;
}

export function WayFigures({ way: { plan, minutes, hard } }: Props): ReactElement {
  const { t } = useTranslation(["planner", "escape"]);
  const format = useFormat();
  const warnings = [...new Set(plan.warnings.map(({ kind }) => kind))].map((kind) =>
    t(`warning.${kind}`, { length: format.distance(lengthOf(plan.warnings.filter((other) => other.kind === kind))) }),
  );
  const isHard = hard.lengthM > 0;
  return (
    <>
      <Row wrap spread>
        <Figure label={t("figures.time")} value={format.duration(minutes)} />
        <Figure label={t("figures.descent")} value={format.height(plan.descentM)} />
        <Figure label={t("figures.ascent")} value={format.height(plan.ascentM)} />
        <Figure label={t("figures.grade")} value={<GradeBadge grade={plan.maxGrade} atLeast={plan.ungradedM > 0} />} />
      </Row>
      {(isHard || warnings.length > 0) && (
        <Notice
          tone={isHard ? "danger" : "caution"}
          title={isHard ? t("escape:hard", { distance: format.distance(hard.lengthM) }) : undefined}
          message={warnings.join("\n")}
        />
      )}
    </>
  );
}
