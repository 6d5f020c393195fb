import { expect, test } from "vitest";
import * as en from "@/i18n/en";
import { captures, readSources } from "./sources";

function keysOf(texts) {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === "string" ? key.replace(/_(one|other)$/, "") : keysOf(value).map((inner) => `${key}.${inner}`),
  );
}

/** The strings that could be keys, as patterns in which a `${…}` stands for any one part. */
function stringsIn(source) {
  const branches = ["$1", "$2"].map((branch) => source.replaceAll(/\$\{[^{}?]*\? "(\w+)" : "(\w+)"\}/g, branch)).join();
  return captures(source + branches.replaceAll(/\$\{[^{}`]*\}/g, "*"), /["`]([\w:.*]+)(?=["`])/g)
    .filter((string) => /\w\w/.test(string))
    .map((string) => string.replaceAll(".", "\\.").replaceAll("*", "[^.]+"));
}

function keyPatternsIn(source) {
  const prefixes = captures(source, /keyPrefix: "(\w+)"/g).map((prefix) => `${prefix}\\.`);
  const named = captures(
    source.replace("useTranslation()", 'useTranslation("common")'),
    /\{ t \} = useTranslation\(\[?"(\w+)"/g,
  );
  // A file that is handed its `t` does not say for which namespace.
  const namespace = named.join("|") || "\\w+";
  const trees = captures(source, /"(\w+)", \{ returnObjects/g).map((key) => `${key}\\..+`);
  return [...stringsIn(source), ...trees].map((key) =>
    key.includes(":") ? key.replace(":", "\\.") : `(${namespace})\\.(|${prefixes.join("|")})${key}`,
  );
}

const anyOf = (patterns) => new RegExp(`^(${[...new Set(patterns)].join("|")})$`.replaceAll("(", "(?:"));

test("every text is used, and every worded refusal can be given", () => {
  const shown = anyOf(readSources("{app,watch}/src/**/*.{ts,tsx}").flatMap(keyPatternsIn));
  const given = anyOf(
    readSources("{app/src,backend,core}/**/*.ts").flatMap((source) => [
      ...stringsIn(source),
      ...captures(source, /\b([a-z]+_[a-z_]+):/g),
    ]),
  );
  const isUnused = (key) => (key.includes(".refusals.") ? !given.test(key.split(".")[2]) : !shown.test(key));

  const decoys = ["common.neverShown", "common.refusals.never_given"];
  expect([...keysOf(en), ...decoys].filter(isUnused)).toEqual(decoys);
});
