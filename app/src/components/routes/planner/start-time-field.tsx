import { nextMorning } from "@gratweg/core/pace/tour-days";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MomentField } from "@/components/form/moment-field";
import { SegmentedChoice } from "@/components/form/segmented-choice";
import { useNow } from "@/hooks/useNow";

interface Props {
  label?: string;
  /** Left out, the tour starts now. */
  value: string | undefined;
  onChange: (startAt: string | undefined) => void;
}

export function StartTimeField({ label, value, onChange }: Props): ReactElement {
  const { t } = useTranslation("planner");
  const now = useNow();
  return (
    <>
      <SegmentedChoice
        label={t("waypoints.start")}
        choices={[
          { value: false, label: t("timing.now") },
          { value: true, label: t("timing.later") },
        ]}
        value={value !== undefined}
        onChange={(isLater) => onChange(isLater ? (value ?? nextMorning(now).toISOString()) : undefined)}
      />
      {value !== undefined && (
        <MomentField
          label={label ?? t("timing.start")}
          mode="datetime"
          value={new Date(value)}
          hint={new Date(value) < now ? t("timing.past") : undefined}
          onChange={(time) => onChange(time.toISOString())}
        />
      )}
    </>
  );
}
