import type { Coverage, TimetableNote } from "@gratweg/core/contract/transit";
import { lapsedOn } from "@gratweg/core/transit/coverage";
import { secondsOf, travelDayOf } from "@gratweg/core/transit/transit-day";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/display/badge";
import { Row } from "@/components/layout/row";
import { Notice } from "@/components/status/notice";
import { useTheme } from "@/hooks/useTheme";
import { TimetableCredits } from "./timetable-credits";

interface Props {
  timetables: TimetableNote[];
  coverage?: Coverage;
  at: Date | string;
}

/** Whatever speaks against trusting the times beside it. */
export function TimetableNotices({ timetables, coverage = "covered", at }: Props): ReactElement {
  const { t } = useTranslation("transit");
  const { tones } = useTheme();
  const kinds = [...new Set(timetables.flatMap(({ kind }) => (kind === "published" ? [] : kind)))];
  return (
    <>
      {coverage !== "covered" && (
        <Notice tone="caution" title={t(`coverage.${coverage}`)} message={t("coverage.advice")}>
          <TimetableCredits timetables={lapsedOn(timetables, travelDayOf(secondsOf(at)))} color={tones.caution.text} />
        </Notice>
      )}
      {kinds.map((kind) => (
        <Row key={kind}>
          <Badge tone="caution" icon="flask-outline" label={t("notForTravel", { kind: t(`kind.${kind}`) })} />
        </Row>
      ))}
    </>
  );
}
