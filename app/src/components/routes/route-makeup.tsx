import type { RoutePlan } from "@gratweg/core/contract/planning";
import { isOnFoot } from "@gratweg/core/pace/pace";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { GRADE_SHADES, SURFACE_COLORS, WAY_COLORS } from "@/utils/routes/route-colors";
import { ShareBar } from "./share-bar";

interface Props {
  plan: Pick<RoutePlan, "profile" | "stretches">;
}

/** Grades and surfaces for walkers; surfaces and kinds of way for riders. */
export function RouteMakeup({ plan }: Props): ReactElement {
  const { t } = useTranslation(["planner", "common"]);
  const { profile } = plan;
  const stretches = plan.stretches.filter(({ ride }) => !ride);
  return (
    <>
      {isOnFoot(profile) && (
        <ShareBar
          label={t("makeup.grades")}
          stretches={stretches}
          colors={GRADE_SHADES}
          kindOf={({ grade }) => grade ?? "ungraded"}
          nameOf={(grade) => (grade === "ungraded" ? t("common:grade.ungraded") : grade)}
        />
      )}
      <ShareBar
        label={t("makeup.surfaces")}
        stretches={stretches}
        colors={SURFACE_COLORS}
        kindOf={({ surface }) => surface}
        nameOf={(surface) => t(`surface.${surface}`)}
      />
      {!isOnFoot(profile) && (
        <ShareBar
          label={t("makeup.ways")}
          stretches={stretches}
          colors={WAY_COLORS}
          kindOf={({ wayType }) => wayType}
          nameOf={(wayType) => t(`way.${wayType}`)}
        />
      )}
    </>
  );
}
