import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, test } from "vitest";
import { seasonCell } from "../../hut-list/season";
import { choiceCell, latCell, textCell, wholeNumberCell } from "../cells";
import { dateCell } from "../date-cells";
import { defineSheet, isSheetOf, readSheet } from "../sheet";

const folder = await mkdtemp(join(tmpdir(), "gratweg-sheet-"));
afterAll(() => rm(folder, { recursive: true }));

const kind = defineSheet(
  {
    name: { aliases: ["Hütte"], read: textCell, required: true },
    lat: { read: latCell },
    opens_on: { read: dateCell },
    height: { read: wholeNumberCell(0, 5000) },
    status: { read: choiceCell({ open: ["offen"], closed: [] }) },
  },
  (has) => has("name") && has("lat"),
);

async function saved(content, name = "list.csv") {
  await writeFile(join(folder, name), content);
  return { path: join(folder, name), name, bytes: content.length };
}

const CLEAN = 'name,lat,opens_on,height,status\n"Grün, Alp",47.125,2027-07-31,2108,open\nJoch,46.5,2027-06-01,,\n';

test.each([
  ["a clean file", CLEAN],
  ["a byte order mark and CRLF", `\ufeff${CLEAN.replaceAll("\n", "\r\n")}`],
  ["UTF-16", Buffer.from(`\ufeff${CLEAN}`, "utf16le")],
  [
    "a German spreadsheet with a title and empty rows",
    "Hütten, Stand 2027;;;;\n;;;;\nHÜTTE ;Lat;Opens on;Height (m);Status;\n\nGrün, Alp;47,125;31.07.2027;2.108;Offen;\n;;;;\n Joch ;46,5;1.6.27;-;\n",
  ],
  [
    "tabs, other columns and another order",
    "x\tstatus\theight\topensOn\tlat\tname\n1\tOPEN\t2108.0\t31 July 2027\t47.125\tGrün, Alp\n2\t\t\tJun 1, 2027\t46.5\tJoch",
  ],
  ["day/month, settled by the 31st", CLEAN.replace("2027-07-31", "31/07/2027").replace("2027-06-01", "01/06/2027")],
  ["month/day, settled likewise", CLEAN.replace("2027-07-31", "7/31/2027").replace("2027-06-01", "6/1/2027 0:00")],
])("%s reads the same", async (_, content) => {
  expect(await readSheet(await saved(content), kind)).toMatchObject([
    { name: "Grün, Alp", lat: 47.125, opens_on: "2027-07-31", height: 2108, status: "open" },
    { name: "Joch", lat: 46.5, opens_on: "2027-06-01", height: null, status: null },
  ]);
});

test.each([
  [CLEAN.replace("2027-06-01", "01/06/2027"), 'row 3: opens_on "01/06/2027" could be day/month or month/day'],
  [`Title\n\n${CLEAN.replace("2027-06-01", "31.06.2027")}`, 'row 5: opens_on "31.06.2027" is not a date'],
  [CLEAN.replace("2108", "2.000"), 'row 2: height "2.000" could be 2 or 2000'],
  [CLEAN.replace("46.5", "465"), 'row 3: lat "465" is not between -90 and 90'],
  [CLEAN.replace("47.125", "47,125"), "row 2: has more cells than the header"],
  [CLEAN.replace(",open\n", ",maybe\n"), 'row 2: status "maybe" is not one of: open, closed'],
  [CLEAN.replace("Joch", ""), "row 3: has no name"],
  [CLEAN.replace("height", "Hütte"), '"name" and "Hütte" both mean name'],
  [Buffer.from(CLEAN, "latin1"), "row 2: is not UTF-8"],
  [CLEAN.slice(0, 40), "Quote Not Closed"],
])("refusal %#", async (content, message) => {
  await expect(readSheet(await saved(content), kind)).rejects.toThrow(`list.csv: ${message}`);
});

test("a sheet is known by its header", async () => {
  expect(await isSheetOf(await saved(CLEAN, "LIST.CSV"), kind)).toBe(true);
  expect(await isSheetOf(await saved("name,sport\nA,trail"), kind)).toBe(false);
  expect(await isSheetOf(await saved(""), kind)).toBe(false);
});

test.each([
  ["Jun-Sep", "Jun-Sep"],
  ["Juni bis Oktober", "Jun-Oct"],
  ["15.06.–15.10.", "Jun 15-Oct 15"],
  ["Jun 15 - Oct", "Jun 15-Oct 31"],
  ["2027-06-12 - 2027-10-10", "2027 Jun 12-2027 Oct 10"],
  ["2027 Jun 12-Oct 10", "2027 Jun 12-2027 Oct 10"],
  ["June 12, 2027 to October 10, 2027", "2027 Jun 12-2027 Oct 10"],
  ["20.12.-10.04.2028", "2027 Dec 20-2028 Apr 10"],
  ["Jun-Sep, Feb 15-Apr 15", "Jun-Sep; Feb 15-Apr 15"],
  ["ganzjährig", "Jan-Dec"],
])("the season %s is %s", (text, season) => expect(seasonCell(text, [text])).toBe(season));

test.each([
  ["summer", "is not a season"],
  ["01/06/2027 - 02/10/2027", "could be day/month or month/day"],
  ["10.10.2027-12.06.2027", "ends before it starts"],
])("the season %s %s", (text, cause) => expect(() => seasonCell(text, [text])).toThrow(cause));
