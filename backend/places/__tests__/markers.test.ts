import { MAX_MARKERS } from "@gratweg/core/contract/places";
import { boundsContain, centreOf } from "@gratweg/core/geo/bounds";
import { planeDistanceM } from "@gratweg/core/geo/plane";
import { buildPlaceIndex, PlaceIndex } from "@gratweg/core/places/place-index";
import { seededRandom } from "@gratweg/dev/simulator/random";
import { range, sort } from "d3-array";
import { expect, test } from "vitest";
import { markersIn } from "../place-markers";

const random = seededRandom(1);
const places = range(9000).map((number) => {
  const type = number % 10 === 0 ? "hut" : "water";
  return { id: `n${number}`, type, name: "", grade: null, lon: random(6, 15), lat: random(44, 48) };
});
const index = new PlaceIndex(buildPlaceIndex(places));

test.each([[[9, 46, 10, 47]], [[6, 45, 15, 46.5]], [[0, 30, 12, 47]], [[-180, -90, 180, 90]], [[20, 0, 21, 1]]])(
  "the markers of %j are those nearest to its centre, and all are counted",
  (bounds) => {
    for (const type of ["hut", "water", "inn"]) {
      const inView = places.filter((place) => place.type === type && boundsContain(bounds, place));
      const nearest = sort(inView, (place) => planeDistanceM(centreOf(bounds), place)).slice(0, MAX_MARKERS);
      const { items, total } = markersIn(index, bounds, type);
      expect([items.map(({ id }) => id), total]).toEqual([nearest.map(({ id }) => id), inView.length]);
    }
  },
);
