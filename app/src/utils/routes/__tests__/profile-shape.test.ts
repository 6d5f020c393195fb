import { profileShape } from "../profile-shape";

test("a long tour is drawn with few corners, and keeps its one sharp summit", () => {
  const distancesM = Array.from({ length: 200_000 }, (_, index) => index * 10);
  const heightsM = distancesM.map((_, index) => (index === 77_777 ? 3000 : 1000 + (index % 7)));
  const shape = profileShape(distancesM, heightsM, 300, 100);
  expect(shape.line.split("L").length).toBeLessThan(610);
  expect(shape.line).toContain(` ${shape.y(3000).toFixed(1)}L`);
});

test("a flat walk looks flat", () => {
  const shape = profileShape([0, 1000, 2000], [450, 455, 450], 300, 100);
  expect(shape.y(450) - shape.y(455)).toBeLessThan(5);
});

test("a route of no length has a shape and no slope", () => {
  const shape = profileShape([0], [450], 300, 100);
  expect(shape.area).not.toContain("NaN");
  expect(shape.slopeAt(0)).toBe(0);
});
