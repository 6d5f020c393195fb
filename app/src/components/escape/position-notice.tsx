import { millisecondsInMinute } from "date-fns/constants";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { tourSessionAtom } from "@/atoms/guidance/tour-atom";
import type { TourProps } from "@/components/guidance/tour-props";
import { Notice } from "@/components/status/notice";
import { useClockOrDay } from "@/hooks/routes/useClockOrDay";
import { useNow } from "@/hooks/useNow";

const OLD_AFTER_MS = 2 * millisecondsInMinute;

/** A paused tour, or one without satellites, knows only where it last was. */
export function PositionNotice({ tour: { state } }: TourProps): ReactElement | null {
  const { t } = useTranslation(["escape", "guidance"]);
  const now = useNow();
  const clockOrDay = useClockOrDay();
  const session = useAtomValue(tourSessionAtom);
  const { position, phase } = state;
  const isRunning = phase === "running";
  if (!position || (isRunning && now.getTime() - position.time < OLD_AFTER_MS)) return null;
  return (
    <Notice
      tone="caution"
      title={t("oldPosition", { time: clockOrDay(new Date(position.time)) })}
      action={isRunning ? undefined : { label: t("guidance:controls.resume"), onPress: () => void session.resume() }}
    />
  );
}
