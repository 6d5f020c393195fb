import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { readCoordinates } from "../search/coordinates";
import { matchKeys } from "../search/match-keys";
import { buildNameIndex } from "../search/name-index";
import { searchNames } from "../search/search-names";

const entries = [
  { names: ["Pfälzerhütte"], lat: 47.07, lon: 9.61 },
  { names: ["Rothorn"], lat: 46.0, lon: 7.8 },
  { names: ["Rothorn"], lat: 46.74, lon: 9.6 },
  { names: ["Rothornblick"], lat: 46.75, lon: 9.6, fame: 0.2 },
  { names: ["Refugi de l'Estany Blau"], lat: 42.6, lon: 1.7 },
  { names: ["Drei Zinnen", "Tre Cime di Lavaredo", "Тре-Чиме"], lat: 46.62, lon: 12.3 },
  { names: ["Großglockner"], lat: 47.07, lon: 12.69 },
  { names: ["Koča na Doliču"], lat: 46.36, lon: 13.82 },
  { names: ["Au"], lat: 47.43, lon: 9.63 },
  { names: ["Augstenberg"], lat: 47.08, lon: 9.61 },
  { names: [], lat: 47, lon: 9 },
].map((entry) => ({ fame: 0.6, ...entry }));
const index = buildNameIndex(entries);
const search = (text, options = {}) => searchNames(index, { text, limit: 5, ...options }).map(({ entry }) => entry);

describe("names", () => {
  test.each([
    ["pfalzer hutte", "Pfälzerhütte"],
    ["Pfaelzerhuette", "Pfälzerhütte"],
    ["PFÄLZER-HÜTTE", "Pfälzerhütte"],
    ["Pfälzerhütte".normalize("NFD"), "Pfälzerhütte"],
    ["Pfelzerhüte", "Pfälzerhütte"],
    ["Fpälzerhütte", "Pfälzerhütte"],
    ["pfae", "Pfälzerhütte"],
    ["hütte pfälzer", "Pfälzerhütte"],
    ["refugi blau", "Refugi de l'Estany Blau"],
    ["lavaredo", "Drei Zinnen"],
    ["чиме", "Drei Zinnen"],
    ["dreizinnen", "Drei Zinnen"],
    ["grossglockner", "Großglockner"],
    ["koca dolicu", "Koča na Doliču"],
    ["au", "Au"],
  ])("%s finds %s first", (text, name) => {
    expect(entries[search(text)[0]].names[0]).toBe(name);
  });

  test("near ones come first, and a whole name before a longer one", () => {
    expect(search("rothorn", { near: { lat: 46.75, lon: 9.6 } }).slice(0, 1)).toEqual([2]);
    expect(search("rothorn", { near: { lat: 46, lon: 7.7 } })).toEqual([1, 2, 3]);
  });

  test("a limit keeps the best, and a filter applies before it", () => {
    expect(search("rot", { near: { lat: 46, lon: 7.7 }, limit: 1 })).toEqual([1]);
    expect(search("rot", { limit: 1, accept: (entry) => entry === 3 })).toEqual([3]);
  });

  test("nothing matches punctuation, another word, or an empty index", () => {
    expect([search("%_'"), search("Matterhorn"), search("")]).toEqual([[], [], []]);
    expect(searchNames(buildNameIndex([]), { text: "a b", limit: 5 })).toEqual([]);
  });

  test("the walk over the keys finds what comparing with every name finds", () => {
    const word = fc.string({ unit: fc.constantFrom(..."bcdf"), minLength: 1, maxLength: 6 });
    const distance = (a, b) => {
      if (!a || !b) return a.length + b.length;
      if (a[0] === b[0]) return distance(a.slice(1), b.slice(1));
      const swapped = a[0] === b[1] && a[1] === b[0] ? distance(a.slice(2), b.slice(2)) : Infinity;
      return 1 + Math.min(distance(a.slice(1), b), distance(a, b.slice(1)), distance(a.slice(1), b.slice(1)), swapped);
    };
    const property = fc.property(fc.array(word, { maxLength: 12 }), word, fc.nat(2), (names, term, maxTypos) => {
      const small = buildNameIndex(names.map((name) => ({ names: [name], lat: 0, lon: 0, fame: 0 })));
      const found = matchKeys(small, term, maxTypos).flatMap(({ from, to, typos }) =>
        [...small.keyEntries.slice(from, to)].map((entry) => [entry, typos]),
      );
      const expected = names
        .map((name, entry) => [entry, Math.min(...[...name, ""].map((_, end) => distance(term, name.slice(0, end))))])
        .filter(([, typos]) => typos <= maxTypos);
      expect(found.sort((a, b) => a[0] - b[0])).toEqual(expected);
    });
    fc.assert(property, { seed: 5, numRuns: 200 });
  });
});

describe("pasted coordinates", () => {
  test.each([
    "47.075, 9.6125",
    "47.075,9.6125",
    "(47.075 9.6125)",
    "47,075; 9,6125",
    "47,075, 9,6125",
    "47.075° N, 9.6125° E",
    "47,075°N 9,6125°O",
    "9.6125E 47.075N",
    `47°04'30.0"N 9°36'45.0"E`,
    "47° 4′ 30″ N, 9° 36′ 45″ O",
    "N 47° 04.500 E 009° 36.750",
    "N47.075 E9.6125",
    "geo:47.075,9.6125?z=15",
    "https://www.google.com/maps/place/X/@47.1,9.5,15z/data=!3d47.075!4d9.6125",
    "https://www.openstreetmap.org/#map=15/47.075/9.6125",
  ])("%s", (text) => {
    expect(readCoordinates(text)).toEqual({ lat: expect.closeTo(47.075, 6), lon: expect.closeTo(9.6125, 6) });
  });

  test("west and south are negative", () => {
    expect(readCoordinates("32.75, -16.9")).toEqual({ lat: 32.75, lon: -16.9 });
    expect(readCoordinates("0°30'S 16°54'W")).toEqual({ lat: -0.5, lon: -16.9 });
  });

  test.each(["Malbun", "47,1", "47.075", "47.1 9", "91.5, 9.5", "47.1N 9.5N", "47°75' 9°10'", "2764000 1215000"])(
    "%s is none",
    (text) => expect(readCoordinates(text)).toBeNull(),
  );
});
