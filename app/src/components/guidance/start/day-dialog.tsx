import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { nextDaysAtom } from "@/atoms/guidance/tour-atom";
import { Dialog } from "@/components/dialog/dialog";
import { Badge } from "@/components/display/badge";
import { ListRow } from "@/components/display/list-row";
import { Card } from "@/components/layout/card";
import type { StartableRoute } from "@/hooks/guidance/useStartTour";
import { useStageWords } from "@/hooks/guidance/useStageWords";

interface Props {
  route: StartableRoute;
  onPick: (dayIndex: number) => void;
  onDismiss: () => void;
}

export function DayDialog({ route, onPick, onDismiss }: Props): ReactElement {
  const { t } = useTranslation("guidance");
  const stageWords = useStageWords();
  const nextDay = useAtomValue(nextDaysAtom)[route.id ?? ""] ?? 0;
  return (
    <Dialog title={t("start.whichDay")} onDismiss={onDismiss}>
      <Card rows>
        {route.stages.map((stage, dayIndex) => (
          <ListRow
            key={dayIndex}
            {...stageWords(stage)}
            value={dayIndex === nextDay ? <Badge tone="good" label={t("start.next")} /> : undefined}
            onPress={() => onPick(dayIndex)}
          />
        ))}
      </Card>
    </Dialog>
  );
}
