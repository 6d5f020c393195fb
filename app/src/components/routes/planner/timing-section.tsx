import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useClockOrDay } from "@/hooks/routes/useClockOrDay";
import type { CurrentPlan } from "@/hooks/routes/useCurrentPlan";
import { useFormat } from "@/hooks/useFormat";
import { SheetSection } from "./sheet-section";
import { TimeDetails } from "./time-details";
import { TimingFields } from "./timing-fields";

interface Props {
  current: CurrentPlan;
}

export function TimingSection({ current: { draft, plan } }: Props): ReactElement {
  const { t } = useTranslation("planner");
  const format = useFormat();
  const clockOrDay = useClockOrDay();
  const { startAt, breaksMin } = draft.options;
  const start = startAt ? clockOrDay(new Date(startAt)) : t("timing.now");

  return (
    <SheetSection
      icon="clock-outline"
      title={t("timing.title")}
      summary={breaksMin > 0 ? `${start}, + ${format.duration(breaksMin)}` : start}
    >
      <TimingFields options={draft.options} hasStages={Boolean(plan?.stages.length)} />
      {plan && <TimeDetails plan={plan} />}
    </SheetSection>
  );
}
