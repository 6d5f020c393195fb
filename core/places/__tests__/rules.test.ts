import { describe, expect, test } from "vitest";
import { distancesAlong } from "../../geo/line";
import { offsetPoint } from "../../geo/plane";
import { longestDryStretch, placesAlongLine, WATER_WITHIN_M } from "../along-line";
import { dialAddress, readWebsite } from "../contact";
import { buildPlaceIndex, PlaceIndex } from "../place-index";
import { isUntestedWater, placeTypeOf } from "../place-tags";
import { reachInTime } from "../reach-in-time";

const at = (eastM, northM) => offsetPoint({ lat: 47, lon: 9.5 }, eastM, northM);
const time = (clock) => `2027-07-15T${clock}:00+02:00`;

describe("reach in time", () => {
  const opening = {
    intervals: [
      { from: time("00:00"), to: time("10:00"), state: "closed" },
      { from: time("10:00"), to: time("15:00"), state: "open", comment: "warm food" },
      { from: time("15:00"), to: time("17:00"), state: "open" },
      { from: time("17:00"), to: time("20:00"), state: "closed" },
      { from: time("20:00"), to: time("22:00"), state: "unknown", reason: "seeComment" },
    ],
  };

  test.each([
    ["14:00", 50, "green"],
    ["14:00", 150, "green"],
    ["14:00", 150.4, "green"],
    ["14:00", 151, "amber"],
    ["14:00", 165, "amber"],
    ["14:00", 180, "red"],
    ["14:00", 181, "red"],
    ["07:00", 60, "red"],
    ["07:00", 180, "green"],
    ["14:00", 400, "unknown"],
    ["14:00", 600, "unknown"],
  ])("leaving at %s for %d minutes is %s", (start, minutes, verdict) => {
    expect(reachInTime(opening, new Date(time(start)), minutes).verdict).toBe(verdict);
  });

  test("it gives the margin, and says when its intervals have run out", () => {
    expect(reachInTime(opening, new Date(time("14:00")), 165).marginMin).toBe(15);
    expect(reachInTime(opening, new Date(time("23:00")), 0).status.reason).toBe("outdated");
  });
});

describe("along a line", () => {
  const sources = [at(1000, 95), at(2000, 105), at(2900, -20)];
  const places = new PlaceIndex(
    buildPlaceIndex(sources.map((point, id) => ({ ...point, id: `n${id}`, type: "water", name: "", grade: null }))),
  );

  test("water counts within 100 m, between two points too, and again on the way back", () => {
    const line = [at(0, 0), at(2850, 0), at(2950, 0), at(3500, 0), at(4000, 0), at(3500, 0), at(0, 0)];
    const found = placesAlongLine(places, line, distancesAlong(line), "water", WATER_WITHIN_M);
    expect(found.map(({ index, passesM }) => [index, passesM.map(Math.round)])).toEqual([
      [0, [1000, 7000]],
      [2, [2900, 5100]],
    ]);
  });

  test("a turn at the far end of one long segment starts a new pass", () => {
    const line = [at(0, 0), at(1800, 0), at(0, 0)];
    const [found] = placesAlongLine(places, line, distancesAlong(line), "water", WATER_WITHIN_M);
    expect(found.passesM.map(Math.round)).toEqual([1000, 2600]);
  });

  test("the longest dry stretch may lie at either end, or be the whole way", () => {
    expect(longestDryStretch([7000, 1000, 2900], 8000)).toEqual({ fromM: 2900, toM: 7000 });
    expect(longestDryStretch([1000], 8000)).toEqual({ fromM: 1000, toM: 8000 });
    expect(longestDryStretch([], 8000)).toEqual({ fromM: 0, toM: 8000 });
  });
});

test.each([
  [{ natural: "peak", name: "A" }, "summit"],
  [{ natural: "peak", "name:de": "A" }, "summit"],
  [{ natural: "peak" }, null],
  [{ tourism: "alpine_hut", amenity: "restaurant", name: "A" }, "hut"],
  [{ amenity: "shelter", shelter_type: "basic_hut" }, "hut"],
  [{ amenity: "shelter", shelter_type: "public_transport" }, null],
  [{ mountain_pass: "yes", name: "A" }, "pass"],
  [{ natural: "spring" }, "water"],
  [{ natural: "spring", drinking_water: "no" }, null],
  [{ amenity: "drinking_water", access: "private" }, null],
  [{ amenity: "fountain" }, null],
  [{ amenity: "fountain", drinking_water: "yes" }, "water"],
  [{ place: "constructor", name: "A" }, null],
])("%o is a place of type %s", (tags, type) => expect(placeTypeOf(tags)).toBe(type));

test("only water that is mapped as drinkable is not untested", () => {
  const waters = [
    { natural: "spring" },
    { amenity: "drinking_water", drinking_water: "untreated" },
    { natural: "spring", drinking_water: "yes" },
    { amenity: "drinking_water" },
  ];
  expect(waters.map(isUntestedWater)).toEqual([true, true, false, false]);
});

test("only a web address is a website, and a phone number is dialled without its trunk zero", () => {
  const sites = ["www.hut.example/en", "javascript:alert(1)//a.b", "file:///a.b", "see notice"];
  expect(sites.map(readWebsite)).toEqual(["https://www.hut.example/en", null, null, null]);
  expect(dialAddress("+43 (0) 512 / 12-34")).toBe("tel:+435121234");
});
