import type { RideCheck } from "@gratweg/core/lifts/ride-check";
import { useTranslation } from "react-i18next";
import { useOpeningWords } from "@/hooks/places/useOpeningWords";
import { useClockOrDay } from "@/hooks/routes/useClockOrDay";
import { useFormat } from "@/hooks/useFormat";

interface RideWords {
  /** "Sareis, up" */
  title: string;
  /** "Get on 09:12" */
  boarding: string;
  /** "In time", "Too late" or "Hours unknown" */
  verdict: string;
  /** "last ride 16:30" or "opens 08:30" */
  note: string | undefined;
}

export function useRideWords(): (check: RideCheck) => RideWords {
  const { t } = useTranslation(["tours", "places"]);
  const format = useFormat();
  const clockOrDay = useClockOrDay();
  const opening = useOpeningWords();

  return ({ stretch: { name, ride }, reach: { verdict, arrival, status }, lastRideAt }) => {
    const isMissed = verdict === "red" && lastRideAt !== null && lastRideAt <= arrival;
    const isShut = verdict === "red" && !isMissed;
    const verdicts = {
      green: t("places:reach.green"),
      amber: t("places:reach.amber"),
      red: t(isMissed ? "lifts.tooLate" : "lifts.notRunning"),
      unknown: opening.state(status),
    };
    const lastRide = lastRideAt ? t("lifts.lastRide", { time: format.clock(lastRideAt) }) : undefined;
    return {
      title: t(`lifts.from.${ride.from}`, { name: name ?? t(`lifts.kind.${ride.kind}`) }),
      boarding: t("lifts.getOn", { time: clockOrDay(arrival) }),
      verdict: verdicts[verdict],
      note: isShut ? opening.change(status, arrival) : lastRide,
    };
  };
}
