import type { Grade } from "@gratweg/core/routing/grade";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { GRADE_COLORS } from "@/constants/theme";
import { Badge } from "./badge";

interface Props {
  grade: Grade | null;
  /** Part of the way is ungraded, so it may be harder. */
  atLeast?: boolean;
}

export function GradeBadge({ grade, atLeast = false }: Props): ReactElement {
  const { t } = useTranslation();
  if (grade === null) return <Badge label={t("grade.ungraded")} tone={GRADE_COLORS.ungraded} />;
  return <Badge label={atLeast ? t("grade.atLeast", { grade }) : grade} tone={GRADE_COLORS[grade]} />;
}
