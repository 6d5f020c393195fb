import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "@/components/dialog/dialog";
import { ListRow } from "@/components/display/list-row";
import { MomentField } from "@/components/form/moment-field";
import { SegmentedChoice } from "@/components/form/segmented-choice";
import type { When } from "@/hooks/transit/useJourneys";
import { useTransitWords } from "@/hooks/transit/useTransitWords";
import { useNow } from "@/hooks/useNow";

const BOUNDS = ["departAt", "arriveBy"] as const;

interface Props {
  when: When;
  subtitle?: string;
  onChange: (when: When) => void;
}

export function WhenRow({ when, subtitle, onChange }: Props): ReactElement {
  const { t } = useTranslation("transit");
  const words = useTransitWords();
  const now = useNow();
  const [edited, setEdited] = useState<When | null>(null);

  function confirm(chosen: When): void {
    setEdited(null);
    onChange(chosen);
  }

  return (
    <>
      <ListRow
        icon="clock-outline"
        title={`${t(`when.${when.bound}`)} ${words.dayAndClock(when.time, now)}`}
        subtitle={subtitle}
        onPress={() => setEdited(when)}
      />
      {edited && (
        <Dialog
          visible
          title={t("when.title")}
          confirm={{ label: t("when.search"), onPress: () => confirm(edited) }}
          onDismiss={() => setEdited(null)}
        >
          <SegmentedChoice
            label={t("when.title")}
            choices={BOUNDS.map((value) => ({ value, label: t(`when.${value}`) }))}
            value={edited.bound}
            onChange={(bound) => setEdited({ ...edited, bound })}
          />
          <MomentField
            label={t("when.time")}
            mode="datetime"
            value={edited.time}
            onChange={(time) => setEdited({ ...edited, time })}
          />
        </Dialog>
      )}
    </>
  );
}
