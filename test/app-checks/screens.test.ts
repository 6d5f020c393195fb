import { expect, test } from "vitest";
import { captures, readSources } from "./sources";

test("a browser test checks the accessibility of every screen", () => {
  const screens = captures(readSources("app/src/navigation/screens.ts").join(), /^ {2}(\w+): /gm);
  const checked = captures(readSources("test/browser/*.spec.ts").join(), /expectAccessible\([\w.]+, "(\w+)"/g);
  expect(screens).toEqual(expect.arrayContaining(["Map", "SignIn"]));
  expect(screens.filter((screen) => !checked.includes(screen))).toEqual([]);
});
