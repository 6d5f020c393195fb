import { MAX_BREAKS_MIN } from "@gratweg/core/contract/planning";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Field } from "@/components/form/field";
import { Stepper } from "@/components/form/stepper";
import { useDraftEdits } from "@/hooks/routes/useDraftEdits";
import { useFormat } from "@/hooks/useFormat";
import type { Draft } from "@/utils/routes/draft";
import { StartTimeField } from "./start-time-field";

const BREAK_STEP_MIN = 15;

interface Props {
  options: Pick<Draft["options"], "startAt" | "breaksMin">;
  hasStages: boolean;
}

export function TimingFields({ options: { startAt, breaksMin }, hasStages }: Props): ReactElement {
  const { t } = useTranslation("planner");
  const format = useFormat();
  const { setOptions } = useDraftEdits();
  return (
    <>
      <StartTimeField value={startAt} onChange={(time) => setOptions({ startAt: time })} />
      <Field label={t(hasStages ? "timing.breaksEachDay" : "timing.breaks")}>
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
    </>
  );
}
