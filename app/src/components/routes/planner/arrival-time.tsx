import { alpineDayOf } from "@gratweg/core/time/day";
import { roundToNearestMinutes } from "date-fns/roundToNearestMinutes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/display/text";
import { useClockOrDay } from "@/hooks/routes/useClockOrDay";
import { useFormat } from "@/hooks/useFormat";
import type { PlanProps } from "./plan-props";

interface Props extends Pick<PlanProps, "timeline"> {
  color?: string;
}

export function ArrivalTime({ timeline: { startAt, endAt }, color }: Props): ReactElement {
  const { t } = useTranslation("planner");
  const format = useFormat();
  const clockOrDay = useClockOrDay();
  const end = roundToNearestMinutes(endAt);
  // The start's day stands beside it.
  const time = alpineDayOf(end) === alpineDayOf(startAt) ? format.clock(end) : clockOrDay(end);
  return (
    <Text variant="labelLarge" color={color}>
      {t("summary.arrival", { time })}
    </Text>
  );
}
