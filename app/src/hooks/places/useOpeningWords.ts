import type { OpeningStatus } from "@gratweg/core/contract/places";
import type { CurrentStatus } from "@gratweg/core/places/opening-status";
import { startOfDay } from "date-fns/startOfDay";
import { millisecondsInDay } from "date-fns/constants";
import { useTranslation } from "react-i18next";
import { useClockOrDay } from "@/hooks/routes/useClockOrDay";
import { useFormat } from "@/hooks/useFormat";
import { IN_THE_ALPS } from "@/utils/format/times";
import type { DaySpan } from "@/utils/places/opening-days";

interface OpeningWords {
  /** "Open" or "In season, hours unknown" */
  state: (status: OpeningStatus) => string;
  /** "until 17:00" or "opens Sat 09:00", for a status at that time. */
  change: (status: CurrentStatus, at: Date) => string | undefined;
  /** "10:00–14:00, 17:00–22:00" */
  day: (spans: DaySpan[]) => string;
}

export function useOpeningWords(): OpeningWords {
  const { t } = useTranslation("places");
  const format = useFormat();
  const clockOrDay = useClockOrDay();

  const state = (status: OpeningStatus): string =>
    t(`opening.${status.state === "unknown" ? (status.reason ?? "noHours") : status.state}`);

  function change(status: CurrentStatus, at: Date): string | undefined {
    const { next } = status;
    if (!next || status.state === "unknown") return undefined;
    const time = new Date(next.from);
    const isMidnight = startOfDay(time, IN_THE_ALPS).getTime() === time.getTime();
    if (status.state === "open") {
      const isWithinADay = time.getTime() - at.getTime() <= millisecondsInDay;
      return t("opening.until", {
        time: isWithinADay ? (isMidnight ? "24:00" : format.clock(time)) : clockOrDay(time),
      });
    }
    // "Opens" would promise too much where nothing is known of the time after.
    const key = next.state === "open" ? "opening.opens" : "opening.until";
    return t(key, { time: isMidnight ? format.day(time) : clockOrDay(time) });
  }

  function span({ from, to, ...status }: DaySpan): string {
    if (!from && !to) return status.state === "open" ? t("opening.allDay") : state(status);
    if (from && status.reason === "openEnd") return t("opening.from", { time: format.clock(from) });
    const times = `${from ? format.clock(from) : "00:00"}–${to ? format.clock(to) : "24:00"}`;
    return status.state === "open" ? times : t("opening.perhaps", { span: times });
  }

  function day(spans: DaySpan[]): string {
    if (spans.length === 0) return t("opening.noHours");
    const notClosed = spans.filter((part) => part.state !== "closed");
    return notClosed.map(span).join(", ") || t("opening.closed");
  }

  return { state, change, day };
}
