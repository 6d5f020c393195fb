import { notFound, Refusal } from "@gratweg/core/contract/refusal";
import { expect, onTestFinished, test } from "vitest";
import { i18n } from "@/i18n/i18n";
import { describeError } from "@/utils/describe-error";
import { captures, readSources } from "./sources";

/** The status and code of every refusal that the source makes. A status in a variable counts as the caller's fault. */
function refusalsGiven() {
  const source = readSources("{backend,core}/**/*.ts").join();
  const xmlFormats = captures(source, /createXmlReader\(\{[^{}]*?code: "(\w+)"/g);
  const computed = {
    cause: captures(readSources("core/activities/refusals.ts").join(), /^ {2}(\w+):/gm),
    code: [...xmlFormats.map((format) => `${format}_damaged`), ...captures(source, /\.refuse\(\s*"(\w+)"/g)],
    "`not_${format.code}`": xmlFormats.map((format) => `not_${format}`),
  };
  for (const [, name, code] of source.matchAll(/const (\w+_CODE) = "(\w+)"/g)) computed[name] = [code];
  // An expression that is not known here stays as it is written, and so fails the test.
  return [...source.matchAll(/new Refusal\(\s*(\w+),\s*([^,]+),/g)].flatMap(([, status, code]) =>
    (computed[code] ?? [code.replaceAll('"', "")]).map((each) => [Number(status) || 400, each]),
  );
}

test("no refusal shows the server's English to a German reader", async () => {
  await i18n.changeLanguage("de");
  onTestFinished(() => i18n.changeLanguage("en"));
  const given = refusalsGiven();
  expect(given.map(([, code]) => code)).toEqual(
    expect.arrayContaining(["not_found", "no_route", "no_times", "not_tcx", "gpx_bad_point", "unreadable"]),
  );

  const decoy = [422, "never_worded"];
  const showsEnglish = ([status, code]) => describeError(new Refusal(status, code, "English")).includes("English");
  expect([...given, decoy].filter(showsEnglish)).toEqual([decoy]);
});

test("an English reader gets the server's own words, as text", () => {
  expect(describeError(notFound("hut"))).toBe("This hut was not found.");
  expect(describeError(new Refusal(400, "invalid_input", "$t(back) {{a}}: <b>"))).toBe("$t(back) {{a}}: <b>");
});
