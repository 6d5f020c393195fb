import type { WinterKind } from "@gratweg/core/contract/winter";
import { atAlpineHour } from "@gratweg/core/time/alpine-day";
import { middayOf } from "@gratweg/core/time/day";
import { parseISO } from "date-fns/parseISO";
import { BadCell, choiceCell, textCell, type CellReader } from "../csv/cells";
import { dateCell } from "../csv/date-cells";
import { defineSheet, type SheetRow } from "../csv/sheet";
import { hutSheet } from "../hut-list/hut-sheet";
import { raceSheet } from "../races/race-sheet";

const DAY_AND_CLOCK = /^(.+?),?[T ](\d\d?):([0-5]\d)(?::[0-5]\d(?:\.\d+)?)? ?(?:([AP])M|(Z|[+-]\d\d(?::?\d\d)?))?$/i;

/** To the minute, on the clocks of the Alps unless it has an offset. A day alone counts from its beginning. */
const momentCell: CellReader<Date> = (text, column) => {
  const [, dayText = text, hourText = "0", minutes = "00", half, offset] = DAY_AND_CLOCK.exec(text) ?? [];
  const day = dateCell(dayText, column);
  if (Number(hourText) > (half ? 12 : 23)) throw new BadCell("is not a time. Write it like 2027-02-17 08:30.");
  const hour = half ? (Number(hourText) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hourText);
  if (offset) return parseISO(`${day}T${hourText.padStart(2, "0")}:${minutes}${offset.toUpperCase()}`);
  return new Date(atAlpineHour(middayOf(day), hour).setUTCMinutes(Number(minutes)));
};

export const statusSheet = defineSheet(
  {
    lift: { aliases: ["lift name", "name", "facility", "Anlage", "Bahn"], read: textCell },
    osm_id: { ...hutSheet.columns.osm_id, aliases: ["osm", "lift id", "way"] },
    kind: {
      aliases: ["Art"],
      read: choiceCell<WinterKind>({
        lift: ["Bahn"],
        piste: ["run", "Abfahrt"],
        xc: ["cross-country", "Loipe"],
        toboggan: ["Rodelbahn"],
        snowshoe: ["Schneeschuh", "Winterwanderweg"],
      }),
    },
    status: { aliases: ["state", "Zustand"], read: hutSheet.columns.override.read, required: true },
    updated: { aliases: ["updated at", "time", "timestamp", "Stand", "Zeit"], read: momentCell, required: true },
    sample: raceSheet.columns.sample,
  },
  (has) => (has("lift") || has("osm_id")) && has("status") && has("updated"),
);

export type StatusRow = SheetRow<typeof statusSheet.columns>;
