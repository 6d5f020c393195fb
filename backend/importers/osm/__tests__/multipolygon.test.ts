import fc from "fast-check";
import { expect, it } from "vitest";
import { assemblePolygons } from "../multipolygon";

const line = (text) => Float64Array.from(text.split(/[ ,]+/), Number);
const square = (from, to) => line(`${from} ${from}, ${to} ${from}, ${to} ${to}, ${from} ${to}, ${from} ${from}`);

function areaOf(ring) {
  expect(ring.slice(-2)).toEqual(ring.slice(0, 2));
  let twice = 0;
  for (let at = 2; at < ring.length; at += 2) twice += ring[at - 2] * ring[at + 1] - ring[at] * ring[at - 1];
  return Math.abs(twice / 2);
}

const areas = (outer, inner = [], isCut = false) =>
  assemblePolygons({ outer, inner, isCut }).map((rings) => rings.map(areaOf));

it("joins members in any order and direction", () => {
  const sides = ["0 0, 4 0", "4 0, 9 0, 9 9", "9 9, 0 9", "0 9, 0 4", "0 4, 0 0"];
  const order = fc.shuffledSubarray(sides, { minLength: sides.length });
  const joins = (shuffled, turned) => {
    const lines = shuffled.map((side) => line(turned.includes(side) ? side.split(", ").reverse().join() : side));
    expect(areas(lines)).toEqual([[81]]);
  };
  fc.assert(fc.property(order, fc.subarray(sides), joins), { seed: 1 });
});

it("nests a lake, its island and the island's pond, whatever their roles", () => {
  expect(areas([square(4, 5), square(2, 7), square(20, 22)], [square(0, 10)])).toEqual([[100, 25], [4], [1]]);
});

it("keeps holes that touch each other or the outline", () => {
  expect(areas([square(0, 10)], [line("3 1, 3 3, 0 0, 3 1"), square(3, 8)])).toEqual([[100, 25, 3]]);
});

it("closes a cut outline across its gap, and keeps its holes", () => {
  expect(areas([line("10 0, 0 0, 0 5"), line("10 10, 0 10, 0 5")], [square(1, 2)], true)).toEqual([[100, 1]]);
});

it("joins the two banks of a river that crosses the extract", () => {
  expect(areas([line("0 0, 10 3, 20 0"), line("0 1, 10 4, 20 1")], [], true)).toEqual([[20]]);
});

it("does not flood an island whose lake's shore lies outside the extract", () => {
  expect(areas([], [square(1, 2)], true)).toEqual([]);
});
