import type { Journey } from "@gratweg/core/contract/journeys";
import type { Service } from "@gratweg/core/contract/transit";
import { dayLabelOf } from "@gratweg/core/transit/day-label";
import { ridesOf } from "@gratweg/core/transit/journey/chosen";
import type { TFunction } from "i18next";
import type { Format } from "../format/format";

export interface TransitWords {
  /** "tomorrow" or a date, and null for today and its night. */
  day: (time: string | Date, now: Date) => string | null;
  /** "tomorrow 06:41" */
  dayAndClock: (time: string | Date, now: Date) => string;
  /** The same for the first vehicle of a journey. */
  boarding: (journey: Journey, now: Date) => string;
  minutes: (minutes: number) => string;
  platform: (platform: string | null, service: Service) => string | null;
}

export function transitWords(t: TFunction<"transit">, format: Format): TransitWords {
  function day(time: string | Date, now: Date): string | null {
    const label = dayLabelOf(time, now);
    return label === "today" ? null : label === "tomorrow" ? t("tomorrow") : format.day(time);
  }
  const dayAndClock: TransitWords["dayAndClock"] = (time, now) =>
    [day(time, now), format.clock(time)].filter(Boolean).join(" ");

  return {
    day,
    dayAndClock,
    boarding: (journey, now) => dayAndClock(ridesOf(journey)[0].depart, now),
    minutes: (minutes) => (minutes < 60 ? t("minutes", { minutes: Math.floor(minutes) }) : format.duration(minutes)),
    platform: (platform, { mode }) => platform && t(mode === "train" ? "platform" : "bay", { platform }),
  };
}
