import * as de from "../de";
import * as en from "../en";

/** Each key with the names of the values that its text takes. */
function outline(texts, path = "") {
  if (typeof texts !== "string") {
    return Object.entries(texts)
      .flatMap(([key, value]) => outline(value, `${path}/${key}`))
      .sort();
  }
  const names = new Set([...texts.matchAll(/{{\s*(\w+)/g)].map(([, name]) => name));
  names.delete("count");
  // The server's message is English, so only that language can quote it.
  if (path.includes("/refusals/")) names.delete("message");
  return [`${path} ${[...names].sort()}`];
}

test("English and German have the same keys, which take the same values", () => {
  expect(outline(de)).toEqual(outline(en));
});
