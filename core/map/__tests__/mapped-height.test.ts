import { expect, it } from "vitest";
import { readMappedHeight } from "../mapped-height";

it.each(["2599", "2599 m", "2598.7", "2598,7", "2'599", "2.599", "2,599 m", "2 599", "8527 ft", "2599;2601"])(
  "reads %s as 2599 m",
  (ele) => expect(readMappedHeight({ ele })).toBe(2599),
);

it.each([undefined, "", "high", "25990"])("reads no height from %s", (ele) => {
  expect(readMappedHeight({ ele })).toBeNull();
});
