import { knowsJunctions } from "@gratweg/core/guidance/course/course";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/status/notice";
import type { TourProps } from "../tour-props";

export function JunctionsNotice({ tour: { course } }: TourProps): ReactElement | null {
  const { t } = useTranslation("guidance");
  if (!course || knowsJunctions(course)) return null;
  return <Notice tone="caution" message={t(course.guide ? "junctions.unmapped" : "junctions.missing")} />;
}
