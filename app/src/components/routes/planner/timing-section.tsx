import { MAX_BREAKS_MIN } from "@gratweg/core/contract/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Field } from "@/components/form/field";
import { Stepper } from "@/components/form/stepper";
import { useClockOrDay } from "@/hooks/routes/useClockOrDay";
import type { CurrentPlan } from "@/hooks/routes/useCurrentPlan";
import { useDraftEdits } from "@/hooks/routes/useDraftEdits";
import { useFormat } from "@/hooks/useFormat";
import { SheetSection } from "./sheet-section";
import { StartTimeField } from "./start-time-field";
import { TimeDetails } from "./time-details";

const BREAK_STEP_MIN = 15;

interface Props {
  current: CurrentPlan;
}

export function TimingSection({ current: { draft, plan } }: Props): ReactElement {
  const { t } = useTranslation("planner");
  const format = useFormat();
  const clockOrDay = useClockOrDay();
  const { setOptions } = useDraftEdits();
  const { startAt, breaksMin } = draft.options;
  const start = startAt ? clockOrDay(new Date(startAt)) : t("timing.now");

  return (
    <SheetSection
      icon="clock-outline"
      title={t("timing.title")}
      summary={breaksMin > 0 ? `${start}, + ${format.duration(breaksMin)}` : start}
    >
      <StartTimeField value={startAt} onChange={(time) => setOptions({ startAt: time })} />
      <Field label={t(plan?.stages.length ? "timing.breaksEachDay" : "timing.breaks")}>
        <Stepper
          label={t("timing.breaks")}
          value={breaksMin}
          min={0}
          max={MAX_BREAKS_MIN}
          step={BREAK_STEP_MIN}
          format={(minutes) => (minutes > 0 ? format.duration(minutes) : t("timing.noBreaks"))}
          onChange={(minutes) => setOptions({ breaksMin: minutes })}
        />
      </Field>
      {plan && <TimeDetails plan={plan} />}
    </SheetSection>
  );
}
