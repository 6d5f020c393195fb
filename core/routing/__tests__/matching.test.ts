import { expect, it } from "vitest";
import { stretchesAlong } from "../match/stretches-along";
import { at, line, network, way } from "./tiny-network";

const T2 = { sac_scale: "mountain_hiking" };
const { graph } = network([
  way("0,0 300,0 500,0", T2),
  way("300,0 310,200", { sac_scale: "difficult_alpine_hiking" }),
  way("500,0 515,0", { highway: "via_ferrata", sac_scale: "demanding_alpine_hiking" }),
  way("515,0 1000,0", T2),
]);

const along = (points, waypointIdx = []) =>
  stretchesAlong(graph, { profile: "hike", geometry: points.map(at), waypointIdx });
const gradesAlong = (...given) => along(...given).map(({ grade }) => grade);
/** Up to 12 m beside the path, on the side of the branch. */
const recorded = (toM) => Array.from({ length: toM / 5 + 1 }, (_, step) => [5 * step, 8 + 4 * Math.sin(step)]);

it("finds a short crux in a recording, and takes nothing from a path that only branches off", () => {
  expect(gradesAlong(recorded(1000))).toEqual(["T2", "T5", "T2"]);
  expect(gradesAlong([...recorded(450), ...recorded(450).reverse()])).toEqual(["T2"]);
});

it("keeps a crux and its warning between two far points", () => {
  expect(along(line("0,0 1000,0"))).toMatchObject([{ grade: "T5", warnings: ["ferrata"], matched: true }]);
});

it("claims nothing where the line leaves the ways or only crosses one", () => {
  expect(gradesAlong(line("0,0 100,0 100,-300 800,-300 800,300"))).toEqual(["T2", null]);
});

it("starts a stretch at each waypoint", () => {
  expect(along(line("0,0 100,0 200,0"), [0, 1, 2]).map(({ toIdx }) => toIdx)).toEqual([1, 2]);
});
