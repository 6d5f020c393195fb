import { readEmail, readPhone, readWebsite } from "@gratweg/core/places/contact";
import { BadCell, choiceCell, latCell, lonCell, textCell, wholeNumberCell, type CellReader } from "../csv/cells";
import { dayCell } from "../csv/date-cells";
import { defineSheet, type SheetRow } from "../csv/sheet";
import { seasonCell } from "./season";

const MAX_BEDS = 999;
const ROUNDED_BY_SPREADSHEET = /^\d[.,]\d+e\+\d+$/i;

/** node/123, n123 or a link to openstreetmap.org give n123. A bare number stays bare. */
const osmIdCell = checkedCell("an OpenStreetMap id, such as node/123 or way/123", (text) => {
  const id = /^(?:.*\.org\/)?(node|way|relation|[nwr])?[/ :]?(\d{1,15})(?:[.,]0|[/#?].*)?$/i.exec(text);
  return id && `${id[1]?.[0]!.toLowerCase() ?? ""}${Number(id[2])}`;
});

const contactCell = checkedCell("a phone number, mail address or website", (text) => {
  const words = text.split(/[\s,;|]+/);
  const lettered = words.filter((word) => /[a-z]\.[a-z]{2}|@/i.test(word));
  const contact = {
    phone: readPhone(lettered.reduce((rest, word) => rest.replace(word, ";"), text)),
    email: lettered.map(readEmail).find(Boolean) ?? null,
    website: lettered.map(readWebsite).find(Boolean) ?? null,
  };
  return Object.values(contact).some(Boolean) ? contact : null;
});

export const hutSheet = defineSheet(
  {
    osm_id: { aliases: ["osm", "place id"], read: osmIdCell },
    name: { aliases: ["hut", "hut name", "Hütte", "Hüttenname"], read: textCell },
    lat: { aliases: ["latitude", "Breite", "Breitengrad"], read: latCell },
    lon: { aliases: ["lng", "long", "longitude", "Länge", "Längengrad"], read: lonCell },
    season: { aliases: ["Saison"], read: seasonCell },
    season_from: { aliases: ["season start", "open from", "Saison von", "Saisonbeginn"], read: dayCell },
    season_to: { aliases: ["season end", "open to", "open until", "Saison bis", "Saisonende"], read: dayCell },
    hours: { aliases: ["opening hours", "Öffnungszeiten"], read: textCell },
    override: {
      aliases: ["status override", "status"],
      read: choiceCell({
        open: ["offen", "geöffnet", "ouvert", "aperto"],
        closed: ["geschlossen", "zu", "fermé", "chiuso"],
      }),
    },
    comment: { aliases: ["note", "Hinweis", "Bemerkung"], read: textCell },
    beds: { aliases: ["Betten", "Schlafplätze"], read: wholeNumberCell(0, MAX_BEDS) },
    contact: { aliases: ["Kontakt"], read: contactCell },
    phone: { aliases: ["tel", "telephone", "Telefon"], read: checkedCell("a phone number", readPhone) },
    email: { aliases: ["mail"], read: checkedCell("a mail address", readEmail) },
    website: { aliases: ["url", "web", "Webseite", "Homepage"], read: checkedCell("a web address", readWebsite) },
  },
  (has) => {
    const namesAHut = has("osm_id") || (has("name") && has("lat") && has("lon"));
    const hutColumns = ["season", "season_from", "hours", "override", "beds", "contact", "phone"] as const;
    return namesAHut && hutColumns.some(has);
  },
);

export type HutRow = SheetRow<typeof hutSheet.columns>;

function checkedCell<Value>(what: string, read: (text: string) => Value | null): CellReader<Value> {
  return (text) => {
    if (ROUNDED_BY_SPREADSHEET.test(text)) throw new BadCell("has lost digits. Format its column as text.");
    const value = read(text);
    if (value === null) throw new BadCell(`is not ${what}.`);
    return value;
  };
}
