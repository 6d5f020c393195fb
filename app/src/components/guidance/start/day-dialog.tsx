import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { nextDaysAtom } from "@/atoms/guidance/tour-atom";
import { Dialog } from "@/components/dialog/dialog";
import { Badge } from "@/components/display/badge";
import { ListRow } from "@/components/display/list-row";
import { Card } from "@/components/layout/card";
import type { StartableRoute } from "@/hooks/guidance/useStartTour";
import { useFormat } from "@/hooks/useFormat";

interface Props {
  route: StartableRoute;
  onPick: (dayIndex: number) => void;
  onDismiss: () => void;
}

export function DayDialog({ route, onPick, onDismiss }: Props): ReactElement {
  const { t } = useTranslation("guidance");
  const format = useFormat();
  const nextDay = useAtomValue(nextDaysAtom)[route.id ?? ""] ?? 0;
  return (
    <Dialog title={t("start.whichDay")} onDismiss={onDismiss}>
      <Card rows>
        {route.stages.map(({ dayIndex, hutName, distanceM, ascentM }) => (
          <ListRow
            key={dayIndex}
            title={
              hutName ? t("start.dayTo", { day: dayIndex + 1, hut: hutName }) : t("start.day", { day: dayIndex + 1 })
            }
            subtitle={`${format.distance(distanceM)} · ↑ ${format.height(ascentM)}`}
            value={dayIndex === nextDay ? <Badge tone="good" label={t("start.next")} /> : undefined}
            onPress={() => onPick(dayIndex)}
          />
        ))}
      </Card>
    </Dialog>
  );
}
