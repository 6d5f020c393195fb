import { middayOf } from "@gratweg/core/time/day";
import { addDays } from "date-fns/addDays";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "@/components/dialog/dialog";
import { MomentField } from "@/components/form/moment-field";
import { useSunDay } from "@/hooks/discover/useSunDay";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { StepRow } from "../step-row";

interface Props {
  subtitle?: string;
}

export function SunDayRow({ subtitle }: Props): ReactElement {
  const { t } = useTranslation(["discover", "common"]);
  const format = useFormat();
  const now = useNow();
  const { day, isToday, choose } = useSunDay();
  const [draft, setDraft] = useState<Date | null>(null);
  const midday = middayOf(day);

  function finish(chosen: Date): void {
    choose(chosen);
    setDraft(null);
  }

  return (
    <>
      <StepRow
        title={isToday ? t("sun.today") : format.day(midday)}
        subtitle={subtitle}
        onPress={() => setDraft(midday)}
        previous={{ label: t("sun.previousDay"), disabled: isToday }}
        next={{ label: t("sun.nextDay") }}
        onStep={(days) => choose(addDays(midday, days))}
      />
      {draft && (
        <Dialog
          title={t("sun.chooseDay")}
          confirm={{ label: t("common:done"), onPress: () => finish(draft) }}
          onDismiss={() => setDraft(null)}
        >
          <MomentField label={t("sun.day")} mode="date" min={now} value={draft} onChange={setDraft} />
        </Dialog>
      )}
    </>
  );
}
