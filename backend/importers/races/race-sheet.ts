import type { RaceSport } from "@gratweg/core/contract/discover";
import { BadCell, choiceCell, decimalCell, textCell, wholeNumberCell, type CellReader } from "../csv/cells";
import { dateCell } from "../csv/date-cells";
import { defineSheet, type SheetRow } from "../csv/sheet";
import { hutSheet } from "../hut-list/hut-sheet";

const MAX_DISTANCE_KM = 5_000;
const MAX_ASCENT_M = 99_000;

const { lat, lon, website } = hutSheet.columns;

/** 42.195 can only be a marathon, but 1.200 may be a sprint or a ride round the Alps. */
const kilometresCell: CellReader<number> = (text, column) => {
  const km = decimalCell(0, MAX_DISTANCE_KM)(text.replace(/ ?km$/i, ""), column);
  if (/^[1-9][.,]\d{3}(?!\d)/.test(text) && km * 1000 <= MAX_DISTANCE_KM) {
    throw new BadCell(`could be ${km} or ${Math.round(km * 1000)} km. Write it with at most two decimals.`);
  }
  return km;
};

export const raceSheet = defineSheet(
  {
    name: { aliases: ["race", "race name", "event", "Rennen", "Veranstaltung"], read: textCell, required: true },
    sport: {
      aliases: ["discipline", "Sportart", "Disziplin"],
      read: choiceCell<RaceSport>({
        trail: ["trail run", "trail running", "Berglauf", "Traillauf"],
        road: ["road run", "road running", "Straße", "Straßenlauf"],
        bike: ["cycling", "mtb", "gravel", "road bike", "Rad", "Radrennen", "Rennrad"],
        ski: ["skimo", "ski mountaineering", "Langlauf", "Skitour"],
        triathlon: ["tri"],
      }),
      required: true,
    },
    date: { aliases: ["race date", "Datum", "Termin"], read: dateCell, required: true },
    lat: { ...lat, required: true },
    lon: { ...lon, required: true },
    locality: { aliases: ["place", "location", "town", "Ort"], read: textCell },
    distance_km: { aliases: ["distance", "km", "Distanz", "Strecke"], read: kilometresCell },
    ascent_m: { aliases: ["ascent", "Höhenmeter", "Aufstieg"], read: wholeNumberCell(0, MAX_ASCENT_M) },
    website,
    sample: { read: choiceCell({ yes: ["ja", "true", "wahr", "1"], no: ["nein", "false", "falsch", "0"] }) },
  },
  (has) => has("sport") && (has("name") || has("date")),
);

export type RaceCells = SheetRow<typeof raceSheet.columns>;
