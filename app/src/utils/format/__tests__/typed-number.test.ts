import { readTypedNumber } from "../typed-number";

test.each([
  ["4,5", 1, 4.5],
  [" 4.5 ", 1, 4.5],
  ["4,", 1, 4],
  ["4.500", 1, 4.5],
  ["1,200", 0, 1200],
  ["1.200", 0, 1200],
  ["1'200", 0, 1200],
  ["350,5", 0, 350.5],
  ["", 1, NaN],
  ["4,5,6", 1, NaN],
  ["1e1", 1, NaN],
])("%j with %d decimals expected reads as %d", (typed, decimals, value) => {
  expect(readTypedNumber(typed, decimals)).toBe(value);
});
