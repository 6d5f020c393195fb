import type { PointSeries } from "@gratweg/core/contract/weather";
import { millisecondsInHour } from "date-fns/constants";
import { SaxesParser } from "saxes";
import { SAMPLE_SOURCE } from "../osm/pbf-header";
import { checkedForecast, firstOfHourlySteps, isPlausibleTime } from "./checked-forecast";
import { USED_ELEMENTS, valuesOfElements } from "./mosmix-elements";

const TEXT_TAGS = new Set([
  "Issuer",
  "IssueTime",
  "DefaultUndefSign",
  "TimeStep",
  "name",
  "description",
  "coordinates",
]);

/** Yields station after station from the bytes of a MOSMIX KML file, holding one at a time. */
export async function* readMosmix(chunks: AsyncIterable<Buffer>): AsyncGenerator<PointSeries> {
  const parser = new SaxesParser({ xmlns: false, position: false });
  const texts = new Map<string, string>();
  const times: number[] = [];
  const elements = new Map<string, (number | null)[]>();
  const stations: PointSeries[] = [];
  let element = "";
  let text = "";

  const localName = (name: string): string => name.slice(name.indexOf(":") + 1);
  const gather = (piece: string): void => void (text += piece);

  parser.on("error", () => {
    throw new Error("is cut off or damaged. Download it again.");
  });
  parser.on("opentag", ({ name, attributes }) => {
    const tag = localName(name);
    if (tag === "Forecast")
      element = Object.entries(attributes).find(([key]) => localName(key) === "elementName")?.[1] ?? "";
    // Without a listener the parser passes over text, and nine tenths of it are elements that we do not use.
    if (tag === "value" ? USED_ELEMENTS.has(element) : TEXT_TAGS.has(tag)) parser.on("text", gather);
    text = "";
  });
  parser.on("closetag", ({ name }) => {
    const tag = localName(name);
    parser.off("text");
    if (tag === "TimeStep") times.push(Date.parse(text.trim()));
    else if (TEXT_TAGS.has(tag)) texts.set(tag, text.trim());
    else if (tag === "value" && USED_ELEMENTS.has(element)) elements.set(element, readValues());
    else if (tag === "Placemark") stations.push(readStation());
  });

  function readValues(): (number | null)[] {
    const missing = texts.get("DefaultUndefSign") ?? "-";
    const words = text.trim().split(/\s+/);
    return words.map((word) => (word === missing ? null : Number(word)));
  }

  function readStation(): PointSeries {
    const firstHour = firstOfHourlySteps(times);
    if (!texts.get("name")) throw new Error("has a station without a name.");
    const [lon = NaN, lat = NaN, ele = NaN] = (texts.get("coordinates") ?? "").split(",").map(parseFloat);
    const publisher = texts.get("Issuer") || "Deutscher Wetterdienst";
    // Some files leave the issue time empty. The first step is always the hour after it.
    const issuedAt = new Date(texts.get("IssueTime") || times[0]! - millisecondsInHour).toJSON();
    if (!isPlausibleTime(Date.parse(issuedAt))) throw new Error("has no valid issue time.");
    const head = { id: `mosmix:${texts.get("name")}`, name: texts.get("description") || null, lat, lon, ele };
    const values = valuesOfElements(elements);
    elements.clear();
    for (const tag of ["name", "description", "coordinates"]) texts.delete(tag);
    const isSample = publisher === SAMPLE_SOURCE;
    return checkedForecast({ ...head, publisher, issuedAt, isSample, firstHour, values }, times.length);
  }

  for await (const chunk of chunks) {
    parser.write(chunk.toString("latin1"));
    yield* stations.splice(0);
  }
  parser.close();
}
