import type { JourneyOptions } from "@gratweg/core/contract/journeys";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/status/notice";
import { TimetableNotices } from "../timetable-notices";

interface Props extends Pick<JourneyOptions, "problem" | "coverage" | "timetables"> {
  at: Date;
  isEmpty: boolean;
}

export function SearchNotices({ problem, isEmpty, ...validity }: Props): ReactElement {
  const { t } = useTranslation("transit");
  const cause = problem ?? (isEmpty ? "notThen" : null);
  const hasStops = problem !== "noStopAtStart" && problem !== "noStopAtEnd";
  return (
    <>
      {cause && cause !== "noTimetable" && (
        <Notice tone="neutral" title={t(`problem.${cause}.title`)} message={t(`problem.${cause}.message`)} />
      )}
      {hasStops && <TimetableNotices {...validity} />}
    </>
  );
}
